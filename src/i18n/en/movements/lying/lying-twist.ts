import type { MovementText } from '../../../../types/movement';

export const lyingTwist: MovementText = {
  name: 'Lying twist',
  steps: [
    'Lie on your back, knees bent together and arms spread wide.',
    'Lower both knees over to the {{other}}.',
    'Roll your head to look {{side}}.',
    'Rest here, and let your legs go.',
    'Face the ceiling, then bring your knees back up, one at a time.',
  ],
  feel: 'Feel it from your {{side}} hip to your chest.',
  breath: 'Breathe into your waist, and let it out slowly.',
  slip: 'Your {{side}} shoulder peels off the {{surface}}. Raise your knees until it can stay down.',
  easier:
    'Keep your arms low and your head still, and tip your knees a little way onto a pillow.',
  description:
    'A woman lies on her back with her arms wide, both bent knees lowered to the {{other}} and her head turned to the {{side}}.',
  gentler: {
    steps: {
      1: 'Lie back, head on a pillow, another beside each bent knee.',
      2: 'Tip both knees slightly {{other}}, onto that pillow.',
      3: 'Arms low, eyes open, face the ceiling.',
      4: 'Rest here, with your knees together and supported.',
      5: 'Breathe out, and bring your knees slowly back to the middle.',
    },
    feel: 'Feel a mild stretch along your {{side}} side.',
    slip: 'Your knees drop a long way. Fold the pillow, or draw it closer, so that it meets them early.',
    description:
      'A woman lies facing the ceiling with her head on a pillow and her arms low, her bent knees tipped a little to the {{other}} onto another pillow.',
  },
  cautions: {
    recent_birth: 'Keep your feet down as your knees move.',
    pelvic_pain: 'Move both knees together, only a little way.',
    bones: 'Let the pillow stop the turn early.',
    shoulders: 'Rest your arms low, close to your sides.',
    dizziness: 'Leave your head still, facing the ceiling.',
  },
};
