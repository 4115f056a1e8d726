/** Her feeling, effort and note for a session, on Finish and in History. Each is kept as she gives it. */
import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EffortChoice } from './EffortChoice';
import { FeelingScale } from './FeelingScale';
import { NoteField, type NoteForm } from './NoteField';
import { MAX_NOTE_LENGTH } from '../../../contract/values';
import { useLeaveGuard } from '../../hooks/navigation/useLeaveGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { selectSession } from '../../store/selectors/sessions';
import { keepNote, rateSession } from '../../store/thunks/finish';
import { Text } from '../ui';

interface Props {
  sessionId: string;
  feelingQuestion: string;
  control: Control<NoteForm>;
  /** The keyboard has opened, and may be covering the note. */
  onKeyboard: () => void;
  /** Shown under her effort. */
  children?: ReactNode;
}

export function SessionAnswers({
  sessionId,
  feelingQuestion,
  children,
  ...note
}: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector((state) => selectSession(state, sessionId));
  const [visit] = useState(() => nanoid(6));
  const tooLong = useFormState({ control: note.control }).errors.note !== undefined;
  useLeaveGuard(tooLong && session !== undefined, {
    title: t('player.finish.leave.title'),
    message: t('player.finish.leave.message', { max: MAX_NOTE_LENGTH }),
    confirmLabel: t('player.finish.leave.confirm'),
    destructive: true,
  });

  return (
    <>
      <Text role="heading" preset="heading" maxScale={1.25}>
        {feelingQuestion}
      </Text>
      <FeelingScale
        label={feelingQuestion}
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
      {children}
      <NoteField
        {...note}
        stored={session?.note}
        onType={(typed) => dispatch(keepNote(sessionId, typed, visit))}
      />
    </>
  );
}
