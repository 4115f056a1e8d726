/** From the side: linked hands push forwards as the upper back rounds away. */
import type { Pose, Scene } from '../../../types/figure';

const ARMS_LONG: Pose = {
  arms: { offset: [0, -11, 53.8] },
  shoulders: { forward: 2 },
  waist: { bend: 0 },
  chest: { bend: 0 },
  head: { bend: 0 },
};

export const forwardReach: Scene = {
  base: 'either',
  eyesOpen: true,
  seat: { at: [0, 7] },
  camera: { turn: 88, tilt: 5, crop: 'upper' },
  start: {
    arms: {
      on: 'throat',
      offset: [0, -14, 26],
      palm: 'in',
      elbow: 'down out',
      interlace: true,
    },
  },
  steps: [
    ARMS_LONG,
    {
      arms: { offset: [0, -7, 54.5] },
      shoulders: { forward: 5 },
      waist: { bend: 2 },
      chest: { bend: 13 },
      head: { bend: 20 },
    },
    {},
    [ARMS_LONG, 'start'],
  ],
  keyStep: 3,
  glow: ['upperBack'],
  arrows: [
    { follow: 'leftHand', toward: 'forward', steps: [2, 3], shift: [-2, -13] },
    { follow: 'upperBack', toward: 'back', shift: [-14, 3] },
  ],
  gentler: {
    camera: { turn: 86, tilt: 10, crop: 'lap' },
    start: { arms: { raise: 14, toward: 110, bend: 98, palm: 'in' } },
    steps: [
      { arms: { raise: 44, toward: 8, bend: 40 } },
      {
        arms: { raise: 52, bend: 30 },
        shoulders: { forward: 4.5 },
        waist: { bend: -2 },
        chest: { bend: 5 },
        head: { bend: -3 },
      },
      {},
      'start',
    ],

    arrows: [
      {
        follow: 'leftHand',
        toward: 'forward',
        length: 12,
        steps: [2, 3],
        shift: [3, 18],
      },
    ],
  },
};
