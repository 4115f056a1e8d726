/** The figure holds behind its left thigh, and unfolds that knee most of the way. */
import { handBehindThigh, KNEE_OVER_HIP, LIFTING_ARM } from './parts';
import type { ArmPose, Scene } from '../../../types/figure';

const HOLDING_TOWEL: ArmPose = { palm: 'in', grip: 0.9, elbow: 'down' };

export const lyingHamstring: Scene = {
  base: 'backLying',
  camera: { turn: 80, tilt: 14 },
  steps: [
    [
      { leftLeg: { ...KNEE_OVER_HIP, raise: 82 }, arms: LIFTING_ARM },
      {
        leftLeg: { raise: 94, toward: -2 },
        shoulders: { forward: 2 },
        leftArm: handBehindThigh('left'),
        rightArm: handBehindThigh('right', 'left'),
      },
    ],
    { leftLeg: { bend: 42, point: 0 } },
    {},
    [{ leftLeg: KNEE_OVER_HIP }, { leftLeg: { raise: 86 }, arms: LIFTING_ARM }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'leftHeel' }],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    strap: { round: 'leftHamstring' },
    start: {
      leftArm: { ...HOLDING_TOWEL, at: [20, 31, 0] },
      rightArm: { ...HOLDING_TOWEL, at: [-3, 33, -1], elbow: 'out down' },
    },
    steps: [
      {
        leftLeg: { raise: 68, bend: 100, point: 20 },
        leftArm: { ...HOLDING_TOWEL, at: [19, 35, -8] },
        rightArm: { ...HOLDING_TOWEL, at: [-3, 36, -8], elbow: 'out down' },
      },
      { leftLeg: { bend: 48, point: 5 } },
      {},
      [{ leftLeg: { bend: 105, point: 20 } }, 'start'],
    ],
  },
};
