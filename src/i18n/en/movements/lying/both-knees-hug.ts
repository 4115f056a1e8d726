import type { MovementText } from '../../../../types/movement';

export const bothKneesHug: MovementText = {
  name: 'Both knees hug',
  steps: [
    'Settle on your back, with your knees up and feet down.',
    'Bring one knee up, and hold it.',
    'Bring the other to join it, and hug both.',
    'Rest here, with your head on the {{surface}}.',
    'Lower one foot to the {{surface}}, and then the other.',
  ],
  feel: 'Feel your lower back spread into the {{surface}}.',
  breath: 'Let your knees drift in and out with your breath.',
  slip: 'Your chin tips up and your neck tightens. Hug less closely, and let your neck lengthen.',
  easier: 'Hold lightly behind your thighs, with your knees hip-width apart.',
  description:
    'Seen from the side, a woman lies on her back and holds both knees close to her chest.',
  gentler: {
    steps: {
      1: 'Settle on your back, head on a pillow, with your knees bent.',
      2: 'Lift one knee, a hand behind that thigh.',
      3: 'Lift the other the same way, knees hip-width apart.',
      4: 'Rest here, hands light and shins hanging loose.',
    },
    slip: 'Your head lifts so that you can reach. Leave it down, and hold nearer your hips.',
    description:
      'Seen from the side, a woman lies with her head on a pillow and her knees above her hips, a hand resting behind each thigh.',
  },
  cautions: {
    recent_birth: 'One leg at a time, up and down.',
    pelvic_pain: 'Move each leg slowly, no wider than hip-width.',
    knees: 'Hold your thighs, and let your shins hang.',
    wrists: 'Hook your hands loosely, with straight wrists.',
    dizziness: 'Keep your head still, with no sideways rocking.',
  },
};
