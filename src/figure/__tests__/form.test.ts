import fc from 'fast-check';

import { animationFor, frameAt, skeletonAt } from '../animation';
import { LIMB_NAMES } from '../body/skeleton';
import { distance } from '../body/vector';
import { layerOrder } from '../drawing/layers';
import { paddingInsert } from '../stage/padding';
import { LINEN, TOWEL } from '../stage/propColours';

const sceneWith = (fields) => ({
  base: 'standing',
  camera: { turn: 80 },
  steps: [{}],
  keyStep: 2,
  glow: [],
  arrows: [],
  gentler: {},
  ...fields,
});
const endOf = (number) => ({ step: number - 1, progress: 1, round: 0 });

/** The furthest that a hand, a foot or the head is from its place in the other, after any step. */
function gapBetween(one, other) {
  const ends = ({ track }) =>
    track.flatMap((_, step) => {
      const body = skeletonAt(track, endOf(step + 1));
      return [body.head.at, ...LIMB_NAMES.map((name) => body[name].end.at)];
    });
  return Math.max(...ends(one).map((at, index) => distance(at, ends(other)[index])));
}

describe('a gentler form', () => {
  const start = { arms: { raise: 0 } };
  const lift = { leftArm: { raise: 160, toward: 90 } };
  const lean = { waist: { lean: 20 } };
  const nod = { head: { bend: 30 } };
  const full = { start, steps: [lift, lean, 'start'] };

  test.each([
    [{ steps: { 3: nod } }, { steps: [lift, nod, 'start'] }],
    [{ steps: [nod, {}, 'start'] }, { steps: [nod, {}, 'start'] }],
    [{ adjust: { 3: nod } }, { steps: [lift, { ...lean, ...nod }, 'start'] }],
    [{ adjust: { 1: nod } }, { start: { ...start, ...nod } }],
    [{ always: { arms: { raise: 0 } } }, { steps: [{}, lean, 'start'] }],
    [{ range: { 3: 0.25 } }, { steps: [lift, { waist: { lean: 5 } }, 'start'] }],
    [
      { range: { 2: 0.5 } },
      { steps: [{ leftArm: { raise: 80, toward: 90 } }, lean, 'start'] },
    ],
  ])('%j is short for %j, and leaves the full form alone', (gentler, spelledOut) => {
    const scene = sceneWith({ ...full, gentler });
    const expected = animationFor(sceneWith({ ...full, ...spelledOut }));
    expect(gapBetween(animationFor(scene, { gentler: true }), expected)).toBeCloseTo(0);
    expect(gapBetween(animationFor(scene), animationFor(sceneWith(full)))).toBe(0);
  });

  test('goes any share of the range, with placed limbs as well as free ones', () => {
    const going = (share) => [
      { leftArm: { raise: 160 * share, toward: 90 } },
      { waist: { lean: 20 * share }, leftLeg: { floor: [9, 30 * share] } },
    ];
    fc.assert(
      fc.property(fc.double({ min: 0.1, max: 1, noNaN: true }), (range) => {
        const scene = sceneWith({ start, steps: going(1), gentler: { range } });
        const expected = animationFor(sceneWith({ start, steps: going(range) }));
        expect(gapBetween(animationFor(scene, { gentler: true }), expected)).toBeCloseTo(
          0
        );
      }),
      { seed: 17, numRuns: 12 }
    );
  });

  test('on a new base leaves the old furniture behind', () => {
    const gentler = { base: 'behindChair', support: 'worktop' };
    const scene = sceneWith({ wall: { side: 'left', distance: 50 }, gentler });
    expect(animationFor(scene, { gentler: true }).props).toMatchObject({
      wall: undefined,
      support: 'worktop',
    });
  });
});

describe('a place', () => {
  const shown = (fields, showing) => animationFor(sceneWith(fields), showing);

  test.each([
    ['behindChair', 'desk'],
    ['besideChair', 'desk'],
    ['chair', undefined],
    ['standing', undefined],
  ])('at a desk, %s holds %s', (base, support) => {
    expect(shown({ base }, { place: 'desk' }).props.support).toBe(support);
  });

  test('the camera is never behind the desk', () => {
    for (const turn of [0, 40, 82, 120, -60]) {
      const { camera } = shown(
        { base: 'behindChair', camera: { turn } },
        { place: 'desk' }
      );
      expect(camera.near.z).toBeLessThan(0);
    }
  });

  test.each(['backLying', 'sideLying'])(
    'in bed, %s has just a pillow under the head',
    (base) => {
      const { props, padding } = shown({ base, cushion: 'underHead' }, { place: 'bed' });
      expect(props.bed).toBe(true);
      expect(padding.map(({ item }) => item)).toEqual(['pillow']);
    }
  );

  test('in bed, an upright movement takes its lying scene and that one’s gentler form', () => {
    const lying = sceneWith({ base: 'backLying', gentler: { base: 'backLyingLong' } });
    const baseIn = (showing) => shown({ lying }, showing).form.base;
    expect(baseIn({ gentler: true })).toBe('standing');
    expect(baseIn({ place: 'bed' })).toBe('backLying');
    expect(baseIn({ place: 'bed', gentler: true })).toBe('backLyingLong');
  });
});

describe('a soft prop', () => {
  test('is thick enough to reach the figure', () => {
    const thicknessAt = (y) =>
      animationFor(
        sceneWith({ base: 'crossLegged', start: { hips: { y } }, cushion: 'underHips' })
      ).padding[0].thickness;
    expect(thicknessAt(26) - thicknessAt(18)).toBeCloseTo(8, 0);
  });

  test('between the knees is under the top leg and over the bottom one', () => {
    const animation = animationFor(
      sceneWith({
        base: 'sideLying',
        camera: { turn: -70, tilt: 16 },
        start: { leftLeg: { knee: [-1, 0.12, 0] } },
        pillow: 'betweenKnees',
      })
    );
    const { beneath } = animation.padding[1];
    expect(beneath).toContain('leftLeg.upper');
    expect(beneath).not.toContain('rightLeg.upper');
    const fills = frameAt(animation, endOf(1)).map(({ fill }) => fill);
    expect(fills.indexOf(LINEN.dark)).toBeGreaterThan(1);
    expect(fills.lastIndexOf(LINEN.light)).toBeLessThan(fills.length - 2);
  });

  test('between the knees stays over the bottom leg while the top heel folds back', () => {
    const { track, camera, padding } = animationFor(
      sceneWith({
        base: 'sideLying',
        camera: { turn: -82, tilt: 46 },
        start: {
          leftLeg: { raise: 22, bend: 45 },
          rightLeg: { at: [-4, 5, 72], knee: 'right' },
        },
        steps: [{ leftLeg: { raise: 14, bend: 105 } }],
        pillow: 'betweenKnees',
      })
    );
    const body = skeletonAt(track, endOf(2));
    const legs = layerOrder(body, camera, [paddingInsert(padding[1], body, camera)])
      .filter((name) => name.includes('Leg'))
      .map((name) => name.split('.')[0]);
    expect(legs).toEqual(['rightLeg', 'rightLeg', 'leftLeg', 'leftLeg']);
  });

  test('held as a strap shows only in its steps', () => {
    const animation = animationFor(sceneWith({ strap: { steps: [2] } }));
    const shows = (number) =>
      frameAt(animation, endOf(number)).some(({ fill }) => fill === TOWEL.light);
    expect([shows(1), shows(2)]).toEqual([false, true]);
  });
});
