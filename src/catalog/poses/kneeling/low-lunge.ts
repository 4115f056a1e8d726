/** The figure's right foot steps forwards, and the hips glide after it. */
import type { LegPose, Pose, Scene } from '../../../types/figure';
import { UPRIGHT } from '../sitting';

/** The knee leads and the shin swings under it, so that the foot clears the floor. */
const KNEE_LIFTED: LegPose = { raise: 48, toward: 10, bend: 135, point: 50 };
const FOOT_PASSING: LegPose = { raise: 92, toward: 8, bend: 130, point: 5 };
const ARMS_READY = { raise: 15, toward: 60, bend: 80 };

const HALF_KNEELING: Pose = {
  ...UPRIGHT,
  hips: { z: 3 },
  rightLeg: { floor: [-11, 53] },
  leftArm: { on: 'rightThigh', offset: [4, 0, 3] },
  rightArm: { on: 'rightThigh', offset: [-4, 0, 3] },
};

export const lowLunge: Scene = {
  eyesOpen: true,
  base: 'tallKneeling',
  camera: { turn: 76, tilt: 10 },
  steps: [
    [
      { rightLeg: KNEE_LIFTED },
      { rightLeg: FOOT_PASSING, arms: ARMS_READY },
      HALF_KNEELING,
    ],
    {
      hips: { z: 13 },
      pelvis: { bend: -6 },
      waist: { bend: 4 },
      leftArm: { offset: [4, 0, 6] },
      rightArm: { offset: [-4, 0, 6] },
    },
    {},
    [
      HALF_KNEELING,
      { hips: { z: 0 }, rightLeg: FOOT_PASSING, arms: ARMS_READY },
      { rightLeg: KNEE_LIFTED },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftHipFront'],
  arrows: [{ follow: 'tailbone', toward: 'forward', shift: [-26, 2] }],
  gentler: {
    camera: { turn: 56, tilt: 12 },
    chair: { at: [-66, 50], turn: -90 },
    cushion: 'underKnees',
    start: {
      rightArm: {
        on: 'chairBack',
        elbow: 'down',
        offset: [1, -1, 0],
        palm: [-0.5, -0.8, 0.3],
      },
    },
    steps: [
      [
        { rightLeg: KNEE_LIFTED },
        { rightLeg: FOOT_PASSING, leftArm: ARMS_READY },
        {
          rightLeg: { floor: [-11, 42] },
          leftArm: { on: 'rightThigh', offset: [2, 0, 3] },
        },
      ],
      { hips: { z: 4 }, pelvis: { bend: -9 }, waist: { bend: 8 } },
      {},
      [
        { ...UPRIGHT, hips: { z: 0 } },
        { rightLeg: FOOT_PASSING, leftArm: ARMS_READY },
        { rightLeg: KNEE_LIFTED },
        'start',
      ],
    ],
    arrows: [
      { follow: 'tailbone', toward: [0, -1, 0.4], bow: -70, length: 16, shift: [-12, 2] },
    ],
  },
};
