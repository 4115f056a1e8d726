import type { MovementText } from '../../../../types/movement';

export const pointAndFlex: MovementText = {
  name: 'Point and flex',
  steps: [
    'Sit and hold your {{side}} leg out, toes up.',
    'Point your toes away.',
    'Pull them back up.',
  ],
  feel: 'Feel your {{side}} shin, then your calf.',
  breath: 'Breathe at your own pace, slower than your foot.',
  slip: 'Your toes curl tight and cramp. Point from the ankle, and leave them long.',
  easier: 'Let your heel rest down, and move the foot less.',
  description:
    'A seated woman holds her {{side}} leg out in front and tips the foot away from her, then back towards her shin.',
  gentler: {
    steps: {
      1: 'Sit and rest your {{side}} heel ahead, toes up.',
      2: 'Point them halfway down.',
      3: 'Ease them up again.',
    },
    description:
      'A seated woman rests her {{side}} heel on the floor in front, and tips the foot a little away from her and back.',
  },
  bed: {
    steps: { 1: 'Lie back, knees bent, and lift your {{side}} shin.' },
    description:
      'A woman lies on her back in bed with her {{side}} shin lifted, and tips the foot away from her, then back towards her shin.',
    gentler: {
      steps: { 1: 'Lie back, your {{side}} leg long and toes up.' },
      description:
        'A woman lies on her back with her {{side}} leg resting on the bed, and tips the foot a little away from her and back.',
    },
  },
};
