/** Holding the chair, the figure catches its left ankle behind it. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const HEEL_UP: Pose = {
  hips: { x: -4 },
  leftLeg: { raise: 4, toward: 0, bend: 118, point: 30 },
};

const TOES_BEHIND: Pose = {
  hips: { x: -3, y: 'auto', z: 1 },
  pelvis: { bend: 2 },
  waist: { bend: 0 },
  leftLeg: { floor: [9, -32], heelUp: 54, turnOut: 0 },
};

export const standingQuad: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [-10, 58] },
  camera: { turn: 80 },
  start: { leftArm: HANGING },
  steps: [
    HEEL_UP,
    {
      leftLeg: { raise: 8, toward: 180, bend: 145, point: 45 },
      pelvis: { bend: 4 },
      chest: { bend: -5 },
      leftShoulder: { forward: -2 },
      leftArm: { on: 'leftAnkle', offset: [4, -1, 2], palm: [-1, 0, 0.3], grip: 0.35 },
    },
    {},
    [
      {
        ...HEEL_UP,
        pelvis: { bend: 0 },
        chest: { bend: 0 },
        leftShoulder: { forward: 0 },
        leftArm: HANGING,
      },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftThigh'],
  arrows: [
    {
      follow: 'leftAnkle',
      toward: 'up',
      bow: 70,
      length: 36,
      steps: [2, 3],
      shift: [-32, -20],
    },
  ],
  gentler: {
    support: 'worktop',
    start: { leftArm: { raise: 13, toward: 140, bend: 8 } },
    steps: [
      TOES_BEHIND,
      {
        hips: { y: 85, z: 3 },
        pelvis: { bend: -8 },
        waist: { bend: 9 },
        leftLeg: { heelUp: 62 },
      },
      {},
      [TOES_BEHIND, 'start'],
    ],
    camera: { turn: 88 },
    arrows: [{ follow: 'tailbone', toward: [0, -1, 0.35], bow: -70, shift: [-16, 0] }],
  },
};
