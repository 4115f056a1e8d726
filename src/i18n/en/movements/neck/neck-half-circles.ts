import type { MovementText } from '../../../../types/movement';

export const neckHalfCircles: MovementText = {
  name: 'Neck half circles',
  steps: [
    'Keeping your eyes open, let your chin sink towards your chest.',
    'Roll towards your left shoulder.',
    'Sweep down through the middle.',
    'Roll towards your right shoulder.',
    'Bring your chin back down.',
  ],
  feel: 'Feel the stretch travel around your neck.',
  breath: 'Breathe in at each shoulder, and out through the middle.',
  slip: 'Your head carries on round to the back. Stay in front, as if tracing a necklace with your chin.',
  easier: 'Trace a shorter curve, from one collarbone to the other.',
  description:
    'A woman rolls her lowered head in a half circle across her chest, from one shoulder to the other.',
  gentler: {
    steps: {
      1: 'Feet apart and eyes open, grow tall and dip your chin slightly.',
      2: 'Roll to your left collarbone.',
      3: 'Drift back through the middle.',
      4: 'Roll to your right collarbone.',
      5: 'And in to the centre.',
    },
    breath: 'Breathe in at each side, and out through the middle.',
    description:
      'With her back tall and her eyes open, a woman traces a short curve with her chin, from one collarbone to the other.',
  },
  cautions: {
    bones: 'Keep the curve shallow and your back tall.',
    balance: 'Eyes open and feet planted while you roll.',
  },
};
