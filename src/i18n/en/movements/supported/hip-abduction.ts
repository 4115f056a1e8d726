import type { MovementText } from '../../../../types/movement';

export const hipAbduction: MovementText = {
  name: 'Supported standing hip abduction',
  steps: [
    'Stand side-on, holding {{support}} with your {{other}} hand.',
    'Lift your {{side}} leg out to the side.',
    'Lower it with control.',
  ],
  feel: 'Feel your outer {{side}} hip working.',
  breath: 'Breathe out as your leg lifts.',
  slip: 'You lean towards the {{prop}} to get higher. Stay upright, with your toes facing forwards.',
  easier: 'Hold a worktop, and tap your toes out to the side instead of lifting.',
  description:
    'A woman faces forwards, holding a chair with her {{other}} hand, and lifts her straight {{side}} leg out sideways.',
  gentler: {
    steps: {
      2: 'Looking ahead, tap your {{side}} toes out sideways.',
      3: 'Slide them back in.',
    },
    breath: 'Breathe out to tap, and in to return.',
    slip: 'You tilt away from the moving leg. Stay upright, and make the tap shorter.',
    description:
      'A woman faces forwards, holding a {{prop}} with her {{other}} hand, and taps her {{side}} toes on the floor out to the side.',
  },
  cautions: {
    balance: 'Hold on, and keep your toes touching down.',
    dizziness: 'Keep your head level while your leg moves.',
  },
};
