import type { MovementText } from '../../../../types/movement';

export const restingBreath: MovementText = {
  name: 'Resting breath',
  steps: [
    'Lie on your back, legs long, arms a little out, palms up.',
    'Let a slow breath fill your belly.',
    'Let it all go, and sink into the {{surface}}.',
  ],
  feel: 'Feel your whole body come to rest.',
  breath: 'Wait, and let the next breath arrive by itself.',
  slip: 'Your jaw and forehead keep working. Part your teeth, and let your eyes close.',
  easier: 'Put one pillow under your head and another under your knees.',
  description:
    'A woman lies still on her back, with her legs long and her palms turned up. Her belly rises and falls as she breathes.',
  gentler: {
    steps: {
      1: 'Lie back, with one pillow under your head and another under your knees.',
      2: 'Let an easy, everyday breath come in.',
    },
    slip: 'Your jaw and forehead keep working. Part your teeth, and let your gaze go soft.',
    description:
      'A woman lies still on her back, with pillows under her head and knees. Her belly rises and falls as she breathes.',
  },
  cautions: {
    dizziness: 'Keep your eyes open and your breaths light.',
  },
};
