/** The figure stands on its left leg, one hand on the chair and the other arm floating out. */
import type { Pose, Scene } from '../../../types/figure';

const FOOT_DOWN: Pose = { hips: { x: 0 }, rightLeg: { floor: [-9, 0] } };

export const oneLegBalance: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 26 },
  steps: [
    { hips: { x: 6 }, rightLeg: { raise: 38, toward: 4, bend: 76, point: 8 } },
    { leftArm: { raise: 82, toward: 88, bend: 10, palm: 'down' } },
    {},
    [FOOT_DOWN, 'start'],
  ],
  keyStep: 3,
  glow: ['leftOuterHip', 'leftAnkle'],
  arrows: [
    { follow: 'leftHand', length: 26, bow: 35, shift: [-17, -16] },
    { follow: 'rightKnee', toward: 'up', steps: [2] },
  ],
  gentler: {
    support: 'worktop',
    camera: { turn: 36 },
    steps: {
      2: { hips: { x: 4 }, rightLeg: { heelUp: 42 } },
      3: { leftArm: { raise: 32, toward: 92, bend: 10 } },
    },
    arrows: [
      { follow: 'leftHand', length: 16, bow: 25, shift: [-7, -18] },
      { follow: 'rightHeel', toward: 'up', length: 16, steps: [2], shift: [20, 4] },
    ],
  },
};
