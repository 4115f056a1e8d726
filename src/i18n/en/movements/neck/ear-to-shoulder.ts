import type { MovementText } from '../../../../types/movement';

export const earToShoulder: MovementText = {
  name: 'Ear to shoulder',
  steps: [
    'Grow tall and let both arms hang.',
    'Tip your {{other}} ear towards your {{other}} shoulder.',
    'Reach your {{side}} fingertips down and a little out.',
    'Hold here, and let your jaw go soft.',
    'Relax your arm, and float your head upright.',
  ],
  feel: 'Feel it down the {{side}} side of your neck.',
  breath: 'With each breath out, let your {{side}} shoulder sink.',
  slip: 'Your {{other}} shoulder creeps up to meet your ear. Leave it low, and move only your head.',
  easier: 'Tip halfway with your eyes open, and let your {{side}} arm simply hang.',
  description:
    'A woman faces forwards with her head tipped towards her {{other}} shoulder, while her {{side}} arm reaches down and slightly out.',
  gentler: {
    steps: {
      1: 'Feet apart, look ahead and let both arms hang.',
      2: 'Slowly tip your {{other}} ear halfway to that shoulder.',
      3: 'Let your {{side}} shoulder settle down.',
      4: 'Stay here, with your eyes open.',
      5: 'Bring your head slowly back to the middle.',
    },
    description:
      'A woman looks ahead with her arms hanging, and tips her head a little way towards her {{other}} shoulder.',
  },
  cautions: {
    balance: 'Keep both feet planted as your head tips.',
    dizziness: 'Tip slowly, with your eyes on one spot.',
  },
};
