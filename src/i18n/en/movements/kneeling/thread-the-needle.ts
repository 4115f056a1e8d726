import type { MovementText } from '../../../../types/movement';

export const threadTheNeedle: MovementText = {
  name: 'Thread the needle',
  steps: [
    'Begin on hands and knees, with your back level.',
    'Slide your {{side}} arm under your {{other}}, palm up.',
    'Lower that shoulder and ear to the floor.',
    'Rest here, with your hips above your knees.',
    'Press into your {{other}} hand, slide the arm out and rise slowly to all fours.',
  ],
  feel: 'Feel it around your {{side}} shoulder blade.',
  breath: 'As you breathe out, let your arm slide further through.',
  slip: 'You lean on your head. Press into your {{other}} hand, so that your neck stays light.',
  easier: 'Kneel on a cushion, thread only partway and rest on your forearm.',
  description:
    'A woman kneels with her hips high and her {{side}} shoulder on the floor, that arm threaded beneath her chest and out the other side.',
  gentler: {
    steps: {
      1: 'Come onto all fours, knees hip-width apart on a cushion.',
      2: 'Slide your {{side}} hand just behind your {{other}} wrist.',
      3: 'Lower onto that forearm, keeping your head up.',
    },
    breath: 'Breathe into that shoulder blade, without sliding further.',
    slip: 'Your hips drift to one side. Keep them level, and turn only your shoulders.',
    description:
      'A woman kneels on a cushion with her hips level and rests on her {{side}} forearm, which lies a short way across beneath her chest.',
  },
  cautions: {
    pregnant: 'Thread partway, turning only your shoulders.',
    pelvic_pain: 'Kneel evenly, and keep your hips from shifting.',
    knees: 'Keep the cushion under both of your knees.',
  },
};
