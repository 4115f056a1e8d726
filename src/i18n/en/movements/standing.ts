/** Standing movements that need no prop. */
import type { MovementWords } from '../../../types/movement';

export const standing: Record<string, MovementWords> = {
  'arm-circles': {
    name: 'Arm circles',
    steps: [
      'Stand with your arms straight out to the sides, at shoulder height.',
      'Draw slow circles forwards, about the size of dinner plates.',
      'Now circle backwards, just as smoothly.',
    ],
    feel: 'Feel your shoulders warming up.',
    breath: 'Keep your breath slow, whatever your arms are doing.',
    slip: 'Your shoulders climb towards your ears. Reach out to the walls, and let your neck stay long.',
    easier: 'Put your fingertips on your shoulders and circle your elbows.',
    description:
      'A woman stands with both arms straight out to the sides and draws small circles with her hands.',
  },
  'standing-twist': {
    name: 'Easy standing twist',
    steps: [
      'Stand with your feet apart, knees soft and arms loose.',
      'Turn left, letting your arms swing round.',
      'Swing all the way to the right.',
      'Face the front.',
    ],
    feel: 'Feel your waist and back loosen.',
    breath: 'Let a little breath out with each swing.',
    slip: 'Your knees twist along with you. Keep them pointing over your toes, and turn from the waist.',
    easier: 'Put your hands on your hips and make the turn smaller.',
    caution: {
      written:
        'If you have osteoporosis, turn slowly and only part of the way, without any swing.',
      spoken: 'With osteoporosis, keep the turn small.',
    },
    description:
      'A woman stands with her feet planted and turns her upper body from side to side, her loose arms wrapping around her waist.',
  },
  'standing-back-arch': {
    name: 'Standing back arch',
    steps: [
      'Stand with your palms on your lower back, fingers pointing down.',
      'Lift your chest and lean gently backwards.',
      'Rise back to standing tall.',
    ],
    feel: 'Feel a mild arch above your hands.',
    breath: 'Breathe in as your chest lifts, and out to return.',
    slip: 'Your head falls back first. Keep your chin slightly tucked, and lead with your chest.',
    easier: 'Only lift your chest and draw your elbows back, without leaning.',
    description:
      'Seen from the side, a standing woman supports her lower back with both hands and leans a little way backwards.',
  },
  'hip-circles': {
    name: 'Hip circles',
    steps: [
      'Stand with your hands on your hips, feet a little apart.',
      'Circle your hips to the left, slow and round.',
      'Then stir them round the other way.',
    ],
    feel: 'Feel your hips and lower back loosen.',
    breath: 'Let one slow breath carry you all the way round.',
    slip: 'Your shoulders swing round too. Keep your head above your feet, and move from the waist down.',
    easier: 'Make the circles small, with one hand on something steady.',
    description:
      'A woman stands with her hands on her hips and moves her hips in a level circle, while her head stays nearly still.',
  },
  'hip-hinge': {
    name: 'Hip hinge',
    steps: [
      'Stand with soft knees and your arms crossed over your chest.',
      'Hips back, tip forwards with a flat back.',
      'Squeeze your bottom to stand.',
    ],
    feel: 'Feel it in your bottom and behind your thighs.',
    breath: 'Breathe in as you tip, and out as you stand.',
    slip: 'Your back rounds into a bow. Keep it long, and imagine nudging a door shut behind you.',
    easier: 'Slide your hands down your thighs, and tip half as far.',
    description:
      'Seen from the side, a standing woman with her arms crossed on her chest sends her hips back and tips her straight back forwards.',
  },
};
