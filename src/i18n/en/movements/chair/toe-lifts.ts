import type { MovementText } from '../../../../types/movement';

export const toeLifts: MovementText = {
  name: 'Seated toe lifts',
  steps: [
    'Sit with both feet flat on the floor, side by side.',
    'Heels down, toes up.',
    'Lay them down again.',
  ],
  feel: 'Feel the fronts of both shins working.',
  breath: 'Keep your breath flowing, about one to each lift.',
  slip: 'You rock backwards to help. Sit still, and lift from your ankles.',
  easier: 'Move your feet further forwards, and lift only a little.',
  description:
    'A seated woman keeps both heels on the floor and lifts the fronts of both feet together.',
  gentler: {
    steps: {
      1: 'Sit with both feet flat, a little ahead of your knees.',
      2: 'Lift your toes slightly.',
    },
    description:
      'A seated woman has her feet a little way forwards, and lifts her toes just clear of the floor.',
  },
};
