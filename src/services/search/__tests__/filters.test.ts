import fc from 'fast-check';

import { AREAS } from '../../../../contract/values';
import { builtinRoutines, movementOf, movements } from '../../../catalog';
import { applyFilters, NO_FILTERS } from '../filters';

const search = (entries, text) => applyFilters(entries, { ...NO_FILTERS, text });

test.each([
  [
    'wall-push-up',
    [
      'Wall push-up',
      'wall pushup',
      'WALL  PUSH UP ',
      'wall push–up',
      'wall\u00a0push\u2011up',
      'ｗａｌｌ push',
      '\ufeffpush-up.',
    ],
  ],
  [
    'childs-pose',
    [
      "child's pose",
      'Child’s pose',
      'childs pose',
      'child´s pose',
      'chíld’s pöse',
      'child\u200b pose',
    ],
  ],
  ['wall-push-up', ['push ups', 'pushups', 'wall+push-ups']],
  ['ankle-circles', ['ankles', 'ankle circle']],
  ['wall-calf-stretch', ['calves', 'calf stretches']],
  ['butterfly', ['butter fly', 'butter-fly', 'butt']],
])('%s is found however it is typed', (id, typings) => {
  expect(typings.map((text) => search(movements, text)[0]?.id)).toEqual(
    typings.map(() => id)
  );
});

test('a routine is found by its title first, and also by an area or a movement in it', () => {
  expect(search(builtinRoutines, 'neck & shoulders')[0].title).toBe('Neck and shoulders');
  expect(search(builtinRoutines, 'clamshell')).toEqual(
    builtinRoutines.filter(({ items }) =>
      items.some(({ movementId }) => movementId === 'clamshell')
    )
  );
  expect(search(builtinRoutines, 'feet')).toEqual(
    expect.arrayContaining(builtinRoutines.filter(({ areas }) => areas.includes('feet')))
  );
});

test('a focus or a prop finds every routine that has it', () => {
  const having = (wanted) => expect.arrayContaining(builtinRoutines.filter(wanted));
  expect(search(builtinRoutines, 'unwind')).toEqual(
    having(({ focus }) => focus === 'unwind')
  );
  expect(search(builtinRoutines, 'chair')).toEqual(
    having(({ items }) => items.some((item) => movementOf(item).prop === 'chair'))
  );
});

test('her own titles are found in any script, and her text is never a pattern', () => {
  const own = ['Étirements 🧘‍♀️', 'Утро', 'a*b'].map((title) => ({
    ...builtinRoutines[0],
    title,
  }));
  const titles = (text) => search(own, text).map(({ title }) => title);
  expect(['etire', '🧘‍♀️', 'утро', 'a*', '[\\'].map(titles)).toEqual([
    ['Étirements 🧘‍♀️'],
    ['Étirements 🧘‍♀️'],
    ['Утро'],
    ['a*b'],
    [],
  ]);
});

test('no filters, or only spaces, leave all 96 in their order', () => {
  expect(search(movements, '')).toEqual(movements);
  expect(search(movements, '  ')).toHaveLength(96);
});

test('an area chip puts routines for that area before whole-body ones', () => {
  const found = applyFilters(builtinRoutines, { ...NO_FILTERS, areas: ['feet'] });
  expect(found[0].areas.length).toBeLessThan(found.at(-1).areas.length);
});

test('exactly the routines that pass every filter are listed', () => {
  fc.assert(
    fc.property(fc.subarray([...AREAS]), fc.boolean(), (areas, noFloor) => {
      const wanted = builtinRoutines.filter(
        (routine) =>
          !(noFloor && routine.items.some((item) => movementOf(item).needsFloor)) &&
          (areas.length === 0 || areas.some((area) => routine.areas.includes(area)))
      );
      const ids = (routines) => routines.map(({ id }) => id).sort();
      expect(ids(applyFilters(builtinRoutines, { text: '', areas, noFloor }))).toEqual(
        ids(wanted)
      );
    }),
    { seed: 2 }
  );
});
