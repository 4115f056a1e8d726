import type { MovementText } from '../../../../types/movement';

export const oneLegReach: MovementText = {
  name: 'One-leg forward reach',
  steps: [
    'Sit on the floor with both legs out straight.',
    'Bring your {{other}} sole to your {{side}} inner thigh.',
    'Lean forwards, sliding both hands down the straight leg.',
    'Hold wherever your hands comfortably land.',
    'Walk your hands back and sit up, then straighten your bent leg.',
  ],
  feel: 'Feel it behind your {{side}} thigh and knee.',
  breath: 'Breathe in to lift your chest, and out to fold.',
  slip: 'You hunch to grab your foot. Your shin is far enough, with your back long.',
  easier: 'Sit on a cushion with both knees soft, and lean only a little.',
  description:
    'A woman sits on the floor with her {{side}} leg straight and the other folded in, and reaches both hands along her shin.',
  gentler: {
    steps: {
      1: 'Sit on a cushion, legs long and a little apart.',
      2: 'Loosely bend your {{other}} knee, and soften your {{side}}.',
      3: 'Hands on your {{side}} thigh, tip forwards a little.',
      4: 'Hold here, with your head up, looking ahead.',
      5: 'Sit up slowly, and slide your bent leg out long.',
    },
    breath: 'Breathe in to lift your chest, and out to soften.',
    slip: 'Your hands creep towards your foot. Leave them above the knee, with your back long.',
    description:
      'A woman sits on a cushion with her {{side}} leg long and the other a little bent, and tips slightly forwards with her hands on her thigh.',
  },
  cautions: {
    pregnant: 'Stop before your belly meets your thigh.',
    knees: 'Keep your bent knee loose and pointing up.',
    dizziness: 'Keep your head up, and sit up slowly.',
  },
};
