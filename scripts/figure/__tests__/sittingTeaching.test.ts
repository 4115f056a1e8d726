import { sceneOf } from '../../../src/catalog/poses';
import { animationFor, skeletonAt } from '../../../src/figure/animation';
import { landmarkAt, landmarkFacing } from '../../../src/figure/body/landmarks';
import { rotate } from '../../../src/figure/body/rotation';
import { dot, RADIANS } from '../../../src/figure/body/vector';
import { drawingsFor } from '../drawings';

const GROUPS = ['chair', 'kneeling', 'floorSeated'];

/** `at` takes the number of a written step, and gives its end unless told otherwise. */
function shown(id, gentler = false) {
  const animation = animationFor(sceneOf(id), { gentler });
  const at = (number, progress = 1) =>
    skeletonAt(animation.track, { step: number - 1, progress, round: 0 });
  return { ...animation, at };
}

function forwardTilt(bone) {
  const { y, z } = rotate(bone.turn, 0, 1, 0);
  return Math.atan2(z, y) / RADIANS;
}

describe.each([
  ['full', false],
  ['gentler', true],
])('the %s form', (_, gentler) => {
  test.each(['low-lunge', 'bird-dog', 'sit-to-stand'])('of %s has open eyes', (id) => {
    expect(shown(id, gentler).form.eyesOpen).toBe(true);
  });

  test('of every hold has a way out in stages', () => {
    const holds = drawingsFor(GROUPS).filter(
      ({ movement }) => movement.rhythm === 'hold'
    );
    const abrupt = holds.filter(
      ({ scene }) => animationFor(scene, { gentler }).track.at(-1).keys.length < 2
    );
    expect(abrupt.map(({ movement }) => movement.id)).toEqual([]);
  });

  test('of seated cat-cow arches under a level head', () => {
    const { chest, head } = shown('seated-cat-cow', gentler).at(2);
    expect(forwardTilt(chest)).toBeLessThan(-5);
    expect(Math.abs(forwardTilt(head))).toBeLessThan(2);
  });

  test('of thread the needle lights the lowered shoulder blade, on the side in view', () => {
    const { at, camera, form } = shown('thread-the-needle', gentler);
    expect(form.glow).toEqual(['leftBlade']);
    expect(landmarkAt(at(3), 'leftBlade').y).toBeLessThan(
      landmarkAt(at(3), 'rightBlade').y
    );
    expect(dot(landmarkFacing(at(3), 'leftBlade'), camera.near)).toBeGreaterThan(-0.2);
  });

  test('of seated figure four shows the crossed thigh from its side', () => {
    const { at, camera } = shown('seated-figure-four', gentler);
    const thigh = rotate(at(3).leftLeg.upper.turn, 0, -1, 0);
    expect(dot(thigh, camera.near)).toBeLessThan(0.65);
  });

  test('of butterfly keeps the feet well forwards and the knees well off the floor', () => {
    const { lower, end } = shown('butterfly', gentler).at(3).leftLeg;
    expect(end.at.z).toBeGreaterThan(40);
    expect(lower.at.y).toBeGreaterThan(18);
  });
});

test('seated figure four has no arrow that pushes the knee', () => {
  const { form } = shown('seated-figure-four');
  expect(form.arrows.map(({ follow }) => follow)).toEqual(['forehead']);
});

test('the seated fold rolls up head last', () => {
  const { chest, head } = shown('seated-fold').at(5, 0.75);
  expect(forwardTilt(chest)).toBeLessThan(10);
  expect(forwardTilt(head)).toBeGreaterThan(35);
});

test('a gentler form for balance or dizziness has open eyes', () => {
  const shut = drawingsFor(GROUPS).filter(
    ({ movement, scene }) =>
      movement.adapt.some((concern) => ['balance', 'dizziness'].includes(concern)) &&
      !animationFor(scene, { gentler: true }).form.eyesOpen
  );
  expect(shut.map(({ movement }) => movement.id)).toEqual([]);
});

test.each(['sit-to-stand', 'seated-march', 'seated-hamstring', 'seated-inner-thigh'])(
  'the gentler %s keeps the knee no higher than a replaced hip',
  (id) => {
    const { at, track } = shown(id, true);
    const rises = track
      .map((_, index) => at(index + 1).leftLeg)
      .map(({ upper, lower }) => lower.at.y - upper.at.y);
    expect(Math.max(...rises)).toBeLessThanOrEqual(0);
  }
);
