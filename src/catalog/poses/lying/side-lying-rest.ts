/** The figure rests on her right side, while her ribs rise and fall. */
import type { Scene } from '../../../types/figure';

export const sideLyingRest: Scene = {
  base: 'sideLying',
  camera: { turn: -76, tilt: 20 },
  start: { leftArm: { on: 'belly', elbow: 'left up' } },
  steps: [{ breath: { belly: 1, ribs: 0.7 } }, 'start'],
  keyStep: 2,
  glow: ['leftWaist'],
  arrows: [
    { follow: 'leftWaist', toward: 'up', shift: [0, 24] },
    { follow: 'leftWaist', toward: 'down', steps: [3], shift: [0, 24] },
  ],
};
