/** Her left palm stays on the wall behind her as her chest turns away. */
import type { Scene } from '../../../types/figure';

export const wallChestStretch: Scene = {
  base: 'standing',
  wall: { side: 'left', distance: 62 },
  camera: { turn: -12, tilt: 10, crop: 'upper' },
  steps: [
    [
      { leftArm: { at: [42, 110, 14], palm: 'out forward', elbow: 'down back' } },
      {
        chest: { turn: 8 },
        head: { turn: 36 },
        leftArm: { wall: [-17, 130], fingers: [0, 1, -0.7], elbow: [-0.3, -1, -0.8] },
      },
    ],
    {
      pelvis: { turn: -17 },
      waist: { turn: -8 },
      chest: { turn: -10, bend: -3 },
      head: { turn: -26 },
      leftShoulder: { forward: -3 },
    },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftChest'],
  arrows: [{ follow: 'chest', shift: [26, 10] }],
};
