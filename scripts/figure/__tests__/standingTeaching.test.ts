import range from 'lodash-es/range';

import { standing } from '../../../src/catalog/movements/standing';
import { supported } from '../../../src/catalog/movements/supported';
import { wall } from '../../../src/catalog/movements/wall';
import { sceneOf } from '../../../src/catalog/poses';
import { animationFor, skeletonAt } from '../../../src/figure/animation';
import { rotate } from '../../../src/figure/body/rotation';
import { ANKLE_HEIGHT, BALL, pointOn } from '../../../src/figure/body/skeleton';
import { angleBetween, distance, vector } from '../../../src/figure/body/vector';

const MOVEMENTS = [...standing, ...wall, ...supported];
const UP = vector(0, 1, 0);

const lineOf = (bone) => rotate(bone.turn, 0, 1, 0);
const tiltOf = (bone) => angleBetween(lineOf(bone), UP);
const footLift = (leg) =>
  pointOn(leg.end, BALL.x, BALL.y, BALL.z).y - (ANKLE_HEIGHT + BALL.y);
const idsAdaptedFor = (concern, movements = MOVEMENTS) =>
  movements.filter(({ adapt }) => adapt.includes(concern)).map(({ id }) => id);

function filmOf(id, gentler) {
  const animation = animationFor(sceneOf(id), { gentler });
  const steps = animation.track.map((_, step) =>
    range(13).map((frame) =>
      skeletonAt(animation.track, { step, progress: frame / 12, round: 0 })
    )
  );
  const most = (measure) => Math.max(...steps.flat().map(measure));
  return { ...animation, most, wayOut: steps.at(-1) };
}

describe.each([
  ['full', false],
  ['gentler', true],
])('the %s form', (_, gentler) => {
  test.each(MOVEMENTS.map(({ id }) => id))('of %s stands with open eyes', (id) => {
    expect(animationFor(sceneOf(id), { gentler }).form.eyesOpen).toBe(true);
  });

  test('of the back leg lift goes only a little way', () => {
    const { most } = filmOf('hip-extension', gentler);
    expect(most((body) => tiltOf(body.leftLeg.upper))).toBeLessThan(24);
  });

  test.each([
    ['hip-abduction', 'leftOuterHip'],
    ['bent-knee-calf', 'leftLowCalf'],
  ])('of %s glows on %s', (id, landmark) => {
    expect(filmOf(id, gentler).form.glow).toEqual([landmark]);
  });

  test.each([
    ['wall-chest-stretch', 'leftArm'],
    ['standing-hip-flexor', 'leftLeg'],
    ['standing-hamstring', 'leftLeg'],
    ['outer-hip-stretch', 'leftLeg'],
    ['wall-calf-stretch', 'leftLeg'],
    ['bent-knee-calf', 'leftLeg'],
  ])('of %s eases off before the %s leaves its place', (id, limb) => {
    const { wayOut } = filmOf(id, gentler);
    const [held, eased] = [wayOut[0][limb], wayOut[4][limb]];
    expect(distance(held.upper.at, eased.upper.at)).toBeGreaterThan(1);
    expect(held.end.at.x).toBeCloseTo(eased.end.at.x, 0);
    expect(Math.abs(held.end.at.z - eased.end.at.z)).toBeLessThan(3);
  });

  test('of the long back stretch moves one foot at a time', () => {
    const { most } = filmOf('long-back-stretch', gentler);
    expect(
      most(({ leftLeg, rightLeg }) => Math.min(footLift(leftLeg), footLift(rightLeg)))
    ).toBeLessThan(0.5);
  });
});

describe('the gentler form', () => {
  test.each([
    'hip-abduction',
    'hip-extension',
    'leg-swings',
    'slow-march',
    'one-leg-balance',
  ])('of %s keeps both feet on the floor', (id) => {
    const { most } = filmOf(id, true);
    expect(
      most(({ leftLeg, rightLeg }) => Math.max(footLift(leftLeg), footLift(rightLeg)))
    ).toBeLessThan(0.5);
  });

  test.each(idsAdaptedFor('wrists', wall))('of %s holds with a straight wrist', (id) => {
    const [{ leftArm }] = filmOf(id, true).wayOut;
    expect(angleBetween(lineOf(leftArm.lower), lineOf(leftArm.end))).toBeLessThan(20);
  });

  test.each(['long-back-stretch', 'wall-calf-stretch', 'bent-knee-calf'])(
    'of %s keeps the elbows on the wall',
    (id) => {
      const { most, props } = filmOf(id, true);
      expect(
        most(({ leftArm }) => props.wall.distance - leftArm.lower.at.z)
      ).toBeLessThan(5);
    }
  );

  test.each(idsAdaptedFor('shoulders'))(
    'of %s keeps the hands below the shoulders',
    (id) => {
      const { most } = filmOf(id, true);
      for (const arm of ['leftArm', 'rightArm']) {
        expect(most((body) => body[arm].end.at.y - body[arm].upper.at.y)).toBeLessThan(0);
      }
    }
  );
});
