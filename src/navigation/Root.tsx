/** Onboarding until she has a profile, then the app. */
import type { ReactElement } from 'react';

import { AppNavigation } from './AppNavigation';
import { useSync } from '../hooks/account/useSync';
import { useEntitlementChecks } from '../hooks/billing/useEntitlementChecks';
import { useAppSelector } from '../hooks/store/useStore';
import { OnboardingScreen } from '../screens/OnboardingScreen';

export function Root(): ReactElement {
  const onboarded = useAppSelector((state) => state.profile !== null);
  useEntitlementChecks();
  useSync();
  return onboarded ? <AppNavigation /> : <OnboardingScreen />;
}
