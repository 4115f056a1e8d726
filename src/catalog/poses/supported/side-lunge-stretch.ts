/** From a wide stance she sits over her right foot, and her left leg stays long. */
import type { Scene } from '../../../types/figure';

export const sideLungeStretch: Scene = {
  cast: 'curls',
  base: 'behindChair',
  chair: { at: [-7, 60] },
  camera: { turn: 9, tilt: 5 },
  start: {
    legs: { floor: [44, 0], turnOut: 22 },
    arms: {
      on: 'chairBack',
      elbow: [0.5, -1, -0.5],
      fingers: 'forward',
      grip: 0.3,
      offset: [0, 1.5, 0],
    },
  },
  steps: [
    {
      hips: { x: -19, z: -8 },
      pelvis: { bend: 16 },
      head: { bend: -12 },
      rightLeg: { knee: [-0.8, 0, 1] },
    },
    {},
  ],
  keyStep: 2,
  glow: ['leftInnerThigh'],
  arrows: [{ follow: 'rightHip' }],
};
