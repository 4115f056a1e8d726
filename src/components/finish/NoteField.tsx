/** Her note on a session. Text over the limit stays in the field, so that she can choose what to cut. */
import { type ReactElement, useEffect, useRef } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { firstCharacters, visibleLength } from '../../../contract/text';
import { MAX_NOTE_LENGTH as max } from '../../../contract/values';
import { TextField } from '../ui';

export interface NoteForm {
  note: string;
}

interface Props {
  control: Control<NoteForm>;
  /** It replaces the text when it is not what she typed, as after a sync. */
  stored: string | null | undefined;
  onType: (note: string) => void;
  /** The keyboard has opened, and may be covering the field. */
  onKeyboard: () => void;
}

export function NoteField({ control, stored, onType, onKeyboard }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name: 'note',
    rules: {
      validate(note) {
        const count = visibleLength(note) - max;
        return count <= 0 || t('player.finish.noteTooLong', { count, max });
      },
    },
  });

  const { onChange } = field;
  const typed = useRef(field.value);
  useEffect(() => {
    if (stored !== undefined && (stored ?? '') !== firstCharacters(typed.current, max)) {
      typed.current = stored ?? '';
      onChange(typed.current);
    }
  }, [stored, onChange]);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', onKeyboard);
    return () => subscription.remove();
  }, [onKeyboard]);

  return (
    <TextField
      multiline
      ref={field.ref}
      label={t('player.finish.note')}
      placeholder={t('player.finish.notePlaceholder')}
      hint={t('player.finish.noteLength', { length: visibleLength(field.value), max })}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={(note) => {
        typed.current = note;
        onChange(note);
        onType(note);
      }}
      onBlur={field.onBlur}
    />
  );
}
