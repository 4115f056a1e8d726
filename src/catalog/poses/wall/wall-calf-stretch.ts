/** The left foot steps far back, and its heel stays down as the figure leans in. */
import type { Pose, Scene } from '../../../types/figure';
import { FOREARM_ON_WALL } from '../wallArms';

const LONG_STANCE: Pose = { hips: { z: -8 }, pelvis: { bend: 18 }, head: { bend: -8 } };
const SHORT_STANCE: Pose = {
  hips: { z: 6.5 },
  pelvis: { bend: 22 },
  head: { bend: -14 },
};

export const wallCalfStretch: Scene = {
  base: 'facingWall',
  eyesOpen: true,
  wall: { side: 'front', distance: 58 },
  camera: { turn: 98 },
  start: {
    arms: { wall: [19, 126], elbow: [0.3, -1, 0] },
    legs: { floor: [9, 16], turnOut: 0 },
    hips: { z: 18 },
  },
  steps: [
    { ...LONG_STANCE, leftLeg: { floor: [9, -42], turnOut: 0 } },
    { hips: { z: 1 }, pelvis: { bend: 24 }, head: { bend: -12 } },
    {},
    [LONG_STANCE, 'start'],
  ],
  keyStep: 3,
  glow: ['leftCalf'],
  arrows: [{ follow: 'tailbone', toward: 'forward', shift: [-28, 4] }],
  gentler: {
    wall: { side: 'front', distance: 52 },
    start: {
      hips: { z: 19.5 },
      pelvis: { bend: 8 },
      head: { bend: -6 },
      legs: { floor: [9, 16], turnOut: 0 },
      arms: FOREARM_ON_WALL,
    },
    steps: [
      { ...SHORT_STANCE, leftLeg: { floor: [9, -16], turnOut: 0 } },
      { hips: { z: 10 }, pelvis: { bend: 17 }, head: { bend: -11 } },
      {},
      [SHORT_STANCE, 'start'],
    ],
  },
};
