import type { MovementText } from '../../../../types/movement';

export const wallPushUp: MovementText = {
  name: 'Wall push-up',
  steps: [
    'Face the wall at arm’s length, palms on it at shoulder height.',
    'Bend your elbows, bringing your chest close.',
    'Push the wall away again.',
  ],
  feel: 'Feel your chest and arms working.',
  breath: 'Breathe out as you push away.',
  slip: 'Your hips sag towards the wall. Move in one straight line from head to heels.',
  easier: 'Stand closer, on loose fists at chest height, and bend your elbows less.',
  description:
    'Seen from the side, a woman leans towards a wall on both palms, bending her elbows with her body straight, then pushes back.',
  gentler: {
    steps: {
      1: 'Stand close to the wall, loose fists on it at chest height.',
      2: 'Bend your elbows slightly, keeping them low.',
      3: 'Press gently back to upright.',
    },
    description:
      'Seen from the side, a woman stands close to a wall with her fists on it at chest height, and bends her elbows a little.',
  },
  cautions: {
    wrists: 'Push through loose fists, with your wrists straight.',
    shoulders: 'Keep your hands and elbows below your shoulders.',
  },
};
