import fc from 'fast-check';

import { AREAS, FOCUSES, MAX_TITLE_LENGTH } from '../../../../contract/values';
import { idsOf, defaultItemsOf } from '../../../../dev/testing/suggestion/plans';
import {
  areasOf,
  builtinRoutines,
  findBuiltin,
  isForOccasion,
  itemMovement,
  movements,
} from '../../../catalog';
import { CONCERNS } from '../../../types/care';
import { LEVELS } from '../../learning/level';
import { adaptedFor, allowedMovements, NO_LIMITS } from '../../plan/limits';
import { changedItem } from '../../routine/targets';
import { shiftDay } from '../../time/days';
import { areasUnserved, shareOn } from '../coverage';
import { automaticRange } from '../dose';
import { titleFor } from '../heading';
import { bestSource } from '../ranking';
import { suggest } from '../suggest';
import { purposeText } from '../wording';

const DAY = '2027-01-07';
const WISHES = {
  focus: 'posture',
  areas: ['neck', 'shoulders'],
  minutes: 10,
  restSeconds: 10,
  limits: NO_LIMITS,
  level: LEVELS.usual,
  rested: [],
  ownTargets: {},
};
const ALL_IDS = movements.map(({ id }) => id);
const idsFor = (area) =>
  movements.filter(({ areas }) => areas.includes(area)).map(({ id }) => id);
const itemsFor = (changes, day = DAY) =>
  suggest({ wishes: { ...WISHES, ...changes }, day, premium: false, recent: [] }).routine
    .items;

const anyWishes = fc.record({
  focus: fc.constantFrom(...FOCUSES),
  areas: fc.subarray([...AREAS], { minLength: 1 }),
  minutes: fc.constantFrom(5, 10, 15),
  level: fc.integer({ min: LEVELS.lowest, max: LEVELS.highest }),
});
const anyDay = fc
  .integer({ min: -21_000, max: 9_000 })
  .map((days) => shiftDay(DAY, days));
const holds = (...property) =>
  fc.assert(fc.property(...property), { seed: 5, numRuns: 120 });

test('to unwind it has no strength, and ends with breathing', () => {
  holds(anyWishes, anyDay, (wishes, day) => {
    const kinds = itemsFor({ ...wishes, focus: 'unwind' }, day).map(
      (item) => itemMovement(item).kind
    );
    expect(kinds.at(-1)).toBe('breathing');
    expect(kinds).not.toContain('strength');
  });
});

test('targets keep to the dose, and an adapted movement never rises', () => {
  holds(anyWishes, fc.subarray([...CONCERNS]), (wishes, concerns) => {
    for (const item of itemsFor({ ...wishes, limits: { ...NO_LIMITS, concerns } })) {
      const movement = itemMovement(item);
      const { min, max } = automaticRange(movement);
      const isAdapted = adaptedFor(movement, concerns).length > 0;
      expect(changedItem(item, {})).toEqual(item);
      expect(item.target).toBeGreaterThanOrEqual(min);
      expect(item.target).toBeLessThanOrEqual(isAdapted ? movement.defaultTarget : max);
      expect(item.gentler).toBe(wishes.level === LEVELS.lowest);
    }
  });
});

test('a target that she set herself wins at any level', () => {
  const ownTargets = Object.fromEntries(ALL_IDS.map((id) => [id, { target: 15 }]));
  holds(anyWishes, (wishes) => {
    expect(
      new Set(itemsFor({ ...wishes, ownTargets }).map(({ target }) => target))
    ).toEqual(new Set([15]));
  });
});

describe('the source', () => {
  const neck = { ...WISHES, focus: 'ease_stiffness', areas: ['neck'], minutes: 5 };

  test('among top scorers, has the most time on her areas', () => {
    expect(shareOn(bestSource(neck, false, []).items, ['neck'])).toBe(1);
  });

  test('and then is the least recently used', () => {
    const wholeBody = { ...neck, areas: [...AREAS] };
    const recent = [];
    for (let day = 0; day < 6; day++) {
      const { id } = bestSource(wholeBody, false, recent);
      expect(id).not.toBe(recent[0]?.sourceId);
      recent.unshift({ sourceId: id });
    }
  });

  test('says nothing of her concerns', () => {
    holds(anyWishes, fc.subarray([...CONCERNS]), (changes, concerns) => {
      const wishes = { ...WISHES, ...changes };
      const limits = { ...NO_LIMITS, concerns };
      expect(bestSource({ ...wishes, limits }, true, [])).toBe(
        bestSource(wishes, true, [])
      );
    });
  });

  test('is done without when none is near her length', () => {
    const wishes = { ...WISHES, minutes: 20, restSeconds: 5 };
    const { sourceId, routine } = suggest({
      wishes,
      day: DAY,
      premium: true,
      recent: [],
    });
    expect(findBuiltin(sourceId)).toBeUndefined();
    expect(routine.items.length).toBeGreaterThan(10);
  });
});

