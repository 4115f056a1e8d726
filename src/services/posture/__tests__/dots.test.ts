import fc from 'fast-check';

import {
  findDotProblem,
  nudge,
  OUTLINE_FRAME,
  OUTLINE_LANDMARKS,
  startingDots,
} from '../dots';
import { placeWithin, pointInBox } from '../geometry';

const side = fc.integer({ min: 400, max: 2048 });
const size = fc.record({ width: side, height: side });

const isOn = (photo, { x, y }) =>
  x >= 0 && x <= photo.width && y >= 0 && y <= photo.height;

test.each(['front', 'side'])(
  'the %s dots start on any photo, ready to confirm',
  (view) => {
    fc.assert(
      fc.property(size, (photo) => {
        const dots = startingDots(view, photo);
        expect(Object.values(dots).every((dot) => isOn(photo, dot))).toBe(true);
        expect(findDotProblem(view, dots, photo)).toBeNull();
      }),
      { seed: 7 }
    );
  }
);

test('no run of nudges takes a dot off the photo', () => {
  const steps = fc.integer({ min: -2000, max: 2000 });
  fc.assert(
    fc.property(size, fc.array(fc.record({ x: steps, y: steps })), (photo, moves) => {
      const end = moves.reduce((dot, move) => nudge(dot, move, photo), { x: 1, y: 1 });
      expect(isOn(photo, end)).toBe(true);
    }),
    { seed: 7 }
  );
});

test('a photo is shown whole, centred and unstretched on any screen', () => {
  fc.assert(
    fc.property(size, size, (photo, box) => {
      const placed = placeWithin(photo, box);
      const middle = pointInBox({ x: photo.width / 2, y: photo.height / 2 }, placed);
      expect(middle.x).toBeCloseTo(box.width / 2);
      expect(middle.y).toBeCloseTo(box.height / 2);
      expect(placed.width / placed.height).toBeCloseTo(photo.width / photo.height);
      expect(Math.min(placed.left, placed.top)).toBeCloseTo(0);
    }),
    { seed: 7 }
  );
});

test.each([
  [
    'front',
    { leftShoulder: OUTLINE_LANDMARKS.rightShoulder },
    'shoulderTiltDeg',
    'together',
  ],
  [
    'front',
    { leftHip: { x: 1, y: 1 }, rightHip: { x: 3, y: 1 } },
    'hipTiltDeg',
    'together',
  ],
  [
    'front',
    { leftHip: { x: 9, y: 9 }, rightHip: { x: 9, y: 90 } },
    'hipTiltDeg',
    'misplaced',
  ],
  ['side', { ear: OUTLINE_LANDMARKS.shoulder }, 'headForwardDeg', 'together'],
  ['side', { ear: { x: 150, y: 300 } }, 'headForwardDeg', 'misplaced'],
])('%s dots at %j give no angle', (view, moved, measure, kind) => {
  const landmarks = { ...OUTLINE_LANDMARKS, ...moved };
  expect(findDotProblem(view, landmarks, OUTLINE_FRAME)).toEqual({ measure, kind });
});
