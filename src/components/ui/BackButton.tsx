/** Leaves the screen, from its bar. */
import type { ReactElement } from 'react';

import { StepBackButton } from './StepBackButton';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';

export function BackButton(): ReactElement {
  return <StepBackButton onPress={useAppNavigation().goBack} />;
}
