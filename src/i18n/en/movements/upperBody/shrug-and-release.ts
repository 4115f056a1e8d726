import type { MovementText } from '../../../../types/movement';

export const shrugAndRelease: MovementText = {
  name: 'Shrug and release',
  steps: [
    'Face forwards with your arms by your sides, fingers loose.',
    'Lift both shoulders straight towards your ears.',
    'Sigh, and let them drop.',
  ],
  feel: 'Feel the tops of your shoulders let go.',
  breath: 'Breathe in to lift, and sigh out through your mouth.',
  slip: 'Your chin pokes forwards as you lift. Keep your head where it is, and bring your shoulders to it.',
  easier: 'Lift halfway, and lower slowly instead of dropping.',
  description:
    'A woman faces forwards, lifts both shoulders straight up towards her ears and lets them fall.',
  gentler: {
    steps: {
      2: 'Lift both shoulders just halfway up.',
      3: 'Sigh, and lower them slowly.',
    },
    description:
      'A woman faces forwards, lifts both shoulders a little way and lowers them slowly.',
  },
};
