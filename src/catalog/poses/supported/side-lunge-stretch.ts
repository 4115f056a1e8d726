/** From a wide stance the figure sits over its right foot, and its left leg stays long. */
import type { Scene } from '../../../types/figure';

export const sideLungeStretch: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [-10, 60] },
  camera: { turn: -5, tilt: 7 },
  start: {
    legs: { floor: [43, 0], turnOut: 22 },
    leftArm: { at: [3, 88, 36], palm: 'down', fingers: 'forward', grip: 0.5 },
    rightArm: { at: [-23, 88, 36], palm: 'down', fingers: 'forward', grip: 0.5 },
  },
  steps: [
    {
      hips: { x: -17, z: -7 },
      pelvis: { bend: 16 },
      head: { bend: -12 },
      rightLeg: { knee: [-0.8, 0, 1] },
    },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftInnerThigh'],
  arrows: [{ follow: 'rightHip' }],
  gentler: {
    support: 'worktop',
    chair: { at: [-7, 60] },
    camera: { turn: 170, tilt: 8 },
    start: { legs: { floor: [27, 0], turnOut: 0 } },
    steps: { 2: { hips: { x: -10, z: -2 }, pelvis: { bend: 8 }, head: { bend: -8 } } },
    always: {
      leftArm: { at: [18, 88, 36], palm: 'down', grip: 0.05 },
      rightArm: { at: [-34, 88, 36], palm: 'down', grip: 0.05 },
    },
    arrows: [{ follow: 'rightHip', toward: 'right', length: 18, shift: [32, -10] }],
  },
};
