import type { MovementText } from '../../../../types/movement';

export const shoulderRolls: MovementText = {
  name: 'Shoulder rolls',
  steps: [
    'Let your arms dangle, ready to circle both shoulders.',
    'Shoulders forwards and up.',
    'Roll them back.',
    'Let them slide down.',
  ],
  feel: 'Feel warmth spread around your shoulders.',
  breath: 'Breathe in as they rise, and out as they fall.',
  slip: 'Your elbows take over the circling. Let your arms hang like empty sleeves.',
  easier: 'Draw circles half the size.',
  description:
    'With her arms hanging loose, a woman circles both shoulders forwards, up, back and down.',
  gentler: {
    steps: {
      2: 'Lift them a little.',
      3: 'Ease them slightly back.',
    },
    description:
      'With her arms hanging loose, a woman draws small, slow circles with both shoulders.',
  },
};
