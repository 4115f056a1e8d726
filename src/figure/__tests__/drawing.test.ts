import { sceneOf } from '../../catalog/poses';
import { animationFor, frameAt, skeletonAt } from '../animation';
import { layerOrder } from '../drawing/layers';

const START = { step: 0, progress: 1, round: 0 };
const STILL = { steps: [{}], keyStep: 2, glow: [], arrows: [] };

const standing = (glow, turn = 0) =>
  frameAt(animationFor({ ...STILL, base: 'standing', camera: { turn }, glow }), START);
const lit = (glow, turn) => standing(glow, turn).filter(({ gradient }) => gradient);

describe('a glow', () => {
  test.each([
    ['leftCalf', ['leftLeg.lower']],
    ['leftHamstring', ['hips', 'leftLeg.upper']],
    ['leftRibs', ['top']],
    ['leftWrist', ['leftArm.lower']],
  ])('on %s lights only its own parts', (landmark, parts) => {
    expect(new Set(lit([landmark], 80).map(({ region }) => region))).toEqual(
      new Set(parts)
    );
  });

  test.each(['leftHamstring', 'leftCalf', 'midBack', 'leftForearm'])(
    'lies along %s',
    (landmark) => {
      const [longX, longY, wideX, wideY] = lit([landmark], 90)[0].gradient.matrix;
      expect(Math.abs(longY)).toBeGreaterThan(2.5 * Math.abs(longX));
      expect(Math.abs(longY)).toBeGreaterThan(2.5 * Math.hypot(wideX, wideY));
    }
  );

  test('on the ribs lies under the arm that hangs in front of them', () => {
    const shapes = standing(['leftRibs'], 90);
    expect(shapes.findLastIndex(({ gradient }) => gradient)).toBeLessThan(
      shapes.findIndex(({ region }) => region === 'leftArm.upper')
    );
  });

  test('on the back does not show through the front', () => {
    expect(lit(['midBack'], 0)).toHaveLength(0);
    expect(lit(['midBack'], 180)).toHaveLength(1);
  });

  test.each(['Waist', 'Hip', 'HipFront'])('on each %s is alike', (part) => {
    const sides = lit([`left${part}`, `right${part}`]).map(({ gradient }) =>
      Math.sign(gradient.matrix[4])
    );
    expect(sides.sort()).toEqual([-1, -1, 1, 1]);
  });
});

test('a foot has a shadow only while it is on the floor', () => {
  const shadows = (start) => {
    const scene = { ...STILL, base: 'standing', camera: { turn: 60 }, start };
    return frameAt(animationFor(scene), START)[0].d.match(/M/g);
  };
  expect(shadows({})).toHaveLength(2);
  expect(shadows({ leftLeg: { raise: 70, bend: 80 } })).toHaveLength(1);
});

test('the hem lies over thighs that are spread', () => {
  const { track, camera } = animationFor({
    ...STILL,
    base: 'crossLegged',
    camera: { turn: 0 },
  });
  const order = layerOrder(skeletonAt(track, START), camera);
  expect(order.slice(0, order.indexOf('trunk'))).toEqual(
    expect.arrayContaining(['leftLeg.upper', 'rightLeg.upper'])
  );
});

test.each([
  'ear-to-shoulder',
  'belly-breathing',
  'toe-lifts',
  'sit-to-stand',
  'bird-dog',
])('a frame of %s is the same whatever was drawn before it', (id) => {
  const scene = sceneOf(id);
  const moments = scene.steps.flatMap((_, index) =>
    [0.01, 0.37, 0.38, 0.99].map((progress) => ({ step: index + 1, progress, round: 0 }))
  );
  const playing = animationFor(scene);
  expect(moments.map((moment) => frameAt(playing, moment))).toEqual(
    moments.map((moment) => frameAt(animationFor(scene), moment))
  );
});

test('only the bones that move are viewed afresh', () => {
  const animation = animationFor(sceneOf('sit-to-stand'));
  const [before, after] = [0.3, 0.6].map((progress) => {
    frameAt(animation, { step: 1, progress, round: 0 });
    return animation.views;
  });
  expect(after.leftLeg.end).toBe(before.leftLeg.end);
  expect(after.head).not.toBe(before.head);
});
