/** The figure alone, which is all that a frame renders, and only while it moves. */
import type { ReactElement } from 'react';

import { Shapes } from './Shapes';
import { type Animation, drawnSeconds, frameAt } from '../../figure/animation';
import { stepAt, type Timing } from '../../figure/beats';
import { useSignalInTransition } from '../../hooks/device/useSignalInTransition';
import type { Signal } from '../../types/device';

export interface FigureFrameProps {
  animation: Animation;
  timing: Timing;
  seconds: Signal<number>;
}

export function FigureFrame({
  animation,
  timing,
  seconds,
}: FigureFrameProps): ReactElement {
  const time = useSignalInTransition(seconds, (now) =>
    drawnSeconds(animation, timing, now)
  );
  return <Shapes shapes={frameAt(animation, stepAt(timing, time))} />;
}
