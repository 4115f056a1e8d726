/** From the side: her clasped hands reach down behind her, then lift away. */
import type { Scene } from '../../../types/figure';

export const chestOpener: Scene = {
  cast: 'curls',
  base: 'either',
  camera: { turn: 76, tilt: 4, crop: 'upper' },
  start: {
    arms: {
      on: 'tailbone',
      offset: [1, 6, -7],
      palm: 'in',
      elbow: 'back out',
      grip: 0.6,
    },
  },
  steps: [
    { arms: { offset: [1, -3, -26] }, shoulders: { forward: -4 }, chest: { bend: -4 } },
    {
      arms: { offset: [1, 6.5, -37.5] },
      chest: { bend: -8 },
      head: { bend: 1 },
      breath: { ribs: 0.4 },
    },
    {},
  ],
  keyStep: 3,
  glow: ['leftChest', 'rightChest'],
  arrows: [
    { follow: 'leftShoulder', toward: 'back', steps: [2], shift: [-20, 6] },
    { follow: 'leftHand', shift: [-10, 12] },
  ],
};
