import type { MovementText } from '../../../../types/movement';

export const tandemStand: MovementText = {
  name: 'Heel-to-toe stand',
  steps: [
    'Stand side-on to {{support}}, one hand holding it.',
    'Place your {{side}} foot directly in front, heel to toe.',
    'Balance here, standing tall and looking ahead.',
    'Step back, so your feet are side by side.',
  ],
  feel: 'Feel your feet and ankles making small corrections.',
  breath: 'Let your breath stay slow while your ankles work.',
  slip: 'You look down at your feet. Pick a spot at eye level, and stand evenly on both legs.',
  easier: 'Hold a worktop and take half a step forwards, with a gap between your feet.',
  description:
    'With one hand on a chair, a woman stands with her {{side}} foot directly in front of the other, heel touching toes.',
  gentler: {
    steps: { 2: 'Take your {{side}} foot half a step ahead, feet apart.' },
    description:
      'With one hand on a {{prop}}, a woman stands tall with her {{side}} foot half a step ahead and a gap between her feet.',
  },
  cautions: {
    pregnant: 'Give yourself a wider base, and hold on.',
    pelvic_pain: 'Stand evenly on your front and back foot.',
    bones: 'Stand tall, with a firm hold throughout.',
    hip_replacement: 'Keep each foot on its own side.',
    balance: 'Keep holding, and step wider if you wobble.',
    dizziness: 'Keep your eyes open, on something straight ahead.',
  },
};
