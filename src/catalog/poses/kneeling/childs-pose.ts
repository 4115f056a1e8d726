/** The figure's hips sink to the heels, and the arms slide long. */
import type { Pose, Scene } from '../../../types/figure';

const HALFWAY_BACK: Pose = {
  hips: { z: -20 },
  pelvis: { bend: 78 },
  waist: { bend: 4 },
  chest: { bend: 2 },
};
const ON_HEELS: Pose = {
  hips: { z: -37.5 },
  pelvis: { bend: 61 },
  waist: { bend: 14 },
  chest: { bend: 10 },
};

export const childsPose: Scene = {
  base: 'allFours',
  camera: { turn: 84, tilt: 12 },
  steps: [
    [HALFWAY_BACK, { ...ON_HEELS, arms: { floor: [16, 51], elbow: 'down out' } }],
    {
      hips: { z: -38 },
      pelvis: { bend: 60 },
      waist: { bend: 27 },
      chest: { bend: 23 },
      head: { bend: 2 },
      arms: { floor: [20, 57.5], elbow: 'down out', slide: true },
    },
    {},
    [
      { waist: { bend: 25 }, chest: { bend: 18 }, head: { bend: -18 } },
      {
        hips: { z: -36.5 },
        waist: { bend: 21 },
        chest: { bend: 14 },
        leftArm: { floor: [16, 51], elbow: 'down out' },
      },
      { ...ON_HEELS, rightArm: { floor: [-16, 51], elbow: 'down out' } },
      HALFWAY_BACK,
      'start',
    ],
  ],
  keyStep: 3,
  glow: ['lowerBack'],
  arrows: [{ follow: 'tailbone', steps: [2, 3] }],
  gentler: {
    chair: { at: [0, 40], turn: 180 },
    cushion: { against: ['leftCalf', 'rightCalf'], along: -15, height: 13, size: 0.85 },
    start: {
      hips: { z: -8 },
      pelvis: { bend: 52 },
      head: { bend: -14 },
      arms: { at: [11, 41.5, 47], palm: 'down', elbow: [0.9, -1, 0] },
    },
    steps: [
      {
        hips: { z: -29.5 },
        pelvis: { bend: 35 },
        waist: { bend: 13 },
        chest: { bend: 5 },
      },
      { chest: { bend: 10 }, head: { bend: 18 } },
      {},
      [{ chest: { bend: 5 }, head: { bend: -14 } }, 'start'],
    ],
    arrows: [{ follow: 'tailbone', steps: [2, 3], shift: [-6, 20] }],
  },
};
