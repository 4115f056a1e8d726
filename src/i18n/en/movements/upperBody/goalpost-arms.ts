import type { MovementText } from '../../../../types/movement';

export const goalpostArms: MovementText = {
  name: 'Goalpost arms',
  steps: [
    'Lift your elbows out to shoulder height, hands up like goalposts.',
    'Bring your forearms together in front.',
    'Open them wide, like double doors.',
  ],
  feel: 'Feel your chest open and shoulder blades slide.',
  breath: 'Breathe out to close your arms, and in to open.',
  slip: 'Your elbows sink as you tire. Imagine sliding them along a shelf.',
  easier: 'Keep your elbows lower, and stop before your forearms meet.',
  description:
    'A woman holds her arms out like goalposts, elbows bent square, then brings her upright forearms together in front of her face.',
  gentler: {
    steps: {
      1: 'Bend your elbows low by your ribs, hands up in a W.',
      2: 'Bring your forearms halfway in.',
      3: 'Ease them open again, elbows low.',
    },
    slip: 'Your shoulders creep up as you open. Let your elbows hang close to your ribs.',
    description:
      'A woman holds her arms in a low W, and brings her forearms partway together in front of her chest.',
  },
};
