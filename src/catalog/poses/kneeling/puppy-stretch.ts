/** Her hands walk forwards and her chest sinks, while her hips stay high. */
import type { Scene } from '../../../types/figure';

export const puppyStretch: Scene = {
  base: 'allFours',
  camera: { turn: 84, tilt: 14 },
  steps: [
    [
      { pelvis: { bend: 84 }, leftArm: { floor: [17, 64], elbow: 'down back' } },
      { pelvis: { bend: 90 }, rightArm: { floor: [-18, 76], elbow: 'down back' } },
      { pelvis: { bend: 96 }, leftArm: { floor: [18, 83], elbow: 'down back' } },
      {
        pelvis: { bend: 104 },
        head: { bend: -10 },
        arms: { floor: [19, 90], elbow: 'down', slide: true },
      },
    ],
    {
      pelvis: { bend: 137 },
      waist: { bend: -7 },
      chest: { bend: -10 },
      head: { bend: -22 },
      arms: { floor: [19, 90], elbow: 'down' },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftBlade'],
  arrows: [
    { follow: 'leftHand', toward: 'forward', steps: [2] },
    { follow: 'upperBack', toward: 'down', shift: [4, 36] },
  ],
};
