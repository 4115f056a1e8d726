import type { MovementText } from '../../../../types/movement';

export const seatedPelvicRock: MovementText = {
  name: 'Seated pelvic rock',
  steps: [
    'Sit clear of the backrest, hands on your hips.',
    'Roll your hips forwards, hollowing your back.',
    'Roll them back, tucking your tailbone under.',
    'Find the middle.',
  ],
  feel: 'Feel a small rocking low in your back.',
  breath: 'Breathe in to roll forwards, and out to roll back.',
  slip: 'Your whole body sways. Keep your shoulders still, as if tipping a bowl of water held in your hips.',
  easier: 'Make the rocking tiny, and come back only as far as upright.',
  description:
    'Seen from the side, a seated woman with her hands on her hips tips them forwards and backwards, while her head stays level.',
  gentler: {
    steps: {
      2: 'Tip your hips a little way forwards.',
      3: 'Roll back only as far as upright.',
      4: 'Rest there, tall.',
    },
    description:
      'Seen from the side, a seated woman with her hands on her hips tips them a little forwards and returns to upright.',
  },
  cautions: {
    bones: 'Stay tall, without slumping as you roll back.',
    hip_replacement: 'Keep the rock small and your chest upright.',
  },
  desk: { steps: { 1: 'Sit fully on your seat, feet planted and hands on your hips.' } },
};
