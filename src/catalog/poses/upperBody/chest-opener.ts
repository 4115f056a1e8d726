/** From the side: her clasped hands reach down behind her, then lift away. */
import type { Scene } from '../../../types/figure';

export const chestOpener: Scene = {
  base: 'either',
  // Sitting sideways leaves room for her arms.
  seat: { at: [0, 4], turn: 90 },
  camera: { turn: 75, tilt: 4, crop: 'lap' },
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
    {
      arms: { offset: [1, -4.6, -24.5] },
      shoulders: { forward: -4 },
      chest: { bend: -4 },
    },
    {
      arms: { offset: [1, 4.2, -36.5] },
      chest: { bend: -8 },
      head: { bend: 1 },
      breath: { ribs: 0.4 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftChest', 'rightChest'],
  arrows: [
    { follow: 'leftShoulder', toward: 'back', steps: [2], shift: [-26, 2] },
    { follow: 'leftHand', toward: [0, 1, -0.6], bow: 35, shift: [-17, 6] },
  ],
};
