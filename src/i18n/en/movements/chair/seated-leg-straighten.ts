import type { MovementText } from '../../../../types/movement';

export const seatedLegStraighten: MovementText = {
  name: 'Seated leg straighten',
  steps: [
    'Sit back in the chair and hold the sides of the seat.',
    'Straighten your {{side}} leg out in front.',
    'Bend it slowly back down.',
  ],
  feel: 'Feel the top of your {{side}} thigh working.',
  breath: 'Breathe out to straighten, and in to bend.',
  slip: 'You slump backwards to raise the foot. Sit tall, and leave your thigh on the seat.',
  easier: 'Straighten only halfway, with your foot low.',
  description:
    'Seen from the side, a woman sits upright on a chair and raises her {{side}} foot until the leg points straight ahead.',
  gentler: {
    steps: {
      2: 'Lift your {{side}} foot forwards, just halfway.',
      3: 'Set it softly down again.',
    },
    description:
      'Seen from the side, a woman sits upright on a chair and raises her {{side}} foot a little way, with the knee still bent.',
  },
  desk: { steps: { 1: 'Sit well back, with legroom in front, and hold the seat.' } },
};
