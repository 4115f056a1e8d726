/** The steps with the current one lit, or that one alone where there is no room for more. */
import type { ReactElement } from 'react';

import { usePlayerValue, useSegmentWords } from '../../hooks/player/usePlayer';
import { litStep } from '../../services/player/display';
import { Text, StepList } from '../ui';

interface Props {
  currentOnly: boolean;
  most?: number;
}

export function Steps({ currentOnly, most }: Props): ReactElement | null {
  const { steps } = useSegmentWords();
  const current = usePlayerValue(litStep);
  if (!currentOnly) {
    return <StepList steps={steps.slice(0, most)} current={current} />;
  }
  return current === undefined ? null : <Text maxScale={1.3}>{steps[current]}</Text>;
}
