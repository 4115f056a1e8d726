/** Movement Detail. */
export const movement = {
  pause: 'Pause the demonstration',
  play: 'Play the demonstration',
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
