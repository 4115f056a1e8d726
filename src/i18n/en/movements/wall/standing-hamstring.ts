import type { MovementText } from '../../../../types/movement';

export const standingHamstring: MovementText = {
  name: 'Standing hamstring stretch',
  steps: [
    'Stand beside the wall, steadying yourself with your {{other}} hand.',
    'Set your {{side}} heel forwards, toes up.',
    'Bend your {{other}} knee and tip forwards from your hips.',
    'Hold here, with your tailbone reaching back.',
    'Lift your chest to stand tall, then step your foot back.',
  ],
  feel: 'Feel it behind your {{side}} thigh.',
  breath: 'Breathe in to lengthen, and out to sit back.',
  slip: 'You reach for your toes and your back curls. Rest your free hand on your thigh, and lead with your chest.',
  easier: 'Take a short step with that foot flat, and tip only a little.',
  description:
    'With one hand on a wall beside her, a woman rests her {{side}} heel in front with the leg straight, bends her other knee and leans forwards.',
  gentler: {
    steps: {
      2: 'Set your {{side}} foot slightly ahead, flat.',
      3: 'Soften your knees, and tip a little, back long.',
      4: 'Hold here, with your head up and eyes open.',
      5: 'Rise slowly, still touching the wall, and bring your feet level.',
    },
    breath: 'Breathe evenly, without tipping any further.',
    description:
      'With one hand on a wall beside her, a woman has her {{side}} foot flat, a short step ahead, and tips her straight back slightly forwards.',
  },
  cautions: {
    pelvic_pain: 'Keep the step small and your hips square.',
    bones: 'Lead with your chest, keeping your back straight.',
    hip_replacement: 'Tip only slightly, without reaching down your leg.',
    balance: 'Keep that hand on the wall throughout.',
    dizziness: 'Keep your head high, and rise without hurrying.',
  },
};
