import type { MovementText } from '../../../../types/movement';

export const wristStretch: MovementText = {
  name: 'Wrist stretch',
  steps: [
    'Reach your {{side}} arm out in front, palm down.',
    'Fingers up. Ease them back with your {{other}} hand.',
    'Stay, with your elbow long and your shoulder low.',
    'Now fingers down. Lightly press the back of that hand.',
    'Stay again, and let your fingers hang loose.',
    'Let go, and level your hand.',
  ],
  feel: 'Feel it along your {{side}} wrist and forearm.',
  breath: 'Take two slow breaths in each direction.',
  slip: 'You bend only your fingertips back. Hold across the whole hand, and keep the pressure light.',
  easier: 'Bend your elbow, and tip the hand up and down without pressing on it.',
  description:
    'A woman holds her {{side}} arm straight out in front. Her {{other}} hand eases its fingers up and back, and then down.',
  gentler: {
    steps: {
      1: 'Elbow bent, hold your {{side}} hand out, palm down.',
      2: 'Tip your fingers up, as far as is easy.',
      3: 'Stay, with no help from your other hand.',
      4: 'Now let the hand sink, until your fingers slope down.',
      6: 'Bring your hand level again.',
    },
    slip: 'You strain for the last little bit. Stop at a mild pull, and ease off if anything tingles.',
    description:
      'With her elbow bent at her waist, a woman tips her {{side}} hand gently up and then down, without touching it.',
  },
  cautions: {
    wrists: 'No pressing, and stop for tingling or numbness.',
    shoulders: 'Your elbow stays down by your side.',
  },
};
