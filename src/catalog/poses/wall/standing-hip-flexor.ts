/** In a short, tall lunge with the left heel lifted, the figure tucks its hips under. */
import type { Pose, Scene } from '../../../types/figure';
import { LEFT_HAND_ON_WAIST } from '../bases';

const STEP_BACK: Pose = {
  leftLeg: { floor: [9, -60], heelUp: 38, turnOut: 0 },
  hips: { y: 'auto', z: -18 },
  pelvis: { bend: 10 },
  waist: { bend: -7 },
};
const HALF_STEP_BACK: Pose = {
  leftLeg: { floor: [9, -34], heelUp: 9, turnOut: 0 },
  hips: { y: 'auto', z: -11 },
  pelvis: { bend: 5 },
  waist: { bend: -4 },
};

export const standingHipFlexor: Scene = {
  eyesOpen: true,
  base: 'besideWall',
  wall: { side: 'right', distance: 44 },
  camera: { turn: 97, tilt: 6 },
  start: {
    leftArm: LEFT_HAND_ON_WAIST,
    rightArm: { wall: [24, 122], elbow: 'down' },
    legs: { turnOut: 0 },
  },
  steps: [
    STEP_BACK,
    {
      leftLeg: { heelUp: 50 },
      hips: { y: 79, z: -15 },
      pelvis: { bend: -10 },
      waist: { bend: 10 },
    },
    {},
    [STEP_BACK, 'start'],
  ],
  keyStep: 3,
  glow: ['leftHipFront'],
  arrows: [{ follow: 'tailbone', toward: [0, -1, 0.35], bow: -70, shift: [-16, 0] }],
  gentler: {
    steps: [
      HALF_STEP_BACK,
      {
        leftLeg: { heelUp: 13 },
        hips: { y: 85.4, z: -9 },
        pelvis: { bend: -6 },
        waist: { bend: 6 },
      },
      {},
      [HALF_STEP_BACK, 'start'],
    ],
  },
};
