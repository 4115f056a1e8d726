/** On her front, she props her chest up on her forearms. */
import type { Scene } from '../../../types/figure';

export const sphinx: Scene = {
  base: 'frontLying',
  camera: { turn: 78, tilt: 12 },
  start: { arms: { floor: [20, 68], elbow: [1, -0.3, -0.8] } },
  steps: [
    {
      pelvis: { bend: 82 },
      waist: { bend: -18 },
      chest: { bend: -20 },
      head: { bend: -22 },
      arms: { floor: [16, 67], elbow: 'down back', slide: true },
    },
    {},
    'start',
  ],
  keyStep: 2,
  glow: ['lowerBack'],
  arrows: [{ follow: 'upperBack' }],
};
