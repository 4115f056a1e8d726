import type { MovementText } from '../../../../types/movement';

export const kneeSways: MovementText = {
  name: 'Seated knee sways',
  steps: [
    'Sit on the floor, leaning on your hands, knees bent, feet wide.',
    'Let both knees tip to the left.',
    'Bring them back up.',
    'Now tip them over to the right.',
    'Return to the middle.',
  ],
  feel: 'Feel your hips roll in and out.',
  breath: 'Breathe out each time your knees fall.',
  slip: 'You force your knees to the floor. Let them stop where they like, and let your hip lift.',
  easier: 'Sit tall on a cushion with your feet closer together, and sway only a little.',
  description:
    'A woman sits on the floor leaning back on her hands, and tips both bent knees from side to side like windscreen wipers.',
  gentler: {
    steps: {
      1: 'Sit on a cushion, hands beside you, knees loosely bent, feet hip-width.',
      2: 'Tip both knees a little way left.',
      4: 'Now a little way to the right.',
    },
    breath: 'Breathe out each time your knees tip.',
    slip: 'You slump back onto your arms. Move your feet further away, and keep your chest lifted.',
    description:
      'A woman sits tall on a cushion with her hands beside her, and tips her loosely bent knees a little to each side.',
  },
  cautions: {
    pregnant: 'Keep your feet well away, your sway small.',
    recent_birth: 'Sway only as far as you can control.',
    bones: 'Keep your back tall and facing the front.',
    knees: 'Let your feet roll with your knees.',
    shoulders: 'Keep your hands beside you, without leaning back.',
  },
};
