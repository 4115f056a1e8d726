/** Hands on her knees, she arches her whole back and then rounds it. */
import type { Scene } from '../../../types/figure';

export const seatedCatCow: Scene = {
  base: 'chairEdge',
  camera: { turn: 80, tilt: 5, crop: 'lap' },
  start: {
    pelvis: { bend: 3 },
    arms: { on: 'leftKnee', offset: [0, 0, -1], grip: 0.25 },
  },
  steps: [
    {
      pelvis: { bend: 26 },
      waist: { bend: -20 },
      chest: { bend: -22 },
      head: { bend: -12 },
      shoulders: { forward: -2 },
      breath: { ribs: 0.5 },
    },
    {
      pelvis: { bend: -28 },
      waist: { bend: 23 },
      chest: { bend: 36 },
      head: { bend: 18 },
      shoulders: { forward: 2 },
      breath: { ribs: 0 },
    },
    'start',
  ],
  keyStep: 3,
  glow: ['midBack'],
  arrows: [
    { follow: 'chest', toward: 'forward up', steps: [2], shift: [18, 4] },
    { follow: 'midBack', toward: 'back', shift: [-9, 17] },
    { follow: 'forehead', toward: 'down', bow: 60, shift: [14, 1] },
  ],
};
