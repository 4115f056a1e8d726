/** On her right side, her left knee opens while her feet stay together. */
import type { Scene } from '../../../types/figure';

export const clamshell: Scene = {
  cast: 'silver',
  base: 'sideLying',
  camera: { turn: -68, tilt: 20 },
  steps: [{ leftLeg: { knee: [-1, 1.1, 0] } }, 'start'],
  keyStep: 2,
  glow: ['leftHip'],
  arrows: [{ follow: 'leftKnee' }, { follow: 'leftKnee', steps: [3] }],
};
