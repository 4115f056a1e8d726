/** Routine Detail and swaps. */
export const routine = {
  wholeBody: 'Whole body',
  yours: 'Yours',
  locked: '{{label}}, locked',
  reps: '× {{count}}',
  side: { both: 'Both sides', left: 'Left only', right: 'Right only' },
  sideOf: 'Side for {{name}}: {{side}}',
  edit: 'Edit',
  reset: 'Reset',
  unlock: 'Unlock',
  gone: 'This routine is no longer here',
  noFloor: {
    make: 'Make it no-floor',
    done: 'No floor needed now. Here is what changed:',
    replaced: '{{from}} is now {{to}}',
    dropped: '{{from}} is left out',
    impossible: 'These movements have nothing to stand in for them off the floor.',
    undo: 'Undo',
  },
  swap: {
    title: 'Swap {{name}}',
    none: 'No other movement fits here.',
    leaveOut: 'Never suggest this',
    leaveOutDetail: 'You can bring it back in Settings',
  },
  about: 'About {{name}}',
};
