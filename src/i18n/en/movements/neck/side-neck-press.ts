import type { MovementText } from '../../../../types/movement';

export const sideNeckPress: MovementText = {
  name: 'Side neck press',
  steps: [
    'Place your {{side}} palm just above your {{side}} ear.',
    'Breathing out, press head and hand gently together.',
    'Let the pressure go.',
  ],
  feel: 'Feel the {{side}} side of your neck working.',
  breath: 'Breathe out all through the press.',
  slip: 'Your head wins and tips sideways. Match it with your hand, so that neither moves.',
  easier: 'Keep your elbow low, and press lightly with your fingertips.',
  description:
    'A woman holds her {{side}} palm against the side of her head, elbow out wide, and presses into it with her head upright.',
  gentler: {
    steps: {
      1: 'Elbow low, touch your {{side}} fingertips to your temple.',
      2: 'Breathing out, press very lightly into your fingers.',
    },
    description:
      'With her elbow low and her wrist straight, a woman presses her head lightly against her {{side}} fingertips.',
  },
  cautions: {
    wrists: 'Use your fingertips, with your wrist straight.',
    shoulders: 'Keep that elbow down, in front of you.',
    dizziness: 'Press lightly, and keep your breath flowing.',
  },
};
