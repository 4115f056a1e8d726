/** Signing in: her email address, then the code that was sent to it. */
import { useState, type ReactElement } from 'react';

import { CodeStep } from '../components/account/CodeStep';
import { EmailStep } from '../components/account/EmailStep';
import { useAdoptionOffer } from '../hooks/account/useAdoptionOffer';
import { useAppSelector } from '../hooks/store/useStore';
import type { ScreenProps } from '../types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const offerAdoption = useAdoptionOffer();
  const lastEmail = useAppSelector((state) => state.account.lapsed?.email ?? '');
  const [{ email, codeSent }, setProgress] = useState({
    email: lastEmail,
    codeSent: false,
  });

  // She may leave while the reply is on its way, or while she is being asked.
  async function leave(): Promise<void> {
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
      onChangeEmail={() => setProgress({ email, codeSent: false })}
    />
  ) : (
    <EmailStep
      email={email}
      onCodeSent={(address) => setProgress({ email: address, codeSent: true })}
    />
  );
}
