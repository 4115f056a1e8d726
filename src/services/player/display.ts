/** What the Player shows of its state. Nothing here changes more than once a second. */
import sumBy from 'lodash-es/sumBy';

import { type PlayerState, turnOf } from './machine';
import { type Phase, phaseOf, SECOND, secondsLeft, workLength } from './progress';
import { type Turn, usesChair } from './timeline';
import { cycleSeconds, stepAt } from '../../figure/beats';
import type { Movement } from '../../types/movement';

export const currentPhase = ({ progress, timeline }: PlayerState): Phase =>
  phaseOf(progress, timeline);

/** In the timeline's own gap of this kind, not a lead-in that she caused. */
const isIn = (state: PlayerState, kind: Turn['gap']): boolean =>
  currentPhase(state) === 'gap' &&
  state.progress.gap.kind === 'planned' &&
  turnOf(state).gap === kind;

export const isOpening = (state: PlayerState): boolean => isIn(state, 'ready');

export const isSwitching = (state: PlayerState): boolean => isIn(state, 'switch');

export const isCountingReps = (state: PlayerState): boolean =>
  turnOf(state).item.targetType === 'reps' && currentPhase(state) !== 'gap';

/** The seconds that the phase lasts, or the reps to do. */
export function countTotal(state: PlayerState): number {
  const { progress, timeline } = state;
  if (isCountingReps(state)) {
    return turnOf(state).item.target;
  }
  return (
    (progress.gap.left > 0 ? progress.gap.length : workLength(progress, timeline)) /
    SECOND
  );
}

/** The seconds left of the phase, or the rep that she is on. */
export function countNow(state: PlayerState): number {
  const { progress, timeline } = state;
  if (isCountingReps(state)) {
    const behind = Math.floor(
      progress.worked / SECOND / cycleSeconds(turnOf(state).movement)
    );
    return Math.min(behind + 1, countTotal(state));
  }
  return Math.ceil(
    (progress.gap.left || workLength(progress, timeline) - progress.worked) / SECOND
  );
}

/** None once the last rep is over. */
export const litStep = (state: PlayerState): number | undefined =>
  currentPhase(state) === 'waiting'
    ? undefined
    : stepAt(turnOf(state).movement, state.progress.worked / SECOND).step;

/** In whole minutes until the last one. */
export function roughSecondsLeft({ progress, timeline }: PlayerState): number {
  const seconds = secondsLeft(progress, timeline);
  return seconds < 60 ? seconds : Math.round(seconds / 60) * 60;
}

/** How much of the current item is behind her, all its sides together, from 0 to 1. */
export function itemShare(state: PlayerState): number {
  const { progress, timeline } = state;
  const turn = turnOf(state);
  const sides = timeline.filter(({ itemIndex }) => itemIndex === turn.itemIndex);
  const behind =
    sides.indexOf(turn) * turn.workSeconds + Math.floor(progress.worked / SECOND);
  return behind / (sumBy(sides, 'workSeconds') + progress.added / SECOND);
}

export const isAtFirstReps = (state: PlayerState): boolean =>
  turnOf(state).item ===
  state.timeline.find(({ item }) => item.targetType === 'reps')?.item;

/** The first that she does, which is not the routine's first if she skipped that. */
export const isAtFirstChair = (state: PlayerState): boolean =>
  usesChair(turnOf(state)) &&
  !state.progress.done.some((index) => usesChair(state.timeline[index]));

export const nextMovement = (state: PlayerState): Movement | undefined =>
  state.timeline.find(({ itemIndex }) => itemIndex > turnOf(state).itemIndex)?.movement;
