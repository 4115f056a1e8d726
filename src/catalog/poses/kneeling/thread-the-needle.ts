/** The figure's left arm slides under the right, until that shoulder and ear are down. */
import type { Pose, Scene } from '../../../types/figure';

const HAND_LIFTED: Pose = {
  pelvis: { bend: 84 },
  waist: { turn: 0 },
  chest: { turn: 0 },
  head: { turn: 0, lean: 0 },
  leftArm: { at: [10, 14, 42], elbow: 'out back', palm: 'in down' },
};

const HAND_UNDER_CHEST: Pose = {
  pelvis: { bend: 92 },
  waist: { turn: -6 },
  chest: { turn: -12 },
  head: { turn: -10, lean: 0 },
  leftArm: { at: [-14, 10, 33], elbow: 'out back', palm: 'in up' },
  rightArm: { elbow: 'back' },
};

const ARM_THROUGH: Pose = {
  pelvis: { bend: 106 },
  waist: { turn: -15 },
  chest: { turn: -30 },
  head: { turn: -20, lean: -8 },
  leftArm: { at: [-38, 4, 26], elbow: [0, -1, -0.8], palm: 'up' },
  rightArm: { elbow: [-0.6, 0.3, -1] },
};

/** A cushion raises the hips, so the back slopes further. */
const LIFTED_FROM_CUSHION: Pose = { ...HAND_LIFTED, pelvis: { bend: 89 } };

const BEHIND_WRIST: Pose = {
  pelvis: { bend: 94 },
  chest: { turn: -12 },
  head: { bend: -22, turn: 10, lean: 0 },
  leftArm: { at: [-12, 4.5, 34], elbow: 'out', palm: 'up', grip: 0.1 },
};

export const threadTheNeedle: Scene = {
  base: 'allFours',
  camera: { turn: -12, tilt: 19 },
  start: {
    pelvis: { bend: 82 },
    head: { bend: -18 },
    arms: { floor: [26, 48], elbow: 'back' },
  },
  steps: [
    [HAND_LIFTED, HAND_UNDER_CHEST, ARM_THROUGH],
    {
      pelvis: { bend: 127 },
      waist: { turn: -22 },
      chest: { turn: -45 },
      head: { turn: -68, lean: -30, bend: -28 },
      leftArm: { at: [-48, 3, 25], elbow: [0, -1, -0.8], palm: 'up' },
      rightArm: { elbow: [-1, 0.8, -0.3] },
    },
    {},
    [ARM_THROUGH, HAND_UNDER_CHEST, HAND_LIFTED, 'start'],
  ],
  keyStep: 3,
  glow: ['leftBlade'],
  arrows: [
    { follow: 'leftHand', toward: 'right', steps: [2, 3], length: 18, shift: [4, 12] },
  ],
  gentler: {
    eyesOpen: true,
    camera: { turn: 46, tilt: 12 },
    cushion: 'underKnees',
    start: {
      pelvis: { bend: 88 },
      head: { bend: -14 },
      arms: { floor: [21, 52], elbow: 'back' },
    },
    steps: [
      [LIFTED_FROM_CUSHION, BEHIND_WRIST],
      {
        pelvis: { bend: 107 },
        chest: { turn: -24 },
        head: { bend: -30, turn: 22, lean: -8 },
        leftArm: { at: [-19, 3, 30], elbow: 'out down', palm: 'up', grip: 0.1 },
        rightArm: { elbow: 'out back' },
        rightShoulder: { forward: 4, lift: -2 },
      },
      {},
      [BEHIND_WRIST, LIFTED_FROM_CUSHION, 'start'],
    ],
    arrows: [
      {
        follow: 'leftHand',
        toward: 'right',
        length: 14,
        steps: [2, 3],
        shift: [-4, -12],
      },
    ],
  },
};
