/** The left palm stays on the wall behind the figure as its chest turns away. */
import type { Pose, Scene } from '../../../types/figure';
import { looseFist } from '../wallArms';

const HAND_OFF_WALL: Pose = {
  leftArm: { at: [42, 110, 14], palm: 'out forward', elbow: 'down back' },
};
const FACING_FRONT: Pose = {
  pelvis: { turn: 0 },
  waist: { turn: 0 },
  chest: { turn: 0, bend: 0 },
  head: { turn: 0 },
  leftShoulder: { forward: 0 },
};

export const wallChestStretch: Scene = {
  base: 'standing',
  eyesOpen: true,
  wall: { side: 'left', distance: 62 },
  camera: { turn: -14, tilt: 10, crop: 'lap' },
  steps: [
    [
      HAND_OFF_WALL,
      {
        chest: { turn: 8 },
        head: { turn: 36 },
        leftArm: { wall: [-17, 130], fingers: [0, 1, -1.1], elbow: [-0.3, -1, -0.8] },
      },
    ],
    {
      pelvis: { turn: -17 },
      waist: { turn: -8 },
      chest: { turn: -10, bend: -3 },
      head: { turn: -16 },
      leftShoulder: { forward: -3 },
    },
    {},
    [FACING_FRONT, HAND_OFF_WALL, 'start'],
  ],
  keyStep: 3,
  glow: ['leftChest'],
  arrows: [{ follow: 'chest', toward: 'right', bow: -60, length: 20, shift: [32, 6] }],
  gentler: {
    camera: { turn: -16 },
    steps: [
      {
        head: { turn: 20 },
        leftArm: { ...looseFist([57, 104, -6], 'down back'), palm: 'forward' },
      },
      {
        pelvis: { turn: -6 },
        waist: { turn: -4 },
        chest: { turn: -8, bend: -2 },
        head: { turn: -22 },
        leftShoulder: { forward: -2 },
      },
      {},
      [FACING_FRONT, 'start'],
    ],
  },
};
