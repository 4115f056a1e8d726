import { animationFor, skeletonAt } from '../animation';
import { BUILDS } from '../body/builds';
import { landmarkAt } from '../body/landmarks';
import { rotate } from '../body/rotation';
import { angleBetween, distance, dot } from '../body/vector';

const GUIDE_IDS = Object.keys(BUILDS);

function posed(start, guide = 'average', base = 'standing') {
  const scene = {
    base,
    start,
    camera: { turn: 0 },
    steps: [{}],
    keyStep: 2,
    glow: [],
    arrows: [],
  };
  return skeletonAt(animationFor(scene, { guide }).track, {
    step: 0,
    progress: 1,
    round: 0,
  });
}

const pointing = (bone) => rotate(bone.turn, 0, -1, 0);

describe('builds', () => {
  test.each(GUIDE_IDS)('%s has the same bones as the others', (guide) => {
    const joints = ({ head, leftLeg, leftArm }) => [
      head.at,
      leftLeg.lower.at,
      leftArm.end.at,
    ];
    const start = { arms: { raise: 90 } };
    expect(joints(posed(start, guide))).toEqual(joints(posed(start, 'slim')));
  });

  test('the belly stands out further from build to build', () => {
    const fronts = ['slim', 'average', 'older', 'full', 'pregnant'].map(
      (guide) => landmarkAt(posed({}, guide), 'belly').z
    );
    fronts
      .slice(1)
      .forEach((front, index) => expect(front).toBeGreaterThan(fronts[index] + 1));
  });

  test.each(GUIDE_IDS)('a palm rests on the belly and hip of %s', (guide) => {
    const body = posed({ leftArm: { on: 'belly' }, rightArm: { on: 'rightHip' } }, guide);
    expect(
      distance(landmarkAt(body, 'leftHand'), landmarkAt(body, 'belly'))
    ).toBeLessThan(0.1);
    expect(
      distance(landmarkAt(body, 'rightHand'), landmarkAt(body, 'rightHip'))
    ).toBeLessThan(0.1);
  });

  test.each(GUIDE_IDS)('a hanging hand clears the thigh of %s', (guide) => {
    const body = posed({}, guide);
    expect(landmarkAt(body, 'leftHand').x).toBeGreaterThan(
      landmarkAt(body, 'leftOuterHip').x + 3
    );
  });
});

describe('hands', () => {
  test('a hand lies flat on the floor and along a thigh, and wraps across a limb', () => {
    const curlOn = (leftArm) => posed({ leftArm }, 'average', 'chair').leftArm.curl;
    expect(posed({}, 'average', 'allFours').leftArm.curl).toBe(0);
    expect(curlOn({ on: 'leftThigh', fingers: 'forward' })).toBeLessThan(8);
    const holding = posed({
      rightArm: { raise: 10, bend: 90 },
      leftArm: { on: 'rightForearm', palm: 'down', fingers: 'right', elbow: 'out' },
    });
    expect(holding.leftArm.curl).toBeGreaterThan(30);
  });

  test.each(['up', 'down', 'forward', 'back'])(
    'a wrist does not kink when the fingers on a hip point %s',
    (fingers) => {
      const { lower, end } = posed({
        leftArm: { on: 'leftHip', elbow: 'out', fingers },
      }).leftArm;
      expect(angleBetween(pointing(lower), pointing(end))).toBeLessThan(62);
    }
  );

  test('clasped palms meet', () => {
    const body = posed({
      arms: { on: 'tailbone', offset: [0, 2, -14], palm: 'in', interlace: true },
    });
    expect(
      distance(landmarkAt(body, 'leftHand'), landmarkAt(body, 'rightHand'))
    ).toBeLessThan(0.1);
    expect(body.leftArm.curl).toBeGreaterThan(60);
  });

  test('fingers interlaced behind the head point at each other', () => {
    const body = posed({ arms: { on: 'backOfHead', elbow: 'out', interlace: true } });
    expect(dot(pointing(body.leftArm.end), pointing(body.rightArm.end))).toBeLessThan(
      -0.7
    );
    expect(
      distance(landmarkAt(body, 'leftHand'), landmarkAt(body, 'rightHand'))
    ).toBeCloseTo(12, 0);
  });
});
