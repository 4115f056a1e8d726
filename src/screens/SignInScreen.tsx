/** Signing in: her email address, then the code that was sent to it. */
import { useState, type ReactElement } from 'react';

import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { useAdoptionOffer } from '../hooks/account/useAdoptionOffer';
import { useAwaitedCode } from '../hooks/account/useAwaitedCode';
import { useAppSelector } from '../hooks/store/useStore';
import type { ScreenProps } from '../types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const offerAdoption = useAdoptionOffer();
  const lastEmail = useAppSelector((state) => state.account.lapsed?.email ?? '');
  const awaitedCode = useAwaitedCode();
  const [{ email, codeSent }, setProgress] = useState(() => {
    const sentTo = awaitedCode.email();
    return { email: sentTo ?? lastEmail, codeSent: sentTo !== undefined };
  });

  // She may leave while the reply is on its way, or while she is being asked.
  async function leave(): Promise<void> {
    awaitedCode.forget();
    if (navigation.isFocused()) {
      await offerAdoption();
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return codeSent ? (
    <CodeStep
      email={email}
      onSignedIn={leave}
      onChangeEmail={() => {
        awaitedCode.forget();
        setProgress({ email, codeSent: false });
      }}
    />
  ) : (
    <EmailStep
      email={email}
      onCodeSent={(address) => {
        awaitedCode.remember(address);
        setProgress({ email: address, codeSent: true });
      }}
    />
  );
}
