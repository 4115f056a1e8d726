import type { MovementText } from '../../../../types/movement';

export const topOfFootStretch: MovementText = {
  name: 'Top of foot stretch',
  steps: [
    'Sit near the chair’s front, holding the seat.',
    'Slide your {{side}} foot back beneath the chair.',
    'Roll the tops of your toes onto the floor.',
    'Hold here, with only the lightest pressure.',
    'Lift your toes free, and slide the foot forwards to flat.',
  ],
  feel: 'Feel it over the top of your {{side}} foot.',
  breath: 'Breathe gently, easing off for a moment if you cramp.',
  slip: 'Your heel flops out to one side. Keep it in line with your shin.',
  easier: 'Keep your foot out in front, and point it until your toes rest down.',
  description:
    'A seated woman has her {{side}} foot tucked under the chair, with her toes pointing backwards and their tops on the floor.',
  gentler: {
    steps: {
      2: 'Slide your {{side}} foot forwards, keeping it flat.',
      3: 'Lift that heel, and point down through your toes.',
      4: 'Stay here, with your toe tips barely touching.',
      5: 'Lower your heel, and slide the foot back under your knee.',
    },
    description:
      'A seated woman has her {{side}} foot out in front, pointed so that only the tips of its toes touch the floor.',
  },
  cautions: { knees: 'Keep your foot in front, knee barely bent.' },
};
