import fc from 'fast-check';

import { AREAS } from '../../../../contract/values';
import { idsOf } from '../../../../dev/testing/suggestion/plans';
import { judge } from '../../../../dev/testing/suggestion/promises';
import { ALL_PROFILES } from '../../../../dev/testing/suggestion/sweep';
import { findBuiltin, movementOf, movements } from '../../../catalog';
import { allowedMovements } from '../../plan/limits';
import { propsOf } from '../../routine/facts';
import { changedItem } from '../../routine/targets';
import { shiftDay } from '../../time/days';
import { worksAny } from '../coverage';
import { areasEmptied } from '../leftOut';
import { reasonFor, reasonText } from '../reason';
import { suggest } from '../suggest';

const DAY = '2027-01-07';
const DESK = {
  focus: 'posture',
  areas: ['neck', 'shoulders'],
  preferredMinutes: 10,
  noFloor: true,
};
const ALL_IDS = movements.map(({ id }) => id);
const idsFor = (area) =>
  movements.filter(({ areas }) => areas.includes(area)).map(({ id }) => id);
const suggestFor = (answers, more) =>
  suggest({ answers, day: DAY, premium: false, ...more });

const anyRequest = fc.record({
  answers: fc.nat(ALL_PROFILES.length - 1).map((index) => ALL_PROFILES[index]),
  day: fc.integer({ min: -21_000, max: 9_000 }).map((days) => shiftDay(DAY, days)),
  premium: fc.boolean(),
});
const forAnyRequest = (check) =>
  fc.assert(fc.property(anyRequest, check), { seed: 5, numRuns: 300 });

test('the same answers give the same routine, in whichever order she tapped her areas', () => {
  forAnyRequest((request) => {
    const answers = { ...request.answers, areas: [...request.answers.areas].reverse() };
    expect(suggest({ ...request, answers })).toEqual(suggest(request));
  });
});

test('a copy changes at most a third, for her areas, never at its ends, adding no prop', () => {
  forAnyRequest((request) => {
    const { routine, sourceId } = suggest(request);
    const source = findBuiltin(sourceId);
    const exchanged = routine.items.filter(
      (item, at) => item.movementId !== source.items[at].movementId
    );
    expect(routine).toMatchObject({
      kind: 'suggested',
      title: source.title,
      premium: false,
    });
    expect(routine.items).toHaveLength(source.items.length);
    expect(exchanged.length).toBeLessThanOrEqual(source.items.length / 3);
    expect(propsOf(source.items)).toEqual(expect.arrayContaining(propsOf(routine.items)));
    for (const item of exchanged) {
      expect([0, source.items.length - 1]).not.toContain(item.position);
      expect(worksAny(movementOf(item), request.answers.areas)).toBe(true);
    }
  });
});

test('routines that tie take turns', () => {
  const neck = {
    focus: 'ease_stiffness',
    areas: ['neck'],
    preferredMinutes: 5,
    noFloor: true,
  };
  const titles = [0, 1, 2].map(
    (days) => suggestFor(neck, { day: shiftDay(DAY, days) }).routine.title
  );
  expect(titles.sort()).toEqual([
    'Just the neck',
    'Loosen up in your seat',
    'Neck and shoulders',
  ]);
});

