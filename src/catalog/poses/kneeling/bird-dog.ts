/** Her left leg and right arm reach away, level with her back. */
import type { Scene } from '../../../types/figure';

export const birdDog: Scene = {
  base: 'allFours',
  camera: { turn: 80, tilt: 10 },
  steps: [
    {
      pelvis: { bend: 84 },
      waist: { bend: -4 },
      leftLeg: { raise: 7, toward: 180, point: 40 },
      rightArm: { raise: 172, toward: 4, palm: 'down' },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock'],
  arrows: [
    { follow: 'leftHeel', toward: 'back', shift: [6, 14] },
    { follow: 'rightHand', toward: 'forward', shift: [-2, 14] },
  ],
};
