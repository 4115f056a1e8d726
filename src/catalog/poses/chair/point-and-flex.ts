/** Close on the figure's left foot, held out, as it points away and pulls back. */
import type { Scene } from '../../../types/figure';

export const pointAndFlex: Scene = {
  base: 'chair',
  chair: { at: [0, 5] },
  camera: { turn: 72, tilt: 8, crop: 'legs' },
  start: {
    leftLeg: { at: [10, 28, 75.5], point: -22, toeBend: 15 },
    rightLeg: { floor: [-11, 40] },
  },
  steps: [{ leftLeg: { point: 56, toeBend: -14 } }, 'start'],
  keyStep: 2,
  glow: ['leftShin'],
  arrows: [
    { follow: 'leftToes', shift: [4, 14] },
    { follow: 'leftToes', steps: [3], shift: [17, -5] },
  ],
  gentler: {
    chair: { at: [0, -13] },
    start: { leftLeg: { floor: [10, 68], toesUp: 52 }, rightLeg: { floor: [-11, 36] } },
    steps: [{ leftLeg: { toesUp: 22 } }, 'start'],
    arrows: [{ follow: 'leftToes' }, { follow: 'leftToes', steps: [3] }],
  },
  lying: {
    base: 'backLying',
    camera: { turn: 78, tilt: 12, crop: 'legs' },
    start: { leftLeg: { raise: 52, bend: 48, point: -15, toeBend: 15 } },
    steps: [{ leftLeg: { point: 56, toeBend: -14 } }, 'start'],
    keyStep: 2,
    glow: ['leftShin'],
    arrows: [{ follow: 'leftToes' }, { follow: 'leftToes', steps: [3] }],
    gentler: {
      range: 0.5,
      camera: { tilt: 24 },
      start: { leftLeg: { at: [10, 6.5, 79.8] }, rightLeg: { floor: [-16, 40] } },
    },
  },
};
