/** The figure, doing the current segment. */
import type { ReactElement } from 'react';

import { SegmentFigure } from './SegmentFigure';
import { usePlayer, usePlayerValue } from '../../hooks/player/usePlayer';
import { segmentOf } from '../../services/player/progress';

export function PlayerFigure(): ReactElement {
  const { seconds } = usePlayer();
  return <SegmentFigure segment={usePlayerValue(segmentOf)} seconds={seconds} />;
}
