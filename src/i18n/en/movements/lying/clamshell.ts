import type { MovementText } from '../../../../types/movement';

export const clamshell: MovementText = {
  name: 'Clamshell',
  steps: [
    'Lie on your {{other}} side, knees bent, with your head on a pillow.',
    'Lift your {{side}} knee, feet staying together.',
    'Close it slowly, like a shell.',
  ],
  feel: 'Feel the work behind your {{side}} hip.',
  breath: 'Breathe out to open, and in to close.',
  slip: 'Your top hip rolls backwards. Rest your hand on it, and open only as far as it stays still.',
  easier: 'Start with a pillow between your knees, and lift just clear of it.',
  description:
    'A woman lies on her side with her knees bent and her feet together, and raises her {{side}} knee like a shell opening.',
  gentler: {
    steps: {
      1: 'Lie on your {{other}} side, pillows under head and between bent knees.',
      2: 'Lift your {{side}} knee just a little.',
      3: 'Rest it back on the pillow.',
    },
    description:
      'A woman lies on her side with pillows under her head and between her knees, and lifts her {{side}} knee just clear.',
  },
  cautions: {
    pelvic_pain: 'Open no wider than your hips.',
    hip_replacement: 'Keep your knees away from your chest.',
    shoulders: 'Your lower arm rests out in front.',
    dizziness: 'Rest your head, without watching your knee.',
  },
};
