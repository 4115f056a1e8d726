import type { MovementText } from '../../../../types/movement';

export const seatedHamstring: MovementText = {
  name: 'Seated hamstring stretch',
  steps: [
    'Sit a little forwards, hands on your {{other}} thigh.',
    'Straighten your {{side}} leg, heel down and toes up.',
    'Tip your chest forwards, keeping your back long.',
    'Stay where you first feel the stretch.',
    'Lift your chest to sit up, then draw your foot in.',
  ],
  feel: 'Feel it along the back of your {{side}} leg.',
  breath: 'Take slow breaths, and wait for the tightness to ease.',
  slip: 'Your head dives towards your knee. Look at the floor beyond your toes.',
  easier: 'Keep a bend in your {{side}} knee, and sit tall instead of leaning.',
  description:
    'Seen from the side, a woman on the edge of a chair leans towards her straight {{side}} leg, its heel on the floor and toes up.',
  gentler: {
    steps: {
      2: 'Slide your {{side}} heel out, leaving the knee soft.',
      3: 'Sit up taller, until the stretch just begins.',
      5: 'Relax your leg, and slide the foot back in.',
    },
    slip: 'You lean in to find more. Stay upright, and straighten the knee a touch instead.',
    description:
      'Seen from the side, a woman sits tall on the edge of a chair, with her {{side}} heel out in front and that knee a little bent.',
  },
  cautions: {
    pregnant: 'Stay upright, so that your belly has space.',
    bones: 'Keep your back straight, without reaching down.',
    hip_replacement: 'Sit tall rather than leaning, toes pointing up.',
  },
};
