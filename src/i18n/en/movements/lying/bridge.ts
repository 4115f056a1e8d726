import type { MovementText } from '../../../../types/movement';

export const bridge: MovementText = {
  name: 'Bridge',
  steps: [
    'Lie face up, arms down, knees bent and heels near your bottom.',
    'Push your feet down, lifting your hips.',
    'Roll slowly down, with your tailbone last.',
  ],
  feel: 'Feel your bottom and thighs do the lifting.',
  breath: 'Breathe out as your hips rise.',
  slip: 'You push so high that your back arches. Stop at a straight line from knees to shoulders.',
  easier: 'Squeeze your bottom, and only just clear the {{surface}}.',
  description:
    'Seen from the side, a woman lies on her back with her knees bent and lifts her hips into a slope from knees to shoulders.',
  gentler: {
    steps: {
      1: 'Lie face up, head on a thin pillow, knees loosely bent, feet hip-width.',
      2: 'Squeeze your bottom, and barely lift it.',
      3: 'Lower softly, all in one piece.',
    },
    slip: 'One hip rises before the other. Press evenly through both feet, and stay low.',
    description:
      'Seen from the side, a woman lies with her head on a thin pillow and her knees loosely bent, and lifts her hips just clear of the {{surface}}.',
  },
  cautions: {
    recent_birth: 'Breathe out as you lift, without bearing down.',
    pelvic_pain: 'Lift both hips together, knees hip-width apart.',
    bones: 'Stay low, and keep your back straight.',
    knees: 'Set your feet further away, for less bend.',
    hip_replacement: 'Keep your knees apart, and your toes forwards.',
    dizziness: 'Keep your hips low and your eyes open.',
  },
};
