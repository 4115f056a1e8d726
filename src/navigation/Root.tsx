/** Onboarding until she has a profile, then the app, whose code loads while she answers. */
import type { ReactElement } from 'react';

import { lazyComponent } from '../components/app/lazyComponent';
import { useEntitlementChecks } from '../hooks/useEntitlementChecks';
import { usePreload } from '../hooks/usePreload';
import { useAppSelector } from '../hooks/useStore';
import { OnboardingScreen } from '../screens/OnboardingScreen';

const AppNavigation = lazyComponent(
  async () => (await import('./AppNavigation')).AppNavigation
);
const NEXT = [AppNavigation];

export function Root(): ReactElement {
  const onboarded = useAppSelector((state) => state.profile !== null);
  useEntitlementChecks();
  usePreload(NEXT);
  return onboarded ? <AppNavigation /> : <OnboardingScreen />;
}
