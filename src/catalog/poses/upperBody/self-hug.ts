/** The open arms wrap round to the opposite shoulders, and the chin dips. */
import type { ArmPose, Pose, Scene } from '../../../types/figure';

const INWARDS: ArmPose = { palm: 'back in', fingers: 'forward in' };
const WRAPPING: Pose = {
  leftArm: { raise: 66, toward: 15, bend: 70, twist: -45, ...INWARDS },
  rightArm: { raise: 46, toward: 5, bend: 88, twist: -50, ...INWARDS },
};
const WRAPPING_LOW: Pose = {
  leftArm: { raise: 48, toward: 20, bend: 55, twist: -45 },
  rightArm: { raise: 30, toward: 10, bend: 70, twist: -55 },
};

export const selfHug: Scene = {
  base: 'either',
  camera: { turn: 9, tilt: 3, crop: 'upper' },
  start: {
    arms: {
      raise: 56,
      toward: 50,
      bend: 54,
      twist: 20,
      palm: 'forward',
      fingers: [1, 0.35, 0.8],
    },
  },
  steps: [
    [
      WRAPPING,
      {
        leftArm: {
          on: 'rightChest',
          offset: [-4.5, -5, 4],
          elbow: [0.3, -1, 0.8],
          palm: [0.3, -0.1, -1],
          grip: 0.35,
        },
        rightArm: {
          on: 'leftChest',
          offset: [4.5, -5.5, 2.5],
          elbow: [-0.3, -1, 0.5],
          palm: [-0.3, -0.1, -1],
          grip: 0.35,
        },
        shoulders: { forward: 3 },
      },
    ],
    { head: { bend: 20 }, chest: { bend: 4 } },
    {},
    [{ head: { bend: 0 }, chest: { bend: 0 } }, WRAPPING, 'start'],
  ],
  keyStep: 3,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftWaist', toward: 'in', bow: -50, steps: [2], shift: [-24, 0] },
    { follow: 'rightWaist', toward: 'in', bow: 50, steps: [2], shift: [24, 0] },
    { follow: 'forehead', toward: 'down', bow: 45, shift: [16, 0] },
  ],
  gentler: {
    eyesOpen: true,
    start: {
      arms: {
        raise: 32,
        toward: 55,
        bend: 66,
        twist: 25,
        palm: 'forward in',
      },
    },
    steps: [
      [
        WRAPPING_LOW,
        {
          leftArm: {
            on: 'rightRibs',
            offset: [9.5, -0.5, 10],
            palm: [0.3, 0, -1],
            fingers: [-1, 0, -0.3],
            elbow: [0.8, -0.8, 0.6],
            grip: 0.2,
          },
          rightArm: {
            on: 'leftLowRibs',
            offset: [-8, -4.5, 9.5],
            palm: [-0.4, 0, -1],
            fingers: [1, 0, -0.4],
            elbow: [-0.8, -1, 0.6],
            grip: 0.22,
          },
          shoulders: { forward: 3, lift: 1 },
        },
      ],
      { shoulders: { lift: -1.5 }, chest: { bend: -2 }, head: { bend: 2 } },
      {},
      [WRAPPING_LOW, 'start'],
    ],
    arrows: [
      { follow: 'leftWaist', toward: 'in', bow: -50, steps: [2], shift: [-22, -10] },
      { follow: 'rightWaist', toward: 'in', bow: 50, steps: [2], shift: [22, -10] },
      { follow: 'leftShoulder', toward: 'down', length: 11, shift: [-11, 2] },
      { follow: 'rightShoulder', toward: 'down', length: 11, shift: [11, 2] },
    ],
  },
};
