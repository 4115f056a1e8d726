/** The figure leans to the wall in one straight line, and pushes away. */
import type { Scene } from '../../../types/figure';
import { looseFist } from '../wallArms';

export const wallPushUp: Scene = {
  eyesOpen: true,
  base: 'facingWall',
  wall: { side: 'front', distance: 68 },
  camera: { turn: 98 },
  start: {
    hips: { z: 10 },
    pelvis: { bend: 7 },
    arms: { wall: [23, 130], elbow: [0.5, -1, -0.2] },
  },
  steps: [{ hips: { z: 26 }, pelvis: { bend: 19 }, head: { bend: -4 } }, 'start'],
  keyStep: 2,
  glow: ['leftUpperArm'],
  arrows: [{ follow: 'upperBack' }, { follow: 'upperBack', steps: [3] }],
  gentler: {
    wall: { side: 'front', distance: 60 },
    start: {
      hips: { z: 3 },
      pelvis: { bend: 2 },
      arms: looseFist([18, 119, 55], [0.2, -1, 0]),
    },
    steps: { 2: { hips: { z: 9 }, pelvis: { bend: 7 }, head: { bend: -3 } } },
  },
};
