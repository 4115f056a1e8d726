/** With her left foot half a step back, she sinks straight down over both heels. */
import type { Scene } from '../../../types/figure';

export const bentKneeCalf: Scene = {
  base: 'facingWall',
  camera: { turn: 96 },
  start: { hips: { z: 17 }, legs: { floor: [9, 17] }, arms: { wall: [19, 124] } },
  steps: [
    {
      leftLeg: { floor: [9, -18], turnOut: 0, slide: true },
      hips: { z: 2 },
      pelvis: { bend: 4 },
    },
    { hips: { y: 76, z: -6 }, pelvis: { bend: 10 }, head: { bend: -6 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftAnkle', 'leftHeel'],
  arrows: [{ follow: 'tailbone', toward: 'down' }],
};
