/** Which step a movement has reached. The figure, the lit step and the voice share it. */
import type { MovementFacts } from '../types/movement';

export const FRAMES_A_SECOND = 30;

export type Timing = Pick<MovementFacts, 'rhythm' | 'beats'>;

export interface StepMoment {
  /** An index into the movement's steps. 0 is the starting position. */
  step: number;
  /** How far through that step the figure is, from 0 to 1. */
  progress: number;
  /** Cycles finished so far. Always 0 for a hold. */
  round: number;
}

/** One rep or breath of a cycle, or one pass through a hold's steps. */
export function cycleSeconds({ beats }: Pick<Timing, 'beats'>): number {
  return beats.reduce((total, beat) => total + beat, 0);
}

/** The time before a hold's count starts. */
export const easeInSeconds = ({ rhythm, beats }: Timing): number =>
  rhythm === 'hold' ? cycleSeconds({ beats: beats.slice(0, -2) }) : 0;

/** The time after a hold's count ends. */
export const wayOutSeconds = ({ rhythm, beats }: Timing): number =>
  rhythm === 'hold' ? beats[beats.length - 1] : 0;

export function stepAt(movement: Timing, seconds: number): StepMoment {
  const { rhythm, beats } = movement;
  if (seconds <= 0) {
    return { step: 0, progress: 1, round: 0 };
  }
  const cycle = cycleSeconds(movement);
  const round = rhythm === 'cycle' ? Math.floor(seconds / cycle) : 0;
  let left = Math.max(0, seconds - round * cycle);
  for (let index = 0; index < beats.length; index++) {
    if (left < beats[index]) {
      return { step: index + 1, progress: left / beats[index], round };
    }
    left -= beats[index];
  }
  return { step: beats.length, progress: 1, round };
}
