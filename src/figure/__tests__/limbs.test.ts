import fc from 'fast-check';

import { anglesOf, reach, swing } from '../body/limbs';
import { about } from '../body/rotation';
import { LIMBS } from '../body/skeleton';
import { add, angleBetween, distance, unit, vector } from '../body/vector';

const part = fc.integer({ min: -20, max: 20 });
const direction = fc
  .record({ x: part, y: part, z: part })
  .filter(({ x, y, z }) => x || y || z)
  .map(unit);
const kind = fc.constantFrom(...Object.values(LIMBS));
const root = { at: vector(3, 120, -4), turn: about(20, -35, 10) };

test('a limb reaches its target, and its angles give the same limb again', () => {
  fc.assert(
    fc.property(
      kind,
      direction,
      direction,
      fc.integer({ min: 15, max: 51 }),
      (limbKind, way, pole, span) => {
        fc.pre(Math.abs(angleBetween(way, pole) - 90) < 85);
        const target = add(root.at, way, span);
        const reached = reach(limbKind, root.at, target, pole);
        expect(distance(reached.end.at, target)).toBeCloseTo(0);
        expect(distance(reached.lower.at, root.at)).toBeCloseTo(limbKind.upper);

        const swung = swing(limbKind, root, anglesOf(limbKind, root, reached));
        expect(distance(swung.lower.at, reached.lower.at)).toBeCloseTo(0);
        expect(distance(swung.end.at, target)).toBeCloseTo(0);
      }
    ),
    { seed: 7, numRuns: 300 }
  );
});
