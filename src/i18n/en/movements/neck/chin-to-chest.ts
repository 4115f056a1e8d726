import type { MovementText } from '../../../../types/movement';

export const chinToChest: MovementText = {
  name: 'Chin to chest',
  steps: [
    'Lift your chest a little, with your arms at ease.',
    'Nod, and lower your chin towards your chest.',
    'Stay here, letting your head hang softly.',
    'Lift your head slowly, until you look ahead.',
  ],
  feel: 'Feel it down the back of your neck.',
  breath: 'Breathe slowly into the space between your shoulder blades.',
  slip: 'Your upper back slumps along with your head. Keep your chest lifted, so that only your neck curves.',
  easier: 'Make it a small nod, with your back tall and your eyes open.',
  description:
    'Seen from the side, a woman keeps her back upright and her arms down, and bows her head until her chin nears her chest.',
  gentler: {
    steps: {
      1: 'Plant your feet apart, and grow tall through your back.',
      2: 'Make a small, slow nod, keeping your chest lifted.',
      3: 'Stay here, eyes open, looking a few steps ahead.',
    },
    description:
      'Seen from the side, a woman keeps her back tall and her eyes open, and nods her head a little way down.',
  },
  cautions: {
    bones: 'Nod without letting your upper back round.',
    balance: 'Keep your eyes open as your chin lowers.',
    dizziness: 'Nod only a little, and come up slowly.',
  },
};
