import fc from 'fast-check';

import { outranks } from '../ranking';

const edit = (editCount, year) => ({
  id: 'a',
  editCount,
  updatedAt: `${year}-01-01T00:00:00.000Z`,
});
const marker = { id: 'a', deleted: true };

test('the count decides before the time, and a deletion before both', () => {
  expect(outranks(edit(3, 1999), edit(2, 2099))).toBe(true);
  expect(outranks(edit(2, 2028), edit(2, 2027))).toBe(true);
  expect(outranks(marker, edit(99, 2099))).toBe(true);
});

test('times are compared as instants, however many decimals they have', () => {
  const at = (updatedAt) => ({ ...edit(1, 2027), updatedAt });
  expect(outranks(at('2027-01-01T00:00:00.5Z'), at('2027-01-01T00:00:00Z'))).toBe(true);
});

test('the same version wins in whatever order they arrive, and none beats itself', () => {
  const anyChange = fc.oneof(
    { arbitrary: fc.constant(marker), weight: 1 },
    {
      arbitrary: fc.tuple(fc.nat(3), fc.nat(3)).map(([n, year]) => edit(n, 2025 + year)),
      weight: 9,
    }
  );
  const winner = (changes) =>
    changes.reduce((holder, next) => (outranks(next, holder) ? next : holder));
  fc.assert(
    fc.property(fc.array(anyChange, { minLength: 1 }), (changes) => {
      expect(winner([...changes].reverse())).toEqual(winner(changes));
      expect(outranks(changes[0], changes[0])).toBe(false);
    }),
    { seed: 8 }
  );
});
