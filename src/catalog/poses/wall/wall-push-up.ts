/** She leans to the wall in one straight line, and pushes away. */
import type { Scene } from '../../../types/figure';

export const wallPushUp: Scene = {
  cast: 'silver',
  base: 'facingWall',
  wall: { side: 'front', distance: 64 },
  camera: { turn: 100 },
  start: { hips: { z: 8 }, pelvis: { bend: 6 }, arms: { wall: [21, 132] } },
  steps: [{ hips: { z: 21 }, pelvis: { bend: 15 } }, 'start'],
  keyStep: 2,
  glow: ['leftChest', 'leftUpperArm'],
  arrows: [{ follow: 'upperBack' }, { follow: 'upperBack', steps: [3] }],
};
