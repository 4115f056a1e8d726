/** One hand on the chair, the figure sets her left heel against her right toes. */
import type { Scene } from '../../../types/figure';

export const tandemStand: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 52 },
  start: { legs: { floor: [7, 0] } },
  steps: [{ hips: { x: -5, z: 13 }, leftLeg: { floor: [-6, 25] } }, {}, 'start'],
  keyStep: 2,
  glow: ['leftAnkle', 'rightAnkle'],
  arrows: [{ follow: 'leftToes', toward: 'forward' }],
};
