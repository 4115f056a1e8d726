import type { MovementText } from '../../../../types/movement';

export const seatedFigureFour: MovementText = {
  name: 'Seated figure four',
  steps: [
    'Sit towards the chair’s front, feet below your knees.',
    'Lay your {{side}} ankle across your {{other}} thigh.',
    'Hands resting lightly, tip forwards from your hips.',
    'Hold here, letting that knee find its own level.',
    'Sit up first, then lift your foot down to the floor.',
  ],
  feel: 'Feel it deep in your {{side}} hip.',
  breath: 'Breathe low and slow, and let the hip unclench.',
  slip: 'You push the top knee down. Leave it be, and keep your toes drawn back.',
  easier: 'Stretch your legs out, cross at the ankles and stay tall.',
  description:
    'A woman on a chair rests her {{side}} ankle on her other thigh, knee out to the side, and leans forwards with a straight back.',
  gentler: {
    steps: {
      1: 'Sit forwards, holding the seat, with both legs stretched out.',
      2: 'Rest your {{side}} ankle just above your {{other}} ankle.',
      3: 'Sit tall, and let your {{side}} knee ease outwards.',
      4: 'Stay here, upright, with that knee loose.',
      5: 'Bring the knee in, and uncross your ankles.',
    },
    slip: 'You slump to get more stretch. Sit taller instead, and leave the knee alone.',
    description:
      'A woman sits tall on a chair with her legs out in front, her {{side}} ankle resting on her other shin and that knee turned a little out.',
  },
  cautions: {
    pregnant: 'Cross low, leaving your belly plenty of room.',
    bones: 'Sit tall here, rather than folding forwards.',
    knees: 'Keep the bend slight, and never press down.',
  },
};
