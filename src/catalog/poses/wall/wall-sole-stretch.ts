/** Her left toes are propped up the wall, and that knee eases towards it. */
import type { Scene } from '../../../types/figure';

export const wallSoleStretch: Scene = {
  base: 'facingWall',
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
    'start',
  ],
  keyStep: 3,
  glow: ['leftSole'],
  arrows: [{ follow: 'leftKnee', toward: 'forward', shift: [7, 18] }],
};
