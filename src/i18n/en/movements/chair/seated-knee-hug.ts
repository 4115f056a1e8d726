import type { MovementText } from '../../../../types/movement';

export const seatedKneeHug: MovementText = {
  name: 'Seated knee hug',
  steps: [
    'Sit well back in the chair, with both feet down.',
    'Lift your {{side}} knee into both hands.',
    'Draw it in towards your chest.',
    'Keep hugging, and sit up tall.',
    'Loosen your hands, and lower the foot slowly.',
  ],
  feel: 'Feel it in your {{side}} hip and lower back.',
  breath: 'Gather your knee a little closer as you breathe out.',
  slip: 'You curl down to meet your knee. Stay against the backrest, and bring the knee to you.',
  easier: 'Cradle your thigh from underneath, and lift it only a little.',
  description:
    'Seen from the side, a woman sits upright on a chair and hugs her {{side}} knee to her chest with both hands.',
  gentler: {
    steps: {
      2: 'Slide both hands loosely under your {{side}} thigh.',
      3: 'Lift until that foot just hovers.',
      4: 'Stay here, tall against the backrest.',
    },
    breath: 'Breathe easily, leaving the knee where it is.',
    slip: 'You curl down to reach your leg. Hold nearer your hip, so that your back stays long.',
    feel: 'Feel a mild ease behind your {{side}} hip.',
    description:
      'Seen from the side, a woman sits upright on a chair with her hands under her {{side}} thigh and that foot just off the floor.',
  },
  cautions: {
    pregnant: 'Keep your thigh well clear of your belly.',
    bones: 'Stay against the backrest, without curling or pulling.',
    knees: 'Hold under your thigh, letting the shin hang.',
    wrists: 'Make a loose cradle, rather than a grip.',
  },
};
