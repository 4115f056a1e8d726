import { validate } from 'uuid';

import { builtinRoutines, movementOf, movements } from '..';
import { AREAS, FOCUSES, LENGTHS, MAX_TITLE_LENGTH } from '../../../contract/values';
import { idsOf } from '../../../dev/testing/suggestion/plans';
import { teachingFaults } from '../../../dev/testing/suggestion/teaching';
import { today } from '../../i18n/en/today';
import { positionsOf } from '../../services/player/timeline';
import { minutesOf } from '../../services/routine/facts';
import { changedItem } from '../../services/routine/targets';
import { shareOn } from '../../services/suggestion/coverage';
import { doseOf } from '../../services/suggestion/length';
import { stills } from '../stills';

const free = builtinRoutines.filter(({ premium }) => !premium);
const titled = (title) => builtinRoutines.find((routine) => routine.title === title);
const repeatsIn = (values) => values.filter((value, at) => values.indexOf(value) < at);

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
    const words = builtinRoutines.flatMap(({ title, blurb }) => [title, blurb]);
    expect(repeatsIn([...words, ...Object.values(today.composedTitles).flat()])).toEqual(
      []
    );
  });

  test('repeats no cover within a focus, so that a rotation never shows one twice', () => {
    expect(
      repeatsIn(builtinRoutines.map(({ focus, cover }) => `${focus} ${cover}`))
    ).toEqual([]);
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
    ['Standing stretches', 'standing'],
    ['All on a chair', 'chair'],
    ['Desk break', 'chair'],
    ['Loosen up in your seat', 'chair'],
    ['Sit tall', 'chair'],
    ['A welcome sit-down', 'chair'],
    ['Next to no effort', 'back_lying'],
  ])('keeps "%s" to the position that it promises', (title, position) => {
    expect(new Set(positionsOf(titled(title).items))).toEqual(new Set([position]));
  });

  test('unwinds without strength work, and ends that with breathing', () => {
    for (const { items } of builtinRoutines.filter(({ focus }) => focus === 'unwind')) {
      const kinds = items.map((item) => movementOf(item).kind);
      expect(kinds).not.toContain('strength');
      expect(kinds.at(-1)).toBe('breathing');
    }
  });
});

test.each(builtinRoutines.map((routine) => [routine.title, routine]))(
  '"%s" keeps the rules of a routine',
  (title, { items, areas, plannedMinutes, cover }) => {
    const played = items.map(movementOf);
    expect(title.length).toBeLessThanOrEqual(MAX_TITLE_LENGTH);
    expect(minutesOf(items)).toBe(plannedMinutes);
    expect(['mobility', 'breathing']).toContain(played[0].kind);
    expect(teachingFaults(items)).toEqual([]);
    expect(repeatsIn(idsOf(items))).toEqual([]);
    expect(idsOf(items)).toContain(cover);
    for (const area of areas) {
      const working = played.filter((movement) => movement.areas.includes(area));
      expect(working.length).toBeGreaterThanOrEqual(plannedMinutes === 5 ? 1 : 2);
    }
    for (const item of items) {
      const { min, max } = doseOf(movementOf(item));
      expect(item).toEqual(
        changedItem(item, { target: Math.min(max, Math.max(min, item.target)) })
      );
    }
  }
);
