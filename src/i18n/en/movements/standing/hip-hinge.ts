import type { MovementText } from '../../../../types/movement';

export const hipHinge: MovementText = {
  name: 'Hip hinge',
  steps: [
    'Stand with soft knees and your arms crossed over your chest.',
    'Hips back, tip forwards with a flat back.',
    'Squeeze your bottom to stand.',
  ],
  feel: 'Feel it in your bottom and behind your thighs.',
  breath: 'Breathe out each time you straighten up.',
  slip: 'Your back rounds into a bow. Keep it long, and imagine nudging a door shut behind you.',
  easier: 'Hold a worktop, and tip half as far.',
  description:
    'Seen from the side, a standing woman with her arms crossed on her chest sends her hips back and tips her straight back forwards.',
  gentler: {
    steps: {
      1: 'Stand a step from {{support}}, holding it, feet hip-width and knees soft.',
      2: 'Keeping your back long, ease your hips back.',
    },
    description:
      'Seen from the side, a woman holds a {{prop}}, sends her hips back and tips her straight back a little way forwards.',
  },
  cautions: {
    pregnant: 'Tip a short way, leaving your belly room.',
    pelvic_pain: 'Send both hips back evenly, feet level.',
    bones: 'Bend at your hips, never at your waist.',
    hip_replacement: 'Tip only a little, with your toes forwards.',
    balance: 'Keep hold of the {{prop}} as you tip.',
  },
};
