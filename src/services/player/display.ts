/** What the Player shows of its state. Nothing here changes more than once a second. */
import clamp from 'lodash-es/clamp';
import sumBy from 'lodash-es/sumBy';

import { workedSeconds } from './figureClock';
import type { MachineState } from './machine';
import {
  isReps,
  isResting,
  isSwitching,
  marksOf,
  phaseOf,
  secondsLeft,
  segmentOf,
} from './progress';
import { needsSteadyChair, type Segment } from './timeline';
import { cycleSeconds, stepAt } from '../../figure/beats';
import { SECOND } from '../time/units';

export type Status =
  'paused' | 'getReady' | 'rest' | 'switch' | 'easeIn' | 'wayOut' | 'waiting';

/** What is going on, in a word. Null while her target is being counted. */
export function statusOf(state: MachineState): Status | null {
  const phase = phaseOf(state);
  if (state.paused) {
    return 'paused';
  }
  if (phase !== 'gap') {
    return phase === 'counting' ? null : phase;
  }
  const { gap } = segmentOf(state);
  return state.progress.gap.kind === 'planned' && gap !== 'ready' ? gap : 'getReady';
}

/** A sheet must close for this: iOS shows neither a dialog nor the next screen over one. */
export const isEnding = ({ confirming, outcome }: MachineState): boolean =>
  confirming || outcome !== null;

/** Until she begins her first movement. */
export const isOpening = ({ progress }: MachineState): boolean =>
  progress.position === null;

/** In a rest before a movement, as against one between its sides. */
export const isBeforeMovement = (state: MachineState): boolean =>
  isResting(state) && !isSwitching(state);

export const isCountingReps = (state: MachineState): boolean =>
  isReps(state) && phaseOf(state) !== 'gap';

/** The seconds that the gap or the count lasts, or the reps to do. */
export function countTotal(state: MachineState): number {
  const { gap, added } = state.progress;
  return gap.left > 0
    ? gap.length / SECOND
    : segmentOf(state).item.target + added / SECOND;
}

/** The seconds left, or the rep that she is on. A hold's count waits until she has eased in. */
export function countNow(state: MachineState): number {
  const { gap, worked } = state.progress;
  const count = isCountingReps(state)
    ? Math.floor(worked / SECOND / cycleSeconds(segmentOf(state).movement)) + 1
    : Math.ceil((gap.left || Math.max(0, marksOf(state).countEnd - worked)) / SECOND);
  return clamp(count, countTotal(state));
}

/** None once the last rep is over. */
export const litStep = (state: MachineState): number | undefined =>
  phaseOf(state) === 'waiting'
    ? undefined
    : stepAt(segmentOf(state).movement, workedSeconds(state)).step;

/** In whole minutes until the last one. */
export function roughSecondsLeft(state: MachineState): number {
  const seconds = secondsLeft(state);
  return seconds < 60 ? seconds : Math.round(seconds / 60) * 60;
}

/** How much of the current item is behind her, all its sides together, from 0 to 1. */
export function itemShare(state: MachineState): number {
  const { progress, timeline } = state;
  const segment = segmentOf(state);
  const sides = timeline.filter(({ itemIndex }) => itemIndex === segment.itemIndex);
  const behind =
    sides.indexOf(segment) * segment.workSeconds + Math.floor(progress.worked / SECOND);
  return behind / (sumBy(sides, 'workSeconds') + progress.added / SECOND);
}

/** The first that she does, which is not the routine's first if she skipped that. */
export const isAtFirstChair = (state: MachineState): boolean =>
  needsSteadyChair(segmentOf(state)) &&
  !state.progress.done.some((index) => needsSteadyChair(state.timeline[index]));

/** The first segment of the item after this one. */
export const nextItemSegment = (state: MachineState): Segment | undefined =>
  state.timeline.find(({ itemIndex }) => itemIndex > segmentOf(state).itemIndex);
