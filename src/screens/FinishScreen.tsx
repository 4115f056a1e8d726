/** After a session, which is already in History: its summary, and her answers, kept as she gives them. */
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../contract/values';
import { EffortChoice } from '../components/finish/EffortChoice';
import { FeelingScale } from '../components/finish/FeelingScale';
import { FinishSummary } from '../components/finish/FinishSummary';
import { NoteField, type NoteForm } from '../components/finish/NoteField';
import { AfterHardSession } from '../components/learning/AfterHardSession';
import { Text, Button, Screen } from '../components/ui';
import { useLeaveGuard } from '../hooks/navigation/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../hooks/store/useStore';
import { selectSession } from '../store/selectors/sessions';
import { keepNote, rateSession } from '../store/thunks/finish';
import type { ScreenProps } from '../types/routes';

export function FinishScreen({ navigation, route }: ScreenProps<'Finish'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectSession(state, sessionId));
  const scroll = useRef<ScrollView>(null);
  const { control, handleSubmit, formState } = useForm<NoteForm>({
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const tooLong = formState.errors.note !== undefined;
  useLeaveGuard(tooLong, {
    title: t('player.finish.leave.title'),
    message: t('player.finish.leave.message', { max: MAX_NOTE_LENGTH }),
    confirmLabel: t('player.finish.leave.confirm'),
    destructive: true,
  });

  const save = handleSubmit(() => navigation.popTo('Tabs', { screen: 'History' }));

  return (
    <Screen
      scrollRef={scroll}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {session && <FinishSummary session={session} />}
      <Text role="heading" preset="heading" maxScale={1.25}>
        {t('player.finish.feeling')}
      </Text>
      <FeelingScale
        value={session?.feeling ?? null}
        onChange={(feeling) => dispatch(rateSession(sessionId, { feeling }))}
      />
      <Text role="heading" preset="heading" maxScale={1.25}>
        {t('player.finish.effort.question')}
      </Text>
      <EffortChoice
        value={session?.effort ?? null}
        onChange={(effort) => dispatch(rateSession(sessionId, { effort }))}
      />
      {session && <AfterHardSession session={session} />}
      <NoteField
        control={control}
        onType={(note) => dispatch(keepNote(sessionId, note))}
        onKeyboard={() => scroll.current?.scrollToEnd()}
      />
    </Screen>
  );
}
