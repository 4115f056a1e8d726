/** Movement Detail. */
export const movement = {
  pause: 'Pause the demonstration',
  play: 'Play the demonstration',
  gentlerForm: 'Gentler form',
  sideChoice: 'Side to show',
  side: { left: 'Left side', right: 'Right side' },
  floor: 'Floor',
  noFloor: 'No floor',
  prop: { chair: 'Chair', wall: 'Wall', worktop: 'Worktop', desk: 'Desk' },
  /** What the placeholders in a movement's words stand for. */
  placeholder: {
    surface: { floor: 'floor', bed: 'bed' },
    support: {
      chair: 'a chair back or a worktop',
      wall: 'the wall',
      worktop: 'a worktop',
      desk: 'your desk',
    },
    prop: { chair: 'chair', wall: 'wall', worktop: 'worktop', desk: 'desk' },
  },
  inBed: 'In bed',
  aid: {
    cushion_one: 'Cushion',
    cushion_other: '{{count}} cushions',
    pillow_one: 'Pillow',
    pillow_other: '{{count}} pillows',
    towel_one: 'Towel',
    towel_other: '{{count}} towels',
  },
  strength: 'Strength',
  either: 'Sit or stand',
  tips: {
    feel: 'Where to feel it',
    breath: 'Breathing',
    slip: 'A common slip',
    easier: 'An easier way',
    chair: 'Your chair',
  },
  cautions: {
    hers: {
      title: 'For you',
      skip: 'This one is best skipped if you {{concerns}}, even in its gentler form. Lissom leaves it out of your routines.',
      adapt: 'Your routines use the gentler form.',
    },
    others: {
      title: 'Who should take care',
      skip: 'Skip if you {{concerns}}.',
      adapt: 'Choose the gentler form for:',
    },
    anyOf: '{{others}} or {{last}}',
    /** Each follows "you". */
    having: {
      pregnant: 'are pregnant',
      recent_birth: 'gave birth lately',
      pelvic_pain: 'have pelvic girdle pain',
      bones: 'have osteoporosis',
      knees: 'have sore knees',
      hip_replacement: 'have a replaced hip',
      wrists: 'have sore wrists',
      shoulders: 'have a sore shoulder',
      balance: 'feel unsteady',
      dizziness: 'get dizzy',
    },
  },
  steadyChair: 'Use a steady chair without wheels.',
  withoutFloor: 'Without the floor',
};
