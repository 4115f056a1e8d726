/** The three onboarding steps. */
export const onboarding = {
  step: 'Step {{step}} of {{total}}',
  skip: 'Skip',
  missing: 'Pick one to go on.',
  finish: 'See my routine',
  focus: {
    title: 'What would feel good?',
    subtitle: 'Pick one. You can change it any day.',
  },
  focuses: {
    ease_stiffness: {
      title: 'Ease stiffness',
      detail: 'Soften the places that feel tight',
    },
    posture: { title: 'Improve posture', detail: 'Open your chest and stand tall' },
    move_freely: {
      title: 'Move more freely',
      detail: 'Make reaching and bending easier',
    },
    unwind: { title: 'Unwind', detail: 'Breathe out and let the day go' },
  },
  areas: {
    title: 'Where do you feel stiff?',
    subtitle: 'Tap the figure or the names.',
    turn: 'Turn the figure round',
  },
  length: {
    title: 'How long do you have?',
    subtitle: 'A little, most days, is plenty.',
    label: 'Length',
    noFloor: 'No floor',
    place: 'Usual place: {{place}}',
    placeQuestion: 'Where do you usually stretch?',
    preview_one: 'Today you’ll get “{{title}}”, with one movement.',
    preview_other: 'Today you’ll get “{{title}}”, with {{count}} movements.',
  },
};
