import type { MovementText } from '../../../../types/movement';

export const seatedFold: MovementText = {
  name: 'Seated forward fold',
  steps: [
    'Sit with your feet planted apart and your hands on your thighs.',
    'Lean forwards, sliding your hands down your shins.',
    'Let your back round and your head hang.',
    'Rest here, draped over your legs.',
    'Walk your hands up your legs. Roll up slowly, head last.',
  ],
  feel: 'Feel it spread across your lower back.',
  breath: 'Breathe into your back, and let it widen.',
  slip: 'You hold your head up to look ahead. Let it go, and look under the chair.',
  easier: 'Stop with your forearms resting on your thighs.',
  description:
    'Seen from the side, a woman on a chair folds over her thighs, with her head hanging and her hands near her ankles.',
  gentler: {
    steps: {
      1: 'Sit with your feet flat, hip-width apart, and hands on your thighs.',
      2: 'Lean forwards, and rest your forearms on your thighs.',
      3: 'Let your back soften, keeping your head up.',
      4: 'Rest here, eyes on the floor ahead.',
      5: 'Press on your thighs and come up slowly. Sit for a moment.',
    },
    slip: 'You sink between your shoulders. Press lightly on your forearms, and keep your neck long.',
    description:
      'Seen from the side, a woman on a chair leans forwards with her forearms on her thighs and her head in line with her back.',
  },
  cautions: {
    pelvic_pain: 'Keep your knees no wider than your hips.',
    balance: 'Sit well back, and stay on your forearms.',
  },
};
