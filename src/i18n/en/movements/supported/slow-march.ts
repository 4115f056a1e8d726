import type { MovementText } from '../../../../types/movement';

export const slowMarch: MovementText = {
  name: 'Slow march',
  steps: [
    'Stand tall beside {{support}}, one hand on it.',
    'Lift your left knee.',
    'Set it down.',
    'Lift your right knee.',
    'And lower it softly.',
  ],
  feel: 'Feel your hips and thighs waking up.',
  breath: 'Breathe out as each knee rises.',
  slip: 'You lean back as your knee comes up. Stay tall, and lift it less.',
  easier: 'Hold a worktop and peel up one heel at a time, leaving your toes down.',
  description:
    'With one hand on a chair, a woman marches slowly on the spot, lifting each bent knee in front of her in turn.',
  gentler: {
    steps: {
      1: 'Stand beside {{support}}, holding it, feet hip-width apart and eyes ahead.',
      2: 'Lift your left heel.',
      4: 'Lift your right heel.',
    },
    feel: 'Feel your feet and legs waking up.',
    breath: 'Breathe out as each heel rises.',
    slip: 'Your hips sway from side to side. Keep them level, and let your knees do the moving.',
    description:
      'With one hand on a {{prop}}, a woman lifts each heel in turn, leaving her toes on the floor.',
  },
  cautions: {
    pelvic_pain: 'Lift only your heels, without swaying your hips.',
    hip_replacement: 'Keep your knees low and pointing ahead.',
    balance: 'Keep hold, with your toes on the floor.',
    dizziness: 'Tread slowly, and sit if the room moves.',
  },
};
