/** Close on the figure's lifted left foot as it circles each way. */
import type { Scene, Step } from '../../../types/figure';

/** A circle outwards and one inwards, which begin and end with the foot at its most pointed. */
function circlesEachWay(flexed: number, pointed: number, sway: number): Step[] {
  const halfway = (flexed + pointed) / 2;
  return [-sway, sway].map((firstSway) => ({
    circle: [
      { leftLeg: { point: halfway, sway: firstSway } },
      { leftLeg: { point: flexed, sway: 0 } },
      { leftLeg: { point: halfway, sway: -firstSway } },
      { leftLeg: { point: pointed, sway: 0 } },
    ],
  }));
}

const CIRCLES = circlesEachWay(-12, 42, 30);
const SMALL_CIRCLES = circlesEachWay(-8, 24, 17);

export const ankleCircles: Scene = {
  base: 'chair',
  camera: { turn: -38, tilt: 6, crop: 'legs' },
  start: { leftLeg: { at: [14, 23, 63], point: 42 } },
  steps: CIRCLES,
  keyStep: 2,
  keyShare: 0.7,
  glow: ['leftAnkle'],
  arrows: [
    { follow: 'leftToes', shift: [-17, 11] },
    { follow: 'leftToes', steps: [3], shift: [-17, 11] },
  ],
  gentler: {
    chair: { at: [0, -13] },
    start: { leftLeg: { at: [14, 7.5, 64], point: 24 } },
    steps: SMALL_CIRCLES,
    arrows: [
      { follow: 'leftToes', shift: [-13, 9] },
      { follow: 'leftToes', steps: [3], shift: [-13, 9] },
    ],
  },
  lying: {
    base: 'backLying',
    camera: { turn: -56, tilt: 26, crop: 'legs' },
    start: { leftLeg: { raise: 58, toward: 10, bend: 52, point: 42 } },
    steps: CIRCLES,
    keyStep: 2,
    keyShare: 0.7,
    glow: ['leftAnkle'],
    arrows: [{ follow: 'leftToes' }, { follow: 'leftToes', steps: [3] }],
    gentler: {
      start: { leftLeg: { at: [14, 6.5, 79.6], point: 24 } },
      steps: SMALL_CIRCLES,
    },
  },
};
