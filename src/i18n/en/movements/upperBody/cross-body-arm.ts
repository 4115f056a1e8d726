import type { MovementText } from '../../../../types/movement';

export const crossBodyArm: MovementText = {
  name: 'Arm across the chest',
  steps: [
    'Reach your {{side}} arm out at shoulder height.',
    'Sweep it across your chest, keeping it long.',
    'Draw it closer with your {{other}} hand, above the elbow.',
    'Stay here, with your {{side}} shoulder low.',
    'Let go, and open the arm out again.',
  ],
  feel: 'Feel it behind your {{side}} shoulder.',
  breath: 'Let each breath out bring your arm a touch closer.',
  slip: 'Your body turns along with your arm. Keep your chest facing the front.',
  easier: 'Take your arm across lower down, at the level of your ribs.',
  description:
    'A woman holds her straight {{side}} arm across her chest, with her {{other}} hand on its upper part.',
  gentler: {
    steps: {
      1: 'Reach your {{side}} arm forwards, at waist height.',
      2: 'Take it across your lower ribs, elbow soft.',
      3: 'Cradle that elbow in your {{other}} hand, without pulling.',
      5: 'Release the elbow, and bring your arm back round.',
    },
    breath: 'Let each breath out soften that shoulder.',
    description:
      'A woman holds her {{side}} arm low across her ribs, with its elbow resting in her {{other}} hand.',
  },
  cautions: { shoulders: 'Keep the arm low, short of any pinch.' },
};
