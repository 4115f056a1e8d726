import range from 'lodash-es/range';

import { animationFor, keyMoment, skeletonAt } from '../../../src/figure/animation';
import { landmarkAt } from '../../../src/figure/body/landmarks';
import { rotate } from '../../../src/figure/body/rotation';
import { angleBetween } from '../../../src/figure/body/vector';
import { drawingsFor } from '../drawings';

const bendBetween = (one, other) =>
  angleBetween(rotate(one.turn, 0, 1, 0), rotate(other.turn, 0, 1, 0));

describe.each(['full', 'gentler'])('the %s form', (formName) => {
  function drawn(id) {
    const [{ scene }] = drawingsFor([id]);
    const { form, track } = animationFor(scene, { gentler: formName === 'gentler' });
    const frames = range(1, track.length).flatMap((step) =>
      range(25).map((frame) =>
        skeletonAt(track, { step, progress: frame / 24, round: 0 })
      )
    );
    return { form, frames, key: skeletonAt(track, keyMoment(form)) };
  }

  test('of both knees hug lifts and lowers one foot at a time', () => {
    const { frames } = drawn('both-knees-hug');
    const feetUp = frames
      .map(
        (body) => [body.leftLeg, body.rightLeg].filter(({ end }) => end.at.y > 10).length
      )
      .filter((count, index, counts) => count !== counts[index - 1]);
    expect(feetUp).toEqual([0, 1, 2, 1, 0]);
  });

  test('of the lying hamstring stretch leaves the knee well bent', () => {
    const { key } = drawn('lying-hamstring');
    expect(bendBetween(key.leftLeg.upper, key.leftLeg.lower)).toBeGreaterThan(35);
  });

  test('of the lying head roll glows on the neck muscles, clear of the throat', () => {
    const { form } = drawn('lying-head-roll');
    expect(form.glow).toEqual(['leftNeck', 'rightNeck']);
  });

  test.each(['clamshell', 'open-book'])(
    'of %s keeps the head on its pillow and the top wrist easy',
    (id) => {
      const { frames } = drawn(id);
      const heights = frames.map(
        (body) =>
          (landmarkAt(body, 'leftTemple').y + landmarkAt(body, 'rightTemple').y) / 2
      );
      const wrists = frames.map(({ leftArm }) => bendBetween(leftArm.lower, leftArm.end));
      expect(Math.max(...heights) - Math.min(...heights)).toBeLessThan(3);
      expect(Math.max(...wrists)).toBeLessThan(45);
    }
  );

  test('of legs up the wall ends on her side', () => {
    const { frames } = drawn('legs-up-the-wall');
    const { leftArm, rightArm } = frames.at(-1);
    expect(rightArm.upper.at.y - leftArm.upper.at.y).toBeGreaterThan(25);
  });
});
