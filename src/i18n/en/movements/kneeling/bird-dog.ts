import type { MovementText } from '../../../../types/movement';

export const birdDog: MovementText = {
  name: 'Bird dog',
  steps: [
    'Get onto hands and knees, eyes open and on the floor.',
    'Reach your {{side}} leg back, {{other}} arm forwards.',
    'Bring both down together.',
  ],
  feel: 'Feel your back, belly and {{side}} hip working.',
  breath: 'Breathe out each time you reach.',
  slip: 'One hip tips up with the leg. Reach long and low, as if balancing a cup on your back.',
  easier: 'Keep both hands down, and slide one foot back along the floor.',
  description:
    'Seen from the side, a woman on all fours stretches her {{side}} leg behind her and her {{other}} arm ahead, both level with her back.',
  gentler: {
    steps: {
      1: 'Come onto all fours, eyes open, knees just behind your hips.',
      2: 'Hands down, slide your {{side}} toes straight back.',
      3: 'Slide that knee in again.',
    },
    breath: 'Breathe out to slide away, and in to return.',
    slip: 'Your hips tilt as the leg moves. Slide less far, with your eyes on one spot below.',
    description:
      'Seen from the side, a woman on all fours keeps both hands down and slides her {{side}} toes back along the floor.',
  },
  cautions: {
    pregnant: 'Keep your back level, without letting it sag.',
    recent_birth: 'Slide less far if your belly bulges.',
    pelvic_pain: 'Make the slide short, with both hips level.',
    hip_replacement: 'Never draw your knee in towards your chest.',
    shoulders: 'Leave both hands down, beneath your shoulders.',
    balance: 'Keep your hands and toes touching the floor.',
    dizziness: 'Hold your head still, with your eyes open.',
  },
};
