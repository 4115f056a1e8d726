import fc from 'fast-check';

import { builtinRoutines } from '../../../catalog';
import { FULL_ACCESS } from '../../billing/locks';
import { NO_LIMITS } from '../../plan/limits';
import { makePlan } from '../../plan/makePlan';
import { routineSource } from '../../plan/sources';
import { canCopy, draftFrom, repeated, tidyTitle, titleFault } from '../draft';
import { dropIndex, edgeScrollSpeed, moved } from '../order';

test.each([
  'Sunday morning',
  '  Sunday   morning\n',
  'Sunday\u00a0morning',
  '\ufeffSunday\tmorning\u200b',
  'Sunday\u0000morning',
])('%j is saved as typed cleanly', (typed) => {
  expect(tidyTitle(typed)).toBe('Sunday morning');
});

test.each([
  ['', 'Give your routine a name.'],
  [' \u200b ', 'Give your routine a name.'],
  ['a', undefined],
  [` ${'a'.repeat(40)} `, undefined],
  ['👩‍👩‍👧‍👧'.repeat(40), undefined],
  ['e\u0301'.repeat(41), 'A name holds 40 characters. This one has 41.'],
])('the name %j', (typed, fault) => {
  expect(titleFault(typed)).toBe(fault);
});

test.each([
  [0, 1],
  [99, 1],
  [101, 2],
  [251, 3],
  [9000, 3],
  [-51, 0],
  [-9000, 0],
])('the second row, dragged by %d, lands at %d', (offset, index) => {
  expect(dropIndex([100, 100, 200, 100], 1, offset)).toBe(index);
});

test('a move puts the item in its place and keeps the others in order', () => {
  const items = [0, 1, 2, 3, 4, 5];
  fc.assert(
    fc.property(fc.nat(5), fc.nat(5), (from, to) => {
      const others = (list) => list.filter((item) => item !== from);
      expect(moved(items, from, to)[to]).toBe(from);
      expect(others(moved(items, from, to))).toEqual(others(items));
    }),
    { seed: 4 }
  );
});

test.each([
  '\u200e',
  '\u200f \u202a',
  '\u3164',
  '\u2800',
  '\u00ad',
  '\ufe0f',
  '\u200d',
  '\u0301',
])('a name of only %j is refused', (typed) =>
  expect(titleFault(typed)).toBe('Give your routine a name.')
);

test.each(['\u200eיוגה', '🧘‍♀️', '7', 'w'.repeat(40)])('%s is a name', (typed) =>
  expect(titleFault(typed)).toBeUndefined()
);

describe('starting from a built-in routine', () => {
  const planOf = (routine) =>
    makePlan(
      routineSource(routine),
      { ...NO_LIMITS, concerns: ['knees', 'wrists'] },
      FULL_ACCESS
    );

  test('gives what she saw under a name that fits, and nothing of her concerns', () => {
    for (const plan of builtinRoutines.map(planOf)) {
      const draft = draftFrom(plan);
      expect(titleFault(draft.title)).toBeUndefined();
      expect(draft.items).toEqual(
        plan.items.map(({ movementId, targetType, target, side }, position) => ({
          id: expect.any(String),
          routineId: draft.id,
          position,
          movementId,
          targetType,
          target,
          side,
        }))
      );
    }
  });

  test('is offered for one that is written for a concern only if she has that concern', () => {
    const { id } = builtinRoutines.find(({ forConcern }) => forConcern === 'pregnant');
    expect([canCopy(id, []), canCopy(id, ['pregnant'])]).toEqual([false, true]);
    expect([canCopy(builtinRoutines[0].id, []), canCopy('hers', [])]).toEqual([
      true,
      false,
    ]);
  });
});

test('a second set follows the first, with its target and an id of its own', () => {
  const [first, second] = builtinRoutines[0].items;
  const items = repeated([first, second], first.id);
  expect(items).toEqual([first, { ...first, id: items[1].id }, second]);
  expect(items[1].id).not.toBe(first.id);
});

test('a drag scrolls the list only near its edges, and faster the nearer it is', () => {
  const speeds = [0, 100, 136, 400, 664, 700, 800].map((y) =>
    edgeScrollSpeed(y, 100, 700)
  );
  expect(speeds).toEqual([-900, -900, -450, 0, 450, 900, 900]);
});
