import type { MovementText } from '../../../../types/movement';

export const neckTurn: MovementText = {
  name: 'Slow neck turn',
  steps: [
    'Look straight ahead, chin level and arms resting.',
    'Slowly turn to look over your {{side}} shoulder.',
    'Bring your face smoothly back to the front.',
  ],
  feel: 'Feel an easy turn through your neck.',
  breath: 'Breathe out to look round, and in to come back.',
  slip: 'Your chest tries to follow your head. Keep both shoulders facing the front.',
  easier: 'Turn only halfway, with your eyes open.',
  description:
    'With her shoulders still and her chin level, a woman turns her head to look over her {{side}} shoulder, then faces the front again.',
  gentler: {
    steps: {
      1: 'Set your feet apart and look ahead, arms resting.',
      2: 'Eyes open, turn your head halfway to the {{side}}.',
    },
    description:
      'With her shoulders still and her eyes open, a woman turns her head halfway to the {{side}}, then faces the front again.',
  },
  cautions: {
    balance: 'Feel both feet firmly down before you turn.',
    dizziness: 'Turn slowly, and stop if the room moves.',
  },
};
