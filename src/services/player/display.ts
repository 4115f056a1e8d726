/** The numbers that the Player shows. None changes more than once a second. */
import sumBy from 'lodash-es/sumBy';

import { cycleSeconds, stepAt } from '../figure/beats';
import { type PlayerState, turnOf } from './machine';
import { type Phase, phaseOf, SECOND, workLength } from './progress';
import { secondsOf } from './timeline';

export const currentPhase = ({ progress, timeline }: PlayerState): Phase =>
  phaseOf(progress, timeline);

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

/** Null once the last rep is over. */
export const litStep = (state: PlayerState): number | null =>
  currentPhase(state) === 'waiting'
    ? null
    : stepAt(turnOf(state).movement, state.progress.worked / SECOND).step;

export function secondsLeft({ progress, timeline }: PlayerState): number {
  const ofThisTurn = progress.gap.left + workLength(progress, timeline) - progress.worked;
  return (
    Math.ceil(ofThisTurn / SECOND) + secondsOf(timeline.slice(progress.turnIndex + 1))
  );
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
