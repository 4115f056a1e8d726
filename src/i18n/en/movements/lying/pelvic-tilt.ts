import type { MovementText } from '../../../../types/movement';

export const pelvicTilt: MovementText = {
  name: 'Lying pelvic tilt',
  steps: [
    'Lie on your back with bent knees and hands on your hips.',
    'Press your lower back softly into the {{surface}}.',
    'Release into a little arch.',
  ],
  feel: 'Feel your lower back flatten and belly firm.',
  breath: 'Breathe out as your back presses down.',
  slip: 'Your bottom leaves the {{surface}}. Keep it down, as this is only a small roll.',
  easier: 'Rest your head on a pillow, and make the roll half the size.',
  description:
    'Seen from the side, a woman lies with her knees bent and her hands on her hips, and rolls her hips until her lower back meets the {{surface}}.',
  gentler: {
    steps: {
      1: 'Lie back, head on a pillow, knees bent, hands on your hips.',
      2: 'Ease your lower back a little way down.',
      3: 'Let it drift back up.',
    },
    feel: 'Feel a very small roll through your hips.',
    breath: 'Breathe out as your back eases down.',
    description:
      'Seen from the side, a woman lies with her head on a pillow and her knees bent, and rolls her hips a very little.',
  },
  cautions: {
    dizziness: 'Let your head lie still on the pillow.',
  },
};
