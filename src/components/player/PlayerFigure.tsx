/** The figure, doing the current segment. */
import type { ReactElement } from 'react';

import { SegmentFigure } from './SegmentFigure';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { useScenePreload } from '../../hooks/player/useScenePreload';
import { nextItemSegment } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';

export function PlayerFigure(): ReactElement {
  const { seconds } = usePlayer();
  useScenePreload(usePlayerValue(nextItemSegment)?.movement.id);
  return <SegmentFigure segment={usePlayerValue(segmentOf)} seconds={seconds} />;
}
