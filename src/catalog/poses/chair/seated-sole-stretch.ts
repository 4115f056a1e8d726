/** The figure's left ankle lies on the right thigh, and the right hand bends the toes back. */
import type { LegPose, Scene } from '../../../types/figure';

const FOOT_AT_REST: LegPose = { toes: [-0.8, 0.35, 0.45], sole: [-0.5, -0.1, -0.8] };

export const seatedSoleStretch: Scene = {
  eyesOpen: true,
  base: 'chair',
  camera: { turn: 8, tilt: 18, crop: 'lap' },
  start: {
    pelvis: { bend: 4 },
    rightLeg: { floor: [-6, 42] },
    leftLeg: {
      on: 'rightKnee',
      offset: [-6, 1, -3],
      knee: [1, 0.12, 0.6],
      ...FOOT_AT_REST,
    },
    leftArm: { on: 'leftShin', palm: 'down', offset: [2, 5, -5], grip: 0.3 },
    rightArm: {
      on: 'leftAnkle',
      palm: 'down',
      offset: [6, 3, -2],
      grip: 0.4,
      elbow: 'out back',
    },
  },
  steps: [
    {
      pelvis: { bend: 8 },
      head: { bend: 12, turn: -22 },
      rightArm: {
        on: 'leftToes',
        palm: [1, 0, 0],
        fingers: [0, 0.1, 1],
        offset: [0, 1, -1],
        grip: 0.6,
        elbow: 'out down',
      },
    },
    {
      leftLeg: { toes: [-0.62, 0.55, 0.55], sole: [-0.7, -0.3, -0.5], toeBend: 38 },
      rightArm: { offset: [0, -1, 1], palm: [1, -0.5, 0] },
    },
    {},
    [
      {
        leftLeg: { ...FOOT_AT_REST, toeBend: 0 },
        rightArm: { offset: [0, 1, -1], palm: [1, 0, 0] },
      },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftSole'],
  arrows: [{ follow: 'leftToes', shift: [18, -3] }],
  gentler: {
    chair: { at: [0, -11] },
    camera: { turn: 72, tilt: 5, crop: 'legs' },
    start: { leftLeg: { slide: true }, rightLeg: { floor: [-11, 46] } },
    steps: [
      { leftLeg: { floor: [11, 31], slide: true } },
      { leftLeg: { heelUp: 42 } },
      {},
      [{ leftLeg: { heelUp: 0 } }, 'start'],
    ],
    arrows: [{ follow: 'leftHeel', toward: 'up', length: 10, shift: [-7, 0] }],
  },
};
