import { loadScene } from '../../catalog/poses';
import { animationFor, frameAt, skeletonAt } from '../animation';
import { layerOrder } from '../drawing/layers';

const START = { step: 0, progress: 1, round: 0 };
const STILL = { cast: 'silver', steps: [{}], keyStep: 2, glow: [], arrows: [] };

const standing = (crop, glow) =>
  frameAt(
    animationFor({ ...STILL, base: 'standing', camera: { turn: 0, crop }, glow }),
    START
  );

test.each(['Waist', 'Hip', 'HipFront'])('both sides of a lit %s glow alike', (part) => {
  const lit = standing('whole', [`left${part}`, `right${part}`]).filter(
    ({ gradient, opacity }) => gradient && !opacity
  );
  // Her top, her hips and one thigh.
  expect(lit.filter(({ gradient }) => gradient.matrix[4] < 0)).toHaveLength(3);
  expect(lit.filter(({ gradient }) => gradient.matrix[4] > 0)).toHaveLength(3);
});

test('a close-up adds lines to each foot, unless a second glow needs the paths', () => {
  const added = (glow) => standing('feet', glow).length - standing('whole', glow).length;
  expect(added(['leftShin'])).toBe(2);
  expect(added(['leftShin', 'leftSole'])).toBe(0);
});

test('her hem lies over thighs that are spread', () => {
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
])('a frame of %s is the same whatever was drawn before it', async (id) => {
  const scene = await loadScene(id);
  const moments = scene.steps.flatMap((_, index) =>
    [0.01, 0.37, 0.38, 0.99].map((progress) => ({ step: index + 1, progress, round: 0 }))
  );
  const playing = animationFor(scene);
  expect(moments.map((moment) => frameAt(playing, moment))).toEqual(
    moments.map((moment) => frameAt(animationFor(scene), moment))
  );
});

test('only the bones that move are viewed afresh', async () => {
  const animation = animationFor(await loadScene('sit-to-stand'));
  const [before, after] = [0.3, 0.6].map((progress) => {
    frameAt(animation, { step: 1, progress, round: 0 });
    return animation.views;
  });
  expect(after.leftLeg.end).toBe(before.leftLeg.end);
  expect(after.head).not.toBe(before.head);
});
