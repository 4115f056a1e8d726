import type { MovementText } from '../../../../types/movement';

export const lyingHeadRoll: MovementText = {
  name: 'Lying head roll',
  steps: [
    'Lie on your back, knees bent, and let your head rest fully.',
    'Let your head roll to the left.',
    'Back to face upwards.',
    'Let it roll over to the right.',
    'And slowly back again.',
  ],
  feel: 'Feel your neck turn without any effort.',
  breath: 'Breathe out each time your head rolls away.',
  slip: 'You lift your head to turn it. Let it roll like a ball on the {{surface}}.',
  easier: 'Lie on a thin pillow, and roll just a little each way.',
  description:
    'Seen from above, a woman lies on her back and rolls her head slowly from one side to the other.',
  gentler: {
    steps: {
      1: 'Lie on your back, knees bent, with a thin pillow under your head.',
      2: 'Roll your head a little way left.',
      4: 'Then roll a little way right.',
    },
    description:
      'Seen from above, a woman lies with her head on a thin pillow and rolls it a little to each side.',
  },
};
