/** With both hands on the chair, she lifts her straight left leg behind her. */
import type { Scene } from '../../../types/figure';

export const hipExtension: Scene = {
  eyesOpen: true,
  base: 'behindChair',
  camera: { turn: 84, tilt: 6 },
  steps: [
    {
      hips: { x: -4, z: 1 },
      pelvis: { bend: 11, lean: -4 },
      waist: { lean: 4 },
      head: { bend: -6 },
      leftLeg: { raise: 23, toward: 180, bend: 0, point: -8 },
    },
    'start',
  ],
  keyStep: 2,
  glow: ['leftButtock'],
  arrows: [
    { follow: 'leftHeel', toward: 'back up', shift: [-10, 16] },
    { follow: 'leftHeel', toward: 'forward down', steps: [3], shift: [-54, 34] },
  ],
};
