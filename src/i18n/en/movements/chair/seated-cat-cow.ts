import type { MovementText } from '../../../../types/movement';

export const seatedCatCow: MovementText = {
  name: 'Seated cat-cow',
  steps: [
    'Sit forwards on the chair, with your hands on your knees.',
    'Breathe in, arching your back and looking straight ahead.',
    'Breathe out, rounding your back and looking down.',
    'Come back to upright.',
  ],
  feel: 'Feel your whole back curl and uncurl.',
  breath: 'Let each breath last as long as its curve.',
  slip: 'Only your head moves. Start each curve at your hips, and let your head arrive last.',
  easier: 'Keep looking ahead, and move only between upright and a small arch.',
  description:
    'Seen from the side, a woman on a chair with her hands on her knees arches her back and looks ahead, then rounds it and looks down.',
  gentler: {
    steps: {
      1: 'Sit tall, feet apart and planted, with your hands on your thighs.',
      2: 'Breathe in, lifting your chest into a small arch.',
      3: 'Breathe out, easing the arch away, eyes ahead.',
      4: 'Rest, sitting tall.',
    },
    feel: 'Feel your back lengthen, then settle.',
    slip: 'You slump as you breathe out. Stop at upright, with your head level.',
    description:
      'Seen from the side, a woman on a chair looks ahead, lifts her chest into a small arch and returns to upright.',
  },
  cautions: {
    bones: 'Your back stays long, and never slumps.',
    hip_replacement: 'Stay upright, without leaning over your thighs.',
    dizziness: 'Move your chest, and leave your head level.',
  },
  desk: {
    steps: { 1: 'Sit in the middle of your seat, feet planted, hands on your thighs.' },
  },
};
