import { movementById, movements } from '../../../src/catalog';
import { GROUPS } from '../../../src/catalog/poses';
import { faultsOf } from '../faults';

const idsOf = (list) => list.map(({ id }) => id).sort();

test('every movement is in one group', () => {
  expect(idsOf(GROUPS.flatMap(({ members }) => members))).toEqual(idsOf(movements));
});

describe.each(GROUPS)('$name', ({ name: group, members, scenes }) => {
  test('has a scene for each of its movements, and no other', () => {
    expect(Object.keys(scenes()).sort()).toEqual(idsOf(members));
  });

  test.each(idsOf(members))('%s is sound in every form, place and build', (id) => {
    const scene = scenes()[id];
    expect(faultsOf({ movement: movementById(id), group, scene })).toEqual([]);
  });
});
