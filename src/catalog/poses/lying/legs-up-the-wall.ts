/** The figure walks its feet up a wall, rests, walks them down and rolls on to its side. */
import type { ArmPose, LegPose, Pose, Scene } from '../../../types/figure';

const LOOSE_ARM: ArmPose = { at: [38, 4, 6], palm: 'up', elbow: 'down', grip: 0.12 };

const footOnWall = (x: number, y: number, z: number): LegPose => ({
  at: [x, y, z],
  toes: 'up',
  sole: 'forward',
});

const lifted = (x: number): LegPose => ({ at: [x, 28, 35] });

const ARM_ACROSS: ArmPose = { raise: 30, toward: 0, bend: 100, twist: -65 };

const ROLLING: Pose = {
  neckAt: [7, 15, -50],
  pelvis: { turn: 45 },
  leftArm: { at: [55, 4, -14], palm: 'up', elbow: 'down', grip: 0.12 },
  rightArm: ARM_ACROSS,
};

const ON_SIDE: Pose = {
  neckAt: [12, 18.5, -50],
  pelvis: { turn: 88 },
  waist: { lean: -2 },
  leftLeg: { at: [40, 5, 14], knee: [1, 0, -1], point: 15 },
  rightLeg: { at: [38, 13, 15], knee: [1, -0.15, -1], point: 15 },
  leftArm: { at: [48, 4, -74], palm: 'up', elbow: [0, -0.2, 1], grip: 0.12 },
  rightArm: { floor: [45, -36], fingers: [1, 0, -0.3], elbow: [0.2, 0.6, 1] },
};

export const legsUpTheWall: Scene = {
  base: 'backLying',
  wall: { side: 'front', distance: 34 },
  camera: { turn: 104, tilt: 18 },
  start: { legs: footOnWall(9, 48, 27), arms: LOOSE_ARM },
  steps: [
    [
      { leftLeg: footOnWall(9, 64, 27) },
      { rightLeg: { at: [-9, 76, 27], point: 35 } },
      { leftLeg: { at: [9, 84, 27], point: 20 } },
      { rightLeg: { at: [-9, 84, 27], point: 20 } },
    ],
    {},
    [
      { leftLeg: footOnWall(9, 62, 27), rightArm: { raise: 20, toward: 80, bend: 110 } },
      { rightLeg: footOnWall(-9, 46, 27), rightArm: ARM_ACROSS },
      { leftLeg: footOnWall(9, 46, 27) },
      { ...ROLLING, legs: { raise: 118, bend: 125, point: 20 } },
      { ...ON_SIDE, head: { lean: 30 } },
    ],
  ],
  keyStep: 2,
  glow: ['leftCalf', 'rightCalf'],
  arrows: [{ follow: 'leftKnee', toward: 'up', shift: [-22, 26] }],
  gentler: {
    pillow: 'underHead',
    wall: { side: 'front', distance: 54 },
    start: { legs: { floor: [10, 35] }, arms: LOOSE_ARM },
    steps: [
      [
        { leftLeg: lifted(10) },
        { leftLeg: footOnWall(10, 48, 47) },
        { rightLeg: lifted(-10) },
        { rightLeg: footOnWall(-10, 48, 47) },
      ],
      {},
      [
        { leftLeg: lifted(10) },
        { leftLeg: { floor: [10, 35] } },
        { rightLeg: lifted(-10) },
        'start',
        {
          ...ROLLING,
          leftLeg: { at: [12, 8, 34], knee: [1, 0.9, 0], point: 15 },
          rightLeg: { at: [-2, 10, 34], knee: [1, 0.9, 0], point: 15 },
        },
        {
          ...ON_SIDE,
          leftLeg: { at: [22, 5, 34], knee: [1, 0, -0.4], point: 15 },
          rightLeg: { at: [20, 13, 34], knee: [1, -0.15, -0.4], point: 15 },
        },
      ],
    ],
    arrows: [{ follow: 'leftKnee', toward: 'up', length: 16, shift: [-18, 0] }],
  },
};
