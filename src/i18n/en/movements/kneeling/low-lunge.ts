import type { MovementText } from '../../../../types/movement';

export const lowLunge: MovementText = {
  name: 'Low lunge',
  steps: [
    'Kneel upright, with your knees a little apart.',
    'Step your {{other}} foot forwards, hands on that thigh.',
    'Tuck your tailbone and glide your hips forwards.',
    'Hold here, chest lifted and eyes straight ahead.',
    'Draw your hips back, then bring your front knee down beside the other.',
  ],
  feel: 'Feel it where your {{side}} thigh meets your hip.',
  breath: 'Breathe in to lift, and out to settle your hips.',
  slip: 'You sink into your lower back. Tuck under first, and you will not need to go far.',
  easier: 'Kneel on a cushion, hold a chair and take a shorter step.',
  description:
    'Seen from the side, a woman kneels on her {{side}} knee with her other foot planted ahead, her body upright and her hips pressing forwards.',
  gentler: {
    steps: {
      1: 'Kneel upright on a cushion, holding a steady chair beside you.',
      2: 'Take a short step forwards with your {{other}} foot.',
      3: 'Stay tall, and tuck your tailbone a little under.',
      5: 'Keep hold of the chair, and bring your front knee slowly back down.',
    },
    breath: 'Breathe evenly, with no need to sink lower.',
    description:
      'Seen from the side, a woman holds a chair and kneels upright with her {{side}} knee on a cushion, her other foot a short step ahead.',
  },
  cautions: {
    pregnant: 'Hold the chair, and keep the stretch mild.',
    recent_birth: 'Keep the step short and your back unarched.',
    bones: 'Keep your back upright, one hand holding on.',
    dizziness: 'Look ahead, and change legs without hurrying.',
  },
};
