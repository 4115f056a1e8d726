/** The Player's rules, as a state machine over a timeline. Time and taps are handed in. */
import {
  completedItems,
  gapOf,
  isLongEnoughToSave,
  phaseOf,
  SECOND,
  workLength,
} from './progress';
import { floorChangeSeconds, type Turn } from './timeline';
import { cycleSeconds } from '../../figure/beats';
import type { Outcome, Progress } from '../../types/player';

const LEAD_IN_SECONDS = 3;
const BACK_RESTARTS_AFTER = 3 * SECOND;
const LONGEST_WAIT = 120 * SECOND;
export const EXTRA_SECONDS = 10;

export interface PlayerState {
  timeline: readonly Turn[];
  progress: Progress;
  paused: boolean;
  /** She is being asked whether to end. */
  confirming: boolean;
  /** Set once, when the session is over. */
  outcome: Outcome | null;
}

export const isRunning = ({ paused, confirming, outcome }: PlayerState): boolean =>
  !paused && !confirming && !outcome;

export const turnOf = ({ timeline, progress }: PlayerState): Turn =>
  timeline[progress.turnIndex];

const isReps = (state: PlayerState): boolean => turnOf(state).item.targetType === 'reps';

const isWaiting = ({ progress, timeline }: PlayerState): boolean =>
  phaseOf(progress, timeline) === 'waiting';

const change = (state: PlayerState, changes: Partial<Progress>): PlayerState => ({
  ...state,
  progress: { ...state.progress, ...changes },
});

const enter = (
  state: PlayerState,
  turnIndex: number,
  gap: Progress['gap']
): PlayerState => change(state, { turnIndex, gap, worked: 0, added: 0, waited: 0 });

function jump(state: PlayerState, turnIndex: number): PlayerState {
  const floor = floorChangeSeconds(
    turnOf(state).movement,
    state.timeline[turnIndex].movement
  );
  return enter(state, turnIndex, gapOf('jump', LEAD_IN_SECONDS + floor));
}

function passLastTurn(state: PlayerState): PlayerState {
  const { progress, timeline } = state;
  if (completedItems(progress, timeline).length > 0) {
    return { ...state, outcome: 'completed' };
  }
  return isLongEnoughToSave(progress)
    ? { ...state, outcome: 'ended_early' }
    : { ...jump(state, progress.turnIndex), confirming: true };
}

function finishTurn(state: PlayerState): PlayerState {
  const { turnIndex, done } = state.progress;
  const finished = change(state, { done: [...new Set([...done, turnIndex])] });
  const next = state.timeline[turnIndex + 1];
  return next
    ? enter(finished, turnIndex + 1, gapOf('planned', next.gapSeconds))
    : passLastTurn(finished);
}

/** Spends time on the current phase, up to its end. */
function spend(state: PlayerState, available: number, handsFree: boolean): PlayerState {
  const { progress, timeline } = state;
  const { gap, worked, waited, active } = progress;
  switch (phaseOf(progress, timeline)) {
    case 'gap': {
      const spent = Math.min(available, gap.left);
      return change(state, {
        active: active + spent,
        gap: { ...gap, left: gap.left - spent },
      });
    }
    case 'work': {
      const spent = Math.min(available, workLength(progress, timeline) - worked);
      const next = change(state, { active: active + spent, worked: worked + spent });
      return isWaiting(next) && (handsFree || !isReps(next)) ? finishTurn(next) : next;
    }
    case 'waiting':
      if (handsFree) {
        return finishTurn(state);
      }
      return waited + available < LONGEST_WAIT
        ? change(state, { active: active + available, waited: waited + available })
        : { ...change(state, { active: active - waited, waited: 0 }), paused: true };
  }
}

/** Lets whole milliseconds pass. What a phase has no room for runs on into the next. */
export function advance(
  state: PlayerState,
  elapsed: number,
  handsFree: boolean
): PlayerState {
  const until = state.progress.active + elapsed;
  let current = state;
  while (isRunning(current) && current.progress.active < until) {
    current = spend(current, until - current.progress.active, handsFree);
  }
  return current;
}

