import { movementById, movements } from '../../../src/catalog';
import { GROUPS } from '../../../src/catalog/poses';
import { stills } from '../../../src/catalog/stills';
import { BUDGET } from '../budget';
import { faultsOf } from '../faults';
import { dataBytes, fingerprintOf, savedFingerprints, stillOf } from '../still';

const scenesOf = (group) => require(`../../../src/catalog/poses/${group}`).scenes;

test('every movement, and nothing else, has a scene in its group and a still', () => {
  const idsOf = (list) => list.map(({ id }) => id).sort();
  for (const { name, members } of GROUPS) {
    expect(Object.keys(scenesOf(name)).sort()).toEqual(idsOf(members));
  }
  expect(idsOf(GROUPS.flatMap(({ members }) => members))).toEqual(idsOf(movements));
  expect(Object.keys(stills).sort()).toEqual(idsOf(movements));
});

describe.each(GROUPS.map(({ name }) => name))('%s', (group) => {
  const scenes = scenesOf(group);

  describe.each(Object.keys(scenes))('%s', (id) => {
    const drawing = { movement: movementById(id), group, scene: scenes[id] };

    test('is sound in every frame', () => {
      expect(faultsOf(drawing)).toEqual([]);
    });

    test('has a fresh still (npm run stills renews it)', () => {
      expect(savedFingerprints(group)[id]).toBe(
        fingerprintOf(stillOf(drawing.scene).svg)
      );
      expect(dataBytes(drawing)).toBeLessThanOrEqual(BUDGET.dataBytes);
    });
  });
});
