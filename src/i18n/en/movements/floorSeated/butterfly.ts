import type { MovementText } from '../../../../types/movement';

export const butterfly: MovementText = {
  name: 'Butterfly',
  steps: [
    'Sit on the floor, feet together and well forwards, holding your shins.',
    'Soles touching, let your knees open a comfortable way.',
    'Lengthen your back and lean in slightly.',
    'Rest here, however high your knees are.',
    'Sit up, and bring your knees together with your hands.',
  ],
  feel: 'Feel it high in your inner thighs.',
  breath: 'Breathe low, and let your knees drift down by themselves.',
  slip: 'You bounce or press your knees. Leave them still, wherever they land.',
  easier: 'Sit tall on a cushion, feet further away, with a pillow under each knee.',
  description:
    'A woman sits on the floor holding her shins, with the soles of her feet together and her knees partway open.',
  gentler: {
    steps: {
      1: 'Sit on a cushion, feet together far ahead, a pillow each side.',
      2: 'Let your knees open a little, onto the pillows.',
      3: 'Hands on your thighs, sit up tall.',
      4: 'Rest here, and let the pillows hold you.',
      5: 'Use your hands to lift your knees back together.',
    },
    breath: 'Breathe low, and let your thighs rest.',
    description:
      'A woman sits tall on a cushion, with her soles together well in front of her and each knee resting on a pillow.',
  },
  cautions: {
    pregnant: 'Sit upright, well short of your full stretch.',
    recent_birth: 'Let the pillows keep the opening small.',
    bones: 'Lift through your back, without leaning in.',
    knees: 'Keep your feet far away, knees loosely bent.',
  },
};
