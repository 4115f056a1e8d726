/** Tall beside the chair, the figure lets its left leg swing forwards and back. */
import type { Scene } from '../../../types/figure';
import { HANGING, LEFT_HAND_ON_WAIST } from '../bases';

export const legSwings: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  chair: { at: [-69, -24], turn: -90 },
  camera: { turn: -54, tilt: 6 },
  start: {
    hips: { x: -4 },
    leftArm: { ...HANGING, raise: 24, toward: 50 },
  },
  steps: [
    { leftLeg: { raise: 32, toward: 0, bend: 6, point: 22 } },
    {
      leftLeg: { raise: 16, toward: 180, bend: 10, point: 8 },
      pelvis: { bend: 5 },
      waist: { bend: -3 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftHipFront'],
  arrows: [
    { follow: 'leftToes', toward: [0, 0.6, 1], bow: 35, length: 22, shift: [-14, 0] },
    {
      follow: 'leftHeel',
      toward: 'back',
      bow: -30,
      length: 20,
      steps: [3],
      shift: [-12, -25],
    },
  ],
  gentler: {
    support: 'worktop',
    chair: { at: [-64, -4], turn: -90 },
    camera: { turn: 80 },
    start: { hips: { x: -4 }, leftArm: LEFT_HAND_ON_WAIST },
    glow: ['leftOuterHip'],
    adjust: {
      1: { legs: { turnOut: 0, slide: true }, rightArm: { offset: [0, 0, 16] } },
    },
    steps: [
      { leftLeg: { floor: [9, 24], heelUp: 22, turnOut: 0, slide: true } },
      { leftLeg: { floor: [9, -24], heelUp: 30, turnOut: 0, slide: true } },
      'start',
    ],
    arrows: [
      { follow: 'leftToes', toward: 'forward', length: 16, shift: [14, 0] },
      { follow: 'leftHeel', toward: 'back', length: 16, steps: [3], shift: [-14, -6] },
    ],
  },
};
