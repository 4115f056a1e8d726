import type { MovementText } from '../../../../types/movement';

export const heelSlide: MovementText = {
  name: 'Heel slide',
  steps: [
    'Lie on your back, with both knees bent and your arms resting.',
    'Slide your {{side}} heel away.',
    'Point your toes, then pull them up.',
    'Slide the heel back in.',
  ],
  feel: 'Feel your {{side}} hip, knee and ankle loosen.',
  breath: 'Breathe out as your leg lengthens, in as it bends.',
  slip: 'Your back arches as the leg straightens. Keep your hips still, and let your heel stay down.',
  easier: 'Rest your head on a pillow, and slide only halfway.',
  description:
    'Seen from the side, a woman lies on her back, slides her {{side}} heel away until the leg is long, points and flexes the foot, and slides it back.',
  gentler: {
    steps: {
      1: 'Lie on your back, head on a pillow, with both knees bent.',
      2: 'Slide your {{side}} heel halfway.',
    },
    description:
      'Seen from the side, a woman lies with her head on a pillow, slides her {{side}} heel halfway out, points and flexes the foot, and slides it back.',
  },
  cautions: { dizziness: 'Rest your head, without watching your foot.' },
};
