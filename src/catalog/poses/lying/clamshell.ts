/** On her right side, her left knee opens while her feet stay together. */
import type { Scene } from '../../../types/figure';

export const clamshell: Scene = {
  base: 'sideLying',
  camera: { turn: -68, tilt: 16 },
  start: {
    leftArm: {
      on: 'leftWaist',
      offset: [-4, 0, 0],
      fingers: 'right forward',
      elbow: 'left up',
    },
  },
  steps: [{ leftLeg: { knee: [-1, 1.7, 0] } }, 'start'],
  keyStep: 2,
  glow: ['leftHip'],
  arrows: [{ follow: 'leftKnee' }, { follow: 'leftKnee', steps: [3] }],
  gentler: {
    range: 0.5,
    pillow: 'betweenKnees',
    adjust: { 1: { leftLeg: { at: [-2, 16, 56], knee: [-1, 0.12, 0], point: 15 } } },
  },
};
