import type { MovementText } from '../../../../types/movement';

export const bladeSqueeze: MovementText = {
  name: 'Shoulder blade squeeze',
  steps: [
    'Bend your elbows at your waist, as if carrying a tray.',
    'Draw your elbows back, squeezing your shoulder blades.',
    'Let them glide apart again.',
  ],
  feel: 'Feel the work between your shoulder blades.',
  breath: 'Breathe out with each squeeze.',
  slip: 'Your shoulders ride up. Aim your shoulder blades towards your back pockets.',
  easier: 'Let your arms hang, and squeeze half as hard.',
  description:
    'With her elbows bent low at her sides, a woman draws them back so that her shoulder blades move towards each other.',
  gentler: {
    steps: {
      1: 'Let your arms hang, with your thumbs turned a little outwards.',
      2: 'Draw your shoulder blades lightly towards each other.',
    },
    description:
      'With her arms hanging, a woman draws her shoulder blades a little way towards each other.',
  },
};
