import type { MovementText } from '../../../../types/movement';

export const seatedTwist: MovementText = {
  name: 'Seated twist',
  steps: [
    'Sit tall on the chair, with both feet flat.',
    'Bring your {{other}} hand to your {{side}} knee.',
    'Turn to the {{side}}, holding the seat behind you.',
    'Stay here, gazing softly past your shoulder.',
    'Release your hands, and unwind slowly to the front.',
  ],
  feel: 'Feel it wind through your waist and ribs.',
  breath: 'Breathe in to grow taller, and out to ease round.',
  slip: 'Your arms haul you round. Turn only as far as you could without them.',
  easier: 'Leave your hands on your thighs, and turn your shoulders halfway.',
  description:
    'A woman on a chair turns her chest and head to the {{side}}, with one hand on her opposite knee and the other on the seat behind her.',
  gentler: {
    steps: {
      1: 'Sit tall, with your feet flat and your knees hip-width apart.',
      2: 'Rest your hands lightly, high on your thighs.',
      3: 'Slowly turn your shoulders halfway to the {{side}}.',
      4: 'Stay here, eyes open, chin over your breastbone.',
      5: 'Turn slowly back, until you face ahead.',
    },
    feel: 'Feel a mild turn through your upper back.',
    breath: 'Breathe easily, with no need to turn further.',
    slip: 'One knee slides ahead of the other. Keep your hips and knees facing the front.',
    description:
      'A woman sits tall with her hands on her thighs and her hips still, and turns her shoulders a little to the {{side}}.',
  },
  cautions: {
    pregnant: 'Turn above your ribs, leaving your belly free.',
    pelvic_pain: 'Keep your knees level and your hips still.',
    bones: 'Turn only halfway, without pulling with your hands.',
    hip_replacement: 'Keep both knees apart and pointing ahead.',
    shoulders: 'Leave your hands resting in your lap.',
    dizziness: 'Let your head turn only with your chest.',
  },
  desk: {
    steps: { 1: 'Sit tall, feet planted hip-width apart to keep your chair still.' },
  },
};
