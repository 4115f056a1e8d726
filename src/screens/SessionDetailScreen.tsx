/** One session of her history. She can do it again, change what she said of it, or delete it. */
import { type ReactElement, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import type { NoteForm } from '../components/finish/NoteField';
import { SessionAnswers } from '../components/finish/SessionAnswers';
import { SessionFacts } from '../components/history/SessionFacts';
import { dayText, startText } from '../components/history/sessionLook';
import { SessionMovements } from '../components/history/SessionMovements';
import {
  BackButton,
  Button,
  EmptyState,
  IconButton,
  Notice,
  Screen,
} from '../components/ui';
import { useToday } from '../hooks/device/useClock';
import { useDevice } from '../hooks/device/useDevice';
import { useDoAgain } from '../hooks/history/useDoAgain';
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
  const again = useDoAgain(sessionId);
  const scroll = useRef<ScrollView>(null);
  const { control } = useForm<NoteForm>({
    defaultValues: { note: session?.note ?? '' },
    mode: 'onChange',
  });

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
  const day = dayText(session.localDay, today);
  const time = startText(session, clock);
  return (
    <Screen
      bar={
        <>
          <BackButton />
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('history.detail.delete')}
            onPress={askToDelete}
          />
        </>
      }
      scrollRef={scroll}
      title={session.routineTitle}
      subtitle={time ? t('history.detail.when', { day, time }) : day}
      footer={
        again.start && (
          <Button
            icon={again.locked ? 'lock-outline' : 'play'}
            label={t('history.again.action')}
            onPress={again.start}
          />
        )
      }
    >
      <SessionFacts session={session} />
      {again.note ? <Notice message={again.note} /> : null}
      {session.items && <SessionMovements items={session.items} place={session.place} />}
      <SessionAnswers
        sessionId={sessionId}
        feelingQuestion={t('history.detail.felt')}
        control={control}
        onKeyboard={() => scroll.current?.scrollToEnd()}
      />
    </Screen>
  );
}
