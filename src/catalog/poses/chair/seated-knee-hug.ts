/** The figure lifts its left knee into both hands and draws it to its chest. */
import type { Pose, Scene } from '../../../types/figure';
import { UPRIGHT } from '../sitting';

const HANDS_BY_KNEE: Pose = {
  ...UPRIGHT,
  leftLeg: { at: [10, 22, 44], point: 14 },
  leftArm: { on: 'leftKnee', offset: [6, -2, -2], palm: 'in' },
  rightArm: { on: 'leftKnee', offset: [-7, -1, -3], palm: 'in' },
};

export const seatedKneeHug: Scene = {
  base: 'chair',
  chair: { at: [0, 7] },
  camera: { turn: 72 },
  steps: [
    [
      HANDS_BY_KNEE,
      {
        leftLeg: { at: [10, 34, 46], point: 20 },
        leftArm: {
          on: 'leftShin',
          offset: [4, 3, -2],
          palm: [-0.8, 0, -0.6],
          elbow: [0.4, -1, 0],
        },
        rightArm: {
          on: 'leftShin',
          offset: [-4, 5, -3],
          palm: [0.8, 0, -0.6],
          elbow: [-0.4, -1, 0],
        },
      },
    ],
    {
      pelvis: { bend: -10 },
      waist: { bend: 4 },
      chest: { bend: 3 },
      head: { bend: 3 },
      leftLeg: { at: [10, 41, 38], point: 30 },
    },
    {},
    [{ ...UPRIGHT, leftLeg: { at: [10, 34, 46], point: 20 } }, HANDS_BY_KNEE, 'start'],
  ],
  keyStep: 3,
  glow: ['leftButtock', 'leftLowerBack'],
  arrows: [{ follow: 'leftKnee', steps: [2, 3], shift: [27, 3] }],
  gentler: {
    chair: { at: [0, 8] },
    camera: { turn: 80, tilt: 4 },
    steps: [
      {
        rightShoulder: { forward: 2 },
        leftLeg: { heelUp: 20 },
        leftArm: {
          on: 'leftHamstring',
          offset: [7, 4, 3],
          palm: [-1, 0.5, 0],
          elbow: 'out back',
        },
        rightArm: {
          on: 'leftHamstring',
          offset: [-7, 5, 1],
          palm: [1, 0.4, 0],
          elbow: 'out back',
        },
      },
      { leftLeg: { at: [12, 17, 48], point: 8 } },
      {},
      [{ leftLeg: { floor: [11, 42], heelUp: 20 } }, 'start'],
    ],
    arrows: [{ follow: 'leftKnee', toward: 'up', length: 13, shift: [22, 2] }],
  },
};
