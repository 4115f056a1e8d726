/** From the front: the ribs widen into the hands that cup them. */
import type { Scene } from '../../../types/figure';

export const ribBreathing: Scene = {
  base: 'either',
  camera: { turn: 2, tilt: 3, crop: 'upper' },
  start: {
    arms: {
      on: 'leftLowRibs',
      offset: [-0.5, -2, 4],
      palm: [-0.9, 0, -0.4],
      fingers: [-0.4, -0.25, 0.9],
      elbow: [1, -0.4, -0.5],
      grip: 0.3,
    },
    chest: { bend: 2 },
    shoulders: { lift: -1 },
  },
  steps: [
    {
      breath: { ribs: 1 },
      arms: { offset: [2.5, -1.5, 4.5], elbow: [1, -0.3, -0.3] },
      chest: { bend: -3 },
      head: { bend: -3 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftLowRibs', 'rightLowRibs'],
  arrows: [
    { follow: 'leftLowRibs', toward: 'out', shift: [-17, -11] },
    { follow: 'rightLowRibs', toward: 'out', shift: [17, -11] },
    { follow: 'leftLowRibs', toward: 'in', steps: [3], shift: [-17, -11] },
    { follow: 'rightLowRibs', toward: 'in', steps: [3], shift: [17, -11] },
  ],
  gentler: {
    eyesOpen: true,
    start: {
      leftArm: { raise: 36, toward: 20, bend: 98, twist: -80, palm: 'back' },
      rightArm: { raise: 27, toward: 22, bend: 92, twist: -78, palm: 'back' },
      shoulders: { forward: 2 },
    },
    steps: {
      2: {
        breath: { ribs: 0.6 },
        leftArm: { raise: 38, toward: 26 },
        rightArm: { raise: 29, toward: 29 },
        chest: { bend: -2 },
      },
    },
    arrows: [
      { follow: 'leftLowRibs', toward: 'out', length: 9, shift: [-21, 0] },
      { follow: 'rightLowRibs', toward: 'out', length: 9, shift: [23, 0] },
      { follow: 'leftLowRibs', toward: 'in', length: 9, steps: [3], shift: [-21, 0] },
      { follow: 'rightLowRibs', toward: 'in', length: 9, steps: [3], shift: [23, 0] },
    ],
  },
};
