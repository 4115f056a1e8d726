/** Lying on its right side, the figure holds its left ankle and eases that knee back. */
import { KNEES_ROUND_PILLOW, TOP_HAND_ON_FLOOR } from './parts';
import type { Pose, Scene } from '../../../types/figure';

const REACHING: Pose = {
  leftLeg: { raise: 30, toward: -6, bend: 105, point: 30 },
  leftArm: { raise: 20, toward: 150, bend: 15 },
};

export const sideLyingQuad: Scene = {
  base: 'sideLying',
  camera: { turn: -82, tilt: 56 },
  start: {
    leftLeg: { raise: 28, toward: -18, bend: 40, point: 25 },
    rightLeg: { at: [-10, 5, 73], knee: 'right', point: 25 },
  },
  steps: [
    [
      REACHING,
      {
        leftLeg: { raise: 8, toward: -6, bend: 146, point: 45 },
        leftShoulder: { forward: -3, lift: -2 },
        leftArm: {
          on: 'leftAnkle',
          palm: 'down',
          offset: [-2, 3, 0],
          grip: 0.5,
          elbow: 'left up',
        },
      },
    ],
    { leftLeg: { raise: 11, toward: -160, bend: 137 } },
    {},
    [
      { leftLeg: { raise: 4, toward: -160, bend: 100 }, leftArm: REACHING.leftArm },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftThigh'],
  arrows: [
    { follow: 'leftHeel', steps: [2] },
    { follow: 'leftKnee', shift: [-18, 6] },
  ],
  gentler: {
    eyesOpen: true,
    camera: { tilt: 50 },
    keyStep: 2,
    pillow: 'betweenKnees',
    start: {
      rightLeg: { ...KNEES_ROUND_PILLOW.rightLeg, at: [-4, 5, 76] },
      leftLeg: { raise: 28, toward: -6, bend: 45, twist: 6, point: 20 },
      leftArm: TOP_HAND_ON_FLOOR,
    },
    steps: [
      { leftLeg: { bend: 105 } },
      { leftLeg: { raise: 20 } },
      {},
      [{ leftLeg: { raise: 28 } }, 'start'],
    ],
    arrows: [{ follow: 'leftHeel' }],
  },
};
