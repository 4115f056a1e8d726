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
  expect(lit.filter(({ gradient }) => gradient.x < 0)).toHaveLength(3);
  expect(lit.filter(({ gradient }) => gradient.x > 0)).toHaveLength(3);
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
