import type { MovementText } from '../../../../types/movement';

export const catCow: MovementText = {
  name: 'Cat-cow',
  steps: [
    'Come onto hands and knees, wrists under shoulders and knees under hips.',
    'Breathe in, dipping your belly and looking ahead.',
    'Breathe out, rounding your back to the ceiling.',
    'Let your back level.',
  ],
  feel: 'Feel a wave from your tailbone to your neck.',
  breath: 'Move at the speed of your breath.',
  slip: 'Your elbows bend and your chest sinks. Keep your arms long, and let your back do the moving.',
  easier: 'Kneel on a cushion, lean on loose fists and make the wave small.',
  description:
    'Seen from the side, a woman on hands and knees lets her back dip with her head lifted, then rounds it upwards with her head down.',
  gentler: {
    steps: {
      1: 'Kneel on a cushion, fists under your shoulders, knees just behind your hips.',
      2: 'Breathe in, easing your chest a little forwards.',
      3: 'Breathe out, tucking your tailbone only slightly.',
    },
    feel: 'Feel a small ripple along your back.',
    slip: 'Your head nods along with your back. Keep it level, with your eyes on one spot below.',
    description:
      'Seen from the side, a woman on her fists and knees, with a cushion under her knees, moves her back a little either side of level.',
  },
  cautions: {
    pregnant: 'Keep your back from sagging as you move.',
    recent_birth: 'Keep it small, without letting your belly sag.',
    bones: 'Keep your back long and the movement small.',
    knees: 'Settle both knees well onto the cushion.',
    hip_replacement: 'Keep your hips ahead of your knees.',
    wrists: 'Lean on loose fists instead of flat palms.',
    shoulders: 'Keep your hands beneath you, never out ahead.',
    dizziness: 'Keep your head in line with your back.',
  },
};
