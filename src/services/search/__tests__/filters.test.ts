import fc from 'fast-check';

import { AREAS, LENGTHS, PLACES } from '../../../../contract/values';
import { findable, ownRoutine, ROUTINES } from '../../../../dev/testing/findable';
import { builtinRoutines, itemMovement, movements } from '../../../catalog';
import { SITUATION_GROUPS } from '../../../catalog/routines/situations';
import { fitsPlace } from '../../plan/limits';
import { applyFilters, isNoFloor, NO_FILTERS } from '../filters';
import { browseSections } from '../sections';
import { hiddenText } from '../wording';

const found = (changes, entries = ROUTINES) =>
  applyFilters(entries, { ...NO_FILTERS, ...changes }).found;
const idsOf = (entries) => entries.map(({ id }) => id);

function told(changes, entries = ROUTINES) {
  const filters = { ...NO_FILTERS, ...changes };
  return hiddenText(applyFilters(entries, filters), filters);
}

test('no filters leave all 96 movements in their order', () => {
  expect(found({}, movements)).toEqual(movements);
});

test('exactly the routines that pass every filter are listed', () => {
  fc.assert(
    fc.property(
      fc.subarray([...AREAS]),
      fc.constantFrom(...PLACES),
      fc.constantFrom(null, ...LENGTHS),
      (areas, place, minutes) => {
        const wanted = builtinRoutines.filter(
          (routine) =>
            routine.items.every((item) => fitsPlace(itemMovement(item), place)) &&
            (areas.length === 0 || areas.some((area) => routine.areas.includes(area))) &&
            (minutes ?? routine.plannedMinutes) === routine.plannedMinutes
        );
        expect(idsOf(found({ areas, place, minutes })).sort()).toEqual(
          idsOf(wanted).sort()
        );
      }
    ),
    { seed: 2 }
  );
});

test.each(PLACES.filter(isNoFloor))(
  '"No floor needed" is on for %s, and no floor movement is listed',
  (place) => {
    for (const text of ['', 'bed', 'mat', 'sleep']) {
      const items = found({ place, text }).flatMap((routine) => routine.items);
      expect(items.filter((item) => itemMovement(item).needsFloor)).toEqual([]);
    }
  }
);

test.each(['seated', 'standing', 'desk', 'bed'])(
  'the place %s leads with a routine that is written for it',
  (place) => expect(found({ place })[0].place).toBe(place)
);

test('an area chip puts routines for that area before whole-body ones', () => {
  const listed = found({ areas: ['feet'] });
  expect(listed[0].areas.length).toBeLessThan(listed.at(-1).areas.length);
});

test.each(Object.keys(SITUATION_GROUPS))(
  'the group %s leads with a free routine, on the floor or off it',
  (group) => {
    for (const place of ['anywhere', 'no_floor']) {
      const listed = found({ group, place });
      expect(listed.length).toBeGreaterThanOrEqual(3);
      expect(listed[0].premium).toBe(false);
      expect(SITUATION_GROUPS[group]).toContain(listed[0].situations[0]);
    }
  }
);

describe('in pregnancy', () => {
  const routines = builtinRoutines.map((routine) => findable(routine, ['pregnant']));

  test.each([{ text: 'sleep' }, { areas: ['lower_back'] }, { group: 'morningAndNight' }])(
    'routines that do not suit her go last for %j',
    (filters) => {
      const suits = found(filters, routines).map(({ suitsHer }) => suitsHer);
      expect(suits.lastIndexOf(true) + 1).toBe(suits.indexOf(false));
    }
  );

  test('no routine for the bed suits her', () => {
    const forBed = routines.filter((_, at) => builtinRoutines[at].place === 'bed');
    expect(new Set(forBed.map(({ suitsHer }) => suitsHer))).toEqual(new Set([false]));
  });
});

describe('she is told which filter hides', () => {
  test('every match', () => {
    expect(told({ text: 'cobra', place: 'no_floor' }, movements)).toBe(
      '“Sphinx” is hidden by the “No floor needed” filter.'
    );
    expect(told({ text: 'period', areas: ['feet'], minutes: 5 })).toBe(
      '“Period days” and 1 more are hidden by the “Feet” and “5 min” filters.'
    );
  });

  test('the best match', () => {
    expect(told({ text: 'just the neck', minutes: 10 })).toMatch(
      /^“Just the neck” and \d+ more are hidden by the “10 min” filter/
    );
  });

  test('a routine of her own', () => {
    const routines = [ownRoutine('Sunday', ({ needsFloor }) => needsFloor), ...ROUTINES];
    expect(told({ place: 'no_floor' }, routines)).toBe(
      '“Sunday” is hidden by the “No floor needed” filter.'
    );
  });

  test('a group’s routines for the bed', () => {
    expect(told({ group: 'morningAndNight', place: 'no_floor' })).toMatch(
      /and 2 more are hidden/
    );
  });

  test('and of nothing else', () => {
    const quiet = [
      { place: 'no_floor' },
      { text: 'neck', place: 'no_floor' },
      { text: 'xyzzy', areas: ['feet'] },
    ];
    expect(quiet.map((filters) => told(filters))).toEqual(['', '', '']);
  });
});

test('Browse leads with her own routines, and the last two built-in ones that she did', () => {
  const hers = ownRoutine('Sunday');
  const [first, second, third] = ROUTINES;
  const sessions = [third, hers, { id: 'a suggestion' }, third, first, second].map(
    ({ id }) => ({ routineId: id })
  );
  const { own, recent, builtin } = browseSections([hers, ...ROUTINES], sessions);
  expect([own, recent, builtin].map(idsOf)).toEqual(
    [[hers], [third, first], ROUTINES].map(idsOf)
  );
});
