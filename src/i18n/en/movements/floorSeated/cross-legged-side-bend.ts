import type { MovementText } from '../../../../types/movement';

export const crossLeggedSideBend: MovementText = {
  name: 'Cross-legged side bend',
  steps: [
    'Sit cross-legged on the floor, hands on your knees.',
    'Set your {{other}} hand down beside you.',
    'Sweep your {{side}} arm overhead and bend to the {{other}}.',
    'Hold here, with both hips on the floor.',
    'Press the floor away to come upright, then lower your arm.',
  ],
  feel: 'Feel the {{side}} side of your waist lengthen.',
  breath: 'Breathe up into your top ribs.',
  slip: 'Your {{side}} hip lifts. Come up a little, until it can stay down.',
  easier: 'Sit on a cushion, keep both arms low and lean just a little.',
  description:
    'A woman sits cross-legged with her {{other}} hand on the floor and her {{side}} arm curving over her head.',
  gentler: {
    steps: {
      1: 'Sit cross-legged on a cushion, hands on your knees.',
      2: 'Bring your {{side}} hand to your lower ribs.',
      3: 'Lengthen upwards, then lean a little to the {{other}}.',
      4: 'Hold here, sitting evenly, with your eyes open.',
      5: 'Come slowly upright, and return your hand to your knee.',
    },
    description:
      'A woman sits cross-legged on a cushion with her {{side}} hand on her ribs, and leans a little to the {{other}}.',
  },
  cautions: {
    bones: 'Lean a little, without curling forwards.',
    wrists: 'Keep your hands resting, never leaning on them.',
    shoulders: 'Both arms stay low while you lean.',
    dizziness: 'Tilt slowly, with your gaze straight ahead.',
  },
};
