import fc from 'fast-check';

import { isPremium } from '../entitlement';
import { isLocked } from '../locks';

const DAY = 86_400_000;
const checkedAt = '2027-01-07T09:00:00.000Z';
const yes = {
  premium: true,
  plan: 'weekly',
  expiresAt: '2027-01-08T00:00:00.000Z',
  checkedAt,
};

test.each([
  ['just checked', 0, true],
  ['past its expiry, which the store may have renewed', 3 * DAY, true],
  ['exactly 7 days old', 7 * DAY, true],
  ['a moment over 7 days old', 7 * DAY + 1, false],
  ['checked a day in the future', -DAY, true],
  ['checked over a day in the future', -DAY - 1, false],
])('an answer %s', (_name, age, trusted) => {
  expect(isPremium(yes, Date.parse(checkedAt) + age)).toBe(trusted);
});

test('no answer, a "no" and an unreadable date are not premium', () => {
  const answers = [null, { ...yes, premium: false }, { ...yes, checkedAt: '' }];
  expect(answers.map((answer) => isPremium(answer, Date.parse(checkedAt)))).toEqual([
    false,
    false,
    false,
  ]);
});

test('the three locks', () => {
  const customRoutines = [{ id: 'a', createdAt: checkedAt }];
  const things = [
    { id: 'p', kind: 'builtin', premium: true },
    'newRoutine',
    'comparison',
    { id: 'f', kind: 'builtin', premium: false },
  ];
  const locks = (access) => things.map((thing) => isLocked(thing, access));

  expect(locks({ premium: false, customRoutines })).toEqual([true, true, true, false]);
  expect(locks({ premium: false, customRoutines: [] })).toEqual([
    true,
    false,
    true,
    false,
  ]);
  expect(locks({ premium: true, customRoutines })).toEqual([false, false, false, false]);
});

test('when premium ends exactly her oldest routine stays open, in whatever order they are held', () => {
  const routine = fc.record({
    id: fc.uuid(),
    kind: fc.constant('custom'),
    createdAt: fc.nat(3).map((days) => new Date(days * DAY).toISOString()),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(routine, { minLength: 1, selector: ({ id }) => id }),
      (routines) => {
        const openOf = (customRoutines) =>
          routines.filter((each) => !isLocked(each, { premium: false, customRoutines }));
        const open = openOf(routines);
        expect(open.map(({ createdAt }) => createdAt)).toEqual([
          routines.map(({ createdAt }) => createdAt).sort()[0],
        ]);
        expect(openOf([...routines].reverse())).toEqual(open);
      }
    ),
    { seed: 5 }
  );
});
