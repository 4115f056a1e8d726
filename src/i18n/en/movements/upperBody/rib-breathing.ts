import type { MovementText } from '../../../../types/movement';

export const ribBreathing: MovementText = {
  name: 'Rib breathing',
  steps: [
    'Cup the sides of your lower ribs, with your elbows out.',
    'Breathe in, widening your ribs into your hands.',
    'Breathe out, and feel them draw gently together.',
  ],
  feel: 'Feel your ribs widen at the sides.',
  breath: 'In through your nose, then out as if cooling soup.',
  slip: 'Your shoulders rise with the breath. Send the air sideways instead of up.',
  easier: 'Fold your arms loosely over your ribs, and take smaller breaths.',
  description:
    'A woman holds the sides of her ribs with her elbows wide. Her hands move apart as she breathes in, and together as she breathes out.',
  gentler: {
    steps: {
      1: 'Fold your arms loosely across your lower ribs, with your eyes open.',
      2: 'Breathe in lightly, letting your ribs meet your arms.',
      3: 'Let the breath leave in its own time.',
    },
    breath: 'Keep each breath light, at a pace that suits you.',
    description:
      'A woman folds her arms loosely across her lower ribs, which widen a little as she breathes in.',
  },
  cautions: {
    wrists: 'Let your forearms feel the breath, hands loose.',
    dizziness: 'Breathe lightly, without filling right up.',
  },
};
