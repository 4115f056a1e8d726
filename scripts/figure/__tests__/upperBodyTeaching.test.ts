import range from 'lodash-es/range';

import { neck } from '../../../src/catalog/movements/neck';
import { upperBody } from '../../../src/catalog/movements/upperBody';
import { animationFor, skeletonAt } from '../../../src/figure/animation';
import { rotate } from '../../../src/figure/body/rotation';
import { angleBetween } from '../../../src/figure/body/vector';
import { drawingsFor } from '../drawings';

const MOVEMENTS = [...neck, ...upperBody];

const adaptedFor = (...concerns) =>
  MOVEMENTS.filter(({ adapt }) => concerns.some((one) => adapt.includes(one))).map(
    ({ id }) => id
  );

const bendBetween = (one, other) =>
  angleBetween(rotate(one.turn, 0, 1, 0), rotate(other.turn, 0, 1, 0));

function drawn(id, gentler = false) {
  const [{ scene }] = drawingsFor([id]);
  const { form, track } = animationFor(scene, { gentler });
  const steps = range(1, track.length).map((step) =>
    range(13).map((frame) => skeletonAt(track, { step, progress: frame / 12, round: 0 }))
  );
  const frames = steps.flat();
  const arms = frames.flatMap((body) => [body.leftArm, body.rightArm]);
  return { form, frames, arms, wayOut: steps.at(-1) };
}

describe('the full form', () => {
  test.each(['side-reach', 'front-neck-stretch', 'neck-half-circles'])(
    'of %s has open eyes',
    (id) => {
      expect(drawn(id).form.eyesOpen).toBe(true);
    }
  );

  test('of side reach is upright before the arm comes down', () => {
    const { wayOut } = drawn('side-reach');
    const upright = wayOut.find((body) => bendBetween(body.pelvis, body.chest) < 1);
    expect(upright.leftArm.lower.at.y).toBeGreaterThan(upright.head.at.y);
  });

  test('of the diagonal neck stretch lowers the hand before the head lifts', () => {
    const { wayOut } = drawn('diagonal-neck-stretch');
    const handDown = wayOut.find((body) => body.rightArm.end.at.y < body.waist.at.y);
    expect(bendBetween(handDown.chest, handDown.head)).toBeGreaterThan(30);
  });
});

describe('the gentler form', () => {
  test.each(adaptedFor('balance', 'dizziness'))(
    'of %s has open eyes and a head that is nearly level',
    (id) => {
      const { form, frames } = drawn(id, true);
      expect(form.eyesOpen).toBe(true);
      expect(
        Math.max(...frames.map(({ pelvis, head }) => bendBetween(pelvis, head)))
      ).toBeLessThan(22);
    }
  );

  test.each(adaptedFor('shoulders'))(
    'of %s keeps the elbows below the shoulders',
    (id) => {
      const { arms } = drawn(id, true);
      expect(
        Math.min(...arms.map(({ upper, lower }) => upper.at.y - lower.at.y))
      ).toBeGreaterThan(8);
    }
  );

  test.each(adaptedFor('bones'))('of %s keeps the back long', (id) => {
    const { frames } = drawn(id, true);
    expect(
      Math.max(...frames.map(({ pelvis, chest }) => bendBetween(pelvis, chest)))
    ).toBeLessThan(12);
  });

  test.each(adaptedFor('wrists').filter((id) => id !== 'wrist-stretch'))(
    'of %s keeps the wrists straight',
    (id) => {
      const { arms } = drawn(id, true);
      expect(
        Math.max(...arms.map(({ lower, end }) => bendBetween(lower, end)))
      ).toBeLessThan(20);
    }
  );
});
