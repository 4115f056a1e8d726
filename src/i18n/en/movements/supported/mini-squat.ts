import type { MovementText } from '../../../../types/movement';

export const miniSquat: MovementText = {
  name: 'Mini squat',
  steps: [
    'Face {{support}} and hold it, feet shoulder-width apart.',
    'Bend your knees and sit back slightly.',
    'Push the floor away to stand.',
  ],
  feel: 'Feel your thighs and bottom working.',
  breath: 'Breathe out on the way up.',
  slip: 'Your knees knock inwards. Keep each one in line with its middle toes.',
  easier: 'Hold a worktop, and dip only a few centimetres.',
  description:
    'Seen from the side, a woman holds a chair back with both hands and bends her knees into a shallow squat, heels down.',
  gentler: {
    steps: {
      1: 'Face {{support}} and hold it, with your feet hip-width apart.',
      2: 'Looking ahead, dip a few centimetres.',
    },
    description:
      'Seen from the side, a woman holds a {{prop}} with both hands and bends her knees a very little, heels down.',
  },
  cautions: {
    pelvic_pain: 'Dip evenly, with your knees hip-width apart.',
    knees: 'Keep the dip shallow and your hips back.',
    balance: 'Hold on all the way down and up.',
    dizziness: 'Keep your head up, and rise smoothly.',
  },
};
