/** On the right side, the left arm arcs over and the head follows it. The hips stay stacked. */
import { KNEES_ROUND_PILLOW } from './parts';
import type { ArmPose, Pose, Scene } from '../../../types/figure';

/** It slides forwards as the shoulders roll. */
const lowerArm = (x: number): ArmPose => ({
  at: [x, 4, -38],
  palm: 'up',
  elbow: 'down',
  grip: 0.08,
});

const LIFTING: Pose = {
  waist: { turn: 0, bend: -2.5, lean: 3 },
  chest: { turn: 8 },
  head: { turn: 8, lean: -4, bend: 0 },
  leftShoulder: { forward: 2 },
  leftArm: { toward: 25 },
  rightArm: lowerArm(-55),
};

const OVERHEAD: Pose = {
  waist: { turn: 8, bend: -7.5, lean: 0 },
  chest: { turn: 24 },
  head: { turn: 30, lean: 0, bend: 0, glide: 0 },
  leftShoulder: { forward: 0 },
  leftArm: { toward: 70 },
  rightArm: lowerArm(-58),
};

export const openBook: Scene = {
  base: 'sideLying',
  eyesOpen: true,
  camera: { turn: -55, tilt: 32 },
  start: {
    rightArm: lowerArm(-55),
    leftShoulder: { forward: 5 },
    leftArm: { raise: 84, toward: -27, grip: 0.08 },
    leftLeg: { at: [-27, 14, 52], knee: [-1, -0.15, -0.7], point: 15 },
    rightLeg: { at: [-36, 5, 45], knee: [-1, -0.03, -0.7], point: 15 },
  },
  steps: [
    [
      LIFTING,
      OVERHEAD,
      {
        waist: { turn: 20, bend: -11, lean: -6 },
        chest: { turn: 46 },
        head: { turn: 24, lean: -8, bend: 12, glide: 2 },
        rightArm: lowerArm(-63),
        leftArm: { toward: 102, twist: -35 },
      },
    ],
    [OVERHEAD, LIFTING, 'start'],
  ],
  keyStep: 2,
  glow: ['leftChest'],
  arrows: [
    { follow: 'leftHand', shift: [2, 38] },
    {
      follow: 'leftHand',
      toward: [-1, 0.1, 0],
      bow: 70,
      length: 30,
      steps: [3],
      shift: [-10, 102],
    },
  ],
  gentler: {
    pillow: 'betweenKnees',
    camera: { turn: -72, tilt: 28 },
    start: {
      ...KNEES_ROUND_PILLOW,
      leftArm: {
        on: 'leftLowRibs',
        offset: [-10, -6, 0],
        palm: [1, -0.8, 0],
        elbow: [0.2, 0.1, 1],
        grip: 0.08,
      },
    },
    steps: [
      {
        waist: { turn: 8, bend: -4, lean: -1 },
        chest: { turn: 26 },
        head: { turn: 5, lean: -6 },
        leftShoulder: { forward: -3 },
        leftArm: { elbow: [0.2, 0.15, 1], offset: [-12, 0, 1], palm: [0.2, -1, 0] },
      },
      'start',
    ],
    arrows: [{ follow: 'leftShoulder' }, { follow: 'leftShoulder', steps: [3] }],
  },
};
