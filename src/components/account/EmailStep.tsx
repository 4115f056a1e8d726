/** Asks for her address and has a code sent to it, unless she already has one. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { emailSchema } from '../../../contract/auth';
import { useAppDispatch } from '../../hooks/store/useStore';
import { requestCode } from '../../store/sync/account';
import { Notice } from '../ui';
import { SignInStep } from './SignInStep';

interface Props {
  email: string;
  onCodeSent(email: string): void;
  onBack(): void;
}

export function EmailStep({ email, onCodeSent, onBack }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <SignInStep
      title={t('account.signIn')}
      subtitle={t('account.email.subtitle')}
      field={{
        label: t('account.email.label'),
        hint: t('account.email.hint'),
        inputMode: 'email',
        autoComplete: 'email',
        enterKeyHint: 'send',
      }}
      onBack={onBack}
      initialText={email}
      schema={emailSchema}
      invalidMessage={t('account.email.invalid')}
      action={t('account.email.action')}
      onSubmit={async (address) => {
        await dispatch(requestCode(address));
        onCodeSent(address);
      }}
      shortcut={{ label: t('account.email.haveCode'), onPress: onCodeSent }}
    >
      <Notice icon="lock-outline" message={t('account.email.backup')} />
    </SignInStep>
  );
}
