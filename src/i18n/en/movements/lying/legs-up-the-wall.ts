import type { MovementText } from '../../../../types/movement';

export const legsUpTheWall: MovementText = {
  name: 'Legs up the wall',
  steps: [
    'Sit beside the wall, lie back and put both feet on it.',
    'Walk your feet up, one at a time, until your legs are long.',
    'Rest here, and let the wall take your legs.',
    'Bend your knees and walk your feet down. Roll onto your side before you sit up.',
  ],
  feel: 'Feel your legs and feet grow quiet.',
  breath: 'Breathe through your nose, a little longer out than in.',
  slip: 'You are so close that your hips lift. Shuffle back until they rest on the floor.',
  easier: 'Lie further from the wall, with your knees bent and your feet flat on it.',
  description:
    'Seen from the side, a woman lies on her back with her legs resting straight up a wall and her arms loose on the floor.',
  gentler: {
    steps: {
      1: 'Lie back, head pillowed, knees bent, toes at the wall.',
      2: 'Step one foot onto the wall, then the other, knees bent and hip-width.',
      3: 'Rest here, with your back long and hips down.',
      4: 'Step down one foot at a time. To get up, roll onto your side first.',
    },
    slip: 'You push to keep your feet up. Shuffle a little closer, until they stay by themselves.',
    description:
      'Seen from the side, a woman lies with her head on a pillow, her knees bent square and her feet flat on a wall.',
  },
  cautions: {
    recent_birth: 'Lift one leg at a time, breathing out.',
    pelvic_pain: 'Keep the steps small and your knees hip-width.',
    bones: 'Your tailbone stays down as you step.',
  },
};
