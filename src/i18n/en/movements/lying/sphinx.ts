import type { MovementText } from '../../../../types/movement';

export const sphinx: MovementText = {
  name: 'Sphinx',
  steps: [
    'Lie on your front, forearms flat on the {{surface}} beside your chest.',
    'Prop yourself up on your forearms, elbows under your shoulders.',
    'Stay here, looking just beyond your hands.',
    'Let your elbows slide wide, and lower your chest slowly.',
  ],
  feel: 'Feel a gentle curve along your back.',
  breath: 'Breathe until your belly presses softly on the {{surface}}.',
  slip: 'Your head sinks between your shoulders. Press your forearms down, and lengthen your neck.',
  easier: 'Leave your elbows near your ribs, and lift your chest only a little.',
  description:
    'Seen from the side, a woman lies on her front with her legs long and her chest propped up on her forearms.',
  gentler: {
    steps: {
      1: 'Lie on your front, legs straight, forearms down and elbows near your ribs.',
      2: 'Press on your forearms, and lift your chest a little.',
      3: 'Stay low here, eyes open, looking down.',
      4: 'Lower your chest slowly, and let your arms relax.',
    },
    slip: 'You lift your chin to get higher. Keep your neck in line, and your lower ribs down.',
    description:
      'Seen from the side, a woman lies on her front with her forearms down and her chest lifted only a little.',
  },
  cautions: {
    recent_birth: 'Stay low, short of any pull in front.',
    bones: 'Lift a little, without pushing into your back.',
    hip_replacement: 'Keep your hips down and your legs straight.',
    shoulders: 'Keep your elbows low, and press only lightly.',
    dizziness: 'Keep looking down, and lift slowly.',
  },
};
