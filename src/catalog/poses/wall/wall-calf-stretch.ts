/** Her left foot steps far back, and its heel stays down as she leans in. */
import type { Scene } from '../../../types/figure';

export const wallCalfStretch: Scene = {
  base: 'facingWall',
  wall: { side: 'front', distance: 58 },
  camera: { turn: 98 },
  start: {
    arms: { wall: [19, 126], elbow: [0.3, -1, 0] },
    legs: { floor: [9, 16] },
    hips: { z: 18 },
  },
  steps: [
    {
      leftLeg: { floor: [9, -42], turnOut: 0 },
      hips: { z: -8 },
      pelvis: { bend: 18 },
      head: { bend: -8 },
    },
    { hips: { z: 1 }, pelvis: { bend: 24 }, head: { bend: -12 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftCalf'],
  arrows: [{ follow: 'tailbone', toward: 'forward' }],
};
