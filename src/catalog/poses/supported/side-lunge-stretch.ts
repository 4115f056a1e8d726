/** From a wide stance she sits over her right foot, and her left leg stays long. */
import type { Scene } from '../../../types/figure';

export const sideLungeStretch: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [-7, 60] },
  camera: { turn: 9, tilt: 5 },
  start: {
    legs: { floor: [44, 0], turnOut: 22 },
    leftArm: { at: [5, 89, 36], palm: 'down', fingers: 'forward', grip: 0.3 },
    rightArm: { at: [-19, 89, 36], palm: 'down', fingers: 'forward', grip: 0.3 },
  },
  steps: [
    {
      hips: { x: -19, z: -8 },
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
};
