/** What a session came to. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roughTime } from '../../services/player/wording';
import type { Session } from '../../types/records';
import { Row, Tag } from '../ui';
import { STATUS_ICONS } from './sessionLook';

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { status, activeSeconds, itemsCompleted, itemsTotal } = session;
  return (
    <Row wrap>
      <Tag icon={STATUS_ICONS[status]} label={t(`history.status.${status}`)} />
      <Tag
        icon="clock-outline"
        label={t('history.detail.active', { length: roughTime(activeSeconds) })}
      />
      <Tag
        icon="human-handsup"
        label={t('history.detail.movements', { done: itemsCompleted, count: itemsTotal })}
      />
    </Row>
  );
}
