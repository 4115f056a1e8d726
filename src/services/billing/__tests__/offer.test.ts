import fc from 'fast-check';

import { AREAS, FOCUSES } from '../../../../contract/values';
import { builtinRoutines } from '../../../catalog';
import { NO_LIMITS } from '../../plan/limits';
import { asListed } from '../../plan/listing';
import { paymentStatus } from '../entitlement';
import { premiumRoutinesFor, yearlySaving } from '../offer';

test.each([
  [{ weekly: 2.99, yearly: 39.99 }, 74],
  [{ weekly: 500, yearly: 13_000 }, 50],
  [{ weekly: 1, yearly: 60 }, null],
  [{ yearly: 39.99 }, null],
])('with prices %j, yearly saves %s%%', (amounts, percent) => {
  const products = Object.entries(amounts).map(([planId, amount]) => ({
    planId,
    amount,
  }));
  expect(yearlySaving(products)).toBe(percent);
});

test.each([
  ['2027-01-14', '2027-01-07', 'paid'],
  ['2027-01-05', '2027-01-07', 'overdue'],
  ['2027-01-05', '2027-01-03', 'unknown'],
  [null, '2027-01-07', 'unknown'],
])(
  'on 8 January, paid until %s and checked on %s is %s',
  (expiresAt, checkedAt, status) => {
    expect(paymentStatus({ expiresAt, checkedAt }, Date.UTC(2027, 0, 8))).toBe(status);
  }
);

test('she is offered only premium routines that suit her and her place', () => {
  const limits = { ...NO_LIMITS, place: 'no_floor', concerns: ['knees'] };
  const routines = builtinRoutines.map((routine) => asListed(routine, undefined, limits));
  fc.assert(
    fc.property(
      fc.constantFrom(...FOCUSES),
      fc.subarray([...AREAS], { minLength: 1 }),
      (focus, areas) => {
        const offered = premiumRoutinesFor(routines, { focus, areas, place: 'no_floor' });
        expect(offered.length).toBeGreaterThanOrEqual(3);
        expect(
          offered.filter((each) => !each.premium || !each.suitsHer || each.needsFloor)
        ).toEqual([]);
      }
    ),
    { seed: 18, numRuns: 30 }
  );
});

test('the routine that she wanted comes first, then those for her areas', () => {
  const routines = builtinRoutines.map((routine) =>
    asListed(routine, undefined, NO_LIMITS)
  );
  const wanted = routines.find(
    ({ premium, areas }) => premium && !areas.includes('neck')
  );
  const needs = {
    focus: 'ease_stiffness',
    areas: ['neck'],
    place: 'anywhere',
    wantedId: wanted.id,
  };
  const [first, second] = premiumRoutinesFor(routines, needs);
  expect(first).toBe(wanted);
  expect(second.areas).toContain('neck');
});
