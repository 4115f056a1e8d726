/** She walks her feet wide, and her hands ease her knees apart. */
import type { Scene } from '../../../types/figure';

export const seatedInnerThigh: Scene = {
  base: 'chairEdge',
  camera: { turn: 26, tilt: 10 },
  start: {
    pelvis: { bend: 4 },
    legs: { floor: [16, 41], knee: [0.15, 0.7, 0.7] },
    arms: { on: 'leftKnee', offset: [0, 0, -1], grip: 0.3 },
  },
  steps: [
    [
      { leftLeg: { floor: [38, 29], turnOut: 42, knee: [0.5, 0.7, 0.7] } },
      { rightLeg: { floor: [-38, 29], turnOut: 42, knee: [-0.5, 0.7, 0.7] } },
    ],
    {
      pelvis: { bend: 14 },
      chest: { bend: -6 },
      head: { bend: -7 },
      legs: { knee: [0.8, 0.7, 0.6] },
      arms: { offset: [1, 0, 1], elbow: [0.3, -0.3, -1] },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftInnerThigh', 'rightInnerThigh'],
  arrows: [
    { follow: 'leftKnee', toward: 'out', steps: [2, 3], shift: [-25, -6] },
    { follow: 'rightKnee', toward: 'out', steps: [2, 3], shift: [25, -6] },
  ],
};
