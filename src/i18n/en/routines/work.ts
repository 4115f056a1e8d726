/** Titles and blurbs. Routines for a desk, a screen and a long sit. */
export const work = {
  deskBreak: {
    title: 'Desk break',
    blurb: 'Look up from the screen. You needn’t even leave your seat.',
  },
  wristsAtADesk: {
    title: 'Wrists and hands at a desk',
    blurb: 'Stretch each wrist both ways, then the arms and neck above them.',
  },
  eyesUp: {
    title: 'After looking down at a phone',
    blurb: 'Draw your head back over your shoulders, and open your chest.',
  },
  afterTheScreen: {
    title: 'After a long screen day',
    blurb: 'Time for everything that leaned towards the screen.',
  },
  afterALongSit: {
    title: 'After a long sit',
    blurb: 'Start where you are, then stand and open out what was folded.',
  },
  upYouGet: {
    title: 'Up from your chair',
    blurb: 'Begin in your chair and finish on your feet.',
  },
};
