import { validate } from 'uuid';

import { blurbOf, builtinRoutines, itemMovement, movements } from '..';
import { AREAS, FOCUSES, LENGTHS, MAX_TITLE_LENGTH } from '../../../contract/values';
import { idsOf } from '../../../dev/testing/suggestion/plans';
import { teachingFaults } from '../../../dev/testing/suggestion/teaching';
import { FULL_ACCESS } from '../../services/billing/locks';
import { NO_LIMITS } from '../../services/plan/limits';
import { makePlan } from '../../services/plan/makePlan';
import { routineSource } from '../../services/plan/sources';
import { routineMinutes } from '../../services/routine/facts';
import { changedItem } from '../../services/routine/targets';
import { shareOn } from '../../services/suggestion/coverage';
import { automaticRange } from '../../services/suggestion/dose';
import { stills } from '../stills';

const free = builtinRoutines.filter(({ premium }) => !premium);
const titled = (title) => builtinRoutines.find((routine) => routine.title === title);
const repeatsIn = (values) => values.filter((value, at) => values.indexOf(value) < at);
const planOf = (routine, concerns = []) =>
  makePlan(routineSource(routine), { ...NO_LIMITS, concerns }, FULL_ACCESS);

describe('the collection', () => {
  test('has at least 44 routines, a quarter or more of them premium', () => {
    expect(builtinRoutines.length).toBeGreaterThanOrEqual(44);
    expect(free.length / builtinRoutines.length).toBeLessThanOrEqual(0.75);
  });

  test('uses every movement', () => {
    const used = builtinRoutines.flatMap(({ items }) => idsOf(items));
    expect(movements.map(({ id }) => id).filter((id) => !used.includes(id))).toEqual([]);
  });

  test('gives each routine and item a uuid of its own', () => {
    const ids = builtinRoutines
      .flatMap((routine) => [routine, ...routine.items])
      .map(({ id }) => id);
    expect(ids.filter((id) => !validate(id))).toEqual([]);
    expect(repeatsIn(ids)).toEqual([]);
  });

  test('repeats no title or blurb', () => {
    const words = builtinRoutines.flatMap(({ id, title }) => [title, blurbOf(id)]);
    expect(repeatsIn(words)).toEqual([]);
  });

  test('promises no cure', () => {
    const claim =
      /\b(cure|heal|fix|treat|relie[fv]|prevent|reverse|correct|banish|pain-free|no more)/i;
    const words = builtinRoutines.flatMap(({ id, title }) => [title, blurbOf(id)]);
    expect(words.filter((text) => claim.test(text))).toEqual([]);
  });

  test.each([
    ['all of Browse', builtinRoutines],
    ['its no-floor list', builtinRoutines.filter(({ needsFloor }) => !needsFloor)],
  ])('repeats no cover within ten rows of %s', (_list, routines) => {
    const covers = routines.map(({ cover }) => cover);
    expect(
      covers.filter((cover, at) => covers.slice(at + 1, at + 10).includes(cover))
    ).toEqual([]);
  });

  test('has no cover that is cut at a side or the top, which a wide card would show', () => {
    const edges = builtinRoutines.map(({ cover }) => stills[cover].cutEdge);
    expect(new Set(edges)).toEqual(new Set([undefined, 'bottom']));
  });

  test.each([
    ['whole', AREAS],
    ['upper', ['neck', 'shoulders', 'upper_back']],
    ['lower', ['hips', 'legs', 'feet']],
  ])(
    'serves the %s body at every focus and length, free and off the floor',
    (part, areas) => {
      const served = free
        .filter(
          (routine) =>
            !routine.needsFloor &&
            areas.every((area) => routine.areas.includes(area)) &&
            (part === 'whole' || routine.areas.length < AREAS.length)
        )
        .map(({ focus, plannedMinutes }) => `${focus} ${plannedMinutes}`);
      expect(new Set(served).size).toBe(FOCUSES.length * LENGTHS.length);
    }
  );

  test('has a free floor routine for every focus', () => {
    const onFloor = free.filter(({ needsFloor }) => needsFloor);
    expect(new Set(onFloor.map(({ focus }) => focus))).toEqual(new Set(FOCUSES));
  });

  test.each(['neck', 'feet'])('has a free routine for the %s alone', (area) => {
    expect(Math.max(...free.map(({ items }) => shareOn(items, [area])))).toBe(1);
  });

  test.each(['Standing stretches', 'Neck and shoulders', 'After a day on your feet'])(
    'has "%s", free',
    (title) => expect(titled(title).premium).toBe(false)
  );

  test.each([
    ['In pregnancy', ['pregnant', 'pelvic_pain']],
    ['After birth', ['recent_birth']],
    ['Pelvic floor', ['pregnant', 'recent_birth', 'pelvic_pain']],
    ['Period days', []],
    ['Strong bones', ['bones']],
    ['Steady on your feet', ['balance', 'dizziness']],
    ['Woke up with a stiff neck', ['dizziness']],
    ['Wrists and hands at a desk', ['wrists']],
    ['Asleep sooner, in bed', []],
  ])('has "%s", free and with nothing to replace for %j', (title, concerns) => {
    expect(titled(title).premium).toBe(false);
    expect(planOf(titled(title), concerns).replacements).toEqual([]);
  });

  test.each([
    [/pregnan/i, 'pregnant'],
    [/birth|baby/i, 'recent_birth'],
    [/bones/i, 'bones'],
    [/steady/i, 'balance'],
    [/wrists/i, 'wrists'],
    [/easy on the knees/i, 'knees'],
    [/replaced hip/i, 'hip_replacement'],
    [/easy on the shoulders/i, 'shoulders'],
  ])(
    'plays a title with %s as for %s, though she has chosen no concern',
    (words, concern) => {
      const named = builtinRoutines.filter(({ title }) => words.test(title));
      expect(named).not.toEqual([]);
      for (const routine of named) {
        expect(routine.premium).toBe(false);
        expect(planOf(routine).items).toEqual(planOf(routine, [concern]).items);
      }
    }
  );

  test('plays the routine for a stiff neck in gentler forms', () => {
    const { items } = planOf(titled('Woke up with a stiff neck'));
    expect(items.filter(({ gentler }) => !gentler)).toEqual([]);
  });

  test.each([
    [/^standing|, standing$|standing break/i, 'standing'],
    [/(in|on) (a chair|your seat)|^sit tall/i, 'seated'],
    [/desk/i, 'desk'],
    [/in bed/i, 'bed'],
  ])('keeps a title with %s to its place', (words, place) => {
    const named = builtinRoutines.filter(({ title }) => words.test(title));
    expect(new Set(named.map((routine) => routine.place))).toEqual(new Set([place]));
  });

  test('unwinds without strength work, and ends that with breathing', () => {
    for (const { items } of builtinRoutines.filter(({ focus }) => focus === 'unwind')) {
      const kinds = items.map((item) => itemMovement(item).kind);
      expect(kinds).not.toContain('strength');
      expect(kinds.at(-1)).toBe('breathing');
    }
  });
});

test.each(builtinRoutines.map((routine) => [routine.title, routine]))(
  '"%s" keeps the rules of a routine',
  (title, routine) => {
    const { items, areas, plannedMinutes, cover } = routine;
    const plan = planOf(routine);
    const played = items.map(itemMovement);
    expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
    expect(idsOf(plan.items)).toEqual(idsOf(items));
    expect(plan.place).toBe(
      routine.place ?? (routine.needsFloor ? 'anywhere' : 'no_floor')
    );
    expect(routineMinutes(plan.items)).toBe(plannedMinutes);
    expect(['mobility', 'breathing']).toContain(played[0].kind);
    expect(teachingFaults(plan.items)).toEqual([]);
    expect(repeatsIn(idsOf(items))).toEqual([]);
    expect(idsOf(items)).toContain(cover);
    for (const area of areas) {
      const working = played.filter((movement) => movement.areas.includes(area));
      expect(working.length).toBeGreaterThanOrEqual(plannedMinutes === 5 ? 1 : 2);
    }
    for (const item of items) {
      const { min, max } = automaticRange(itemMovement(item));
      expect(item).toEqual(
        changedItem(item, { target: Math.min(max, Math.max(min, item.target)) })
      );
    }
  }
);
