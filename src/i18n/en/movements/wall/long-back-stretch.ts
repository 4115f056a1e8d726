import type { MovementText } from '../../../../types/movement';

export const longBackStretch: MovementText = {
  name: 'Long back stretch',
  steps: [
    'Face the wall and put both palms on it at rib height.',
    'Walk both feet a big step back.',
    'Send your hips back, lowering your chest between your arms.',
    'Hold here, long from your hands to your hips.',
    'Bend your knees, walk in towards the wall and rise slowly.',
  ],
  feel: 'Feel it under your arms and behind your legs.',
  breath: 'Reach your hips further back with every breath out.',
  slip: 'Your head hangs and your back humps. Bend your knees, and keep your ears between your arms.',
  easier: 'Rest your forearms on the wall, and tip only a little way.',
  description:
    'Seen from the side, a woman bends at the hips with both hands on a wall, her arms and back in one nearly level line.',
  gentler: {
    steps: {
      1: 'Face the wall, feet hip-width apart, and rest your forearms on it.',
      2: 'Walk both feet a small step back.',
      3: 'Ease your hips back a little, keeping your back flat.',
      4: 'Hold here, eyes open, head well above your hips.',
      5: 'Step in one foot at a time, and stand tall.',
    },
    breath: 'Let your back lengthen with every breath out.',
    slip: 'Your lower back sags towards the wall. Soften your knees, and keep your ribs drawn in.',
    description:
      'Seen from the side, a woman rests her forearms on a wall and eases her hips back, her straight back tipped a little forwards.',
  },
  cautions: {
    pregnant: 'Stay high, without letting your lower back sag.',
    bones: 'Keep your back flat from neck to tailbone.',
    hip_replacement: 'Make only a shallow bend at your hips.',
    wrists: 'Lean on your forearms, leaving your hands free.',
    balance: 'Stay on the wall whenever your feet move.',
  },
};
