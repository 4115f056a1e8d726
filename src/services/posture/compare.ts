/** What changed between two check-ins, allowing for how poorly photos repeat. */
import { tenthsOf } from './measures';
import type { Measure, Measures } from '../../types/posture';

/** Estimates from 5 mm of error in each dot. They are not published thresholds. */
export const SAME_BELOW: Measures = {
  shoulderTiltDeg: 3,
  hipTiltDeg: 5,
  headForwardDeg: 7,
};

interface Change {
  kind: 'same' | 'moreTilt' | 'lessTilt' | 'otherWay' | 'forward' | 'back';
  degrees: number;
}

/** Works from the angles as they are shown, so that the words agree with the numbers. */
export function changeIn(measure: Measure, earlier: number, later: number): Change {
  const before = tenthsOf(earlier);
  const after = tenthsOf(later);
  const degrees = Math.abs(after - before) / 10;
  if (degrees < SAME_BELOW[measure]) {
    return { kind: 'same', degrees };
  }
  if (measure === 'headForwardDeg') {
    return { kind: after > before ? 'forward' : 'back', degrees };
  }
  if (before * after < 0) {
    return { kind: 'otherWay', degrees };
  }
  return { kind: Math.abs(after) > Math.abs(before) ? 'moreTilt' : 'lessTilt', degrees };
}

/** Ticks or unticks a check-in. A third tick takes the place of the oldest one. */
export const toggleInPair = (chosen: string[], id: string): string[] =>
  chosen.includes(id)
    ? chosen.filter((other) => other !== id)
    : [...chosen, id].slice(-2);
