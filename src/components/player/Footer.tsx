/** The line above the controls: what is next and "Done", or in a rest the care question. */
import type { ReactElement } from 'react';

import { CareButton } from './CareButton';
import { DoneButton } from './DoneButton';
import { NextUp } from './NextUp';
import { usePlayerValue } from '../../hooks/player/usePlayer';
import { isInReps } from '../../services/player/commands';
import { isBeforeMovement } from '../../services/player/display';
import { phaseOf } from '../../services/player/progress';
import { Row } from '../ui';

interface Props {
  narrow: boolean;
  onAskCare?: () => void;
}

export function Footer({ narrow, onAskCare }: Props): ReactElement | null {
  const paused = usePlayerValue((state) => state.paused);
  const resting = usePlayerValue(isBeforeMovement);
  const inReps = usePlayerValue(isInReps);
  const waiting = usePlayerValue((state) => phaseOf(state) === 'waiting');
  if (paused && !inReps) {
    return null;
  }
  // A rest already shows the coming movement on the stage.
  if (resting) {
    return onAskCare ? <CareButton onPress={onAskCare} /> : null;
  }
  return (
    <Row>
      {!waiting && <NextUp narrow={narrow} />}
      <DoneButton />
    </Row>
  );
}
