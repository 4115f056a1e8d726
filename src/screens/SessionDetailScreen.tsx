/** One session of her history, which she can delete. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SessionFacts } from '../components/history/SessionFacts';
import { dayText, startText } from '../components/history/sessionLook';
import { BackButton, Button, EmptyState, Screen } from '../components/ui';
import { useToday } from '../hooks/device/useClock';
import { useDevice } from '../hooks/device/useDevice';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { useConfirm } from '../hooks/ui/useConfirm';
import { selectSession } from '../store/selectors/sessions';
import { deleteSession } from '../store/thunks/deleteSession';
import type { Session } from '../types/records';
import type { ScreenProps } from '../types/routes';

export function SessionDetailScreen({
  route,
  navigation,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const today = useToday();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const { sessionId } = route.params;
  // Keeps the screen as it was while it slides away.
  const [deleted, setDeleted] = useState<Session>();
  const session = useAppSelector((state) => selectSession(state, sessionId)) ?? deleted;

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t('history.detail.deleteTitle'),
      message: t('history.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      setDeleted(session);
      dispatch(deleteSession(sessionId));
      navigation.goBack();
    }
  }

  if (!session) {
    return (
      <Screen bar={<BackButton />}>
        <EmptyState
          icon="calendar-remove-outline"
          title={t('history.detail.gone')}
          message={t('history.detail.goneWhy')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      bar={<BackButton />}
      title={session.routineTitle}
      subtitle={t('history.detail.when', {
        day: dayText(session.localDay, today),
        time: startText(session, clock),
      })}
    >
      <SessionFacts session={session} />
      <Button
        variant="danger"
        icon="trash-can-outline"
        label={t('history.detail.delete')}
        onPress={askToDelete}
      />
    </Screen>
  );
}
