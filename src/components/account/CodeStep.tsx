/** Takes the emailed code, or has it sent again. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_MINUTES } from '../../../contract/api';
import { codeSchema } from '../../../contract/auth';
import { useAccountCall } from '../../hooks/account/useAccountCall';
import { requestCode } from '../../store/sync/account';
import { Button, Notice } from '../ui';
import { SignInStep } from './SignInStep';

interface Props {
  email: string;
  onCode(code: string): Promise<void>;
  onBack(): void;
  onChangeEmail(): void;
}

export function CodeStep({ email, onCode, onBack, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const resend = useAccountCall(t('account.code.resent'));
  return (
    <SignInStep
      // Sending again empties the field and clears its error.
      key={resend.successes}
      title={t('account.code.title')}
      subtitle={t('account.code.subtitle', { email })}
      // No maxLength: it would cut a pasted "123 456" short.
      field={{
        label: t('account.code.label'),
        hint: t('account.code.hint', { minutes: CODE_MINUTES }),
        inputMode: 'numeric',
        autoComplete: 'one-time-code',
        enterKeyHint: 'done',
      }}
      schema={codeSchema}
      invalidMessage={t('account.code.invalid')}
      action={t('account.signIn')}
      onSubmit={onCode}
      onBack={onBack}
    >
      {resend.notice && <Notice {...resend.notice} />}
      <Button
        variant="text"
        label={t('account.code.resend')}
        busy={resend.busy}
        onPress={() => resend.run(requestCode(email))}
      />
      <Button
        variant="text"
        label={t('account.code.changeEmail')}
        onPress={onChangeEmail}
      />
    </SignInStep>
  );
}