describe('the title', () => {
  const titleOfCopy = (source, items = source.items) => {
    const limits = { ...NO_LIMITS, place: source.place ?? 'anywhere' };
    const wishes = { ...WISHES, ...source, minutes: source.plannedMinutes, limits };
    return titleFor(items, source, wishes, []);
  };

  test('is kept by a true copy, unless it speaks of an occasion or a concern', () => {
    const kept = builtinRoutines.filter((source) => titleOfCopy(source) === source.title);
    expect(kept.length).toBeGreaterThan(40);
    expect(kept.filter((source) => isForOccasion(source) || source.forConcern)).toEqual(
      []
    );
  });

  test('goes with half of the movements', () => {
    for (const source of builtinRoutines) {
      const half = source.items.slice(0, source.items.length / 2);
      expect(titleOfCopy({ ...source, title: 'As written' }, half)).not.toBe(
        'As written'
      );
    }
  });

  test('names only those of her areas that are worked', () => {
    const wishes = { ...WISHES, focus: 'unwind', areas: ['neck', 'shoulders', 'feet'] };
    expect(titleFor(defaultItemsOf('ear-to-shoulder'), undefined, wishes, [])).toBe(
      'Neck and shoulder wind-down'
    );
  });

  test('changes each time, and always fits a session’s record', () => {
    const items = defaultItemsOf('shoulder-rolls hip-hinge heel-raises');
    holds(anyWishes, (wishes) => {
      const recent = [];
      for (let day = 0; day < 6; day++) {
        const title = titleFor(items, undefined, wishes, recent);
        expect(title).not.toBe(recent[0]?.title);
        expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
        recent.unshift({ title });
      }
    });
  });
});

describe('left-out movements', () => {
  test('never appear, however many, and what is left is still played', () => {
    const anyLeftOut = fc.oneof(
      fc.subarray(ALL_IDS),
      fc.subarray(ALL_IDS, { minLength: 85 })
    );
    holds(anyWishes, anyLeftOut, (wishes, leftOut) => {
      const limits = { ...NO_LIMITS, leftOut };
      const allowed = allowedMovements(limits).map(({ id }) => id);
      const items = itemsFor({ ...wishes, limits });
      expect(allowed).toEqual(expect.arrayContaining(idsOf(items)));
      expect(items.length > 0).toBe(allowed.length > 0);
      expect(items.length).toBeLessThanOrEqual(20);
    });
  });

  test('cost her no area that has a movement left', () => {
    holds(
      fc.constantFrom(...FOCUSES),
      fc.constantFrom(...AREAS),
      fc.nat(),
      (focus, area, at) => {
        const ids = idsFor(area).filter((id) => areasOf(defaultItemsOf(id)).length > 0);
        const leftOut = ids.filter((id) => id !== ids[at % ids.length]);
        const items = itemsFor({
          focus,
          areas: [area],
          limits: { ...NO_LIMITS, leftOut },
        });
        expect(areasOf(items)).toContain(area);
      }
    );
  });

  test('can empty an area, which the card then does not claim', () => {
    const limits = { ...NO_LIMITS, leftOut: idsFor('feet') };
    const wishes = { ...WISHES, areas: ['neck', 'feet'], limits };
    expect(areasUnserved(wishes.areas, limits)).toEqual(['feet']);
    expect(purposeText(itemsFor(wishes), wishes)).toBe(
      'For your neck, with posture in mind.'
    );
  });
});

test('rested movements stay away, unless an area has no others', () => {
  const rested = idsOf(itemsFor({})).slice(0, 3);
  expect(idsOf(itemsFor({ rested })).filter((id) => rested.includes(id))).toEqual([]);
  expect(areasOf(itemsFor({ rested: idsFor('neck') }))).toContain('neck');
});
