import type { MovementText } from '../../../../types/movement';

export const heelToeRock: MovementText = {
  name: 'Heel to toe rock',
  steps: [
    'Stand with both hands on {{support}}, feet flat.',
    'Rock forwards, lifting your heels.',
    'Rock back and lift your toes.',
    'Settle onto flat feet.',
  ],
  feel: 'Feel it roll through your soles and shins.',
  breath: 'Breathe in rocking forwards, and out rocking back.',
  slip: 'Your bottom pokes out as your toes lift. Stay tall, and let your ankles do the rocking.',
  easier: 'Hold on firmly, and barely lift your heels and toes.',
  description:
    'Holding a {{prop}}, a standing woman rocks from the balls of her feet back onto her heels, with her toes lifted.',
  gentler: {
    steps: {
      1: 'Stand tall, both hands on {{support}}, feet apart, eyes ahead.',
      2: 'Barely lift your heels.',
      3: 'Heels down, then barely lift your toes.',
    },
    description:
      'Holding a {{prop}} with both hands, a woman stands tall and lifts her heels a little, and then her toes.',
  },
  cautions: {
    bones: 'Let your heels land softly each time.',
    balance: 'Keep a firm hold, without leaning back.',
    dizziness: 'Rock slowly, with your gaze on something still.',
  },
  desk: { steps: { 1: 'Roll your chair away. Stand with both hands on your desk.' } },
};
