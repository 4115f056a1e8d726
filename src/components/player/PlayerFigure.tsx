/** The figure, doing the current segment. */
import noop from 'lodash-es/noop';
import { type ReactElement, useEffect } from 'react';

import { SegmentFigure } from './SegmentFigure';
import { loadScene } from '../../catalog/poses';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { nextItemSegment } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';

export function PlayerFigure(): ReactElement {
  const { seconds } = usePlayer();
  const segment = usePlayerValue(segmentOf);
  const nextId = usePlayerValue(nextItemSegment)?.movement.id;
  // Loaded ahead, so that the stage is never empty between items. Figure retries a failure.
  useEffect(() => {
    if (nextId) {
      loadScene(nextId).catch(noop);
    }
  }, [nextId]);
  return <SegmentFigure segment={segment} seconds={seconds} />;
}
