import type { MovementText } from '../../../../types/movement';

export const standingTwist: MovementText = {
  name: 'Easy standing twist',
  steps: [
    'Stand with your feet apart, knees soft and arms loose.',
    'Turn slowly left, letting your arms follow.',
    'Now turn easily to the right.',
    'Face the front.',
  ],
  feel: 'Feel your waist and back loosen.',
  breath: 'Let a little breath out with each turn.',
  slip: 'Your knees twist along with you. Keep them pointing over your toes, and turn from the waist.',
  easier: 'Hold a worktop, and turn only your shoulders, a little each way.',
  description:
    'A woman stands with her feet planted and turns her upper body slowly from side to side, her loose arms following.',
  gentler: {
    steps: {
      1: 'Face {{support}} and hold it lightly, feet hip-width apart.',
      2: 'Turn your shoulders a little way left.',
      3: 'Then a little way to the right.',
    },
    feel: 'Feel your upper back loosen.',
    slip: 'Your hips follow your shoulders. Keep them, and your knees, facing the {{prop}}.',
    description:
      'A woman stands holding a {{prop}} with her hips still, and turns her shoulders a little to each side.',
  },
  cautions: {
    pregnant: 'Turn from your shoulders, belly facing forwards.',
    pelvic_pain: 'Keep your hips still, and stand evenly.',
    knees: 'Keep your knees facing ahead as you turn.',
    balance: 'Keep both hands on the {{prop}} while turning.',
  },
};
