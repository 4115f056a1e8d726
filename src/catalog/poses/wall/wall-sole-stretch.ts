/** The left toes are propped up the wall, and that knee eases towards it. */
import type { Scene } from '../../../types/figure';

export const wallSoleStretch: Scene = {
  base: 'facingWall',
  eyesOpen: true,
  wall: { side: 'front', distance: 44 },
  camera: { turn: 94, tilt: 4, crop: 'legs' },
  start: { arms: { wall: [19, 138] } },
  steps: [
    {
      leftLeg: { floor: [9, 31.5], toesUp: 33, toeBend: 52, turnOut: 0 },
      hips: { z: 8 },
    },
    { hips: { z: 17, y: 85 } },
    {},
    [{ hips: { z: 8, y: 'auto' } }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftSole'],
  arrows: [{ follow: 'leftKnee', toward: 'forward', length: 10, shift: [8, 4] }],
  gentler: {
    start: {
      hips: { z: 3 },
      legs: { floor: [9, 1], slide: true },
      arms: { wall: [19, 138] },
    },
    steps: [
      {
        leftLeg: { floor: [9, 29], toesUp: 20, toeBend: 52, turnOut: 0 },
        hips: { z: 9 },
      },
      { hips: { z: 10.5 } },
      {},
      'start',
    ],
    arrows: [{ follow: 'leftHeel', toward: 'down', length: 11, shift: [-5, 13] }],
  },
};
