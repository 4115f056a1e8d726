/** Leaves the screen, from its bar. */
import type { ReactElement } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { StepBackButton } from './StepBackButton';

export function BackButton(): ReactElement {
  return <StepBackButton onPress={useAppNavigation().goBack} />;
}
