import type { MovementText } from '../../../../types/movement';

export const lyingHamstring: MovementText = {
  name: 'Lying hamstring stretch',
  steps: [
    'Lie face up, knees bent, with both feet on the {{surface}}.',
    'Lift your {{side}} leg and hold behind the thigh.',
    'Unfold the knee until you feel a mild pull.',
    'Hold here. A bent knee is fine.',
    'Bend the knee, let go and set your foot down.',
  ],
  feel: 'Feel it up the back of your {{side}} thigh.',
  breath: 'Breathe in to soften the knee, and out to lengthen.',
  slip: 'You pull the leg so close that it shakes. Let it move away until it is quiet.',
  easier: 'Rest your thigh in a towel, keep it low and unfold the knee partway.',
  description:
    'Seen from the side, a woman lies on her back with her {{side}} leg raised, its knee still bent and her hands behind the thigh.',
  gentler: {
    steps: {
      1: 'Lie down, head pillowed, towel behind your {{side}} thigh.',
      2: 'Hold it loosely, knees bent, and lift that foot.',
      3: 'Keeping that thigh low, unfold the knee partway.',
      4: 'Stay here, letting the towel carry your leg.',
      5: 'Bend the knee, and set your foot softly down.',
    },
    description:
      'Seen from the side, a woman lies with her head on a pillow and her {{side}} leg partly raised, its thigh resting in a towel that she holds.',
  },
  cautions: {
    pelvic_pain: 'Lift only a little, with your hips still.',
    bones: 'Keep your head, shoulders and tailbone down.',
    hip_replacement: 'Stop your thigh well short of upright.',
    wrists: 'Hold the towel loosely, with your wrists straight.',
    dizziness: 'Let your head rest while your leg lifts.',
  },
};
