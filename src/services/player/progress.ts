/** What can be read from her place in a timeline. */
import { secondsOf, type Segment } from './timeline';
import { easeInSeconds } from '../../figure/beats';
import type { Progress } from '../../types/player';
import { SECOND } from '../time/units';

export interface Playhead {
  timeline: readonly Segment[];
  progress: Progress;
}

/** Only a hold has `easeIn` and `wayOut`, and only reps can be `waiting` for "Done". */
export type Phase = 'gap' | 'easeIn' | 'counting' | 'wayOut' | 'waiting';

export const gapOf = (
  kind: Progress['gap']['kind'],
  seconds: number
): Progress['gap'] => ({
  kind,
  length: seconds * SECOND,
  left: seconds * SECOND,
});

export const startOf = (timeline: readonly Segment[]): Progress => ({
  segmentIndex: 0,
  gap: gapOf('planned', timeline[0].gapSeconds),
  worked: 0,
  added: 0,
  waited: 0,
  active: 0,
  done: [],
  position: null,
});

export const segmentOf = ({ timeline, progress }: Playhead): Segment =>
  timeline[progress.segmentIndex];

export const isReps = (at: Playhead): boolean => segmentOf(at).item.targetType === 'reps';

/** The moments of the current segment, on the scale of `worked`. */
export function marksOf(
  at: Playhead
): Record<'countStart' | 'targetMet' | 'countEnd' | 'workEnd', number> {
  const { movement, targetSeconds, workSeconds } = segmentOf(at);
  const { added } = at.progress;
  const countStart = easeInSeconds(movement) * SECOND;
  const targetMet = countStart + targetSeconds * SECOND;
  return {
    countStart,
    targetMet,
    countEnd: targetMet + added,
    workEnd: workSeconds * SECOND + added,
  };
}

export function phaseOf(at: Playhead): Phase {
  const { gap, worked } = at.progress;
  const { countStart, countEnd, workEnd } = marksOf(at);
  if (gap.left > 0) {
    return 'gap';
  }
  if (worked < countEnd) {
    return worked < countStart ? 'easeIn' : 'counting';
  }
  return worked < workEnd ? 'wayOut' : 'waiting';
}

/** In a gap before work that she has not begun, as against a lead-in after a pause. */
export const isResting = ({ progress: { gap } }: Playhead): boolean =>
  gap.left > 0 && gap.kind !== 'resume';

/** Between the two sides of an item, having just done the first. */
export const isSwitching = (at: Playhead): boolean =>
  isResting(at) && at.progress.gap.kind === 'planned' && segmentOf(at).gap === 'switch';

/** Milliseconds into the gap, or else into the work. Cues and frames are timed on this. */
export const elapsedOf = ({ progress: { gap, worked } }: Playhead): number =>
  gap.left > 0 ? gap.length - gap.left : worked;

export function secondsLeft(at: Playhead): number {
  const { gap, worked, segmentIndex } = at.progress;
  const ofThisSegment = gap.left + marksOf(at).workEnd - worked;
  return Math.ceil(
    ofThisSegment / SECOND + secondsOf(at.timeline.slice(segmentIndex + 1))
  );
}

/** Indexes of the items whose every side she has done. */
export function completedItems({ timeline, progress }: Playhead): number[] {
  const completed = new Set(timeline.map((segment) => segment.itemIndex));
  timeline.forEach((segment, index) => {
    if (!progress.done.includes(index)) {
      completed.delete(segment.itemIndex);
    }
  });
  return [...completed];
}

export const hasDoneLastSegment = ({ timeline, progress }: Playhead): boolean =>
  progress.done.includes(timeline.length - 1);
