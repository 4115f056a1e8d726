/** The steps around the current one, as many as there is room for. */
import clamp from 'lodash-es/clamp';
import type { ReactElement } from 'react';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { litStep } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { wordsOf } from '../../services/player/timeline';
import { StepList, Text } from '../ui';

interface Props {
  most: number;
  compact: boolean;
}

export function Steps({ most, compact }: Props): ReactElement | null {
  const { steps } = wordsOf(usePlayerValue(segmentOf));
  const current = usePlayerValue(litStep);
  if (most === 1) {
    return current === undefined ? null : <Text maxScale={1.3}>{steps[current]}</Text>;
  }
  const before = Math.floor((Math.min(most, steps.length) - 1) / 2);
  const first = clamp((current ?? 0) - before, 0, Math.max(0, steps.length - most));
  return (
    <StepList
      compact={compact}
      steps={steps.slice(first, first + most)}
      firstNumber={first + 1}
      current={current === undefined ? undefined : current - first}
    />
  );
}
