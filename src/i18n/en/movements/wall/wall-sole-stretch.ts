import type { MovementText } from '../../../../types/movement';

export const wallSoleStretch: MovementText = {
  name: 'Toes up the wall',
  steps: [
    'Face the wall, half a step away, and hold it for balance.',
    'Prop your {{side}} toes up the wall, heel down.',
    'Ease that knee towards the wall.',
    'Wait here while your sole lengthens.',
    'Ease your knee back, and set the foot flat.',
  ],
  feel: 'Feel it under your {{side}} foot.',
  breath: 'Unclench your toes each time you breathe out.',
  slip: 'Your heel slides away from the wall. Plant it close, and move only your knee.',
  easier: 'Prop your toes lower, and leave your knee where it is.',
  description:
    'A woman’s {{side}} heel is on the floor with her toes bent up against a wall, and her knee eases towards it.',
  gentler: {
    steps: {
      1: 'Face the wall, feet hip-width, both hands firmly on it.',
      2: 'Rest your {{side}} toes low on the wall.',
      3: 'Press that heel down, leaving your knee still.',
      4: 'Wait here, standing tall and looking ahead.',
      5: 'Still holding on, slide that foot back to flat.',
    },
    slip: 'You lean back to look at your foot. Keep your head up, and find the wall by feel.',
    description:
      'A woman’s {{side}} heel is on the floor, with her toes resting low on a wall and her knee still.',
  },
  cautions: {
    balance: 'Both hands stay on the wall throughout.',
  },
};
