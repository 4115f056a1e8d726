/** She leans over her feet, stands up, and sits back down. */
import type { Scene } from '../../../types/figure';

export const sitToStand: Scene = {
  eyesOpen: true,
  base: 'chairEdge',
  camera: { turn: 70 },
  start: {
    legs: { floor: [11, 29] },
    arms: { raise: 82, toward: 4, bend: 5, palm: 'down' },
  },
  steps: [
    { pelvis: { bend: 36 }, head: { bend: -14 }, arms: { raise: 116 } },
    [
      { hips: { y: 60, z: 9 }, pelvis: { bend: 42 }, arms: { raise: 122 } },
      {
        hips: { y: 'auto', z: 30 },
        pelvis: { bend: 0 },
        head: { bend: 0 },
        arms: { raise: 82 },
      },
    ],
    [
      {
        hips: { y: 62, z: 8 },
        pelvis: { bend: 40 },
        head: { bend: -14 },
        arms: { raise: 120 },
      },
      { hips: { y: 50, z: 0 }, pelvis: { bend: 28 }, arms: { raise: 108 } },
      'start',
    ],
  ],
  keyStep: 3,
  keyShare: 0.6,
  glow: ['leftThigh', 'rightThigh'],
  arrows: [
    { follow: 'crown', steps: [2] },
    { follow: 'tailbone', toward: [0, 1, 0.45], shift: [-22, 16] },
    { follow: 'tailbone', toward: [0, -1, -0.45], steps: [4], shift: [-14, 60] },
  ],
};
