import type { MovementText } from '../../../../types/movement';

export const oneLegBalance: MovementText = {
  name: 'Supported one-leg balance',
  steps: [
    'Stand beside {{support}}, your {{other}} hand holding it.',
    'Stand on your {{side}} leg, lifting the other foot.',
    'Float your free arm out sideways.',
    'Balance here, with your eyes on one spot.',
    'Set your foot down, then lower your arm.',
  ],
  feel: 'Feel your {{side}} foot and hip steadying you.',
  breath: 'Keep breathing through the wobbles. They are part of it.',
  slip: 'Your standing knee locks. Keep it soft, and spread your toes.',
  easier: 'Hold a worktop, and leave the toes of your lifted foot touching the floor.',
  description:
    'A woman balances on her {{side}} leg with her other foot lifted, one hand on a chair and her free arm out to the side.',
  gentler: {
    steps: {
      2: 'Lift your {{other}} heel, leaving those toes down.',
      3: 'Ease your free arm out, low down.',
      5: 'Lower your heel, and let your arm rest.',
    },
    breath: 'Breathe steadily, and hold on as firmly as you like.',
    description:
      'A woman stands on her {{side}} leg with the toes of her other foot touching the floor, one hand on a {{prop}} and her free arm low.',
  },
  cautions: {
    pregnant: 'Keep your toes down for a steadier base.',
    bones: 'Keep your hand on the {{prop}} throughout.',
    shoulders: 'Let your free arm stay near your hip.',
    balance: 'Hold firmly, and lower your heel any time.',
    dizziness: 'Choose something still to look at first.',
  },
};
