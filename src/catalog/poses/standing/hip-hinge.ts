/** From the side: her hips go back and her long, flat back tips forwards. */
import type { Scene } from '../../../types/figure';

export const hipHinge: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 70, tilt: 5 },
  start: {
    hips: { y: 86.3 },
    legs: { floor: [11, 0] },
    leftArm: { on: 'rightChest', offset: [2, -4, 3], elbow: [0.6, -1, 0.3] },
    rightArm: { on: 'leftChest', offset: [1, -2, 1], elbow: [-0.6, -1, 0.3] },
  },
  steps: [
    {
      hips: { y: 82.5, z: -17 },
      pelvis: { bend: 68 },
      waist: { bend: -3 },
      chest: { bend: -5 },
      head: { bend: -6 },
      leftArm: { offset: [2, -4.5, -2], elbow: [0.6, -0.75, -0.7] },
      rightArm: { offset: [1, -2, -1], elbow: [-0.6, -0.75, -0.7] },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock', 'leftHamstring'],
  arrows: [
    { follow: 'tailbone', toward: 'back', shift: [-28, -4] },
    { follow: 'crown' },
    { follow: 'tailbone', toward: 'forward', steps: [3], shift: [-46, -4] },
  ],
};
