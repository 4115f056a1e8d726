/** The figure's left leg and right arm reach away, level with the back. */
import type { Scene } from '../../../types/figure';

export const birdDog: Scene = {
  eyesOpen: true,
  base: 'allFours',
  camera: { turn: 80, tilt: 10 },
  steps: [
    {
      pelvis: { bend: 84 },
      waist: { bend: -4 },
      leftLeg: { raise: 2, toward: 180, point: 40 },
      rightArm: { raise: 166, toward: 4, palm: 'down' },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock', 'belly'],
  arrows: [
    { follow: 'leftHeel', toward: 'back', shift: [6, 14] },
    { follow: 'rightHand', toward: 'forward', shift: [-2, 14] },
  ],
  gentler: {
    start: { hips: { z: 1 }, legs: { kneel: [9, -4] }, leftLeg: { tucked: true } },
    steps: [
      {
        leftLeg: {
          at: [9, 15.2, -69],
          knee: 'down',
          toes: [0, -1, 0.18],
          sole: 'back',
          toeBend: 80,
        },
      },
      'start',
    ],
    arrows: [{ follow: 'leftHeel', toward: 'back', shift: [4, 16] }],
  },
};
