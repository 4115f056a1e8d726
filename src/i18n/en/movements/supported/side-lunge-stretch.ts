import type { MovementText } from '../../../../types/movement';

export const sideLungeStretch: MovementText = {
  name: 'Side lunge stretch',
  steps: [
    'Hold {{support}} with both hands, feet wide apart.',
    'Bend your {{other}} knee and shift your hips that way.',
    'Hold here, with your {{side}} leg long and straight.',
    'Press through your bent leg, back to the middle.',
  ],
  feel: 'Feel it along your {{side}} inner thigh.',
  breath: 'Let your breath settle, and your inner thigh with it.',
  slip: 'Your bent knee falls inwards. Sit back a little, and point it over your toes.',
  easier: 'Hold a worktop, bring your feet closer together and stay higher.',
  description:
    'A woman holds a chair back with her feet wide apart. Her {{other}} knee is bent and her {{side}} leg stretches straight out to the side.',
  gentler: {
    steps: {
      1: 'Hold {{support}}, feet a little beyond hip-width, toes forwards.',
      2: 'Soften your {{other}} knee, and shift a little that way.',
      3: 'Stay high here, looking ahead, both feet flat.',
    },
    description:
      'A woman holds a {{prop}} with her feet a little apart. Her {{other}} knee is slightly bent and her {{side}} leg is straight.',
  },
  cautions: {
    pregnant: 'Stop well short of your widest stance.',
    recent_birth: 'Keep your stance modest and the stretch mild.',
    knees: 'Bend a little, knee over your toes.',
    hip_replacement: 'Stay high, with both feet pointing ahead.',
    balance: 'Keep hold with both hands as you shift.',
    dizziness: 'Shift slowly, looking at something still.',
  },
};
