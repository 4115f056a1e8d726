/** Laced hands rise in front of the figure and turn their palms to the ceiling. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const AT_CHEST: Pose = {
  arms: { offset: [0, 0, 45], palm: 'back down', elbow: 'out down' },
};
const AT_FOREHEAD: Pose = {
  arms: { offset: [0, 33, 30], palm: [0, -0.5, 1], elbow: 'out' },
};

export const overheadReach: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 8, tilt: 3, crop: 'upper' },
  start: {
    arms: {
      on: 'throat',
      offset: [0, -34, 25],
      palm: [0, 0.4, -1],
      elbow: 'out down',
      interlace: true,
    },
  },
  steps: [
    [
      AT_CHEST,
      AT_FOREHEAD,
      { arms: { offset: [0, 48.3, 4], palm: [0, 1, 0.8] }, breath: { ribs: 0.6 } },
    ],
    {},
    [AT_FOREHEAD, AT_CHEST, 'start'],
  ],
  keyStep: 2,
  glow: ['leftRibs', 'rightRibs'],
  arrows: [
    { follow: 'leftElbow', toward: 'up', shift: [-14, 14] },
    { follow: 'rightElbow', toward: 'up', shift: [14, 14] },
  ],
  gentler: {
    start: { arms: HANGING },
    steps: [
      {
        arms: {
          raise: 136,
          toward: 42,
          bend: 20,
          twist: 30,
          palm: 'forward in',
          grip: 0.08,
        },
        breath: { ribs: 0.4 },
      },
      {},
      'start',
    ],
    arrows: [
      { follow: 'leftElbow', toward: [0.5, 1, 0], length: 16, shift: [-17, 4] },
      { follow: 'rightElbow', toward: [-0.5, 1, 0], length: 16, shift: [17, 4] },
    ],
  },
};
