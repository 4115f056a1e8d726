/** The woman alone, which is all that a frame renders, and only while she moves. */
import type { ReactElement } from 'react';

import { Shapes } from './Shapes';
import { type Animation, drawnSeconds, frameAt } from '../../figure/animation';
import { stepAt, type Timing } from '../../figure/beats';
import { useSignalInTransition } from '../../hooks/device/useSignalInTransition';
import type { Signal } from '../../types/device';

interface Props {
  animation: Animation;
  timing: Timing;
  seconds: Signal<number>;
}

export function Woman({ animation, timing, seconds }: Props): ReactElement {
  const time = useSignalInTransition(seconds, (now) =>
    drawnSeconds(animation, timing, now)
  );
  return <Shapes shapes={frameAt(animation, stepAt(timing, time))} />;
}
