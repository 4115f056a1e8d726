/** From the front: the lowered head rolls from one shoulder to the other. */
import type { Arrow, Scene } from '../../../types/figure';

/** The two ends of the chin's sweep, each `aside` from the middle. */
function arcs(length: number, aside: number): Arrow[] {
  return [-1, 1].flatMap((side): Arrow[] => {
    const arc: Arrow = { follow: 'upperBack', length, shift: [side * aside, 16] };
    return [
      { ...arc, toward: [1, -side / 2, 0], bow: 35, steps: [2, 5] },
      { ...arc, toward: [-1, side / 2, 0], bow: -35, steps: [3, 4] },
    ];
  });
}

export const neckHalfCircles: Scene = {
  base: 'either',
  eyesOpen: true,
  camera: { turn: 0, tilt: -3, crop: 'neck' },
  start: { head: { bend: 36, glide: 1.5 } },
  steps: [
    { head: { bend: 20, lean: 26, turn: 34 } },
    { head: { bend: 36, lean: 0, turn: 0 } },
    { head: { bend: 20, lean: -26, turn: -34 } },
    'start',
  ],
  keyStep: 4,
  glow: ['leftNeck', 'rightNeck'],
  arrows: arcs(14, 20),
  gentler: {
    start: { head: { bend: 18 } },
    steps: [
      { head: { bend: 13, lean: 11, turn: 18 } },
      { head: { bend: 18, lean: 0, turn: 0 } },
      { head: { bend: 13, lean: -11, turn: -18 } },
      'start',
    ],
    arrows: arcs(10, 17),
  },
};
