/** One step of signing in: a field, its error beside it, and a button that sends it. */
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import type { ZodMiniType } from 'zod/mini';

import { failureMessage } from '../../services/sync/failureMessage';
import { Button, Screen, StepBackButton, TextField } from '../ui';

interface Props {
  title: string;
  subtitle: string;
  field: ComponentProps<typeof TextField>;
  initialText?: string;
  /** Checks and tidies what she typed. */
  schema: ZodMiniType<string>;
  invalidMessage: string;
  action: string;
  onSubmit(value: string): Promise<void>;
  /** A second way on with the same checked value, which sends nothing. */
  shortcut?: { label: string; onPress(value: string): void };
  onBack(): void;
  children: ReactNode;
}

export function SignInStep({
  title,
  subtitle,
  field,
  initialText = '',
  schema,
  invalidMessage,
  action,
  onSubmit,
  shortcut,
  onBack,
  children,
}: Props): ReactElement {
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialText },
  });
  const { field: input, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: (text) => schema.safeParse(text).success || invalidMessage },
  });
  const busy = formState.isSubmitting;
  const submit = handleSubmit(({ text }) =>
    onSubmit(schema.parse(text)).catch((error) =>
      setError('text', { message: failureMessage(error) })
    )
  );

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      bar={<StepBackButton onPress={onBack} />}
      footer={<Button label={action} busy={busy} onPress={submit} />}
    >
      <TextField
        {...field}
        ref={input.ref}
        value={input.value}
        error={fieldState.error?.message}
        onChangeText={input.onChange}
        onSubmitEditing={() => busy || submit()}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
      {shortcut && (
        <Button
          variant="text"
          label={shortcut.label}
          onPress={handleSubmit(({ text }) => shortcut.onPress(schema.parse(text)))}
        />
      )}
      {children}
    </Screen>
  );
}
