/** Her right hand is on the floor, and her left arm curves over her head. */
import type { Scene } from '../../../types/figure';

export const crossLeggedSideBend: Scene = {
  base: 'crossLegged',
  camera: { turn: 6, tilt: 14 },
  steps: [
    [
      { rightArm: { at: [-42, 20, 14], palm: 'down', elbow: 'back' } },
      {
        waist: { lean: -6 },
        chest: { lean: -5 },
        rightArm: { floor: [-45, 2], fingers: [-1, 0, 0.5], elbow: 'back' },
      },
    ],
    [
      {
        waist: { lean: -8 },
        chest: { lean: -8 },
        leftArm: { raise: 95, toward: 80, twist: 60, bend: 16 },
      },
      {
        waist: { lean: -16 },
        chest: { lean: -21 },
        head: { lean: -5, bend: -6 },
        leftArm: { raise: 168, toward: 85, twist: 85, bend: 42 },
      },
    ],
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftWaist'],
  arrows: [{ follow: 'leftElbow' }],
};
