/** Takes the emailed code and signs her in, or has it sent again. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CODE_MINUTES } from '../../../contract/api';
import { codeSchema } from '../../../contract/auth';
import { useAccountCall } from '../../hooks/account/useAccountCall';
import { useAppDispatch } from '../../hooks/store/useStore';
import { requestCode, signIn } from '../../store/sync/account';
import { Button, Notice } from '../ui';
import { SignInStep } from './SignInStep';

interface Props {
  email: string;
  onSignedIn(): void;
  onChangeEmail(): void;
}

export function CodeStep({ email, onSignedIn, onChangeEmail }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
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
      onSubmit={async (code) => {
        await dispatch(signIn(email, code));
        onSignedIn();
      }}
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
