/** A routine at a glance: its length, its areas, and whether it needs the floor, a chair or a wall. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/store/useStore';
import { areasLabel } from '../../i18n/format/areas';
import { minutesOf, propsOf } from '../../services/routine/facts';
import type { Routine } from '../../types/records';
import { NeedTags } from '../movement/NeedTags';
import { Row, Tag } from '../ui';

export function RoutineTags({
  routine: { items, areas, needsFloor },
}: {
  routine: Routine;
}): ReactElement {
  const { t } = useTranslation();
  const restSeconds = useAppSelector((state) => state.preferences.restSeconds);
  return (
    <Row wrap>
      <Tag
        icon="clock-outline"
        label={t('common.minutes', { count: minutesOf(items, restSeconds) })}
      />
      <NeedTags needsFloor={needsFloor} props={propsOf(items)} />
      {areas.length > 0 && <Tag icon="target" label={areasLabel(areas)} />}
    </Row>
  );
}
