import type { MovementText } from '../../../../types/movement';

export const chinTuck: MovementText = {
  name: 'Chin tuck',
  steps: [
    'Look ahead and rest two fingertips on your chin.',
    'Glide your head back, away from your fingers.',
    'Ease forwards to meet them.',
  ],
  feel: 'Feel the back of your neck grow long.',
  breath: 'Breathe out as your head glides back.',
  slip: 'It is easy to nod instead. Keep your eyes level, and slide your head like a drawer closing.',
  easier: 'Make the tuck tiny, about a finger’s width.',
  description:
    'Seen from the side, a woman holds her fingertips at her chin and slides her head straight back from them, her eyes level.',
  gentler: {
    steps: { 2: 'Glide back from your fingers, just a little.' },
    description:
      'Seen from the side, a woman holds her fingertips at her chin and slides her head a very little way back from them.',
  },
  bed: {
    steps: {
      1: 'Lie on your back, knees bent, with your head on the pillow.',
      2: 'Draw your chin in, pressing into the pillow.',
      3: 'Let your neck go soft.',
    },
    breath: 'Breathe out as your chin draws in.',
    slip: 'Your head lifts as you tuck. Leave it down, and keep facing the ceiling.',
    description:
      'A woman lies on her back in bed and draws her chin in, so that the back of her head presses into the pillow.',
    gentler: {
      steps: { 2: 'Draw your chin in slightly, without pressing.' },
      description:
        'A woman lies on her back in bed, her head on the pillow, and draws her chin in a very little way.',
    },
  },
};
