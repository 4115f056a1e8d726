import type { MovementText } from '../../../../types/movement';

export const armCircles: MovementText = {
  name: 'Arm circles',
  steps: [
    'Stand with your arms straight out to the sides, at shoulder height.',
    'Draw slow circles forwards, about the size of dinner plates.',
    'Now circle backwards, just as smoothly.',
  ],
  feel: 'Feel your shoulders warming up.',
  breath: 'Keep your breath slow, whatever your arms are doing.',
  slip: 'Your shoulders climb towards your ears. Reach out to the walls, and let your neck stay long.',
  easier: 'Stand with a worktop behind you, and draw small circles with your arms low.',
  description:
    'A woman stands with both arms straight out to the sides and draws small circles with her hands.',
  gentler: {
    steps: {
      1: 'Stand with your back against {{support}}, feet apart, arms low and wide.',
      2: 'Looking ahead, draw small circles forwards, about the size of saucers.',
    },
    slip: 'Your body sways with your arms. Keep touching the {{prop}}, and make the circles smaller.',
    description:
      'A woman stands with her back against a {{prop}} and her arms low and wide, drawing small circles with her hands.',
  },
  cautions: {
    balance: 'Stay against the {{prop}} while your arms circle.',
    dizziness: 'Keep your head still, without watching your hands.',
  },
};
