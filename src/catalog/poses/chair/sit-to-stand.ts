/** The figure leans over its feet, stands up, and sits back down. */
import type { ArmPose, Scene } from '../../../types/figure';
import { HANGING } from '../bases';

const PUSHING: ArmPose = {
  at: [20, 49, 8],
  palm: [-0.6, -1, 0],
  fingers: [1, -0.6, 0.5],
  grip: 0.4,
  elbow: 'back',
};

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
  glow: ['leftThigh', 'leftButtock'],
  arrows: [
    { follow: 'crown', steps: [2] },
    { follow: 'tailbone', toward: [0, 1, 0.45], shift: [-22, 16] },
    { follow: 'tailbone', toward: [0, -1, -0.45], steps: [4], shift: [-14, 60] },
  ],
  gentler: {
    chair: { at: [0, -7] },
    cushion: 'underHips',
    start: { hips: { y: 58 }, legs: { floor: [10, 31] }, arms: PUSHING },
    steps: [
      { pelvis: { bend: 20 }, head: { bend: -14 } },
      [
        { hips: { y: 62, z: 5 }, pelvis: { bend: 27 }, head: { bend: -20 } },
        {
          hips: { y: 76, z: 18 },
          pelvis: { bend: 22 },
          head: { bend: -16 },
          arms: { raise: 14, toward: 100, bend: 14 },
        },
        {
          hips: { y: 'auto', z: 32 },
          pelvis: { bend: 0 },
          head: { bend: 0 },
          arms: HANGING,
        },
      ],
      [
        {
          hips: { y: 75, z: 16 },
          pelvis: { bend: 22 },
          head: { bend: -16 },
          arms: { raise: 16, toward: 125, bend: 8 },
        },
        {
          hips: { y: 62, z: 4 },
          pelvis: { bend: 27 },
          head: { bend: -20 },
          arms: PUSHING,
        },
        { hips: { y: 58, z: 0 }, pelvis: { bend: 18 }, head: { bend: -12 } },
        'start',
      ],
    ],
    keyShare: 0.33,
  },
};
