import type { MovementText } from '../../../../types/movement';

export const selfHug: MovementText = {
  name: 'Self hug',
  steps: [
    'Open your arms wide at chest height.',
    'Wrap them around you and hold your opposite shoulders.',
    'Dip your chin towards your elbows.',
    'Stay in the hug, and let your face soften.',
    'Lift your chin, and open your arms wide.',
  ],
  feel: 'Feel it across your shoulders and upper back.',
  breath: 'Breathe in until your back swells beneath your fingers.',
  slip: 'Your shoulders hunch into the hug. Let your hands coax them down.',
  easier: 'Hold your lower ribs instead, and keep your head up.',
  description:
    'A woman crosses both arms over her chest, a hand on each opposite shoulder, and dips her chin.',
  gentler: {
    steps: {
      1: 'Plant your feet apart, and open your arms at waist height.',
      2: 'Wrap them around you and hold your lower ribs.',
      3: 'Grow tall, and let your shoulders drop.',
      4: 'Stay in this low hug, looking ahead.',
      5: 'Let go, and open your arms, keeping them low.',
    },
    breath: 'Take easy breaths into your hands.',
    slip: 'You curl forwards into the hug. Keep your chest lifted, and hold more loosely.',
    description:
      'With her back tall and her head up, a woman crosses her arms low and holds the sides of her ribs.',
  },
  cautions: {
    bones: 'Hug lightly, and keep your back long.',
    shoulders: 'Hug low down, around your ribs.',
    balance: 'Keep your eyes open during the hug.',
    dizziness: 'Leave your chin level while you hug.',
  },
};
