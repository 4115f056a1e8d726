/** From behind: the elbows draw back and the shoulder blades meet. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const bladeSqueeze: Scene = {
  base: 'either',
  seat: { at: [0, -11] },
  camera: { turn: 175, tilt: 13, crop: 'upper' },
  start: {
    arms: {
      raise: 22,
      toward: 62,
      bend: 74,
      twist: 16,
      palm: 'forward',
      fingers: [1, 0.3, 0.4],
    },
    shoulders: { forward: 2.5 },
  },
  steps: [
    {
      arms: { raise: 30, toward: 150, bend: 106, twist: 32 },
      shoulders: { forward: -5, lift: -0.5 },
      chest: { bend: -4 },
      head: { bend: 4 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['upperBack'],
  arrows: [
    { follow: 'upperBack', toward: 'right', shift: [-32, 6] },
    { follow: 'upperBack', toward: 'left', shift: [32, 6] },
    { follow: 'upperBack', toward: 'left', steps: [3], shift: [-32, 6] },
    { follow: 'upperBack', toward: 'right', steps: [3], shift: [32, 6] },
  ],
  gentler: {
    start: { arms: { ...HANGING, twist: 35 }, shoulders: { forward: 1.5 } },
    steps: {
      2: {
        arms: { raise: 12, toward: 125, twist: 50 },
        shoulders: { forward: -3.5 },
        chest: { bend: -2 },
        head: { bend: 2 },
      },
    },
    arrows: [
      { follow: 'leftBlade', toward: 'in', length: 9, shift: [-20, 4] },
      { follow: 'rightBlade', toward: 'in', length: 9, shift: [20, 4] },
    ],
  },
};
