import type { MovementText } from '../../../../types/movement';

export const wallPelvicTilt: MovementText = {
  name: 'Wall pelvic tilt',
  steps: [
    'Lean back on the wall, heels a foot’s length out, knees soft.',
    'Tuck your tailbone, flattening your lower back.',
    'Let the small hollow return.',
  ],
  feel: 'Feel your lower back meet the wall.',
  breath: 'Breathe out as you tuck, drawing your belly in.',
  slip: 'Your legs do the pushing. Keep your knees still, and roll your hips with your lower belly.',
  easier: 'Make the tuck half the size, without pressing into the wall.',
  description:
    'Seen from the side, a woman leans back on a wall with her knees slightly bent and tucks her hips under until her lower back touches it.',
  gentler: {
    steps: { 2: 'Tuck your tailbone just a little way under.' },
    feel: 'Feel your lower back ease towards the wall.',
    breath: 'Breathe out softly with each small tuck.',
    description:
      'Seen from the side, a woman leans back on a wall with her knees slightly bent and tucks her hips a little way under.',
  },
};
