import type { MovementText } from '../../../../types/movement';

export const lyingFigureFour: MovementText = {
  name: 'Lying figure four',
  steps: [
    'Lie back with both knees bent and feet planted.',
    'Cross your {{side}} ankle over your {{other}} knee.',
    'Clasp your {{other}} thigh and draw it towards you.',
    'Stay here, with your shoulders resting down.',
    'Lower your {{other}} foot to the {{surface}}, then uncross your legs.',
  ],
  feel: 'Feel it deep in your {{side}} buttock.',
  breath: 'Breathe out slowly, letting your top knee ease away.',
  slip: 'Your tailbone curls off the {{surface}}. Let your legs move away until it settles.',
  easier:
    'Cross lower down, with your {{other}} foot on the {{surface}} and your arms by your sides.',
  description:
    'A woman lies on her back with her {{side}} ankle across her other knee, and draws that thigh towards her with both hands.',
  gentler: {
    steps: {
      1: 'Lie back, head on a pillow, knees only slightly bent.',
      2: 'Rest your {{side}} ankle on your {{other}} shin.',
      3: 'Let your {{side}} knee ease outwards by itself.',
      5: 'Bring that knee back in, then set the foot down beside the other.',
    },
    slip: 'Your hips tip after the knee. Keep both sides of your bottom on the {{surface}}.',
    description:
      'A woman lies with her head on a pillow and her arms by her sides, her {{side}} ankle resting on her other shin and that knee turned out.',
  },
  cautions: {
    recent_birth: 'Your lower foot stays down the whole time.',
    bones: 'Leave your back flat and your foot down.',
    knees: 'Cross low, and never push on the knee.',
    wrists: 'Leave your hands resting by your sides.',
    dizziness: 'Keep your head down and your eyes open.',
  },
};
