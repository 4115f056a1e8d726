import type { MovementText } from '../../../../types/movement';

export const sweepingBreath: MovementText = {
  name: 'Sweeping breath',
  steps: [
    'Start with your arms down and your palms turned forwards.',
    'Breathe in, sweeping your arms out and up.',
    'Breathe out, and float them all the way down.',
  ],
  feel: 'Feel your whole chest lift and settle.',
  breath: 'Let your arms arrive just as each breath ends.',
  slip: 'Your arms hurry down ahead of your breath. Lower them as if through water.',
  easier: 'Sweep up only to chest height, with an everyday breath.',
  description:
    'A woman sweeps both arms out to the sides and overhead in a wide circle, then slowly lowers them.',
  gentler: {
    steps: {
      1: 'Feet apart and eyes ahead, let your arms hang, palms forwards.',
      2: 'Breathe in, floating your arms out to chest height.',
    },
    breath: 'Take everyday breaths, and let your arms follow them.',
    description:
      'A woman looks ahead and floats both arms out to the sides, stopping below her shoulders, then lowers them.',
  },
  cautions: {
    shoulders: 'Stop the sweep below your shoulders.',
    balance: 'Stay planted, and let only your arms move.',
    dizziness: 'Take easy breaths, with your head still.',
  },
};
