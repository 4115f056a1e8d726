/** From the side: clasped hands reach down behind the back, then lift away. */
import type { Pose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const ARMS_LONG: Pose = {
  arms: { offset: [0, -8.7, -16] },
  shoulders: { forward: -4 },
  chest: { bend: -4 },
  breath: { ribs: 0 },
};

export const chestOpener: Scene = {
  base: 'either',
  eyesOpen: true,
  // Sitting sideways leaves room for the arms.
  seat: { at: [0, 4], turn: 90 },
  camera: { turn: 72, tilt: 4, crop: 'lap' },
  start: {
    arms: {
      on: 'tailbone',
      offset: [0, 6, -7],
      palm: 'in',
      elbow: 'back out',
      interlace: true,
    },
  },
  steps: [
    ARMS_LONG,
    {
      arms: { offset: [0, -2.6, -27.3] },
      chest: { bend: -7 },
      head: { bend: 3 },
      breath: { ribs: 0.4 },
    },
    {},
    [ARMS_LONG, 'start'],
  ],
  keyStep: 3,
  glow: ['leftChest', 'rightChest'],
  arrows: [
    { follow: 'leftShoulder', toward: 'back', steps: [2], shift: [-26, 2] },
    { follow: 'leftHand', toward: [0, 1, -0.8], bow: 35, shift: [-17, 4] },
  ],
  gentler: {
    seat: { at: [0, -11] },
    camera: { turn: 32 },
    start: { arms: HANGING },
    steps: [
      {
        arms: { raise: 16, twist: 70, palm: 'forward', grip: 0.08 },
        shoulders: { forward: -3 },
        chest: { bend: -2 },
      },
      {
        arms: { raise: 27, toward: 130, bend: 6 },
        chest: { bend: -4 },
        head: { bend: 4 },
        breath: { ribs: 0.3 },
      },
      {},
      'start',
    ],
    arrows: [
      { follow: 'leftShoulder', toward: 'back', length: 12, steps: [2], shift: [-16, 2] },
      { follow: 'leftHand', toward: 'back', bow: 25, length: 12, shift: [-14, 6] },
    ],
  },
};
