/** Her lower back presses to the floor, and then lifts into a little arch. */
import type { Scene } from '../../../types/figure';

export const pelvicTilt: Scene = {
  base: 'backLying',
  camera: { turn: 88, tilt: 4 },
  start: {
    pelvis: { bend: -72 },
    waist: { bend: -18 },
    chest: { bend: -10 },
    head: { bend: 10 },
    arms: {
      on: 'leftHipFront',
      offset: [3, -1, -3],
      palm: 'down in',
      elbow: [1, -0.1, 0],
    },
  },
  steps: [
    {
      pelvis: { bend: -106 },
      waist: { bend: 14 },
      chest: { bend: 4 },
      head: { bend: -2 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
  arrows: [
    { follow: 'belly', toward: 'down', shift: [-4, 22] },
    { follow: 'belly', toward: 'up', steps: [3], shift: [-4, 18] },
  ],
};
