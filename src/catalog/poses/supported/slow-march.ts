/** With a hand on the chair, she lifts each knee in turn. */
import type { Scene } from '../../../types/figure';

export const slowMarch: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  chair: { at: [-66, 0], turn: -90 },
  camera: { turn: -40, tilt: 6 },
  start: {
    legs: { floor: [7, 0] },
    leftArm: { on: 'leftHip', elbow: 'out', fingers: 'forward down', offset: [0, 3, 0] },
    rightArm: { on: 'chairBack', elbow: 'in back' },
  },
  steps: [
    { hips: { x: -4 }, leftLeg: { raise: 82, bend: 86, point: 20 } },
    'start',
    { hips: { x: 4 }, rightLeg: { raise: 82, bend: 86, point: 20 } },
    'start',
  ],
  keyStep: 2,
  glow: ['leftThigh', 'rightThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'up' },
    { follow: 'rightKnee', toward: 'up', steps: [4] },
  ],
};
