import { loadScene } from '../../catalog/poses';
import { animationFor, frameAt, skeletonAt } from '../animation';
import { layerOrder } from '../drawing/layers';

const START = { step: 0, progress: 1, round: 0 };
const STILL = { cast: 'silver', steps: [{}], keyStep: 2, glow: [], arrows: [] };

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
