import type { MovementText } from '../../../../types/movement';

export const legSwings: MovementText = {
  name: 'Supported leg swings',
  steps: [
    'Stand side-on, your {{other}} hand holding {{support}}.',
    'Swing your {{side}} leg forwards.',
    'Then behind you.',
    'And down.',
  ],
  feel: 'Feel your {{side}} hip swing freely.',
  breath: 'Let your breath swing as easily as your leg.',
  slip: 'Your body rocks to send the leg higher. Stay tall, and keep the swing low.',
  easier: 'Hold a worktop, and let your toes brush the floor the whole way.',
  description:
    'Seen from the side, a woman holds a chair with one hand and swings her {{side}} leg forwards and backwards.',
  gentler: {
    steps: {
      2: 'Brush your {{side}} toes forwards.',
      3: 'Now slightly back.',
      4: 'And in.',
    },
    feel: 'Feel your {{side}} hip move easily.',
    breath: 'Keep your breath as smooth as your foot.',
    slip: 'You watch your foot. Look ahead, and keep your toes touching the floor.',
    description:
      'Seen from the side, a woman holds a {{prop}} and brushes her {{side}} toes a short way forwards and back along the floor.',
  },
  cautions: {
    bones: 'Hold on, and keep your back quite still.',
    hip_replacement: 'Move in a short, straight line, toes forwards.',
    dizziness: 'Watch one spot ahead, rather than your foot.',
  },
};
