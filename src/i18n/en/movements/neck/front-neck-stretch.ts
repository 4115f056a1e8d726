import type { MovementText } from '../../../../types/movement';

export const frontNeckStretch: MovementText = {
  name: 'Front of neck stretch',
  steps: [
    'Stack both hands just below your {{side}} collarbone.',
    'Lift your chin up and away to the {{other}}.',
    'Hold here, eyes open and lips lightly closed.',
    'Lower your chin slowly, and face the front.',
  ],
  feel: 'Feel it from your {{side}} jaw to your collarbone.',
  breath: 'Breathe through your nose, lifting your chest into your hands.',
  slip: 'Your head drops backwards. Think of reaching your chin up, with the back of your neck still long.',
  easier: 'Lift your chin only just above level.',
  description:
    'A woman rests both hands below her {{side}} collarbone and lifts her chin up and towards the {{other}}.',
  gentler: {
    steps: {
      1: 'Feet apart, stack your hands below your {{side}} collarbone.',
      2: 'Turn slightly {{other}}, lifting your chin just above level.',
      3: 'Stay tall here, with your eyes open.',
    },
    description:
      'A woman rests both hands below her {{side}} collarbone and turns a little to the {{other}}, her chin barely lifted.',
  },
  cautions: {
    bones: 'Keep your neck long, without tipping back.',
    balance: 'Rest your gaze on something near eye level.',
  },
};
