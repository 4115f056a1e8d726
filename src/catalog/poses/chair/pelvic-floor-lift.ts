/** The figure sits still, a hand low on her belly, while arrows show the lift and release. */
import type { Scene } from '../../../types/figure';

export const pelvicFloorLift: Scene = {
  base: 'chair',
  camera: { turn: 40, tilt: 6, crop: 'lap' },
  start: {
    breath: { belly: 0.7 },
    leftArm: { on: 'belly', offset: [2, -3, 3], elbow: 'out' },
  },
  steps: [
    { breath: { belly: 0 }, head: { bend: -2 }, leftArm: { offset: [2, -3, 0] } },
    'start',
  ],
  keyStep: 2,
  glow: ['leftHipFront', 'rightHipFront'],
  arrows: [
    { follow: 'belly', toward: 'up', shift: [30, 4] },
    { follow: 'belly', toward: 'down', steps: [3], shift: [30, 4] },
  ],
};
