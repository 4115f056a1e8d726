/** Titles and blurbs. Routines for unwinding. */
export const unwind = {
  pause: {
    title: 'A quick, calm sit-down',
    blurb: 'Sit down, soften, and let the day wait five minutes.',
  },
  slowDown: {
    title: 'Unwind in a chair',
    blurb: 'A quiet sit that loosens you from your neck to your ankles.',
  },
  dropYourShoulders: {
    title: 'Relax your shoulders',
    blurb: 'Let go of what you have been holding up there.',
  },
  roomToBreathe: {
    title: 'Stretch and breathe',
    blurb: 'Ease your neck and ribs, and let the breath get longer.',
  },
  quietMind: {
    title: 'Unwind your neck and shoulders',
    blurb: 'Long, slow stretches for the places where worry settles.',
  },
  shoesOff: {
    title: 'Unwind your hips, legs and feet',
    blurb: 'Shoes off. Slow stretches at the wall, then in a chair.',
  },
  breathOfAir: {
    title: 'A calm standing break',
    blurb: 'Stand by a window, if there is one, and let your shoulders go.',
  },
  comeToRest: {
    title: 'Unwind, wall and chair',
    blurb: 'Lean on a wall, sink into a chair, and do a little less each minute.',
  },
  timeToYourself: {
    title: 'A long unwind in a chair',
    blurb: 'One chair, a quarter of an hour and nothing else to do.',
  },
  softLanding: {
    title: 'Quick unwind on the mat',
    blurb: 'Straight down to the mat, ending with your feet up.',
  },
  stillWaters: {
    title: 'Unwind on the mat',
    blurb: 'Easy shapes on the mat, each one quieter than the last.',
  },
  slowerAndSlower: {
    title: 'A long unwind, wall to mat',
    blurb: 'Drift from the wall to the mat, and stay for a long rest.',
  },
  unclench: {
    title: 'Tension in your head and neck',
    blurb: 'Let your jaw go slack, and your neck and shoulders follow.',
  },
  threeBreaths: {
    title: 'Three ways to breathe',
    blurb: 'Arms, ribs, then belly, for a moment when it is all a bit much.',
  },
  nowhereToBe: {
    title: 'Deep relaxation on the mat',
    blurb: 'The whole body on the mat, with time to stay a while.',
  },
  meltAway: {
    title: 'Deep upper-body relaxation',
    blurb: 'A long, low stretch for your neck, shoulders and back.',
  },
};
