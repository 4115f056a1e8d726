import type { MovementText } from '../../../../types/movement';

export const sitToStand: MovementText = {
  name: 'Sit-to-stand',
  steps: [
    'Sit near the chair’s front edge, feet drawn back, arms reaching forwards.',
    'Lean well forwards.',
    'Push up to standing.',
    'Sit back down slowly.',
  ],
  feel: 'Feel your thighs and bottom lift you.',
  breath: 'Breathe out each time you rise.',
  slip: 'You drop the last little way. Reach your hips back, and land as if on a box of eggs.',
  easier: 'Raise the seat with a firm cushion, and push off with your hands.',
  description:
    'Seen from the side, a woman leans forwards from a chair with her arms out in front, stands up fully, and sits down again.',
  gentler: {
    steps: {
      1: 'Sit on a firm cushion on the chair, feet hip-width, hands beside you.',
      2: 'Lean forwards slightly.',
      3: 'Stand up, looking ahead.',
      4: 'Reach back, and sit slowly.',
    },
    slip: 'You hurry to keep up. Take as long as you need, and rest between rises.',
    description:
      'Seen from the side, a woman on a chair with a cushion pushes off with her hands, stands with a long back, and sits down again.',
  },
  cautions: {
    pregnant: 'A slight lean leaves room for your belly.',
    pelvic_pain: 'Push evenly through both feet, knees hip-width.',
    bones: 'Keep your back long, and land softly.',
    knees: 'Let your hands share the work.',
    hip_replacement: 'Your knees stay apart, lower than your hips.',
    balance: 'Feel the chair behind you before you sit.',
    dizziness: 'Rise slowly, and rest whenever you need to.',
  },
};
