import fc from 'fast-check';

import { OUTLINE_LANDMARKS } from '../dots';
import { measuresOf } from '../measures';
import { describeDirection, formatAngle } from '../words';

const angle = fc.double({ min: -44, max: 44, noNaN: true });
const length = fc.integer({ min: 30, max: 3000 });
const point = fc.record({ x: fc.nat(8000), y: fc.nat(8000) });

/** Anticlockwise from pointing right, on a picture whose y runs down. */
const reach = (from, degrees, distance) => ({
  x: from.x + distance * Math.cos((degrees * Math.PI) / 180),
  y: from.y - distance * Math.sin((degrees * Math.PI) / 180),
});

test('a tilt is the same at any place and size, whichever way round its dots are', () => {
  fc.assert(
    fc.property(point, angle, length, (herRight, degrees, distance) => {
      const herLeft = reach(herRight, degrees, distance);
      const { shoulderTiltDeg, hipTiltDeg } = measuresOf(
        {
          ...OUTLINE_LANDMARKS,
          leftShoulder: herLeft,
          rightShoulder: herRight,
          leftHip: herRight,
          rightHip: herLeft,
        },
        'left'
      );
      expect(shoulderTiltDeg).toBeCloseTo(degrees, 6);
      expect(hipTiltDeg).toBe(shoulderTiltDeg);
    }),
    { seed: 7 }
  );
});

test.each([
  ['left', 1],
  ['right', -1],
])('head forward is right when she faces %s', (facing, turn) => {
  fc.assert(
    fc.property(point, angle, length, (shoulder, degrees, distance) => {
      const ear = reach(shoulder, 90 + turn * degrees, distance);
      const measures = measuresOf({ ...OUTLINE_LANDMARKS, shoulder, ear }, facing);
      expect(measures.headForwardDeg).toBeCloseTo(degrees, 6);
    }),
    { seed: 7 }
  );
});

test.each([
  ['shoulderTiltDeg', 4.96, '5.0°', 'Left shoulder higher'],
  ['shoulderTiltDeg', 1.25, '1.3°', 'Left shoulder higher'],
  ['shoulderTiltDeg', -1.25, '1.3°', 'Right shoulder higher'],
  ['hipTiltDeg', -0.04, '0.0°', 'Both at the same height'],
  ['headForwardDeg', 12.34, '12.3°', 'Ear ahead of shoulder'],
  ['headForwardDeg', -3, '3.0°', 'Ear behind shoulder'],
])('%s of %d reads as %s, %s', (measure, degrees, size, direction) => {
  expect(formatAngle(degrees)).toBe(size);
  expect(describeDirection(measure, degrees)).toBe(direction);
});
