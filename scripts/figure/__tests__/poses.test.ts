import { GROUPS } from '../../../src/catalog/poses';
import { movementById } from '../../../src/catalog';
import { BUDGET } from '../budget';
import { faultsOf } from '../faults';
import { dataBytes, fingerprintOf, savedFingerprints, stillOf } from '../still';

describe.each(GROUPS.map(({ name }) => name))('%s', (group) => {
  const { scenes } = require(`../../../src/catalog/poses/${group}`);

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
