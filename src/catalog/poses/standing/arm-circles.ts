/** The outstretched arms draw small circles, forwards and then backwards. */
import type { Form, Pose, Scene } from '../../../types/figure';

/** Each arm circles `radius` degrees round a line that is raised this far to the side. */
function circling(
  raise: number,
  toward: number,
  radius: number
): Pick<Form, 'start' | 'steps'> {
  const across = radius / Math.sin((raise * Math.PI) / 180);
  const up: Pose = { arms: { raise: raise + radius, toward } };
  const front: Pose = { arms: { raise, toward: toward - across } };
  const down: Pose = { arms: { raise: raise - radius, toward } };
  const back: Pose = { arms: { raise, toward: toward + across } };
  return {
    start: {
      arms: { ...back.arms, bend: 3, palm: 'down', grip: 0 },
      legs: { floor: [13, 0] },
    },
    steps: [
      { laps: 3, circle: [up, front, down, back] },
      { laps: 3, circle: [down, front, up, back] },
    ],
  };
}

/** From the front a hand's own path is too narrow to read as a circle. */
const SAUCER = { toward: 'up', length: 36 } as const;

export const armCircles: Scene = {
  base: 'standing',
  eyesOpen: true,
  camera: { turn: 32, tilt: 4 },
  ...circling(88, 84, 13),
  keyStep: 2,
  glow: ['leftShoulder', 'rightShoulder'],
  arrows: [
    { follow: 'leftHand', shift: [4, 30] },
    { follow: 'rightHand', shift: [0, 30] },
    { follow: 'leftHand', steps: [3], shift: [4, 30] },
    { follow: 'rightHand', steps: [3], shift: [0, 30] },
  ],
  gentler: {
    support: 'worktop',
    chair: { at: [0, -40], turn: 180 },
    camera: { turn: 4, tilt: 2 },
    ...circling(56, 76, 7),
    arrows: [
      { ...SAUCER, follow: 'leftHand', bow: 290, shift: [-23, 0] },
      { ...SAUCER, follow: 'rightHand', bow: -290, shift: [21, 0] },
      { ...SAUCER, follow: 'leftHand', bow: -290, steps: [3], shift: [-23, 0] },
      { ...SAUCER, follow: 'rightHand', bow: 290, steps: [3], shift: [21, 0] },
    ],
  },
};
