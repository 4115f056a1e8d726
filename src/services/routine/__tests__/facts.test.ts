import { defaultItemsOf } from '../../../../dev/testing/suggestion/plans';
import { builtinRoutines, movementById } from '../../../catalog';
import { coverOf, routineMinutes, propsOf, withItems } from '../facts';
import { changedItem, swappedItem } from '../targets';

const [builtin] = builtinRoutines;

test('a routine says which of chair and wall it needs', () => {
  expect(propsOf(defaultItemsOf('self-hug cat-cow'))).toEqual([]);
  expect(propsOf(defaultItemsOf('wall-angel heel-raises seated-fold'))).toEqual([
    'chair',
    'wall',
  ]);
});

test('its minutes follow her rests, and are never zero', () => {
  const seven = builtin.items.slice(0, 7);
  expect(routineMinutes(seven, 30)).toBe(routineMinutes(seven) + 2);
  expect(routineMinutes([{ ...defaultItemsOf('self-hug')[0], target: 10 }])).toBe(1);
});

test('its cover is always one of its movements, on the floor if any is', () => {
  expect(coverOf(builtin)).toBe(builtin.cover);
  expect(
    coverOf({ id: 'hers', items: defaultItemsOf('self-hug side-reach sphinx') })
  ).toBe('sphinx');
});

test('without the chosen cover, it shows a good picture of her areas', () => {
  const items = defaultItemsOf('front-neck-stretch ear-to-shoulder ankle-circles sphinx');
  const shown = (chosen) => coverOf({ id: 'today', items }, { chosen, areas: ['neck'] });
  expect(shown('sphinx')).toBe('sphinx');
  expect(shown('bridge')).toBe('ear-to-shoulder');
});

test('one item lists an area in her own routine, but not in a long built-in one', () => {
  const long = builtinRoutines.find(({ title }) => title === 'Stand taller');
  const items = [...long.items, ...defaultItemsOf('heel-slide')];
  expect(withItems(long, items)).toMatchObject({ areas: long.areas, needsFloor: true });
  expect(withItems({ ...long, kind: 'custom' }, items).areas).toContain('feet');
});

test.each([
  ['self-hug', 5, 10],
  ['self-hug', 33, 35],
  ['self-hug', 125, 120],
  ['bridge', 0, 1],
  ['bridge', 31, 30],
])('a target for %s of %i becomes %i', (id, target, expected) => {
  expect(changedItem(defaultItemsOf(id)[0], { target }).target).toBe(expected);
});

test('a swap brings its own target, and keeps her side if it has sides', () => {
  const item = changedItem(defaultItemsOf('side-reach')[0], { side: 'left', target: 60 });
  expect(swappedItem(item, movementById('neck-turn'))).toEqual({
    ...defaultItemsOf('neck-turn')[0],
    side: 'left',
  });
  expect(swappedItem(item, movementById('self-hug')).side).toBe('both');
});
