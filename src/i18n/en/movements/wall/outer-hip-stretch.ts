import type { MovementText } from '../../../../types/movement';

export const outerHipStretch: MovementText = {
  name: 'Outer hip stretch',
  steps: [
    'Stand side-on, with your {{side}} hand on the wall.',
    'Cross your {{side}} foot behind your {{other}}.',
    'Let your {{side}} hip sink towards the wall.',
    'Stay in this curve, both feet grounded.',
    'Bring your hips back to the middle, then uncross your feet.',
  ],
  feel: 'Feel it down your outer {{side}} hip.',
  breath: 'Breathe into your waist, and let the hip drift.',
  slip: 'Your bottom slides backwards. Move straight sideways, as if between two panes of glass.',
  easier: 'Leave your feet side by side, and just ease your hip across.',
  description:
    'A woman stands with her {{side}} hand on a wall and her {{side}} leg crossed behind the other, pushing her hip sideways towards the wall.',
  gentler: {
    steps: {
      1: 'Stand side-on, your {{side}} fist low on the wall.',
      2: 'Set your feet level, hip-width apart.',
      3: 'Ease your {{side}} hip a little towards the wall.',
      4: 'Stay tall here, with your eyes ahead.',
      5: 'Bring your hips slowly back over both feet.',
    },
    description:
      'A woman stands tall with her feet apart and her {{side}} fist low on a wall, easing her hip a little towards it.',
  },
  cautions: {
    pregnant: 'Leave your feet uncrossed, and shift only slightly.',
    bones: 'Move your hip, and keep your back tall.',
    wrists: 'Steady yourself with a soft fist, wrist straight.',
    shoulders: 'Touch the wall at about waist height.',
    dizziness: 'Keep your head upright as your hip shifts.',
  },
};
