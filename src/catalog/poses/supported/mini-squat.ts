/** Holding the chair, she sits back into a shallow squat with her heels down. */
import type { Scene } from '../../../types/figure';

export const miniSquat: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 76 },
  start: { legs: { floor: [14, 0] } },
  steps: [
    {
      hips: { y: 74, z: -16 },
      pelvis: { bend: 27 },
      chest: { bend: -5 },
      head: { bend: -12 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh', 'leftButtock'],
  arrows: [{ follow: 'tailbone' }, { follow: 'tailbone', steps: [3] }],
};
