import type { MovementText } from '../../../../types/movement';

export const floorTwist: MovementText = {
  name: 'Bent-knee twist',
  steps: [
    'Sit on the floor, legs long, hands just behind you.',
    'Step your {{side}} foot over your {{other}} knee.',
    'Wrap your {{other}} arm round the raised knee. Turn {{side}}.',
    'Stay here, sitting as tall as you can.',
    'Let go and face the front, then uncross your leg.',
  ],
  feel: 'Feel it in your {{side}} hip and waist.',
  breath: 'Breathe in to sit taller, and out to turn.',
  slip: 'You collapse onto your back hand. Bring it close, and use it only as a prop.',
  easier: 'Sit on a cushion, leave your legs uncrossed and turn halfway.',
  description:
    'A woman sits on the floor with her {{side}} foot crossed over her straight leg, hugs the raised knee with her {{other}} arm and turns to the {{side}}.',
  gentler: {
    steps: {
      1: 'Sit tall on a cushion, legs long, hands on your thighs.',
      2: 'Bend your {{side}} knee a little, foot flat.',
      3: 'Both hands on that thigh, turn halfway to the {{side}}.',
      4: 'Stay here, sitting tall, with your eyes open.',
      5: 'Turn slowly to the front, then slide your leg long.',
    },
    feel: 'Feel a mild turn through your waist.',
    breath: 'Breathe freely, without turning any further.',
    slip: 'You pull on your leg to get round. Let your hands lie still, and turn from your ribs.',
    description:
      'A woman sits on a cushion with her {{side}} knee a little bent and both hands on that thigh, and turns partway to the {{side}}.',
  },
  cautions: {
    recent_birth: 'Turn halfway, without bracing or holding your breath.',
    knees: 'Leave your legs uncrossed, that knee loosely bent.',
    wrists: 'Rest your hands in front, rather than behind.',
    shoulders: 'Keep your arms low, and let them rest.',
    dizziness: 'Turn your head no further than your chest.',
  },
};
