import type { MovementText } from '../../../../types/movement';

export const hipCircles: MovementText = {
  name: 'Hip circles',
  steps: [
    'Stand with your hands on your hips, feet a little apart.',
    'Circle your hips to the left, slow and round.',
    'Then stir them round the other way.',
  ],
  feel: 'Feel your hips and lower back loosen.',
  breath: 'Let one slow breath carry you all the way round.',
  slip: 'Your shoulders swing round too. Keep your head above your feet, and move from the waist down.',
  easier: 'Hold a worktop, and make the circles small.',
  description:
    'A woman stands with her hands on her hips and moves her hips in a level circle, while her head stays nearly still.',
  gentler: {
    steps: {
      1: 'Hold {{support}} with both hands, feet hip-width apart and toes forwards.',
      2: 'Looking ahead, draw a small, slow circle left with your hips.',
      3: 'Now the other way, just as small.',
    },
    description:
      'A woman stands holding a {{prop}} with both hands, and moves her hips in a small level circle.',
  },
  cautions: {
    pelvic_pain: 'Circle small, pressing evenly through both feet.',
    hip_replacement: 'Keep the circles small and your toes forwards.',
    balance: 'Hold on with both hands as you circle.',
    dizziness: 'Keep your head still while your hips circle.',
  },
};
