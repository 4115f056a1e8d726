/** With a hand on the chair, the figure lifts each knee in turn. */
import type { Scene } from '../../../types/figure';
import { LEFT_HAND_ON_WAIST } from '../bases';

export const slowMarch: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  chair: { at: [-65, 38], turn: -90 },
  camera: { turn: 51, tilt: 6 },
  start: {
    legs: { floor: [9, 0] },
    leftArm: LEFT_HAND_ON_WAIST,
    rightArm: { on: 'chairBack', elbow: 'down back' },
  },
  steps: [
    { hips: { x: -4 }, leftLeg: { raise: 68, bend: 78, point: 20 } },
    'start',
    { hips: { x: 4 }, rightLeg: { raise: 68, bend: 78, point: 20 } },
    'start',
  ],
  keyStep: 4,
  glow: ['leftThigh', 'rightThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'up', steps: [2], shift: [-52, -16] },
    { follow: 'rightKnee', toward: 'up', shift: [-58, -16] },
  ],
  gentler: {
    support: 'worktop',
    chair: { at: [-66, 0], turn: -90 },
    camera: { turn: 78 },
    adjust: {
      1: {
        legs: { floor: [10, 0], turnOut: 0 },
        rightArm: { offset: [0, 0, 20] },
      },
    },
    steps: [{ leftLeg: { heelUp: 42 } }, 'start', { rightLeg: { heelUp: 42 } }, 'start'],
    keyStep: 2,
    glow: ['leftCalf', 'rightCalf'],
    arrows: [
      { follow: 'leftHeel', toward: 'up', length: 16, shift: [-12, 4] },
      { follow: 'rightHeel', toward: 'up', length: 16, steps: [4], shift: [-18, 4] },
    ],
  },
};
