import type { MovementText } from '../../../../types/movement';

export const pelvicFloorLift: MovementText = {
  name: 'Pelvic floor lift',
  steps: [
    'Sit tall, feet hip-width apart, with one hand low on your belly.',
    'Lift, as if stopping wind and wee.',
    'Let go completely, and feel everything soften.',
  ],
  feel: 'Feel a lift inside, then a full release.',
  breath: 'Breathe out to lift, then let go fully.',
  slip: 'Your bottom and thighs clench, or your breath stops. Keep them soft, as nothing moves on the outside.',
  easier: 'Lean on the backrest, and lift half as strongly.',
  description:
    'A woman sits tall and still on a chair, with one hand low on her belly. An arrow shows a lift inside her hips, then a release.',
  gentler: {
    steps: {
      1: 'Lean on the backrest, knees hip-width, one hand low on your belly.',
      2: 'Lift lightly, as if stopping wind.',
    },
    description:
      'A woman rests against the back of a chair, with one hand low on her belly. An arrow shows a light lift inside her hips, then a release.',
  },
  cautions: { pelvic_pain: 'Sit evenly, lift lightly and let go fully.' },
  desk: {
    steps: { 2: 'Draw up gently, deep inside.' },
    gentler: { steps: { 2: 'Draw up inside, half as strongly.' } },
  },
};
