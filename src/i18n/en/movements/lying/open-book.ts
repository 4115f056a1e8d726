import type { MovementText } from '../../../../types/movement';

export const openBook: MovementText = {
  name: 'Open book',
  steps: [
    'Lie on your {{other}} side, head on a pillow, knees bent, arms forwards.',
    'Arc your {{side}} arm up and over, watching it.',
    'Bring it back over, until your palms meet.',
  ],
  feel: 'Feel your chest open and upper back turn.',
  breath: 'Breathe in as the book opens, out as it closes.',
  slip: 'Your top knee slides back with your arm. Keep your knees stacked, even if your hand stays in the air.',
  easier:
    'Put a pillow between your knees and your top hand on your ribs, and turn halfway.',
  description:
    'A woman lies on her side with her head on a pillow and her knees bent, and opens her {{side}} arm in a wide arc up and behind her.',
  gentler: {
    steps: {
      1: 'Lie on your {{other}} side, pillows under head and knee.',
      2: 'Hand on ribs, roll your {{side}} shoulder halfway back.',
      3: 'Roll forwards again, until your shoulders are stacked.',
    },
    breath: 'Breathe in to roll back, and out to return.',
    slip: 'Your top hip rolls back with your shoulder. Keep that knee resting on its pillow.',
    description:
      'A woman lies on her side with pillows under her head and between her knees. With her {{side}} hand on her ribs, she rolls that shoulder partway back.',
  },
  cautions: {
    pregnant: 'Stay on your side, turning only your shoulders.',
    pelvic_pain: 'Keep your hips stacked and your knees still.',
    bones: 'Open only halfway, slowly and without forcing.',
    hip_replacement: 'Keep your knees low, the pillow between them.',
    shoulders: 'Keep your top arm folded against your body.',
  },
};
