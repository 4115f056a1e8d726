import type { MovementText } from '../../../../types/movement';

export const fullBodyReach: MovementText = {
  name: 'Full body reach',
  steps: [
    'Lie flat on your back, legs long and arms by your sides.',
    'Take both arms overhead, towards the {{surface}} behind you.',
    'Reach your fingers and toes far apart.',
    'Stay long, like a first morning stretch.',
    'Let the stretch go, and bring your arms back down.',
  ],
  feel: 'Feel it from your fingertips to your toes.',
  breath: 'Take big, slow breaths, and yawn if one comes.',
  slip: 'Your lower back lifts into a high arch. Let your ribs sink, and widen your arms.',
  easier: 'Bend your knees, and rest your arms on a pillow beyond your head.',
  description:
    'Seen from above, a woman lies on her back in one long line, with her arms stretched beyond her head and her toes pointed.',
  gentler: {
    steps: {
      1: 'Lie back, knees bent, one pillow under your head, another beyond it.',
      2: 'Float your arms overhead, to rest on the pillow.',
      3: 'Reach gently through your fingers, ribs down.',
      4: 'Stay here, with your eyes open and knees bent.',
    },
    feel: 'Feel it from your fingertips to your waist.',
    breath: 'Take easy breaths, letting your ribs sink each time.',
    description:
      'A woman lies with her knees bent and her head on a pillow, and rests both arms on another pillow beyond her head.',
  },
  cautions: {
    recent_birth: 'Stop short of any pull across your belly.',
    dizziness: 'Keep your chin level as your arms lift.',
  },
  bed: {
    steps: { 1: 'Shuffle down the bed and lie flat, arms by your sides.' },
    gentler: {
      steps: {
        1: 'Shuffle down and lie, knees bent, pillows under and beyond your head.',
      },
    },
  },
};
