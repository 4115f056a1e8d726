/** First launch: three questions, no account and no paywall. Saving them opens the app. */
import type { ReactElement } from 'react';

import { Questions } from '../components/onboarding/Questions';

export const OnboardingScreen = (): ReactElement => <Questions />;
