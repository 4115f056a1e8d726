/** Shows a movement over and over, outside a session: the clock of Movement Detail. */
import clamp from 'lodash-es/clamp';

import { cycleSeconds, FRAMES_A_SECOND, stepAt, type Timing } from '../../figure/beats';
import type { Clock, Signal, Unsubscribe } from '../../types/device';
import { createSignal } from '../signal';

const FRAME_MS = Math.ceil(1000 / FRAMES_A_SECOND);
/** Time to read the first step before anything moves. */
const OPENING_SECONDS = 2;
const CLOSING_SECONDS = 1;

interface Moment {
  /** Seconds into the movement, as the figure counts them. */
  seconds: number;
  /** The step to light. */
  step: number;
}

/** A cycle repeats by itself. A hold goes through its way out, rests, and begins again. */
export function momentAt(movement: Timing, elapsed: number): Moment {
  const length = movement.rhythm === 'hold' ? cycleSeconds(movement) : Infinity;
  const loop = OPENING_SECONDS + length + CLOSING_SECONDS;
  const seconds = clamp((elapsed % loop) - OPENING_SECONDS, 0, length);
  return { seconds, step: stepAt(movement, seconds).step };
}

export interface Demonstration {
  seconds: Signal<number>;
  step: Signal<number>;
  /** Plays on from where it stopped, until the returned function is called. */
  play(): Unsubscribe;
}

export function createDemonstration(movement: Timing, clock: Clock): Demonstration {
  const seconds = createSignal(0);
  const step = createSignal(0);
  let playedMs = 0;

  return {
    seconds,
    step,
    play() {
      const origin = clock.monotonic() - playedMs;
      const timer = setInterval(() => {
        playedMs = clock.monotonic() - origin;
        const moment = momentAt(movement, playedMs / 1000);
        seconds.set(moment.seconds);
        step.set(moment.step);
      }, FRAME_MS);
      return () => clearInterval(timer);
    },
  };
}
