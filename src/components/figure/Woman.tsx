/** The woman alone, which is all that a frame renders, and only while she moves. */
import type { ReactElement } from 'react';

import { useSignalInTransition } from '../../hooks/useSignalInTransition';
import { type Animation, drawnSeconds, frameAt } from '../../services/figure/animation';
import { stepAt, type Timing } from '../../services/figure/beats';
import type { Signal } from '../../types/device';
import { Shapes } from './Shapes';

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
