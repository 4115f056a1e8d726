/** The figure, doing the current turn. */
import noop from 'lodash-es/noop';
import { type ReactElement, useEffect } from 'react';

import { loadScene } from '../../catalog/poses';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { nextMovement } from '../../services/player/display';
import { turnOf } from '../../services/player/machine';
import { Figure } from '../figure/Figure';

export function PlayerFigure(): ReactElement {
  const { seconds } = usePlayer();
  const { movement, side, position } = usePlayerValue(turnOf);
  const next = usePlayerValue(nextMovement);
  // Loaded ahead, so that the stage is never empty between items. Figure retries a failure.
  useEffect(() => {
    if (next) {
      loadScene(next.id).catch(noop);
    }
  }, [next]);
  return (
    <Figure
      movement={movement}
      side={side ?? 'left'}
      base={position === 'chair' ? 'chair' : 'standing'}
      seconds={seconds}
    />
  );
}
