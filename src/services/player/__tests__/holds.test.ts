import range from 'lodash-es/range';
import uniq from 'lodash-es/uniq';

import { hold, item, place, play, wait } from './fixtures';
import { movements, wordsFor } from '../../../catalog';
import { stepAt } from '../../../figure/beats';
import { litStep } from '../display';
import { figureSeconds } from '../figureClock';
import { advance, playingFrom } from '../machine';
import { gapOf, phaseOf, startOf } from '../progress';
import { timelineOf } from '../timeline';

/** The states of one side, a tenth of a second apart. */
function statesOf(id, changes, gap = gapOf('planned', 10)) {
  const timeline = timelineOf([item(id, { side: 'left', ...changes })]);
  const states = [playingFrom({ timeline, progress: { ...startOf(timeline), gap } })];
  while (!states.at(-1).outcome) {
    states.push(advance(states.at(-1), 100, false));
  }
  return (phase) => states.filter((state) => phaseOf(state) === phase);
}

const drawnSteps = (movement, states) =>
  uniq(states.map((state) => stepAt(movement, figureSeconds(state)).step));

const holds = movements.filter(({ rhythm }) => rhythm === 'hold');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('every hold is held for all of its target, and then its way out is lit and drawn', () => {
  for (const movement of holds) {
    const during = statesOf(movement.id, { target: 20 });
    const last = movement.steps.length - 1;
    expect(during('counting')).toHaveLength(200);
    for (const [phase, step] of [
      ['counting', last - 1],
      ['wayOut', last],
    ]) {
      expect(drawnSteps(movement, during(phase))).toEqual([step]);
      expect(uniq(during(phase).map(litStep))).toEqual([step]);
    }
  }
});

test('a rest shows every step of the coming movement, then its starting position', () => {
  for (const movement of movements) {
    const rest = statesOf(movement.id)('gap');
    expect(drawnSteps(movement, rest)).toEqual(range(movement.steps.length));
    expect(drawnSteps(movement, rest.slice(-19))).toEqual([0]);
    expect(uniq(rest.map(litStep))).toEqual([0]);
  }
});

test('even the 3 s after Skip show the shape of a hold', () => {
  for (const movement of holds) {
    const leadIn = statesOf(movement.id, {}, gapOf('jump', 3))('gap');
    expect(drawnSteps(movement, leadIn)).toContain(movement.steps.length - 2);
    expect(figureSeconds(leadIn.at(-1))).toBe(0);
  }
});

test('a seated fold ends with its way out, as the count ends', () => {
  const { player, spoken } = play([item('seated-fold', { target: 20 }), hold(10)]);
  player.send('startNow');
  wait(7.9);
  expect(place(player)).toBe('1 easeIn 20');
  wait(20);
  expect(place(player)).toBe('1 counting 1');
  wait(0.2);
  expect(place(player)).toBe('1 wayOut');
  expect(spoken.at(-1).text).toBe(wordsFor('seated-fold').steps.at(-1));
});
