/** Shows a movement over and over, outside a session: the clock of Movement Detail. */
import { cycleSeconds, FRAMES_A_SECOND, stepAt, type Timing } from '../../figure/beats';
import type { Clock, Signal, Unsubscribe } from '../../types/device';
import { createSignal } from '../signal';

const FRAME_MS = Math.ceil(1000 / FRAMES_A_SECOND);
/** Time to read the first step before anything moves. */
const OPENING_SECONDS = 2;
const STAY_SECONDS = 2;
const RELEASE_SECONDS = 3;

interface Moment {
  /** Seconds into the movement, as the figure counts them. */
  seconds: number;
  /** The step to light. */
  step: number;
}

/** A cycle repeats by itself. A hold is played backwards to its start, so it never jumps. */
export function momentAt(movement: Timing, elapsed: number): Moment {
  const held =
    movement.rhythm === 'hold' ? cycleSeconds(movement) + STAY_SECONDS : Infinity;
  const loop = OPENING_SECONDS + held + RELEASE_SECONDS;
  const seconds = Math.max(0, (elapsed % loop) - OPENING_SECONDS);
  if (seconds <= held) {
    return { seconds, step: stepAt(movement, seconds).step };
  }
  const released = (seconds - held) / RELEASE_SECONDS;
  return { seconds: held * (1 - released), step: 0 };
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
