/** Holding the seat, the figure lifts each knee in turn. */
import type { Scene } from '../../../types/figure';
import { HOLDING_SEAT } from '../sitting';

export const seatedMarch: Scene = {
  eyesOpen: true,
  base: 'chair',
  chair: { at: [0, -3] },
  camera: { turn: 72 },
  start: { arms: { ...HOLDING_SEAT, offset: [1, 1, -2] } },
  steps: [
    { leftLeg: { at: [11, 28, 50], point: 12 } },
    'start',
    { rightLeg: { at: [-11, 28, 50], point: 12 } },
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh', 'rightThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'up', shift: [24, 8] },
    { follow: 'rightKnee', toward: 'up', steps: [4], shift: [16, 6] },
  ],
  gentler: {
    camera: { turn: 60 },
    steps: { 2: { leftLeg: { heelUp: 21 } }, 4: { rightLeg: { heelUp: 21 } } },
    glow: ['leftCalf', 'rightCalf'],
    arrows: [
      { follow: 'leftHeel', toward: 'up', length: 12, shift: [-13, 3] },
      { follow: 'rightHeel', toward: 'up', length: 12, steps: [4], shift: [19, 9] },
    ],
  },
};
