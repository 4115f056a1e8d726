/** Holding the chair, she catches her left ankle behind her. */
import type { Scene } from '../../../types/figure';
import { HANGING } from '../bases';

export const standingQuad: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  chair: { at: [-10, 54] },
  camera: { turn: 80 },
  start: { leftArm: HANGING },
  steps: [
    { hips: { x: -4 }, leftLeg: { raise: 4, bend: 122, point: 30 } },
    {
      leftLeg: { raise: 8, toward: 180, bend: 146, point: 50 },
      pelvis: { bend: 4 },
      chest: { bend: -5 },
      leftShoulder: { forward: -2 },
      leftArm: { on: 'leftAnkle', offset: [3, 3, 1], palm: 'in forward', grip: 0.75 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftThigh'],
  arrows: [{ follow: 'leftAnkle', steps: [2, 3] }],
};
