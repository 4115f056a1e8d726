/** In a short, tall lunge with her left heel lifted, she tucks her hips under. */
import type { Scene } from '../../../types/figure';
import { LEFT_HAND_ON_WAIST } from '../bases';

export const standingHipFlexor: Scene = {
  eyesOpen: true,
  base: 'besideWall',
  wall: { side: 'right', distance: 42 },
  camera: { turn: 88, tilt: 6 },
  start: {
    leftArm: LEFT_HAND_ON_WAIST,
    rightArm: { wall: [26, 122] },
  },
  steps: [
    {
      leftLeg: { floor: [9, -68], heelUp: 40, turnOut: 0 },
      hips: { z: -20 },
      pelvis: { bend: 10 },
      waist: { bend: -7 },
    },
    {
      leftLeg: { heelUp: 52 },
      hips: { y: 77, z: -14 },
      pelvis: { bend: -10 },
      waist: { bend: 10 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHipFront'],
  arrows: [{ follow: 'tailbone', shift: [-21, -2] }],
};
