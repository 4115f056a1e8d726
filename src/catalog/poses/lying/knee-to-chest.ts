/** The figure gathers its left knee in, and its right leg stays long. */
import {
  handBehindThigh,
  handOnShin,
  KNEE_OVER_HIP,
  LIFTING_ARM,
  plantedFoot,
  restingArm,
} from './parts';
import type { Scene } from '../../../types/figure';

export const kneeToChest: Scene = {
  base: 'backLyingLong',
  camera: { turn: 80, tilt: 16 },
  steps: [
    [
      { leftLeg: { raise: 62, bend: 105, point: 25 }, arms: LIFTING_ARM },
      {
        leftLeg: { raise: 120, toward: -3, bend: 125 },
        shoulders: { forward: 3 },
        leftArm: handOnShin('left'),
        rightArm: handOnShin('right', 'left'),
      },
    ],
    { leftLeg: { raise: 134, bend: 135 }, shoulders: { forward: 1 } },
    {},
    [
      { leftLeg: KNEE_OVER_HIP, arms: LIFTING_ARM, shoulders: { forward: 0 } },
      { leftLeg: plantedFoot('left'), arms: restingArm('left') },
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['leftButtock'],
  arrows: [{ follow: 'leftKnee', steps: [2, 3] }],
  gentler: {
    base: 'backLying',
    eyesOpen: true,
    pillow: 'underHead',
    steps: [
      { leftLeg: KNEE_OVER_HIP },
      [
        { arms: LIFTING_ARM },
        {
          shoulders: { forward: 2 },
          leftArm: handBehindThigh('left'),
          rightArm: handBehindThigh('right', 'left'),
        },
      ],
      {},
      [{ arms: LIFTING_ARM }, 'start'],
    ],
  },
};
