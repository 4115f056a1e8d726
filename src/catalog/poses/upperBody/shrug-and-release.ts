/** From the front: both shoulders rise towards the ears, and drop. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const shrugAndRelease: Scene = {
  base: 'either',
  camera: { turn: 10, tilt: 3, crop: 'upper' },
  start: { arms: HANGING, shoulders: { lift: -1 } },
  // The drop takes half its beat, and the figure rests for the remainder.
  steps: [{ shoulders: { lift: 5.2 }, breath: { ribs: 0.4 } }, ['start', 'start']],
  keyStep: 2,
  glow: ['leftShoulderTop', 'rightShoulderTop'],
  arrows: [
    { follow: 'leftShoulder', toward: 'up' },
    { follow: 'rightShoulder', toward: 'up' },
    { follow: 'leftShoulder', toward: 'down', steps: [3] },
    { follow: 'rightShoulder', toward: 'down', steps: [3] },
  ],
  gentler: {
    range: 0.5,
    steps: { 3: 'start' },
    arrows: [
      { follow: 'leftShoulder', toward: 'up', length: 8 },
      { follow: 'rightShoulder', toward: 'up', length: 8 },
      { follow: 'leftShoulder', toward: 'down', length: 8, steps: [3] },
      { follow: 'rightShoulder', toward: 'down', length: 8, steps: [3] },
    ],
  },
};
