/** The figure, doing the current segment. */
import noop from 'lodash-es/noop';
import { type ReactElement, useEffect } from 'react';

import { loadScene } from '../../catalog/poses';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { nextItemSegment } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { Figure } from '../figure/Figure';

export function PlayerFigure(): ReactElement {
  const { seconds } = usePlayer();
  const { movement, side, position } = usePlayerValue(segmentOf);
  const next = usePlayerValue(nextItemSegment)?.movement;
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
