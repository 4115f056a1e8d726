import type { MovementText } from '../../../../types/movement';

export const overheadElbowStretch: MovementText = {
  name: 'Overhead elbow stretch',
  steps: [
    'Raise your {{side}} arm straight up beside your ear.',
    'Bend the elbow, dropping your hand behind your neck.',
    'Take hold of that elbow with your {{other}} hand.',
    'Hold here, elbow pointing at the ceiling.',
    'Release your elbow, and slowly unfold the arm.',
  ],
  feel: 'Feel it behind your {{side}} upper arm.',
  breath: 'As you breathe out, let your fingers slide lower.',
  slip: 'Your arm pushes your head forwards. Look straight ahead, even if the elbow comes down a little.',
  easier:
    'Put your {{side}} hand on your {{side}} shoulder, and lift the elbow from the front.',
  description:
    'A woman points her bent {{side}} elbow upwards with that hand behind her neck. Her {{other}} hand reaches over her head to hold the elbow.',
  gentler: {
    steps: {
      1: 'Hold your {{side}} arm low in front, palm up.',
      2: 'Bend the elbow, and touch your {{side}} shoulder.',
      3: 'With your {{other}} hand, lift that elbow chest high.',
      4: 'Hold here, with the elbow pointing forwards.',
      5: 'Lower the elbow, and let your arm unfold.',
    },
    breath: 'As you breathe out, let your hand carry the elbow.',
    slip: 'Your back arches to lift the elbow. Keep your ribs down, and stop lower.',
    description:
      'A woman rests her {{side}} fingers on her {{side}} shoulder, while her {{other}} hand lifts that elbow in front of her chest.',
  },
};
