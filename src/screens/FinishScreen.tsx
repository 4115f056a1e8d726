/** After a session, which is already in History: its summary, and her answers, kept as she gives them. */
import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { FinishSummary } from '../components/finish/FinishSummary';
import type { NoteForm } from '../components/finish/NoteField';
import { SessionAnswers } from '../components/finish/SessionAnswers';
import { AfterHardSession } from '../components/learning/AfterHardSession';
import { Button, Screen } from '../components/ui';
import { useAppSelector } from '../hooks/store/useStore';
import { selectSession } from '../store/selectors/sessions';
import type { ScreenProps } from '../types/routes';

export function FinishScreen({ navigation, route }: ScreenProps<'Finish'>): ReactElement {
  const { sessionId } = route.params;
  const { t } = useTranslation();
  const session = useAppSelector((state) => selectSession(state, sessionId));
  const scroll = useRef<ScrollView>(null);
  const { control, handleSubmit } = useForm<NoteForm>({
    defaultValues: { note: '' },
    mode: 'onChange',
  });
  const save = handleSubmit(() => navigation.popTo('Tabs', { screen: 'History' }));

  return (
    <Screen
      scrollRef={scroll}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      {session && <FinishSummary session={session} />}
      <SessionAnswers
        sessionId={sessionId}
        feelingQuestion={t('player.finish.feeling')}
        control={control}
        onKeyboard={() => scroll.current?.scrollToEnd()}
      >
        {session && <AfterHardSession session={session} />}
      </SessionAnswers>
    </Screen>
  );
}
