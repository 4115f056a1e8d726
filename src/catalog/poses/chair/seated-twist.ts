/** The figure's right hand crosses to the left knee, and it turns to the left. */
import type { Scene } from '../../../types/figure';

export const seatedTwist: Scene = {
  eyesOpen: true,
  base: 'chair',
  chair: { at: [0, -4] },
  camera: { turn: 44, tilt: 10, crop: 'lap' },
  steps: [
    [
      {
        rightArm: { at: [0, 64, 28], palm: 'down' },
        leftArm: { at: [22, 58, 14], palm: 'down in', elbow: 'back' },
      },
      {
        pelvis: { bend: 3 },
        waist: { turn: 6 },
        chest: { turn: 10 },
        rightShoulder: { forward: 1 },
        rightArm: { on: 'leftKnee', offset: [3, -0.5, -1.5], elbow: [-0.6, -0.7, 0.2] },
        leftArm: { at: [24, 43, 2], palm: 'in', grip: 0.3, elbow: 'back' },
      },
    ],
    {
      pelvis: { bend: 0 },
      waist: { turn: 17 },
      chest: { turn: 30 },
      head: { turn: 42 },
      rightShoulder: { forward: 0 },
      leftArm: { at: [21, 42, -15], palm: [-1, -0.35, 0], grip: 0.5, elbow: 'back in' },
    },
    {},
    [
      {
        waist: { turn: 13 },
        chest: { turn: 24 },
        head: { turn: 24 },
        rightArm: { at: [4, 65, 29], palm: 'down' },
        leftArm: { at: [28, 52, -2], palm: 'in', elbow: 'back' },
      },
      {
        waist: { turn: 5 },
        chest: { turn: 9 },
        head: { turn: 6 },
        rightArm: { at: [-6, 62, 26], palm: 'down' },
        leftArm: { at: [18, 61, 19], palm: 'down', elbow: 'back' },
      },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [
    { follow: 'forehead', toward: [1, 0, -0.7], bow: 75, length: 20, shift: [-17, -7] },
  ],
  gentler: {
    chair: { at: [0, 2] },
    camera: { turn: 42 },
    steps: [
      { arms: { offset: [3, 0, 0], elbow: [0.8, -0.3, -1] } },
      { waist: { turn: 3 }, chest: { turn: 24 } },
      {},
      [{ waist: { turn: 0 }, chest: { turn: 0 } }, 'start'],
    ],
    glow: ['rightRibs'],
    arrows: [
      {
        follow: 'leftShoulder',
        toward: [1, 0, -0.7],
        bow: 75,
        length: 14,
        shift: [-10, 12],
      },
    ],
  },
};
