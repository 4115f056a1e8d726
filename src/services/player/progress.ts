/** What can be read from her place in a timeline. */
import { secondsOf, type Turn } from './timeline';
import type { Progress } from '../../types/player';

export const SECOND = 1000;

/** An early end is kept in History from this many active seconds. */
const SHORTEST_SAVED_SECONDS = 60;

export type Phase = 'gap' | 'work' | 'waiting';

export const gapOf = (
  kind: Progress['gap']['kind'],
  seconds: number
): Progress['gap'] => ({
  kind,
  length: seconds * SECOND,
  left: seconds * SECOND,
});

export const startOf = (timeline: readonly Turn[]): Progress => ({
  turnIndex: 0,
  gap: gapOf('planned', timeline[0].gapSeconds),
  worked: 0,
  added: 0,
  waited: 0,
  active: 0,
  done: [],
});

export const workLength = (progress: Progress, timeline: readonly Turn[]): number =>
  timeline[progress.turnIndex].workSeconds * SECOND + progress.added;

export function phaseOf(progress: Progress, timeline: readonly Turn[]): Phase {
  if (progress.gap.left > 0) {
    return 'gap';
  }
  return progress.worked < workLength(progress, timeline) ? 'work' : 'waiting';
}

export function secondsLeft(progress: Progress, timeline: readonly Turn[]): number {
  const ofThisTurn = progress.gap.left + workLength(progress, timeline) - progress.worked;
  return (
    Math.ceil(ofThisTurn / SECOND) + secondsOf(timeline.slice(progress.turnIndex + 1))
  );
}

export const activeSeconds = ({ active }: Progress): number =>
  Math.floor(active / SECOND);

export const isLongEnoughToSave = (progress: Progress): boolean =>
  activeSeconds(progress) >= SHORTEST_SAVED_SECONDS;

/** Indexes of the items whose every side she has done. */
export function completedItems({ done }: Progress, timeline: readonly Turn[]): number[] {
  const completed = new Set(timeline.map((turn) => turn.itemIndex));
  timeline.forEach((turn, index) => {
    if (!done.includes(index)) {
      completed.delete(turn.itemIndex);
    }
  });
  return [...completed];
}
