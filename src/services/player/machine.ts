/** The Player's state machine: how time and a revised plan move her along a timeline. */
import union from 'lodash-es/union';

import {
  completedItems,
  gapOf,
  isReps,
  marksOf,
  phaseOf,
  type Playhead,
  segmentOf,
} from './progress';
import { REST_SECONDS } from './rests';
import { isLongEnoughToSave } from './session';
import { FLOOR_CHANGE_SECONDS, floorChangeSeconds, type Segment } from './timeline';
import type { Outcome, Progress } from '../../types/player';
import { MINUTE, SECOND } from '../time/units';

export const LEAD_IN_SECONDS = 3;
const LONGEST_WAIT = 2 * MINUTE;

export interface MachineState extends Playhead {
  paused: boolean;
  /** She is being asked whether to end. */
  confirming: boolean;
  /** Set once, when the session is over. */
  outcome: Outcome | null;
}

export const playingFrom = (at: Playhead): MachineState => ({
  ...at,
  paused: false,
  confirming: false,
  outcome: null,
});

export const isRunning = ({ paused, confirming, outcome }: MachineState): boolean =>
  !paused && !confirming && !outcome;

export const change = (
  state: MachineState,
  changes: Partial<Progress>
): MachineState => ({
  ...state,
  progress: { ...state.progress, ...changes },
});

const enter = (
  state: MachineState,
  segmentIndex: number,
  gap: Progress['gap']
): MachineState => change(state, { segmentIndex, gap, worked: 0, added: 0, waited: 0 });

/**
 * Goes to any segment of `timeline`, with time to get there from where her body is. Late in a
 * long gap she may have moved already or not, so she gets the time if either would need it.
 */
export function jump(
  state: MachineState,
  segmentIndex: number,
  seconds = LEAD_IN_SECONDS,
  timeline = state.timeline
): MachineState {
  const { gap, position: last } = state.progress;
  const [shown, target] = [segmentOf(state).position, timeline[segmentIndex]];
  const mayHaveMoved = gap.length - gap.left >= FLOOR_CHANGE_SECONDS * SECOND;
  const position = mayHaveMoved && floorChangeSeconds(shown, target) > 0 ? shown : last;
  return enter(
    change({ ...state, timeline }, { position }),
    segmentIndex,
    gapOf('jump', seconds + floorChangeSeconds(position, target))
  );
}

export function passLastSegment(state: MachineState): MachineState {
  if (completedItems(state).length > 0) {
    return { ...state, outcome: 'completed' };
  }
  return isLongEnoughToSave(state.progress)
    ? { ...state, outcome: 'ended_early' }
    : { ...jump(state, state.progress.segmentIndex), confirming: true };
}

function withSegmentDone(state: MachineState): MachineState {
  const { done, segmentIndex } = state.progress;
  return change(state, { done: union(done, [segmentIndex]) });
}

export function finishSegment(state: MachineState): MachineState {
  const finished = withSegmentDone(state);
  const nextIndex = state.progress.segmentIndex + 1;
  const next = state.timeline[nextIndex];
  return next
    ? enter(finished, nextIndex, gapOf('planned', next.gapSeconds))
    : passLastSegment(finished);
}

/** When a gap is over she is in the segment's position. */
export function withGapLeft(state: MachineState, left: number): MachineState {
  const { gap, position } = state.progress;
  return change(state, {
    gap: { ...gap, left },
    position: left > 0 ? position : segmentOf(state).position,
  });
}

export function withLongerGap(state: MachineState, extra: number): MachineState {
  const { gap } = state.progress;
  return change(state, {
    gap: { ...gap, length: gap.length + extra, left: gap.left + extra },
  });
}

/** Lengthens the gap, by whole seconds, until this many are left of it. */
export function withGapFor(state: MachineState, seconds: number): MachineState {
  const lacking = Math.ceil(seconds) - Math.round(state.progress.gap.left / SECOND);
  return lacking > 0 ? withLongerGap(state, lacking * SECOND) : state;
}

/** Spends time on the gap or the work, up to its end. */
function spend(state: MachineState, available: number): MachineState {
  const { gap, worked, active } = state.progress;
  const { targetMet, workEnd } = marksOf(state);
  const spent = Math.min(available, gap.left || workEnd - worked);
  if (gap.left > 0) {
    return withGapLeft(change(state, { active: active + spent }), gap.left - spent);
  }
  const next = change(state, { active: active + spent, worked: worked + spent });
  return worked + spent >= targetMet ? withSegmentDone(next) : next;
}

/** Waiting is not exercise, so it adds nothing to her active time. */
function wait(state: MachineState, elapsed: number): MachineState {
  const waited = state.progress.waited + elapsed;
  return { ...change(state, { waited }), paused: waited >= LONGEST_WAIT };
}

/** Lets whole milliseconds pass. What a phase has no room for runs on into the next. */
export function advance(
  state: MachineState,
  elapsed: number,
  waitAfterReps: boolean
): MachineState {
  const until = state.progress.active + elapsed;
  let current = state;
  while (isRunning(current)) {
    const available = until - current.progress.active;
    if (phaseOf(current) !== 'waiting') {
      if (available <= 0) {
        break;
      }
      current = spend(current, available);
    } else if (waitAfterReps && isReps(current)) {
      return wait(current, available);
    } else {
      current = finishSegment(current);
    }
  }
  return current;
}

/** Moves to a revised timeline. She keeps her place, unless its movement has gone. */
export function withTimeline(
  state: MachineState,
  timeline: readonly Segment[]
): MachineState {
  const { timeline: old, progress } = state;
  const indexOfSame = ({ item, movement, side }: Segment): number =>
    timeline.findIndex(
      (other) =>
        other.item.id === item.id && other.movement === movement && other.side === side
    );
  // An item that she has completed stays so, though another movement has taken its place.
  const completed = completedItems(state);
  const completedIds = old
    .filter(({ itemIndex }) => completed.includes(itemIndex))
    .map(({ item }) => item.id);
  const done = union(
    progress.done.map((index) => indexOfSame(old[index])).filter((index) => index >= 0),
    timeline.flatMap(({ item }, index) => (completedIds.includes(item.id) ? [index] : []))
  );
  const segmentIndex = indexOfSame(segmentOf(state));
  if (segmentIndex >= 0) {
    return change({ ...state, timeline }, { done, segmentIndex });
  }
  const ahead = old.slice(progress.segmentIndex).map(({ item }) => item.id);
  const next = timeline.findIndex(({ item }) => ahead.includes(item.id));
  const restBefore = (index: number): MachineState =>
    jump(change(state, { done }), index, REST_SECONDS.default, timeline);
  return next < 0 ? passLastSegment(restBefore(timeline.length - 1)) : restBefore(next);
}
