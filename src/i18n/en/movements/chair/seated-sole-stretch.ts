import type { MovementText } from '../../../../types/movement';

export const seatedSoleStretch: MovementText = {
  name: 'Seated sole stretch',
  steps: [
    'Sit with your {{side}} ankle on your {{other}} thigh.',
    'Wrap your {{other}} hand around those toes.',
    'Bend them gently back towards your shin.',
    'Keep them there while your arch lengthens.',
    'Release your toes slowly, and take your hand away.',
  ],
  feel: 'Feel it through the arch of your {{side}} foot.',
  breath: 'Breathe slowly, with your shoulders and your grip soft.',
  slip: 'You catch only the tips. Hold all five toes at their base, the big one too.',
  easier: 'Leave the foot on the floor, and lift its heel so that your toes bend.',
  description:
    'A woman sits upright with her {{side}} ankle on her other thigh, and bends the toes back with her {{other}} hand.',
  gentler: {
    steps: {
      1: 'Sit tall, both feet flat and hands on your thighs.',
      2: 'Draw your {{side}} foot back a little.',
      3: 'Lift that heel, so your toes bend.',
      5: 'Lower the heel, and slide your foot forwards again.',
    },
    breath: 'Breathe slowly, with your shoulders and hands soft.',
    slip: 'Your foot rolls onto its little toe. Keep all five toes down, the big one too.',
    description:
      'A woman sits upright with her hands on her thighs and her {{side}} heel lifted, so that its toes bend against the floor.',
  },
  cautions: {
    pregnant: 'Leave your foot down, with no reaching over.',
    bones: 'Sit upright, without bending down to your foot.',
    knees: 'Keep your foot roughly beneath your knee.',
    wrists: 'Your hands can rest for this one.',
  },
};
