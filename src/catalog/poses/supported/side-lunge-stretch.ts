/** From a wide stance she sits over her right foot, and her left leg stays long. */
import type { Scene } from '../../../types/figure';

export const sideLungeStretch: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [-13, 60] },
  camera: { turn: 14, tilt: 5 },
  start: {
    legs: { floor: [41, 0], turnOut: 22 },
    leftArm: { at: [0, 88, 36], palm: 'down', fingers: 'forward', grip: 0.5 },
    rightArm: { at: [-25, 88, 36], palm: 'down', fingers: 'forward', grip: 0.5 },
  },
  steps: [
    {
      hips: { x: -16, z: -7 },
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
    chair: { at: [-4, 60] },
    camera: { turn: 160, tilt: 8 },
    start: { legs: { floor: [27, 0], turnOut: 0 } },
    steps: { 2: { hips: { x: -10, z: -2 }, pelvis: { bend: 8 }, head: { bend: -8 } } },
    always: {
      leftArm: { at: [12, 88, 36], palm: 'down', grip: 0.05 },
      rightArm: { at: [-22, 88, 36], palm: 'down', grip: 0.05 },
    },
    arrows: [{ follow: 'rightHip', toward: 'right', length: 18, shift: [20, -6] }],
  },
};
