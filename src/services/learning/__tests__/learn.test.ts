import { sessionOn } from '../../../../dev/testing/sessions';
import { defaultItemsOf } from '../../../../dev/testing/suggestion/plans';
import { shiftDay } from '../../time/days';
import { keepsFeelingRough, learn } from '../learn';
import { LEVELS } from '../level';

const TODAY = '2027-03-01';
const [EASY, MUCH, ROUGH, STIFF, GOOD, UNSAID] = [
  { effort: 'easy' },
  { effort: 'much' },
  { feeling: 1 },
  { feeling: 2 },
  { feeling: 4 },
  {},
];
const times = (count, fields) => Array(count).fill(fields);

/** One a day, given oldest first, with the last so many days ago. */
const daily = (list, daysAgo = 1) =>
  [...list]
    .reverse()
    .map((fields, at) => sessionOn(shiftDay(TODAY, -daysAgo - at), fields));

test.each([
  ['nothing', [], 0, undefined],
  ['"too easy"', [EASY], 1, 'easy'],
  ['"too easy", and a day since', [EASY, UNSAID], 1, undefined],
  ['a month of "too easy"', times(30, EASY), LEVELS.highest, undefined],
  ['four comfortable sessions', times(4, GOOD), 0, undefined],
  ['five', times(5, GOOD), 1, 'comfortable'],
  ['two months of them', times(60, UNSAID), 3, undefined],
  ['a run broken by "Stiff"', [GOOD, GOOD, STIFF, GOOD, GOOD, GOOD], 0, undefined],
  ['sessions that she ended early', times(9, { status: 'ended_early' }), 0, undefined],
  ['sessions with a skip', times(9, { itemsCompleted: 7 }), 0, undefined],
  ['"too much"', [MUCH], -1, 'much'],
  ['"too much" from high up', [...times(4, EASY), MUCH], 2, 'much'],
  ['"Rough", though too easy', [{ ...ROUGH, ...EASY }], -1, 'rough'],
  ['five "Rough"', times(5, ROUGH), LEVELS.lowest, undefined],
])('the level after %s', (_, list, level, cause) => {
  const learnt = learn(daily(list), TODAY);
  expect([learnt.level, learnt.change?.cause]).toEqual([level, cause]);
});

test('it rises once a day at most, and not on a day that was hard', () => {
  const on = (...list) =>
    learn(
      list.reverse().map((fields) => sessionOn(TODAY, fields)),
      TODAY
    ).level;
  expect([on(EASY, EASY, EASY), on(MUCH, EASY)]).toEqual([1, -1]);
});

test.each([
  [13, 3],
  [14, 1],
  [28, -1],
  [400, -2],
])('%i days away take level 3 to %i', (daysAgo, level) => {
  expect(learn(daily(times(3, EASY), daysAgo), TODAY).level).toBe(level);
});

test('her first session back does not count the break again', () => {
  expect(learn([sessionOn(TODAY), ...daily(times(3, EASY), 14)], TODAY).level).toBe(1);
});

test('a reset forgets all before it', () => {
  const sessions = daily([MUCH, MUCH, EASY]);
  expect(learn(sessions, TODAY, sessions[1].endedAt).level).toBe(1);
});

describe('a movement', () => {
  const withOutcomes = (...outcomes) => ({
    items: defaultItemsOf('bridge sphinx cat-cow butterfly').map((item, at) => ({
      ...item,
      outcome: outcomes[at] ?? 'done',
    })),
  });
  const [SKIP, SWAP, DONE] = ['skipped', 'swapped', 'done'].map((outcome) =>
    withOutcomes(outcome)
  );

  const inSets = (...outcomes) => ({
    items: outcomes.map((outcome) => ({ ...defaultItemsOf('bridge')[0], outcome })),
  });

  test.each([
    ['skipped once stays', [SKIP], 1, []],
    [
      'with both sets skipped in one session stays',
      [inSets('skipped', 'skipped')],
      1,
      [],
    ],
    [
      'of which she did one set stays',
      times(2, inSets('done', 'skipped', 'skipped')),
      1,
      [],
    ],
    ['skipped twice running is rested', [SKIP, UNSAID, SWAP], 1, ['bridge']],
    ['done in between stays', [SKIP, DONE, SKIP], 1, []],
    ['comes back after a fortnight', [SKIP, SKIP], 15, []],
    ['that she never reached stays', times(3, withOutcomes('not_reached')), 1, []],
    [
      'skipped with most others stays',
      times(3, withOutcomes(...times(3, 'skipped'))),
      1,
      [],
    ],
  ])('%s', (_, list, daysAgo, rested) => {
    expect(
      learn(daily(list, daysAgo), TODAY).rested.map(({ movementId }) => movementId)
    ).toEqual(rested);
  });
});

test.each([
  [[ROUGH, ROUGH], false],
  [[GOOD, ROUGH, ROUGH, UNSAID, ROUGH], true],
  [[ROUGH, ROUGH, STIFF, ROUGH], false],
])('feelings of %j keep being rough: %s', (list, expected) => {
  expect(keepsFeelingRough(daily(list))).toBe(expected);
});
