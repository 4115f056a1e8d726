import type { MovementText } from '../../../../types/movement';

export const kneeToChest: MovementText = {
  name: 'Knee to chest',
  steps: [
    'Lie on your back with both legs stretched out.',
    'Bend your {{side}} knee up into your hands.',
    'Gather it in towards your ribs.',
    'Hold here, with your {{other}} leg long and loose.',
    'Let go, set that foot down and slide the leg long.',
  ],
  feel: 'Feel it behind your {{side}} hip.',
  breath: 'Breathe in until your belly meets your thigh.',
  slip: 'Your head and shoulders lift to reach. Lay them down, and hold behind your thigh.',
  easier: 'Keep your {{other}} knee bent, and hold lightly behind your thigh.',
  description:
    'Seen from the side, a woman lies on her back hugging her {{side}} knee, while her other leg lies straight along the {{surface}}.',
  gentler: {
    steps: {
      1: 'Lie back, head on a pillow, knees bent and hip-width.',
      2: 'Float your {{side}} knee up above your hip.',
      3: 'Rest both hands lightly behind that thigh.',
      4: 'Stay here, with your head and hips resting down.',
      5: 'Release your hands, and lower that foot softly.',
    },
    breath: 'Breathe low, and let the leg rest where it is.',
    slip: 'You pull until your tailbone lifts. Let the knee move away, so that your back stays long.',
    description:
      'Seen from the side, a woman lies with her head on a pillow and one foot planted, her hands resting behind her raised {{side}} thigh.',
  },
  cautions: {
    pelvic_pain: 'Keep your other knee bent, foot planted.',
    bones: 'Leave your tailbone down, without pulling in.',
    knees: 'Hold behind your thigh, never over the knee.',
    wrists: 'Let your hands rest there, without gripping.',
    dizziness: 'Leave your head on the pillow throughout.',
  },
};
