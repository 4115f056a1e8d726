/** One hand on the chair, the figure sets its left heel against its right toes. */
import type { Scene } from '../../../types/figure';

export const tandemStand: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  chair: { at: [-63, 43], turn: -90 },
  camera: { turn: 73, tilt: 9 },
  start: { legs: { floor: [7, 0], turnOut: 0 } },
  always: { rightArm: { at: [-39, 88, 30], palm: 'down', grip: 0.4 } },
  steps: [
    { hips: { x: -5, z: 13 }, leftLeg: { floor: [-7, 24], turnOut: 0 } },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftAnkle', 'rightAnkle'],
  arrows: [{ follow: 'leftToes', toward: 'forward', shift: [-10, -9] }],
  gentler: {
    support: 'worktop',
    chair: { at: [-66, 14], turn: -90 },
    camera: { turn: 84, tilt: 16 },
    always: { rightArm: { at: [-42, 88, 28], palm: 'down', grip: 0.05 } },
    start: { legs: { floor: [9, 0], turnOut: 0 } },
    steps: { 2: { hips: { z: 10 }, leftLeg: { floor: [9, 18], turnOut: 0 } } },
  },
};
