import fc from 'fast-check';

import { tidyTitle, titleFault } from '../draft';
import { dropIndex, moved } from '../order';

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
