import type { MovementText } from '../../../../types/movement';

export const standingHipFlexor: MovementText = {
  name: 'Standing front of hip stretch',
  steps: [
    'Stand side-on to the wall, with your {{other}} hand on it.',
    'Step your {{side}} foot back, keeping its heel lifted.',
    'Bend both knees and tuck your tailbone under.',
    'Stay tall here, shoulders above your hips.',
    'Straighten your knees, and step your back foot in.',
  ],
  feel: 'Feel the front of your {{side}} hip open.',
  breath: 'Gently squeeze your bottom each time you breathe out.',
  slip: 'Your lower back arches and the stretch vanishes. Shorten your step, and tuck under again.',
  easier: 'Take half a step back, and keep your knees almost straight.',
  description:
    'With one hand on a wall beside her, a woman stands upright in a short lunge, her {{side}} foot behind with its heel raised.',
  gentler: {
    steps: {
      1: 'Stand side-on, {{other}} hand on the wall.',
      2: 'Take your {{side}} foot half a step straight back.',
      3: 'Knees barely bent, tuck your tailbone a little.',
      4: 'Stay here, even on both feet, looking ahead.',
      5: 'Keep your hand there, and step your foot in.',
    },
    description:
      'With one hand on a wall beside her, a woman stands tall with her {{side}} foot half a step back and her knees almost straight.',
  },
  cautions: {
    pelvic_pain: 'Keep the step short and your hips level.',
    knees: 'Soften your knees, without sinking into them.',
    hip_replacement: 'Keep the step small, with your toes forwards.',
    balance: 'Keep your feet hip-width, as if on rails.',
    dizziness: 'Settle your eyes ahead before you step back.',
  },
};
