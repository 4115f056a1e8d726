import type { MovementText } from '../../../../types/movement';

export const heelRaises: MovementText = {
  name: 'Heel raises',
  steps: [
    'Stand holding {{support}}, feet under your hips.',
    'Rise onto the balls of your feet.',
    'Lower your heels without a sound.',
  ],
  feel: 'Feel your calves and arches working.',
  breath: 'Breathe out going up, and in coming down.',
  slip: 'Your ankles roll outwards at the top. Press down through your big toes.',
  easier: 'Hold on firmly, and lift your heels just a little.',
  description:
    'Seen from the side, a woman holds a {{prop}} and rises straight up onto the balls of both feet.',
  gentler: {
    steps: { 2: 'Looking ahead, lift your heels a little.' },
    description:
      'Seen from the side, a woman holds a {{prop}} with both hands and lifts her heels just clear of the floor.',
  },
  cautions: {
    balance: 'Hold the {{prop}} firmly before your heels lift.',
    dizziness: 'Rest your eyes on one spot ahead.',
  },
  desk: {
    steps: {
      1: 'Move your chair aside and stand holding your desk, feet under your hips.',
    },
  },
};
