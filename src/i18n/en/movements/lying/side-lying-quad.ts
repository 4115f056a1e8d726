import type { MovementText } from '../../../../types/movement';

export const sideLyingQuad: MovementText = {
  name: 'Side-lying thigh stretch',
  steps: [
    'Lie on your {{other}} side, with a pillow under your head.',
    'Bend your {{side}} knee and catch the ankle.',
    'Ease that knee back behind your hip.',
    'Rest here, with your thighs level.',
    'Let go of your ankle, and bring the leg slowly forwards.',
  ],
  feel: 'Feel the front of your {{side}} thigh lengthen.',
  breath: 'Press your hip gently forwards as you breathe out.',
  slip: 'Your back arches as the knee goes back. Tuck your tailbone, and ask for less.',
  easier: 'Rest on pillows, and bend the knee without holding your foot.',
  description:
    'A woman lies on her side with her head on a pillow, holding her {{side}} ankle behind her so that the heel nears her bottom.',
  gentler: {
    steps: {
      1: 'Lie on your {{other}} side, pillows beneath head and knee.',
      2: 'Draw your {{side}} heel back, leaving your hands resting.',
      3: 'Tuck your tailbone a little way under.',
      5: 'Relax the tuck, and let your foot drift forwards again.',
    },
    breath: 'Breathe slowly, and ease off if your thigh cramps.',
    slip: 'Your top knee lifts as the heel goes back. Leave it lying on the pillow.',
    description:
      'A woman lies on her side with pillows under her head and between her knees, her arms in front and her {{side}} heel drawn behind her.',
  },
  cautions: {
    pregnant: 'Keep your lower back long, without arching.',
    pelvic_pain: 'Your top knee stays on the pillow.',
    wrists: 'You need not hold your foot.',
    shoulders: 'Both arms rest in front of you.',
    dizziness: 'Keep your head resting, eyes open.',
  },
};
