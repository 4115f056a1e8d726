/** From the front: both shoulders rise towards her ears, and drop. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const shrugAndRelease: Scene = {
  base: 'either',
  camera: { turn: 0, tilt: 3, crop: 'upper' },
  start: { arms: HANGING, shoulders: { lift: -1 } },
  // The drop takes half its beat, and she rests for the remainder.
  steps: [{ shoulders: { lift: 5.3 }, breath: { ribs: 0.4 } }, ['start', 'start']],
  keyStep: 2,
  glow: ['leftNeck', 'rightNeck'],
  arrows: [
    { follow: 'leftShoulder', toward: 'up' },
    { follow: 'rightShoulder', toward: 'up' },
    { follow: 'leftShoulder', toward: 'down', steps: [3] },
    { follow: 'rightShoulder', toward: 'down', steps: [3] },
  ],
};