describe('a composed routine', () => {
  test('starts with a stretch, and to unwind ends with breathing', () => {
    forAnyRequest((request) => {
      const { routine, sourceId } = suggest({ ...request, attempt: 1 });
      const kinds = routine.items.map((item) => movementOf(item).kind);
      expect(sourceId).toBeNull();
      expect(['mobility', 'stretch']).toContain(kinds[0]);
      if (request.answers.focus === 'unwind') {
        expect(kinds.at(-1)).toBe('breathing');
        expect(kinds).not.toContain('strength');
      }
    });
  });

  test('has another title and other movements each time she asks', () => {
    forAnyRequest((request) => {
      const [first, second] = [1, 2].map(
        (attempt) => suggest({ ...request, attempt }).routine
      );
      expect(second.title).not.toBe(first.title);
      expect(idsOf(second.items)).not.toEqual(idsOf(first.items));
    });
  });

  test('is not one that she was offered yesterday', () => {
    const offers = [DAY, shiftDay(DAY, 1)].flatMap((day) =>
      [1, 2, 3].map((attempt) =>
        idsOf(suggestFor(DESK, { day, attempt }).routine.items).join()
      )
    );
    expect(new Set(offers).size).toBe(6);
  });

  test('adds neighbouring areas when hers run out, and then a second round', () => {
    const feet = {
      focus: 'move_freely',
      areas: ['feet'],
      preferredMinutes: 15,
      noFloor: true,
    };
    const played = (leftOut) =>
      idsOf(suggestFor({ ...feet, leftOut }, { attempt: 1 }).routine.items);
    const legsOnly = idsFor('legs').filter((id) => !idsFor('feet').includes(id));

    const widened = played([]);
    expect(widened.some((id) => legsOnly.includes(id))).toBe(true);
    expect(new Set(widened).size).toBe(widened.length);

    const repeated = played(legsOnly);
    expect(idsFor('feet')).toEqual(expect.arrayContaining(repeated));
    expect(new Set(repeated).size).toBeLessThan(repeated.length);
  });
});

describe('left-out movements', () => {
  test('never appear, however many, and every area that can be worked still is', () => {
    const anyLeftOut = fc.oneof(
      fc.subarray(ALL_IDS),
      fc.subarray(ALL_IDS, { minLength: 85 })
    );
    fc.assert(
      fc.property(anyRequest, anyLeftOut, fc.nat(1), (request, leftOut, attempt) => {
        const answers = { ...request.answers, leftOut };
        const allowed = allowedMovements(answers).map(({ id }) => id);
        fc.pre(allowed.length > 0);
        const suggestion = suggest({ ...request, answers, attempt });
        const { items } = suggestion.routine;
        expect(allowed).toEqual(expect.arrayContaining(idsOf(items)));
        expect(items.length).toBeGreaterThanOrEqual(1);
        expect(items.length).toBeLessThanOrEqual(20);
        expect(items.map((item) => changedItem(item, {}))).toEqual(items);
        expect(judge(suggestion, answers, { ...request, top: [] }).everyArea).toBe(true);
      }),
      { seed: 6, numRuns: 600 }
    );
  });

  test('can empty an area, which the reason then leaves unsaid', () => {
    const answers = { ...DESK, areas: ['neck', 'feet'], leftOut: idsFor('feet') };
    expect(areasEmptied(answers)).toEqual(['feet']);
    expect(reasonFor(suggestFor(answers), answers).areas).toEqual(['neck']);
  });

  test('can leave nothing to suggest', () => {
    expect(suggestFor({ ...DESK, leftOut: ALL_IDS }).routine.items).toEqual([]);
  });
});

describe('the reason', () => {
  test.each([
    [{}, 'For your neck and shoulders, with posture in mind.'],
    [{ focus: 'unwind', areas: ['feet'] }, 'For your feet, to help you unwind.'],
    [
      { focus: 'move_freely', areas: AREAS },
      'To get your whole body moving more freely.',
    ],
    [
      { focus: 'ease_stiffness', areas: ['hips', 'neck', 'lower_back'] },
      'To ease stiffness in your neck, lower back and hips.',
    ],
  ])('for %j is "%s"', (changes, text) => {
    const answers = { ...DESK, ...changes };
    expect(reasonText(reasonFor(suggestFor(answers), answers))).toBe(text);
  });

  test('does not claim a focus that the routine was not written for', () => {
    const reason = reasonFor(suggestFor(DESK), { ...DESK, focus: 'unwind' });
    expect(reasonText(reason)).toBe('For your neck and shoulders.');
  });
});
