import { animationFor, drawnSeconds, isMirrored, skeletonAt } from '../animation';
import { distance } from '../body/vector';
import { layerOrder } from '../drawing/layers';

const sceneWith = (fields) => ({
  base: 'standing',
  camera: { turn: 0 },
  steps: [{}],
  keyStep: 2,
  glow: [],
  arrows: [],
  ...fields,
});
const bodyAt = ({ track }, step, progress, round = 0) =>
  skeletonAt(track, { step, progress, round });

test.each([0, 180])('seen from %d°, the side being played is on that side', (turn) => {
  const animation = animationFor(sceneWith({ camera: { turn } }));
  const { x } = animation.camera.project(bodyAt(animation, 0, 1).leftArm.end.at);
  const shownAt = (side) => (isMirrored(animation, side) ? -x : x);
  expect(shownAt('left')).toBeLessThan(0);
  expect(shownAt('right')).toBeGreaterThan(0);
});

test.each([
  ['allFours', 94, true],
  ['frontLying', 0, true],
  ['backLying', 94, false],
  ['backLying', 180, false],
])(
  'from above, %s at %d° is no mirror image only if her back shows',
  (base, turn, flips) => {
    const animation = animationFor(sceneWith({ base, camera: { turn, tilt: 54 } }));
    expect(isMirrored(animation, 'left')).toBe(flips);
    expect(isMirrored(animation, 'right')).toBe(!flips);
  }
);

test('a free arm swings out on an arc', () => {
  const animation = animationFor(
    sceneWith({ steps: [{ leftArm: { raise: 170, toward: 90 } }] })
  );
  expect(bodyAt(animation, 1, 0.5).leftArm.end.at.x).toBeGreaterThan(60);
});

test('four quarter poses make a round circle', () => {
  const circle = [
    [8, 0],
    [0, -8],
    [-8, 0],
    [0, 8],
  ].map(([x, z]) => ({ hips: { x, z } }));
  const animation = animationFor(
    sceneWith({ start: circle[3], steps: [{ circle, laps: 2 }] })
  );
  for (let progress = 0; progress <= 1; progress += 0.03) {
    const { x, z } = bodyAt(animation, 1, progress).pelvis.at;
    expect(Math.hypot(x, z)).toBeCloseTo(8, 1);
  }
});

test('a new round carries on from where the last one ended', () => {
  const animation = animationFor(
    sceneWith({ steps: [{ waist: { lean: 20 } }, { waist: { lean: -20 } }] })
  );
  expect(
    distance(bodyAt(animation, 2, 1).head.at, bodyAt(animation, 1, 0, 1).head.at)
  ).toBeCloseTo(0);
});

test.each([
  ['belly', 0, true],
  ['lowerBack', 0, false],
  ['lowerBack', 180, true],
])('a hand on her %s, seen from %d°, is in front of her: %s', (on, turn, isInFront) => {
  const animation = animationFor(
    sceneWith({ camera: { turn }, start: { leftArm: { on } } })
  );
  const order = layerOrder(bodyAt(animation, 0, 1), animation.camera);
  expect(order.indexOf('leftArm.lower') > order.indexOf('trunk')).toBe(isInFront);
});

test.each([0, 180])(
  'seen from %d°, an arrow bows clockwise at its given length',
  (turn) => {
    const arrows = [{ follow: 'crown', toward: 'up', bow: 90, length: 33 }];
    const animation = animationFor(sceneWith({ camera: { turn }, arrows }));
    const points = animation.arrowExtents[1].map(({ x, y }) => ({
      x: isMirrored(animation, 'left') ? -x : x,
      y,
      z: 0,
    }));
    expect(points[6].x).toBeLessThan(points[0].x - 4);
    expect(points[11].x).toBeCloseTo(points[0].x);
    expect(11 * distance(points[0], points[1])).toBeCloseTo(33);
  }
);

test('a moved seat is there only while she sits', () => {
  const seat = { at: [0, -4], turn: 90 };
  const scene = sceneWith({ base: 'either', seat });
  expect(animationFor(scene, { base: 'chair' }).props.chair).toEqual(seat);
  expect(animationFor(scene, { base: 'standing' }).props.chair).toBeUndefined();
});

test('the drawn time moves at most 30 times a second, and not during a still step', () => {
  const animation = animationFor(sceneWith({ steps: [{ head: { lean: 20 } }, {}] }));
  const timing = { rhythm: 'hold', beats: [2, 2] };
  const framesFrom = (start) =>
    new Set(
      Array.from({ length: 100 }, (_, tick) =>
        drawnSeconds(animation, timing, start + tick / 104)
      )
    ).size;
  expect(framesFrom(0.5)).toBe(30);
  expect(framesFrom(2.5)).toBe(1);
  expect(framesFrom(9)).toBe(1);
});
