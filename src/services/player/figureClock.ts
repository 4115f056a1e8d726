/** The moment of its movement that the figure shows, as seconds along the movement's beats. */
import clamp from 'lodash-es/clamp';
import sum from 'lodash-es/sum';

import {
  elapsedOf,
  isResting,
  isSwitching,
  marksOf,
  type Playhead,
  segmentOf,
} from './progress';
import { cycleSeconds, stepAt, type Timing, wayOutSeconds } from '../../figure/beats';
import { SECOND } from '../time/units';

/** A rest shows the coming movement once in each whole period of this many seconds. */
const PREVIEW_EVERY = 10;
/** The share of that in which the figure moves. Then it waits in the starting position. */
const MOVING_SHARE = 0.8;
const LONGEST_PREVIEW_BEAT = 4;
const FASTEST_PREVIEW = 2.5;

/** A gap that is too short for all of the movement shows its end, which has a hold's shape. */
function previewSeconds({ beats }: Timing, elapsed: number, gapSeconds: number): number {
  const period = Math.min(gapSeconds, PREVIEW_EVERY);
  const shown = beats.map((beat) => Math.min(beat, LONGEST_PREVIEW_BEAT));
  const [length, room] = [sum(shown), period * MOVING_SHARE];
  const speed = clamp(length / room, 1, FASTEST_PREVIEW);
  const played = (elapsed % period) * speed + Math.max(0, length - room * speed);
  const { step, progress } = stepAt({ rhythm: 'hold', beats: shown }, played);
  const isOver = played >= length || elapsed >= gapSeconds - (gapSeconds % period);
  return isOver || step === 0
    ? 0
    : sum(beats.slice(0, step - 1)) + progress * beats[step - 1];
}

/** Through a hold's count it stays on the last step but one, however long that is. */
export function workedSeconds(at: Playhead): number {
  const { movement } = segmentOf(at);
  const { worked } = at.progress;
  if (movement.rhythm === 'cycle') {
    return worked / SECOND;
  }
  const wayOutStart = (cycleSeconds(movement) - wayOutSeconds(movement)) * SECOND;
  const intoWayOut = worked - marksOf(at).countEnd;
  return (
    (intoWayOut < 0 ? Math.min(worked, wayOutStart - 1) : wayOutStart + intoWayOut) /
    SECOND
  );
}

export const figureSeconds = (at: Playhead): number =>
  isResting(at) && !isSwitching(at)
    ? previewSeconds(
        segmentOf(at).movement,
        elapsedOf(at) / SECOND,
        at.progress.gap.length / SECOND
      )
    : workedSeconds(at);
