/** On the right side, the left knee opens while the feet stay together. */
import { TOP_HAND_ON_FLOOR } from './parts';
import type { Scene } from '../../../types/figure';

export const clamshell: Scene = {
  base: 'sideLying',
  camera: { turn: -80, tilt: 21 },
  start: { leftArm: TOP_HAND_ON_FLOOR },
  steps: [{ leftLeg: { knee: [-1, 1.1, 0] } }, 'start'],
  keyStep: 2,
  glow: ['leftOuterHip'],
  arrows: [{ follow: 'leftKnee' }, { follow: 'leftKnee', steps: [3] }],
  gentler: {
    eyesOpen: true,
    range: 0.5,
    pillow: 'betweenKnees',
    adjust: { 1: { leftLeg: { at: [-2, 14, 56], knee: [-1, 0.14, 0], point: 15 } } },
  },
};
