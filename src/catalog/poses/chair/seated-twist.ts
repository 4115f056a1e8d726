/** Her right hand crosses to her left knee, and she turns to the left. */
import type { Scene } from '../../../types/figure';

export const seatedTwist: Scene = {
  base: 'chair',
  chair: { at: [0, -6] },
  camera: { turn: 34, tilt: 10, crop: 'lap' },
  steps: [
    {
      pelvis: { bend: 3 },
      waist: { turn: 6 },
      chest: { turn: 10 },
      rightShoulder: { forward: 1 },
      rightArm: {
        on: 'leftKnee',
        offset: [3, -0.5, -2],
        grip: 0.25,
        elbow: [-0.6, -0.7, 0.2],
      },
      leftArm: { at: [23, 42, 2], palm: 'in', grip: 0.3, elbow: 'back' },
    },
    {
      pelvis: { bend: 0 },
      waist: { turn: 20 },
      chest: { turn: 34 },
      head: { turn: 42 },
      rightShoulder: { forward: 0 },
      leftArm: { at: [21, 41, -18], palm: [-1, -0.35, 0], grip: 0.5, elbow: 'back in' },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [
    { follow: 'forehead', toward: [1, 0, -0.7], bow: 75, length: 20, shift: [-17, -7] },
  ],
};
