import type { MovementText } from '../../../../types/movement';

export const diagonalNeckStretch: MovementText = {
  name: 'Diagonal neck stretch',
  steps: [
    'Tuck your {{side}} hand behind your back.',
    'Turn and look down towards your {{other}} armpit.',
    'Lay your {{other}} hand on top of your head.',
    'Rest here, without pulling at all.',
    'Lower your top hand first, then lift your head to face ahead.',
  ],
  feel: 'Feel it behind your neck, on the {{side}}.',
  breath: 'Breathe out long, letting your shoulder blade slide down.',
  slip: 'Your top hand starts to tug. It only needs to lie there.',
  easier: 'Leave both arms down, and turn and nod just a little.',
  description:
    'A woman looks down towards her {{other}} armpit, with her {{other}} hand resting on her head and her {{side}} hand behind her back.',
  gentler: {
    steps: {
      1: 'Grow tall, with your feet apart and both arms down.',
      2: 'Turn your head a little to the {{other}}.',
      3: 'Dip your chin slightly, keeping your back long.',
      4: 'Rest here, with your eyes open.',
      5: 'Lift your chin, then turn slowly to face the front.',
    },
    slip: 'Your back curls as you look down. Keep your chest lifted, and nod less.',
    description:
      'With both arms down and her eyes open, a woman turns her head a little to the {{other}} and dips her chin.',
  },
  cautions: {
    bones: 'Stay tall, and never pull on your head.',
    shoulders: 'Leave both arms resting low for this one.',
    balance: 'Keep your feet wide as you glance down.',
    dizziness: 'Turn first, then nod, both very slowly.',
  },
};
