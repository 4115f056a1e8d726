import type { MovementText } from '../../../../types/movement';

export const wallCalfStretch: MovementText = {
  name: 'Wall calf stretch',
  steps: [
    'Stand facing the wall and rest both hands on it.',
    'Take a long step back with your {{side}} foot.',
    'Bend your front knee, keeping the back leg straight.',
    'Hold here, pressing your back heel down.',
    'Ease off, and step your back foot forwards.',
  ],
  feel: 'Feel it high in your {{side}} calf.',
  breath: 'Imagine each breath out travelling down into your heel.',
  slip: 'Your back foot turns outwards. Point all ten toes at the wall.',
  easier: 'Rest on your forearms, and take a short step back.',
  description:
    'Seen from the side, a woman leans on a wall with both hands, her front knee bent and her {{side}} leg straight out behind, heel down.',
  gentler: {
    steps: {
      1: 'Stand facing the wall, and rest your forearms on it.',
      2: 'Take a short step back with your {{side}} foot.',
      3: 'Soften your front knee, with both hips facing forwards.',
    },
    description:
      'Seen from the side, a woman rests her forearms on a wall, with her straight {{side}} leg a short step behind and its heel down.',
  },
  cautions: {
    pelvic_pain: 'Step short, and keep your feet hip-width apart.',
    hip_replacement: 'A short step is plenty, toes forwards.',
    wrists: 'Let your forearms take the lean.',
    balance: 'Stay on the wall as you step.',
  },
};
