/** Movement Detail. */
export const movement = {
  pause: 'Pause the demonstration',
  play: 'Play the demonstration',
  sideChoice: 'Side to show',
  side: { left: 'Left side', right: 'Right side' },
  floor: 'Floor',
  noFloor: 'No floor',
  prop: { chair: 'Chair', wall: 'Wall' },
  strength: 'Strength',
  either: 'Sit or stand',
  tips: {
    feel: 'Where to feel it',
    breath: 'Breathing',
    slip: 'A common slip',
    easier: 'An easier way',
    chair: 'Your chair',
    caution: 'Take care',
  },
  steadyChair: 'Use a steady chair without wheels.',
  withoutFloor: 'Without the floor',
};
