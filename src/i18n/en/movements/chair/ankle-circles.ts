import type { MovementText } from '../../../../types/movement';

export const ankleCircles: MovementText = {
  name: 'Ankle circles',
  steps: [
    'Sit and lift your {{side}} foot off the floor.',
    'Draw a slow circle outwards with your big toe.',
    'Now circle inwards, as round as you can.',
  ],
  feel: 'Feel it all around your {{side}} ankle.',
  breath: 'Take about one easy breath to each circle.',
  slip: 'Your whole leg stirs. Keep your shin still, so that only the foot moves.',
  easier: 'Let your heel rest down, and draw smaller circles.',
  description:
    'A seated woman holds her {{side}} foot just off the floor and circles it at the ankle, one way and then the other.',
  gentler: {
    steps: {
      1: 'Sit with your {{side}} heel resting out in front.',
      2: 'Heel down, draw a small circle outwards with your toes.',
      3: 'Now a small circle inwards, just as slowly.',
    },
    description:
      'A seated woman rests her {{side}} heel on the floor and draws small circles with her toes, one way and then the other.',
  },
  bed: {
    steps: { 1: 'Lie back, knees bent, and raise your {{side}} foot.' },
    description:
      'A woman lies on her back in bed with her knees bent and her {{side}} foot raised, and circles it at the ankle.',
    gentler: {
      steps: { 1: 'Lie back, with your {{side}} leg resting out long.' },
      description:
        'A woman lies on her back with her {{side}} heel resting on the bed, and draws small circles with her toes.',
    },
  },
};
