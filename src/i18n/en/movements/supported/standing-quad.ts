import type { MovementText } from '../../../../types/movement';

export const standingQuad: MovementText = {
  name: 'Standing thigh stretch',
  steps: [
    'Stand and hold {{support}} with your {{other}} hand.',
    'Bring your {{side}} heel up towards your bottom.',
    'Catch that ankle with your {{side}} hand.',
    'Hold here, with your knee pointing at the floor.',
    'Let go gently, and lower your foot with control.',
  ],
  feel: 'Feel it down the front of your {{side}} thigh.',
  breath: 'Tuck your tailbone a little as you breathe out.',
  slip: 'Your bent knee drifts out to the side. Keep your knees close, even if your heel moves away.',
  easier: 'Leave your toes on the floor behind you, and tuck your tailbone under.',
  description:
    'Seen from the side, a woman holds a chair and stands on one leg, holding her {{side}} ankle behind her with the knee pointing down.',
  gentler: {
    steps: {
      2: 'Rest your {{side}} toes down, just behind you.',
      3: 'Soften both knees, and tuck your tailbone.',
      4: 'Stay tall here, with your free arm hanging.',
      5: 'Straighten up, and bring your feet side by side.',
    },
    slip: 'You lean forwards and lose the stretch. Keep your shoulders over your hips.',
    description:
      'Seen from the side, a woman holds a {{prop}} and stands tall, her {{side}} knee bent and its toes on the floor just behind her.',
  },
  cautions: {
    pregnant: 'Hold on, and keep both feet touching down.',
    bones: 'Stay upright, without twisting to reach your foot.',
    wrists: 'Hold the {{prop}} lightly, your other hand free.',
    shoulders: 'There is no need to reach behind you.',
  },
};
