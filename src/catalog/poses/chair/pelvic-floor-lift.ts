/** The figure sits still, a hand low on its belly, while arrows show the lift and release. */
import type { Scene } from '../../../types/figure';

export const pelvicFloorLift: Scene = {
  base: 'chair',
  camera: { turn: 20, tilt: 7, crop: 'lap' },
  start: {
    breath: { belly: 0.7 },
    legs: { floor: [13, 42] },
    rightArm: { offset: [-2, 0, 6] },
    leftArm: { on: 'belly', offset: [2, 2, 3], elbow: 'out' },
  },
  steps: [{ breath: { belly: 0 }, leftArm: { offset: [2, 2, 0] } }, 'start'],
  keyStep: 2,
  glow: ['pelvicFloor'],
  arrows: [
    { follow: 'belly', toward: 'up', shift: [36, -2] },
    { follow: 'belly', toward: 'down', steps: [3], shift: [36, -2] },
  ],
  gentler: {
    chair: { at: [0, 5] },
    camera: { turn: 34 },
    always: { pelvis: { bend: -11 }, head: { bend: 9 } },
    range: 0.5,
    arrows: [
      { follow: 'belly', toward: 'up', length: 10, shift: [32, 8] },
      { follow: 'belly', toward: 'down', length: 10, steps: [3], shift: [32, 8] },
    ],
  },
};
