import { animationFor, skeletonAt } from '../animation';
import { SHADOW } from '../drawing/colour';
import { boxAround } from '../drawing/outlines';
import { stillFraming } from '../stage/crop';

function staged(base, camera, start = {}) {
  const scene = { steps: [{}], keyStep: 2, glow: [], arrows: [] };
  const animation = animationFor({ ...scene, base, camera, start });
  const body = skeletonAt(animation.track, { step: 0, progress: 1, round: 0 });
  return { ...animation, body, seen: ({ at }) => animation.camera.project(at) };
}

test('the lap crop shows her from head to knees, and leaves out her feet', () => {
  const { box, body, seen } = staged('chair', { turn: 80, crop: 'lap' });
  expect(seen(body.head).y).toBeGreaterThan(box.top);
  expect(seen(body.leftLeg.lower).y).toBeLessThan(box.bottom);
  expect(seen(body.leftLeg.end).y).toBeGreaterThan(box.bottom);
});

test.each([
  [70, 'top left'],
  [-70, 'top right'],
])('from %d°, a still of seated feet is nearly square, and keeps %s', (turn, corner) => {
  const { camera, body, scenery } = staged('chair', { turn, crop: 'feet' });
  const { box, cutEdge } = stillFraming('feet', camera, body, [], scenery.extent);
  expect(cutEdge).toBe(corner);
  expect((box.right - box.left) / (box.bottom - box.top)).toBeLessThan(1.2);
});

test('the mat lies under both heels when she sits with her legs wide', () => {
  const { scenery, body, seen } = staged(
    'longSitting',
    { turn: 0 },
    { legs: { at: [62, 6, 59] } }
  );
  const mat = boxAround(scenery.extent);
  expect(seen(body.leftLeg.end).x).toBeGreaterThan(mat.left);
  expect(seen(body.rightLeg.end).x).toBeLessThan(mat.right);
});

test('the near legs of the chair are in front of her only when a foot is under it', () => {
  const tucked = { leftLeg: { at: [10, 15, 10] } };
  expect(staged('chair', { turn: 84 }).scenery.inFront).toHaveLength(0);
  expect(staged('chair', { turn: 84 }, tucked).scenery.inFront).toHaveLength(1);
});

test('only a hand that holds the rail has fingers over a chair in front of her', () => {
  const inFront = (start) => staged('behindChair', { turn: 0 }, start).scenery.inFront;
  expect(inFront({})).toHaveLength(inFront({ leftArm: { raise: 10 } }).length + 1);
});

test('the mat lies under a foot that she plants out to her side', () => {
  const start = { leftLeg: { floor: [78, -4] } };
  const { scenery, body, seen } = staged('allFours', { turn: 0 }, start);
  expect(seen(body.leftLeg.end).x).toBeGreaterThan(boxAround(scenery.extent).left);
});

test('only a palm that rests on a wall facing the viewer casts a shadow on it', () => {
  const shadows = (turn, start) =>
    staged('besideWall', { turn }, start).scenery.behind.filter(
      ({ fill }) => fill === SHADOW
    );
  expect(shadows(85, {})).toHaveLength(1);
  expect(shadows(10, {})).toHaveLength(0);
  expect(shadows(85, { rightArm: { raise: 10 } })).toHaveLength(0);
});
