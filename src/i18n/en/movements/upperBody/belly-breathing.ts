import type { MovementText } from '../../../../types/movement';

export const bellyBreathing: MovementText = {
  name: 'Belly breathing',
  steps: [
    'Rest one hand on your chest and the other on your belly.',
    'Breathe in, and let your belly swell.',
    'Breathe out slowly, and feel it sink back.',
  ],
  feel: 'Feel your lower hand rise and fall.',
  breath: 'Breathe in for a count of four, out for six.',
  slip: 'Your chest does all the moving. Take in less air, and let your top hand stay quiet.',
  easier: 'Rest both hands low, and take smaller breaths at your own pace.',
  description:
    'A woman rests one hand on her chest and one on her belly. The lower hand moves out and in as she breathes.',
  gentler: {
    steps: {
      1: 'Rest both hands on your belly, with your eyes open.',
      2: 'Take a small, easy breath in.',
      3: 'Let it go, and breathe again whenever you like.',
    },
    feel: 'Feel your hands rise and fall a little.',
    breath: 'Follow your own pace, with no need to count.',
    slip: 'You try to fill right up. An everyday breath is enough.',
    description:
      'With her eyes open, a woman rests both hands on her belly. They move a little as she breathes.',
  },
  cautions: { dizziness: 'Keep your breaths ordinary, and never hold them.' },
};
