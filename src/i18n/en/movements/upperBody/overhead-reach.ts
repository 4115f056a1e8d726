import type { MovementText } from '../../../../types/movement';

export const overheadReach: MovementText = {
  name: 'Overhead reach',
  steps: [
    'Lace your fingers together in front of your waist.',
    'Lift your arms overhead, palms turning to the ceiling.',
    'Keep reaching, long through both sides.',
    'Turn your palms in, and lower your arms slowly.',
  ],
  feel: 'Feel it from your waist to your wrists.',
  breath: 'Grow a little taller with every breath in.',
  slip: 'Your ribs jut forwards. Let them settle, and keep your hands where you can just see them.',
  easier: 'Leave your fingers unlaced, and reach up in a wide V.',
  description:
    'A woman stretches both arms straight above her head, with her fingers laced and her palms facing up.',
  gentler: {
    steps: {
      1: 'Set your feet apart, with your arms down and your eyes ahead.',
      2: 'Slowly raise your arms into a wide, soft V.',
      3: 'Stay long here, still looking straight ahead.',
      4: 'Float both arms down to your sides.',
    },
    description:
      'A woman looks straight ahead and reaches both arms up in a wide V, with her elbows soft and her wrists straight.',
  },
  cautions: {
    wrists: 'Reach with open hands and straight wrists.',
    balance: 'Keep your heels down as you reach.',
    dizziness: 'Look ahead, rather than up at your hands.',
  },
};
