/** The arms go overhead, and the figure reaches long from fingers to toes. */
import type { Pose, Scene } from '../../../types/figure';

const ARMS_UP: Pose = { arms: { raise: 85, toward: 8, bend: 12, twist: 0, palm: 'in' } };

export const fullBodyReach: Scene = {
  base: 'backLyingLong',
  camera: { turn: 56, tilt: 56 },
  steps: [
    [ARMS_UP, { arms: { raise: 164, toward: 60, bend: 18, twist: 65, palm: 'up' } }],
    {
      arms: { raise: 172, toward: 70, bend: 2, twist: 70 },
      shoulders: { lift: 2 },
      legs: { point: 62 },
      breath: { ribs: 0.8 },
    },
    {},
    [
      {
        arms: { bend: 20 },
        shoulders: { lift: 0 },
        legs: { point: 25 },
        breath: { ribs: 0 },
      },
      ARMS_UP,
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftRibs'],
  arrows: [
    { follow: 'rightHand', steps: [2] },
    { follow: 'rightHand', toward: 'back', shift: [22, 6] },
    { follow: 'rightToes', toward: 'forward', shift: [-2, 20] },
  ],
  gentler: {
    base: 'backLying',
    eyesOpen: true,
    camera: { turn: 68, tilt: 52 },
    pillow: [
      'underHead',
      { under: ['leftWrist', 'rightWrist'], step: 3, offset: [0, 0, -8], height: 15 },
    ],
    steps: {
      2: [ARMS_UP, { arms: { raise: 160, toward: 60, bend: 30, twist: 65, palm: 'up' } }],
      3: { arms: { raise: 165, bend: 18 }, shoulders: { lift: 1.5 } },
    },
    arrows: [
      { follow: 'rightHand', steps: [2] },
      { follow: 'rightHand', toward: 'back', length: 16, shift: [16, 12] },
    ],
  },
};
