/** The figure's hands slide down the shins until it hangs over the legs. It rolls up head last. */
import type { ArmPose, Scene } from '../../../types/figure';

const ON_THIGH: ArmPose = { on: 'leftThigh', offset: [1, 0, 4], elbow: 'out back' };
const ON_KNEE: ArmPose = { on: 'leftKnee', offset: [2, 0, 2], elbow: 'out back' };
const ON_SHIN: ArmPose = {
  on: 'leftShin',
  offset: [5, -1, -3],
  palm: 'in',
  elbow: 'out back',
};

export const seatedFold: Scene = {
  base: 'chairEdge',
  chair: { at: [0, -5] },
  camera: { turn: 84, tilt: 6 },
  start: { legs: { floor: [19, 40], turnOut: 12, knee: [0.25, 0.7, 0.7] } },
  steps: [
    [
      { pelvis: { bend: 18 }, waist: { bend: 4 }, arms: ON_KNEE },
      { pelvis: { bend: 30 }, waist: { bend: 12 }, chest: { bend: 8 }, arms: ON_SHIN },
    ],
    {
      pelvis: { bend: 31 },
      waist: { bend: 27 },
      chest: { bend: 36 },
      head: { bend: 42 },
      shoulders: { forward: 2 },
      arms: { offset: [3.5, -18, -4] },
    },
    {},
    [
      {
        pelvis: { bend: 20 },
        waist: { bend: 22 },
        chest: { bend: 32 },
        head: { bend: 40 },
        arms: ON_SHIN,
      },
      { pelvis: { bend: 6 }, waist: { bend: 12 }, chest: { bend: 28 }, arms: ON_KNEE },
      {
        pelvis: { bend: 0 },
        waist: { bend: 0 },
        chest: { bend: 7 },
        head: { bend: 36 },
        shoulders: { forward: 0 },
        arms: ON_THIGH,
      },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [
    { follow: 'crown', steps: [2, 3], shift: [22, 48] },
    { follow: 'crown', toward: 'up', bow: -50, steps: [5], shift: [72, -14] },
  ],
  gentler: {
    eyesOpen: true,
    chair: { at: [0, 3] },
    camera: { turn: 78 },
    start: {},
    steps: [
      [
        {
          pelvis: { bend: 18 },
          waist: { bend: 3 },
          head: { bend: -8 },
          arms: { at: [10, 57, 40], palm: 'down', elbow: 'down' },
        },
        {
          pelvis: { bend: 33 },
          waist: { bend: 7 },
          chest: { bend: 2 },
          head: { bend: -16 },
          arms: { at: [6, 55, 58], palm: 'in down', elbow: 'down' },
        },
      ],
      {
        pelvis: { bend: 22 },
        waist: { bend: 16 },
        chest: { bend: 13 },
        head: { bend: -22 },
      },
      {},
      [
        {
          pelvis: { bend: 20 },
          waist: { bend: 7 },
          chest: { bend: 4 },
          head: { bend: -12 },
          arms: { ...ON_THIGH, offset: [1, -1, 10] },
        },
        'start',
      ],
    ],
    arrows: [
      { follow: 'crown', steps: [2, 3] },
      { follow: 'crown', steps: [5] },
    ],
  },
};
