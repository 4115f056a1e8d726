/** The figure rests on its right side, while its waist rises and falls. */
import { KNEES_ROUND_PILLOW, TOP_HAND_ON_FLOOR } from './parts';
import type { Scene } from '../../../types/figure';

export const sideLyingRest: Scene = {
  base: 'sideLying',
  camera: { turn: -78, tilt: 28 },
  pillow: 'betweenKnees',
  start: {
    leftArm: TOP_HAND_ON_FLOOR,
    leftLeg: { at: [-8, 17, 56], knee: [-1, 0.1, 0], point: 20 },
    rightLeg: { at: [-10, 5, 56], knee: [-1, -0.03, 0], point: 20 },
  },
  steps: [{ breath: { belly: 1, ribs: 0.7 } }, 'start'],
  keyStep: 2,
  glow: ['leftWaist'],
  arrows: [
    { follow: 'leftWaist', toward: 'up', length: 16, shift: [0, 22] },
    { follow: 'leftWaist', toward: 'down', length: 16, steps: [3], shift: [0, 22] },
  ],
  gentler: {
    eyesOpen: true,
    pillow: [
      'betweenKnees',
      { under: 'chest', offset: [-22, 0, 15], turn: 80, height: 14, size: 0.78 },
    ],
    start: {
      ...KNEES_ROUND_PILLOW,
      leftArm: { at: [-39, 14, -31], palm: [0.3, -1, 0], elbow: [0, 0.4, 1] },
    },
  },
};
