/** The left arm sweeps across the chest, and the right hand draws it in. */
import type { Pose, Scene } from '../../../types/figure';

const IN_FRONT: Pose = { leftArm: { raise: 88, toward: 0, twist: -25, palm: 'in' } };
const ACROSS: Pose = {
  leftArm: { raise: 81, toward: -48, twist: -72, palm: 'back in' },
  leftShoulder: { forward: 3 },
};
const HAND_READY: Pose = { rightArm: { raise: 22, toward: 30, bend: 75, twist: -25 } };
const HAND_READY_LOW: Pose = {
  rightArm: { raise: 22, toward: 25, bend: 55, twist: -30 },
};
const LOW_ACROSS: Pose = {
  leftArm: { raise: 54, toward: -28, bend: 44, twist: -62, palm: 'back in' },
  leftShoulder: { forward: 4 },
};

export const crossBodyArm: Scene = {
  base: 'either',
  camera: { turn: 0, tilt: 5, crop: 'upper' },
  start: { leftArm: { raise: 86, toward: 45, bend: 5, twist: 35, palm: 'forward in' } },
  steps: [
    [IN_FRONT, ACROSS],
    [
      HAND_READY,
      {
        leftArm: { toward: -60, twist: -82, bend: 12, palm: 'back' },
        leftShoulder: { forward: 6 },
        rightArm: {
          on: 'leftElbow',
          elbow: [-0.65, -1, 0],
          offset: [0, 0, 1],
          palm: 'back',
          fingers: [0.7, 1, 0],
        },
      },
    ],
    {},
    [{ ...ACROSS, ...HAND_READY }, IN_FRONT, 'start'],
  ],
  keyStep: 3,
  glow: ['leftShoulder'],
  arrows: [{ follow: 'leftHand', toward: 'right', steps: [2, 3], shift: [0, 13] }],
  gentler: {
    start: { leftArm: { raise: 40, toward: 25, bend: 45, twist: 15, palm: 'in' } },
    steps: [
      LOW_ACROSS,
      [
        HAND_READY_LOW,
        {
          rightArm: {
            on: 'leftElbow',
            offset: [-1, -1.5, 2],
            palm: [-0.2, 0.6, -1],
            elbow: [-0.2, -1, 0],
          },
        },
      ],
      {},
      [HAND_READY_LOW, 'start'],
    ],
    arrows: [
      { follow: 'leftHand', toward: 'right', length: 12, steps: [2, 3], shift: [8, 12] },
    ],
  },
};
