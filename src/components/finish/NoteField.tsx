/** Her note on a session. Text over the limit stays in the field, so that she can choose what to cut. */
import { type ReactElement, useEffect } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { visibleLength } from '../../../contract/text';
import { MAX_NOTE_LENGTH as max } from '../../../contract/values';
import { TextField } from '../ui';

export interface NoteForm {
  note: string;
}

interface Props {
  control: Control<NoteForm>;
  onType: (note: string) => void;
  /** The keyboard has opened, and may be covering the field. */
  onKeyboard: () => void;
}

export function NoteField({ control, onType, onKeyboard }: Props): ReactElement {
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
        field.onChange(note);
        onType(note);
      }}
      onBlur={field.onBlur}
    />
  );
}
