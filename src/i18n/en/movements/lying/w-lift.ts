import type { MovementText } from '../../../../types/movement';

export const wLift: MovementText = {
  name: 'Lying W lift',
  steps: [
    'Lie face down, elbows bent, so that your arms make a W.',
    'Float your arms and forehead off the {{surface}}.',
    'Lay them gently back down.',
  ],
  feel: 'Feel your shoulder blades draw together and down.',
  breath: 'Breathe out to float up, and in to rest.',
  slip: 'You crane your neck to look ahead. Keep your nose pointing at the {{surface}}.',
  easier: 'Leave your forehead on a folded towel, and lift only your arms.',
  description:
    'A woman lies face down with her arms bent in a W shape, and lifts her arms and head a little way off the {{surface}}.',
  gentler: {
    steps: {
      1: 'Lie face down, forehead on a folded towel, arms in a W.',
      2: 'Leave your head down, and float your arms.',
    },
    slip: 'Your shoulders hunch towards your ears. Slide your elbows towards your waist as you lift.',
    description:
      'A woman lies face down with her forehead on a folded towel, and lifts only her arms, bent in a W shape.',
  },
  cautions: {
    recent_birth: 'Lift only your arms, and keep breathing.',
    dizziness: 'Leave your head resting the whole time.',
  },
};
