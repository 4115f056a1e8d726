import type { MovementText } from '../../../../types/movement';

export const forwardReach: MovementText = {
  name: 'Forward reach',
  steps: [
    'Link your fingers in front of your chest.',
    'Push your hands forwards until your arms straighten.',
    'Round your upper back and lower your head.',
    'Hold here, as if curled around a big ball.',
    'Uncurl your back, lift your head and draw your hands in.',
  ],
  feel: 'Feel your shoulder blades spread apart.',
  breath: 'Send each breath into your upper back.',
  slip: 'You tip forwards from the hips. Keep your shoulders above them, and sink your chest backwards.',
  easier: 'Reach low with your hands apart, and keep looking ahead.',
  description:
    'Seen from the side, a woman pushes her linked hands forwards at shoulder height, with her upper back rounded and her head bowed.',
  gentler: {
    steps: {
      1: 'Feet apart, hold your hands at your waist, palms facing each other.',
      2: 'Reach forwards at waist height, elbows soft.',
      3: 'Let your shoulder blades slide apart, head up.',
      4: 'Stay here, with your eyes on something ahead.',
      5: 'Draw your hands back in, and let your shoulders settle.',
    },
    description:
      'Seen from the side, a woman looks ahead and reaches both hands forwards at waist height, her shoulder blades spreading.',
  },
  cautions: {
    wrists: 'Keep your fingers unlinked and your hands loose.',
    shoulders: 'Reach low, well beneath your shoulders.',
    balance: 'Reach with your arms, without tipping after them.',
    dizziness: 'Keep your head up and your gaze level.',
  },
};
