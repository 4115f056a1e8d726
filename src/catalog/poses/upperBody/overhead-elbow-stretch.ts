/** From behind: the left hand drops down the neck, and the right holds that elbow. */
import type { ArmPose, Pose, Scene } from '../../../types/figure';

const RIGHT_ARM_UP: Pose = { rightArm: { raise: 125, toward: 55, bend: 65, twist: 30 } };
const HAND_ON_SHOULDER: Pose = {
  leftArm: {
    raise: 40,
    toward: 5,
    bend: 150,
    palm: 'back down',
    fingers: [0, 0.6, -1],
    grip: 0.4,
  },
};
const UNDER_ELBOW: ArmPose = {
  on: 'leftElbow',
  offset: [-3, -3.5, 3.5],
  palm: [-0.7, 1, -0.3],
  elbow: [-0.9, -1, 0],
  grip: 0.35,
};

export const overheadElbowStretch: Scene = {
  base: 'either',

  camera: { turn: 170, tilt: 8, crop: 'upper' },
  start: { leftArm: { raise: 172, toward: 10, bend: 4 } },
  steps: [
    {
      leftArm: { raise: 172, toward: -25, bend: 138, twist: -68, palm: 'forward' },
      head: { bend: 3 },
    },
    [
      RIGHT_ARM_UP,
      {
        rightArm: {
          on: 'leftElbow',
          offset: [-4.5, 6, 1.5],
          palm: [0.1, -1, 0.5],
          elbow: [-1, 0.6, 0.6],
          grip: 0.3,
        },
      },
    ],
    {},
    [RIGHT_ARM_UP, { rightArm: { raise: 30, bend: 40, twist: 0 } }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftUpperArm'],
  arrows: [
    { follow: 'leftElbow', toward: 'up', shift: [-14, 0] },
    { follow: 'leftElbow', toward: 'down', bow: 60, steps: [2], shift: [32, 0] },
  ],
  gentler: {
    eyesOpen: true,
    camera: { turn: 82, tilt: 2 },
    start: { leftArm: { raise: 34, toward: 10, bend: 50, palm: 'up' } },
    steps: [
      HAND_ON_SHOULDER,
      [
        { rightArm: { raise: 20, toward: 20, bend: 60, twist: -35 } },
        {
          leftArm: {
            raise: 74,
            toward: -8,
            twist: 8,
            bend: 150,
            palm: 'down',
            fingers: [0, 0.05, -1],
          },
          rightArm: UNDER_ELBOW,
          shoulders: { forward: 3 },
        },
      ],
      {},
      [
        {
          ...HAND_ON_SHOULDER,
          rightArm: { raise: 20, toward: 20, bend: 60, twist: -35 },
        },
        'start',
      ],
    ],
    arrows: [
      {
        follow: 'leftHand',
        toward: [0, 1, -0.5],
        bow: -50,
        length: 16,
        steps: [2],
        shift: [42, 4],
      },
      { follow: 'leftElbow', toward: 'up', bow: -35, length: 13, shift: [16, 6] },
    ],
  },
};
