/** Her laced hands rise in front of her and turn their palms to the ceiling. */
import type { Scene } from '../../../types/figure';

export const overheadReach: Scene = {
  base: 'either',
  camera: { turn: 10, tilt: 3, crop: 'upper' },
  start: {
    arms: {
      on: 'chest',
      offset: [4.5, -29, 10],
      palm: [0, 0.6, -1],
      fingers: 'in',
      elbow: 'out down',
      grip: 0.15,
    },
  },
  steps: [
    [
      { arms: { offset: [4.5, 17, 38], palm: 'back down', fingers: [-1, 0, 0.4] } },
      {
        arms: {
          offset: [4.5, 50, 18],
          palm: 'forward down',
          fingers: [-1, 0.2, 0.2],
          elbow: 'out',
        },
      },
      {
        arms: {
          offset: [4.5, 60.3, -9],
          palm: [0, 1, 0.6],
          fingers: [-1, 0.5, 0],
          grip: 0,
        },
        breath: { ribs: 0.6 },
        head: { bend: -5 },
      },
    ],
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['leftWaist', 'rightWaist'],
  arrows: [
    { follow: 'leftElbow', toward: 'up', shift: [-14, 14] },
    { follow: 'rightElbow', toward: 'up', shift: [14, 14] },
  ],
};
