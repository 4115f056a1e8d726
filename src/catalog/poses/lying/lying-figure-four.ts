/** The left ankle crosses the right knee, and the figure draws that thigh in. */
import { handBehindThigh, plantedFoot, restingArm } from './parts';
import type { Pose, Scene } from '../../../types/figure';

const CROSSING: Pose = { leftLeg: { raise: 90, toward: 15, bend: 85, twist: 25 } };

const CROSSED: Pose = {
  leftLeg: { on: 'rightKnee', offset: [-3, -3, 1.5], point: -5, knee: [1, 0.4, -0.2] },
  rightLeg: plantedFoot('right'),
  arms: restingArm('left'),
  shoulders: { forward: 0 },
};

/** Above the belly, from where it can pass between the thighs. */
const HAND_RAISED: Pose = {
  leftArm: { at: [24, 30, -28], elbow: 'out down', palm: 'in' },
};

const REACHING: Pose = {
  pelvis: { bend: -90 },
  waist: { bend: 0 },
  rightLeg: { raise: 72, toward: -2, bend: 112, point: 25 },
  leftArm: { at: [6, 29, -10], elbow: 'out down', palm: 'in' },
  rightArm: { at: [-24, 20, 0], elbow: 'out down', palm: 'in' },
};

const OVER_SHIN: Pose = { leftLeg: { at: [4, 28, 56], knee: [0.2, 1, 0], point: 20 } };

const ON_SHIN: Pose = {
  leftLeg: { on: 'rightShin', offset: [0, -4, 7], point: 15, knee: [0.45, 1, 0] },
};

export const lyingFigureFour: Scene = {
  base: 'backLying',
  camera: { turn: 64, tilt: 24 },
  steps: [
    [CROSSING, CROSSED],
    [
      HAND_RAISED,
      REACHING,
      {
        rightLeg: { raise: 92, toward: -4, bend: 100, point: 20 },
        leftLeg: { offset: [-3, -5, -2.4], knee: [1, 0.2, 0] },
        pelvis: { bend: -94 },
        waist: { bend: 4 },
        shoulders: { forward: 3 },
        leftArm: handBehindThigh('left', 'right'),
        rightArm: handBehindThigh('right'),
      },
    ],
    {},
    [REACHING, { ...CROSSED, ...HAND_RAISED }, CROSSED, CROSSING, 'start'],
  ],
  keyStep: 3,
  glow: ['leftButtock'],
  arrows: [{ follow: 'rightKnee' }],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    camera: { turn: 76, tilt: 60 },
    start: { legs: { floor: [10, 63] }, arms: { floor: [30, 8] } },
    steps: [
      [OVER_SHIN, ON_SHIN],
      { leftLeg: { knee: [1, 0.45, 0] } },
      {},
      [ON_SHIN, OVER_SHIN, 'start'],
    ],
    arrows: [{ follow: 'leftKnee', toward: 'left', length: 16, shift: [8, -18] }],
  },
};
