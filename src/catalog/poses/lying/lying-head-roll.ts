/** From above: the head rolls on the floor to each side. */
import type { Arrow, Scene } from '../../../types/figure';

const TO_LEFT: Arrow = {
  follow: 'crown',
  toward: 'left',
  bow: -70,
  length: 22,
  shift: [-14, 2],
};

export const lyingHeadRoll: Scene = {
  base: 'backLying',
  camera: { turn: 80, tilt: 88, crop: 'neck' },
  steps: [{ head: { turn: 52 } }, 'start', { head: { turn: -52 } }, 'start'],
  keyStep: 2,
  glow: ['leftNeck', 'rightNeck'],
  arrows: [
    TO_LEFT,
    {
      follow: 'crown',
      toward: 'right',
      bow: 70,
      length: 22,
      steps: [3, 4],
      shift: [-14, 0],
    },
    { ...TO_LEFT, steps: [5] },
  ],
  gentler: { range: 0.5, pillow: 'underHead' },
};
