/** Signing in, from Settings or Today. */
import type { ReactElement } from 'react';

import { SignIn } from '../components/account/SignIn';
import type { ScreenProps } from '../types/routes';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  // She may have left while the reply was on its way.
  return <SignIn onLeave={() => navigation.isFocused() && navigation.goBack()} />;
}
