import type { MovementText } from '../../../../types/movement';

export const sideReach: MovementText = {
  name: 'Side reach',
  steps: [
    'Put your {{other}} hand on your hip.',
    'Float your {{side}} arm up overhead.',
    'Lean over to the {{other}} in one long curve.',
    'Stay here, eyes open, reaching through your fingertips.',
    'Come back upright first, then float your arm down.',
  ],
  feel: 'Feel it along your {{side}} ribs.',
  breath: 'Breathe into your {{side}} ribs, opening them like a fan.',
  slip: 'Your top shoulder rolls forwards. Lean less, and keep your chest facing the front.',
  easier: 'Keep your arm low, with that hand on your ribs, and lean just a little.',
  description:
    'With her {{other}} hand on her hip, a woman arcs her {{side}} arm over her head and leans to the {{other}}.',
  gentler: {
    steps: {
      1: 'Feet apart, rest your {{other}} hand on your hip.',
      2: 'Lay your {{side}} hand on your ribs.',
      3: 'Grow tall, and lean slightly to the {{other}}.',
      4: 'Stay here, long-backed and looking ahead.',
      5: 'Come slowly upright, and let that hand slide down.',
    },
    description:
      'With her {{other}} hand on her hip and her {{side}} hand on her ribs, a woman leans a little way to the {{other}}.',
  },
  cautions: {
    bones: 'Think of lengthening up, more than bending over.',
    shoulders: 'Leave your arm low, and lift your ribs.',
    balance: 'Lean only while both feet stay firmly down.',
    dizziness: 'Lean slowly, and keep looking straight ahead.',
  },
};
