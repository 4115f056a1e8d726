/** From the front: her ribs widen into the hands that cup them. */
import type { Scene } from '../../../types/figure';

export const ribBreathing: Scene = {
  cast: 'ponytail',
  base: 'either',
  camera: { turn: 8, tilt: 3, crop: 'upper' },
  start: {
    arms: {
      on: 'leftRibs',
      offset: [-1, -3, 3],
      palm: [-0.8, 0, -0.6],
      fingers: [-0.6, -0.15, 0.8],
      elbow: [1, -0.4, -0.7],
      grip: 0.3,
    },
    chest: { bend: 2 },
    shoulders: { lift: -1 },
  },
  steps: [
    {
      breath: { ribs: 1 },
      arms: { offset: [2.5, -2, 3], elbow: [1, -0.3, -0.45] },
      chest: { bend: -3 },
      head: { bend: -3 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftRibs', 'rightRibs'],
  arrows: [
    { follow: 'leftRibs', toward: 'out', shift: [-17, -14] },
    { follow: 'rightRibs', toward: 'out', shift: [17, -14] },
    { follow: 'leftRibs', toward: 'in', steps: [3], shift: [-17, -14] },
    { follow: 'rightRibs', toward: 'in', steps: [3], shift: [17, -14] },
  ],
};
