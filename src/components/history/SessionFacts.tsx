/** What a session came to, how she felt and what she wrote. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { roughTime } from '../../services/player/wording';
import type { Session } from '../../types/records';
import { Text, Card, Icon, type IconName, Row, RowText, Section } from '../ui';
import { FEELING_ICONS, feelingText, STATUS_ICONS } from './sessionLook';

export function SessionFacts({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { status, itemsCompleted, itemsTotal, feeling, note } = session;
  const facts: [IconName, string][] = [
    [STATUS_ICONS[status], t(`history.status.${status}`)],
    [
      'clock-outline',
      t('history.detail.active', { length: roughTime(session.activeSeconds) }),
    ],
    [
      'human-handsup',
      t('history.detail.movements', { done: itemsCompleted, count: itemsTotal }),
    ],
  ];
  return (
    <>
      <Card>
        {facts.map(([icon, text]) => (
          <Row key={icon} gap="md">
            <Icon name={icon} color="primary" />
            <RowText title={text} />
          </Row>
        ))}
      </Card>
      <Section title={t('history.detail.felt')}>
        {feeling ? (
          <Row gap="md">
            <Icon name={FEELING_ICONS[feeling]} color="primary" />
            <RowText title={feelingText(feeling)} />
          </Row>
        ) : (
          <Text tone="textSecondary">{t('history.detail.noFeeling')}</Text>
        )}
      </Section>
      {note ? (
        <Section title={t('history.detail.note')}>
          <Text selectable>{note}</Text>
        </Section>
      ) : null}
    </>
  );
}
