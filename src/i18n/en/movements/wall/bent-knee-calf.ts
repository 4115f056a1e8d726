import type { MovementText } from '../../../../types/movement';

export const bentKneeCalf: MovementText = {
  name: 'Bent-knee calf stretch',
  steps: [
    'Stand close to the wall, facing it, with both palms on it.',
    'Slide your {{side}} foot half a step back.',
    'Bend both knees, as if starting to sit.',
    'Stay low, with both heels on the floor.',
    'Straighten both knees, and slide your feet level.',
  ],
  feel: 'Feel it just above your {{side}} heel.',
  breath: 'Breathe steadily, sinking a fraction as the air leaves.',
  slip: 'Your back heel peels up. Bring that foot closer, and sink straight down.',
  easier: 'Rest on your forearms, and bend your knees only a little.',
  description:
    'Seen from the side, a woman stands upright with her hands on a wall, her {{side}} foot a short step back and both knees bent.',
  gentler: {
    steps: {
      1: 'Stand close to the wall, with both forearms on it.',
      3: 'Bend both knees just a little.',
      4: 'Stay here, with both heels resting down.',
    },
    breath: 'Breathe steadily, with no need to sink further.',
    slip: 'Your knees drift inwards. Keep each one pointing over its toes.',
    description:
      'Seen from the side, a woman stands with her forearms on a wall, her {{side}} foot a short step back and her knees slightly bent.',
  },
  cautions: {
    knees: 'A shallow bend is enough for this stretch.',
    wrists: 'Rest on your forearms instead of your palms.',
  },
};
