import type { MovementText } from '../../../../types/movement';

export const standingBackArch: MovementText = {
  name: 'Standing back arch',
  steps: [
    'Stand with your palms on your lower back, fingers pointing down.',
    'Lift your chest and lean gently backwards.',
    'Rise back to standing tall.',
  ],
  feel: 'Feel a mild arch above your hands.',
  breath: 'Breathe in as your chest lifts, and out to return.',
  slip: 'Your head falls back first. Keep your chin slightly tucked, and lead with your chest.',
  easier: 'Hold a worktop and only lift your chest, without leaning back.',
  description:
    'Seen from the side, a standing woman supports her lower back with both hands and leans a little way backwards.',
  gentler: {
    steps: {
      1: 'Stand facing {{support}}, feet hip-width apart, hands resting lightly on it.',
      2: 'Looking ahead, lift your chest without leaning back.',
      3: 'Let your chest settle again.',
    },
    feel: 'Feel your upper back lift and lengthen.',
    slip: 'Your hips push towards the {{prop}}. Keep them over your heels, and lift from your breastbone.',
    description:
      'Seen from the side, a woman stands with her hands resting on a {{prop}}, looks ahead and lifts her chest a little.',
  },
  cautions: {
    pregnant: 'Lift your chest, leaving your lower back long.',
    recent_birth: 'Keep the arch small and your ribs down.',
    bones: 'Lengthen upwards smoothly, without forcing the arch.',
    hip_replacement: 'Keep your hips over your heels, toes forwards.',
    wrists: 'Rest your hands lightly, with straight wrists.',
    shoulders: 'Keep your hands low and in front.',
    balance: 'Hold the {{prop}}, and keep your gaze level.',
  },
  desk: {
    steps: { 1: 'Stand clear of your chair, palms on your lower back, fingers down.' },
    easier: 'Hold your desk and only lift your chest, without leaning back.',
    gentler: {
      steps: {
        1: 'Stand at your desk, feet hip-width apart, hands resting lightly on it.',
      },
    },
  },
};
