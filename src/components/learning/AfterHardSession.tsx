/** After "Rough" or "too much": an offer to ease one of the movements, and in time a kind word. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EaseMovementRow } from './EaseMovementRow';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { useAppSelector } from '../../hooks/store/useStore';
import { keepsFeelingRough, movementsTried } from '../../services/learning/learn';
import { wasHard } from '../../services/learning/level';
import { selectSessions } from '../../store/selectors/sessions';
import { spacing } from '../../theme';
import type { Session } from '../../types/records';
import { ActionRow, Button, Card, Notice, Sheet, Text } from '../ui';

export function AfterHardSession({ session }: { session: Session }): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const sessions = useAppSelector(selectSessions);
  const advice =
    session.feeling === 1 && keepsFeelingRough(sessions)
      ? t('today.hard.seeSomeone')
      : undefined;
  useAnnouncement(advice);
  if (!wasHard(session)) {
    return null;
  }
  const close = (): void => setOpen(false);
  const movements = movementsTried(session);
  return (
    <>
      {advice && <Notice icon="hand-heart-outline" message={advice} />}
      {movements.length > 0 && (
        <Card style={styles.offer}>
          <ActionRow
            icon="feather"
            title={t('today.hard.offer')}
            detail={t('today.hard.offerDetail')}
            onPress={() => setOpen(true)}
          />
        </Card>
      )}
      {isOpen && (
        <Sheet
          title={t('today.hard.offer')}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        >
          <Text preset="caption" tone="textSecondary">
            {t('today.hard.detail')}
          </Text>
          {movements.map((movement) => (
            <EaseMovementRow
              key={movement.id}
              movement={movement}
              place={session.place}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ offer: { paddingVertical: spacing.sm } });