/** Lengthens the gap, by whole seconds, until this many are left of it. */
export function withGapFor(state: PlayerState, seconds: number): PlayerState {
  const { gap } = state.progress;
  const lacking = Math.ceil(seconds) - Math.round(gap.left / SECOND);
  return lacking > 0 ? withLongerGap(state, lacking * SECOND) : state;
}

function withLongerGap(state: PlayerState, extra: number): PlayerState {
  const { gap } = state.progress;
  return change(state, {
    gap: { ...gap, length: gap.length + extra, left: gap.left + extra },
  });
}

function leadIn(state: PlayerState): PlayerState {
  const { gap, worked } = state.progress;
  if (isWaiting(state)) {
    return change(state, { waited: 0 });
  }
  if (gap.left >= LEAD_IN_SECONDS * SECOND) {
    return state;
  }
  // Nobody picks a rep up halfway through.
  const partOfRep = isReps(state)
    ? worked % (cycleSeconds(turnOf(state).movement) * SECOND)
    : 0;
  return change(state, {
    gap: gapOf('resume', LEAD_IN_SECONDS),
    worked: worked - partOfRep,
  });
}

const COMMANDS = {
  pause: (state) => ({ ...state, paused: true }),
  resume: (state) => (state.paused ? { ...leadIn(state), paused: false } : state),
  done: (state) =>
    isReps(state) && state.progress.gap.left === 0 ? finishTurn(state) : state,
  startNow: (state) => change(state, { gap: { ...state.progress.gap, left: 0 } }),
  skip(state) {
    // Every rep is behind her, so they count.
    if (isWaiting(state)) {
      return finishTurn(state);
    }
    const next = state.progress.turnIndex + 1;
    return next < state.timeline.length ? jump(state, next) : passLastTurn(state);
  },
  back(state) {
    const { turnIndex, worked } = state.progress;
    return jump(
      state,
      worked > BACK_RESTARTS_AFTER ? turnIndex : Math.max(0, turnIndex - 1)
    );
  },
  extend(state) {
    const { gap, added } = state.progress;
    const extra = EXTRA_SECONDS * SECOND;
    if (gap.left > 0) {
      return withLongerGap(state, extra);
    }
    return isReps(state) ? state : change(state, { added: added + extra });
  },
  askToEnd: (state) => ({ ...state, confirming: true }),
  keepGoing: (state) => ({
    ...(state.paused ? state : leadIn(state)),
    confirming: false,
  }),
  end: (state) => ({ ...state, confirming: false, outcome: 'ended_early' }),
} satisfies Record<string, (state: PlayerState) => PlayerState>;

export type Command = keyof typeof COMMANDS;

export function obey(state: PlayerState, command: Command): PlayerState {
  const isAnswer = command === 'keepGoing' || command === 'end';
  const applies = command === 'pause' || isAnswer === state.confirming;
  return applies && !state.outcome ? COMMANDS[command](state) : state;
}

/** Moves to a revised timeline. She keeps her place, unless its movement has gone. */
export function withTimeline(state: PlayerState, timeline: readonly Turn[]): PlayerState {
  const { timeline: old, progress } = state;
  const indexOfSame = ({ item, movement, side }: Turn): number =>
    timeline.findIndex(
      (turn) =>
        turn.item.id === item.id && turn.movement === movement && turn.side === side
    );
  const done = progress.done
    .map((index) => indexOfSame(old[index]))
    .filter((index) => index >= 0);
  const revised = change(
    { ...state, timeline },
    { done, turnIndex: indexOfSame(turnOf(state)) }
  );
  if (revised.progress.turnIndex >= 0) {
    return revised;
  }
  const ahead = old.slice(progress.turnIndex).map(({ item }) => item.id);
  const next = timeline.findIndex(({ item }) => ahead.includes(item.id));
  const turnIndex = next < 0 ? timeline.length - 1 : next;
  return enter(revised, turnIndex, gapOf('jump', timeline[turnIndex].gapSeconds));
}
