import fc from 'fast-check';

import { animationFor, frameAt } from '../../../src/figure/animation';
import { BUILDS } from '../../../src/figure/body/builds';
import { circle } from '../../../src/figure/drawing/outlines';
import { closed } from '../../../src/figure/drawing/path';
import { holeArea } from '../holes';

test('a piece that runs anticlockwise cuts a hole', () => {
  const [outer, inner] = [5, 2].map((radius) => circle({ x: 0, y: 0, radius }));
  expect(holeArea(closed(outer) + closed(inner))).toBe(0);
  expect(holeArea(closed(outer) + closed(inner.reverse())) / Math.PI).toBeCloseTo(4, 0);
});

test('the trunk has no holes, wherever the arms and the camera are', () => {
  const degrees = (min, max) => fc.integer({ min, max });
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(BUILDS)),
      fc.record({
        raise: degrees(0, 180),
        toward: degrees(-20, 120),
        bend: degrees(0, 140),
      }),
      fc.record({ turn: degrees(-180, 180), tilt: degrees(0, 50) }),
      (guide, arms, camera) => {
        const scene = {
          base: 'standing',
          start: { arms },
          camera,
          steps: [{}],
          keyStep: 2,
          glow: [],
          arrows: [],
        };
        const shapes = frameAt(animationFor(scene, { guide }), {
          step: 0,
          progress: 1,
          round: 0,
        });
        const parts = shapes.filter(({ region }) =>
          /top|hips|neck|Arm\.upper/.test(region)
        );
        expect(parts).toHaveLength(7);
        parts.forEach(({ d }) => expect(holeArea(d)).toBeLessThan(0.1));
      }
    ),
    { seed: 1, numRuns: 150 }
  );
});
