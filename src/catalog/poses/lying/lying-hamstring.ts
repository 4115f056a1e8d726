/** She holds behind her left thigh, and sends that heel to the ceiling. */
import type { Scene } from '../../../types/figure';

export const lyingHamstring: Scene = {
  base: 'backLying',
  camera: { turn: 82, tilt: 12 },
  steps: [
    {
      leftLeg: { raise: 104, toward: -3, bend: 100, point: 15 },
      shoulders: { forward: 3 },
      leftArm: {
        on: 'leftHamstring',
        offset: [6, 8, -6],
        palm: 'in back',
        grip: 0.35,
        elbow: 'out down',
      },
      rightArm: {
        on: 'leftHamstring',
        offset: [-6, 8, -6],
        palm: 'in back',
        grip: 0.35,
        elbow: 'out down',
      },
    },
    { leftLeg: { bend: 8, point: -8 } },
    {},
    'start',
  ],
  keyStep: 3,
  glow: ['leftHamstring'],
  arrows: [{ follow: 'leftHeel', shift: [28, 1] }],
  gentler: {
    pillow: 'underHead',
    strap: { round: 'leftHamstring' },
    steps: {
      2: {
        leftLeg: { raise: 75, bend: 95, point: 15 },
        arms: { at: [17, 30, -20], palm: 'in', grip: 0.9, elbow: 'down' },
      },
      3: { leftLeg: { bend: 35, point: -8 } },
    },
  },
};
