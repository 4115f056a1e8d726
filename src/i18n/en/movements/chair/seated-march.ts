import type { MovementText } from '../../../../types/movement';

export const seatedMarch: MovementText = {
  name: 'Seated march',
  steps: [
    'Sit tall, away from the backrest, holding the sides of the seat.',
    'Raise your left knee.',
    'Lower it again.',
    'Raise your right knee.',
    'Place it down softly.',
  ],
  feel: 'Feel the fronts of your hips warming.',
  breath: 'Keep an even breath, as on an easy walk.',
  slip: 'You sink backwards as each knee rises. Keep your shoulders above your hips, and lift less.',
  easier: 'Lift only your heels, one after the other.',
  description:
    'A woman sits tall on a chair, holding its sides, and lifts one bent knee and then the other.',
  gentler: {
    steps: {
      1: 'Sit tall, knees hip-width apart, holding the sides of the seat.',
      2: 'Raise your left heel.',
      4: 'Raise your right heel.',
    },
    feel: 'Feel your legs warming gently.',
    slip: 'You rock from side to side. Sit evenly, and leave your toes on the floor.',
    description:
      'A woman sits tall on a chair, holding its sides, and lifts one heel and then the other.',
  },
  cautions: {
    pelvic_pain: 'Your toes stay down and your hips level.',
    hip_replacement: 'Keep each knee no higher than your hip.',
  },
  desk: {
    steps: { 1: 'Sit well back, clear of your desk, knees hip-width, holding the seat.' },
  },
};
