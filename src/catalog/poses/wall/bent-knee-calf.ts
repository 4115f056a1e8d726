/** With the left foot half a step back, the figure sinks straight down over both heels. */
import type { Pose, Scene } from '../../../types/figure';
import { FOREARM_ON_WALL } from '../wallArms';

const ON_FOREARMS: Pose = {
  hips: { y: 'auto', z: 10 },
  pelvis: { bend: 17.5 },
  head: { bend: -12 },
};

export const bentKneeCalf: Scene = {
  base: 'facingWall',
  eyesOpen: true,
  camera: { turn: 96 },
  start: {
    hips: { z: 17 },
    legs: { floor: [9, 17], turnOut: 0, slide: true },
    arms: { wall: [19, 124], elbow: [0.3, -1, 0] },
  },
  steps: [
    {
      leftLeg: { floor: [9, -13], turnOut: 0, slide: true },
      hips: { z: 5 },
      pelvis: { bend: 4 },
    },
    { hips: { y: 77.5, z: -1 }, pelvis: { bend: 10 }, head: { bend: -6 } },
    {},
    [{ hips: { y: 'auto', z: 5 }, pelvis: { bend: 4 }, head: { bend: 0 } }, 'start'],
  ],
  keyStep: 3,
  glow: ['leftLowCalf'],
  arrows: [{ follow: 'tailbone', toward: 'down', shift: [-12, -6] }],
  gentler: {
    start: {
      hips: { z: 19 },
      pelvis: { bend: 8 },
      head: { bend: -6 },
      legs: { floor: [9, 14], turnOut: 0, slide: true },
      arms: FOREARM_ON_WALL,
    },
    steps: [
      { ...ON_FOREARMS, leftLeg: { floor: [9, -9], turnOut: 0, slide: true } },
      { hips: { y: 83, z: 9 }, pelvis: { bend: 18 }, head: { bend: -14 } },
      {},
      [ON_FOREARMS, 'start'],
    ],
  },
};
