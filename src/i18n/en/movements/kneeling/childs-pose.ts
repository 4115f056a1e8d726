import type { MovementText } from '../../../../types/movement';

export const childsPose: MovementText = {
  name: 'Child’s pose',
  steps: [
    'Start on all fours, with your big toes touching.',
    'Sink your hips back onto your heels.',
    'Slide your hands forwards and lower your forehead.',
    'Rest here, and let the floor hold you.',
    'Lift your head, walk your hands in and rise onto all fours.',
  ],
  feel: 'Feel your lower back widen and lengthen.',
  breath: 'Breathe into your back ribs, and settle as they empty.',
  slip: 'You strain to get your head down. Bring the floor to you, with a cushion or stacked fists.',
  easier: 'Rest your forearms on a chair seat, and sit back onto a cushion.',
  description:
    'Seen from the side, a woman kneels with her hips on her heels, her forehead down and her arms stretched along the floor.',
  gentler: {
    steps: {
      1: 'Kneel facing a chair, forearms on its seat, a cushion on your calves.',
      2: 'Knees hip-width, ease your hips back onto the cushion.',
      3: 'Keep your chest high, and let your head nod.',
      4: 'Rest here, and let the chair hold you.',
      5: 'Lift your head, press on your forearms and bring your hips up.',
    },
    slip: 'Your chest sinks below your elbows. Kneel closer to the chair, so that you stay high.',
    description:
      'Seen from the side, a woman kneels back onto a cushion, with her forearms on a chair seat and her chest well clear of her thighs.',
  },
  cautions: {
    pregnant: 'Stay high, so your belly has room.',
    pelvic_pain: 'Keep your knees hip-width, and sit back evenly.',
    wrists: 'Rest on your forearms, with your hands soft.',
    shoulders: 'Keep your elbows close, lower than your shoulders.',
  },
};
