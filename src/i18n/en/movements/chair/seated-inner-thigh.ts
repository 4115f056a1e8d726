import type { MovementText } from '../../../../types/movement';

export const seatedInnerThigh: MovementText = {
  name: 'Seated inner thigh stretch',
  steps: [
    'Sit on the chair’s front edge, with a hand on each knee.',
    'Walk your feet wide, toes turned out.',
    'Lean in a little and ease your knees apart.',
    'Hold here, with your chest lifted.',
    'Sit upright, then walk your feet in, one at a time.',
  ],
  feel: 'Feel it along both inner thighs.',
  breath: 'Breathe down into your belly, and let your thighs widen.',
  slip: 'Your knees roll in while your feet stay wide. Keep each knee above its ankle.',
  easier: 'Take your feet less wide, and stay upright without pressing.',
  description:
    'A woman sits on a chair with her feet and knees wide apart, her hands easing her knees outwards.',
  gentler: {
    steps: {
      1: 'Sit tall near the chair’s front, a hand on each thigh.',
      2: 'Step your feet a little wider, toes forwards.',
      3: 'Stay upright, and let your knees follow your feet.',
      5: 'Step one foot back in, and then the other.',
    },
    breath: 'Breathe down into your belly, and let your thighs soften.',
    description:
      'A woman sits upright on a chair with her feet a little wider than her hips and her hands resting on her thighs.',
  },
  cautions: {
    pregnant: 'Open partway, without pushing on your knees.',
    recent_birth: 'Go only as wide as feels easy today.',
    bones: 'Your back stays tall, with no leaning in.',
    knees: 'Let your hands rest, never pushing your knees.',
    hip_replacement: 'Open only a little, with your toes forwards.',
    balance: 'Keep your whole bottom on the seat.',
  },
};
