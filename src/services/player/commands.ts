/** What each of her taps does to the Player's state. */
import {
  change,
  finishSegment,
  jump,
  LEAD_IN_SECONDS,
  passLastSegment,
  type MachineState,
  withGapFor,
  withGapLeft,
  withLongerGap,
} from './machine';
import {
  completedItems,
  gapOf,
  hasDoneLastSegment,
  isReps,
  isResting,
  marksOf,
  phaseOf,
  segmentOf,
} from './progress';
import { cycleSeconds } from '../../figure/beats';
import { SECOND } from '../time/units';

const BACK_RESTARTS_AFTER = 3 * SECOND;
export const EXTRA_SECONDS = 10;

/** From the first rep on, "Done" applies and more time does not. */
export const isInReps = (state: MachineState): boolean =>
  isReps(state) && !isResting(state);

/** Gives her a moment to get back to what she was doing. */
function leadIn(state: MachineState): MachineState {
  const { worked } = state.progress;
  const gap = gapOf('resume', LEAD_IN_SECONDS);
  switch (phaseOf(state)) {
    case 'gap':
      return withGapFor(state, LEAD_IN_SECONDS);
    case 'easeIn':
      return change(state, { gap, worked: 0 });
    case 'counting': {
      // Nobody picks a rep up halfway through.
      const rep = cycleSeconds(segmentOf(state).movement) * SECOND;
      return change(state, { gap, worked: worked - (isReps(state) ? worked % rep : 0) });
    }
    case 'wayOut':
      return change(state, { worked: marksOf(state).countEnd });
    case 'waiting':
      return change(state, { waited: 0 });
  }
}

const COMMANDS = {
  pause: (state) => ({ ...state, paused: true }),
  resume: (state) => (state.paused ? { ...leadIn(state), paused: false } : state),
  done: (state) => (isInReps(state) ? { ...finishSegment(state), paused: false } : state),
  startNow: (state) => (isResting(state) ? withGapLeft(state, 0) : state),
  skip(state) {
    if (phaseOf(state) === 'waiting') {
      return finishSegment(state);
    }
    const next = state.progress.segmentIndex + 1;
    return next < state.timeline.length ? jump(state, next) : passLastSegment(state);
  },
  back(state) {
    const { segmentIndex, worked } = state.progress;
    return jump(
      state,
      worked > BACK_RESTARTS_AFTER ? segmentIndex : Math.max(0, segmentIndex - 1)
    );
  },
  extend(state) {
    const { added, worked } = state.progress;
    const extra = EXTRA_SECONDS * SECOND;
    if (isResting(state)) {
      return withLongerGap(state, extra);
    }
    // A tap that comes just as the count ends takes her back into the hold.
    const held = Math.min(worked, marksOf(state).countEnd);
    return isReps(state) ? state : change(state, { added: added + extra, worked: held });
  },
  askToEnd: (state) =>
    hasDoneLastSegment(state) && completedItems(state).length > 0
      ? passLastSegment(state)
      : { ...state, confirming: true },
  keepGoing: (state) => ({
    ...(state.paused ? state : leadIn(state)),
    confirming: false,
  }),
  end: (state) => ({ ...state, confirming: false, outcome: 'ended_early' }),
} satisfies Record<string, (state: MachineState) => MachineState>;

export type Command = keyof typeof COMMANDS;

export function applyCommand(state: MachineState, command: Command): MachineState {
  const isAnswer = command === 'keepGoing' || command === 'end';
  const applies = command === 'pause' || isAnswer === state.confirming;
  return applies && !state.outcome ? COMMANDS[command](state) : state;
}
