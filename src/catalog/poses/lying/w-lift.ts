/** Face down, the figure floats its bent arms and its head. */
import type { Scene } from '../../../types/figure';

export const wLift: Scene = {
  base: 'frontLying',
  camera: { turn: 116, tilt: 54, crop: 'upper' },
  start: {
    chest: { bend: 0 },
    arms: { at: [43, 0.5, 55], palm: 'down', elbow: [0.3, -0.1, -1], grip: 0 },
  },
  steps: [
    {
      waist: { bend: -5 },
      chest: { bend: -10 },
      head: { bend: 6 },
      shoulders: { forward: -3 },
      arms: { at: [42, 21, 50], palm: 'down', elbow: [0.3, -0.3, -1], grip: 0 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['upperBack'],
  arrows: [
    { follow: 'rightHand', toward: 'up', shift: [-17, 2] },
    { follow: 'leftHand', toward: 'up', shift: [-19, -4] },
    { follow: 'rightHand', toward: 'down', steps: [3], shift: [-19, 14] },
    { follow: 'leftHand', toward: 'down', steps: [3], shift: [-16, 9] },
  ],
  gentler: {
    eyesOpen: true,
    foldedTowel: { under: 'forehead', offset: [0, 0, 3], size: 0.75 },
    steps: {
      2: {
        shoulders: { forward: -2 },
        arms: { at: [42, 14, 52], palm: 'down', elbow: [0.3, -0.1, -1], grip: 0 },
      },
    },
  },
};
