/** She stands on her left leg, one hand on the chair and the other arm floating out. */
import type { Scene } from '../../../types/figure';

export const oneLegBalance: Scene = {
  eyesOpen: true,
  base: 'besideChair',
  camera: { turn: 26 },
  steps: [
    { hips: { x: 6 }, rightLeg: { raise: 46, toward: 8, bend: 84, point: 8 } },
    { leftArm: { raise: 82, toward: 88, bend: 10, palm: 'down' } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHip', 'leftAnkle'],
  arrows: [
    { follow: 'leftHand', shift: [-8, -24] },
    { follow: 'rightKnee', toward: 'up', steps: [2] },
  ],
};
