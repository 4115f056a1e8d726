/** The upright forearms close in front, and open like double doors. */
import type { Pose, Scene } from '../../../types/figure';

const OPEN: Pose = {
  arms: { raise: 86, toward: 90, bend: 92, twist: 90, palm: 'forward', grip: 0.05 },
  shoulders: { forward: -2 },
};
/** Keeps the elbows level on the way round. */
const HALFWAY: Pose = {
  arms: { raise: 88, toward: 38, twist: 38, palm: 'forward in' },
  shoulders: { forward: 0.5 },
};
const CLOSED: Pose = {
  arms: { raise: 82, toward: -15, twist: -19, palm: 'in' },
  shoulders: { forward: 3 },
};

const LOW_OPEN: Pose = {
  arms: { raise: 30, toward: 80, bend: 124, twist: 68, palm: 'forward', grip: 0.08 },
  shoulders: { forward: -1.5 },
};

export const goalpostArms: Scene = {
  base: 'either',
  camera: { turn: 10, tilt: 4, crop: 'upper' },
  start: OPEN,
  steps: [
    [HALFWAY, CLOSED],
    [HALFWAY, OPEN],
  ],
  keyStep: 3,
  glow: ['chest'],
  arrows: [
    { follow: 'leftRibs', toward: 'in', steps: [2], shift: [-26, 4] },
    { follow: 'rightRibs', toward: 'in', steps: [2], shift: [20, 4] },
    { follow: 'leftRibs', toward: 'out', shift: [-26, 4] },
    { follow: 'rightRibs', toward: 'out', shift: [20, 4] },
  ],
  gentler: {
    start: LOW_OPEN,
    steps: [
      {
        arms: { raise: 36, toward: 12, bend: 118, twist: 4, palm: 'forward in' },
        shoulders: { forward: 1.5 },
      },
      LOW_OPEN,
    ],
    arrows: [
      { follow: 'leftWaist', toward: 'in', length: 11, steps: [2], shift: [-19, -5] },
      { follow: 'rightWaist', toward: 'in', length: 11, steps: [2], shift: [19, -5] },
      { follow: 'leftWaist', toward: 'out', length: 11, shift: [-19, -5] },
      { follow: 'rightWaist', toward: 'out', length: 11, shift: [19, -5] },
    ],
  },
};
