import type { MovementText } from '../../../../types/movement';

export const wallAngel: MovementText = {
  name: 'Wall angel',
  steps: [
    'Stand with your back and arms against the wall, elbows bent, hands up.',
    'Slide your arms up into a V.',
    'Draw your elbows back down.',
  ],
  feel: 'Feel it in your shoulders and shoulder blades.',
  breath: 'Breathe in to slide up, and out to come down.',
  slip: 'Your back peels away as your arms rise. Keep your ribs on the wall, and stop lower.',
  easier: 'Keep your arms low and just off the wall, and lift them only a little.',
  description:
    'A woman stands with her back to a wall and slides her arms along it, from a W shape up into a V.',
  gentler: {
    steps: {
      1: 'Lean your back on the wall, elbows low, hands hovering in front.',
      2: 'Float your elbows a little way out.',
      3: 'Let them sink to your ribs.',
    },
    breath: 'Breathe in as they float, and out as they sink.',
    description:
      'A woman stands with her back to a wall and her arms in a low W just clear of it, and lifts her elbows a little.',
  },
};
