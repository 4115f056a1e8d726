/** One knee comes up and then the other, and they go down in the same way. */
import {
  handBehindThigh,
  handOnShin,
  KNEE_OVER_HIP,
  LIFTING_ARM,
  plantedFoot,
  restingArm,
} from './parts';
import type { LegPose, Pose, Scene, Step } from '../../../types/figure';

const HALFWAY: LegPose = { raise: 84, toward: 1, bend: 118, point: 30 };
const HUGGED: LegPose = { raise: 122, toward: 1, bend: 132, point: 30 };
const LEFT_HALFWAY: Pose = { leftLeg: HALFWAY, leftArm: LIFTING_ARM };
const RIGHT_HALFWAY: Pose = { rightLeg: HALFWAY, rightArm: LIFTING_ARM };

const WAY_OUT: Step = [
  { ...RIGHT_HALFWAY, pelvis: { bend: -90 }, waist: { bend: 0 } },
  { rightLeg: plantedFoot('right'), rightArm: restingArm('right') },
  LEFT_HALFWAY,
  'start',
];

export const bothKneesHug: Scene = {
  base: 'backLying',
  camera: { turn: 76, tilt: 17 },
  steps: [
    [
      LEFT_HALFWAY,
      { leftLeg: HUGGED, leftArm: handOnShin('left'), shoulders: { forward: 2 } },
    ],
    [
      RIGHT_HALFWAY,
      {
        pelvis: { bend: -112 },
        waist: { bend: 22 },
        legs: { ...HUGGED, raise: 112 },
        rightArm: handOnShin('right'),
      },
    ],
    {},
    WAY_OUT,
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'leftKnee', steps: [2] }, { follow: 'rightKnee' }],
  gentler: {
    eyesOpen: true,
    pillow: 'underHead',
    steps: {
      2: [LEFT_HALFWAY, { leftLeg: KNEE_OVER_HIP, leftArm: handBehindThigh('left') }],
      3: [RIGHT_HALFWAY, { rightLeg: KNEE_OVER_HIP, rightArm: handBehindThigh('right') }],
    },
  },
};
