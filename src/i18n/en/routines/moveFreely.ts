/** Titles and blurbs. Routines for moving freely. */
export const moveFreely = {
  newToStretching: {
    title: 'New to stretching',
    blurb: 'Five simple movements on a chair, each in its gentler form.',
  },
  reachBendTurn: {
    title: 'Whole-body mobility',
    blurb: 'Reach, bend and turn: a short, easy outing for every joint.',
  },
  everyWhichWay: {
    title: 'Mobility for every joint',
    blurb: 'Circles, swings and turns for the whole of you.',
  },
  freeShoulders: {
    title: 'Quick shoulder mobility',
    blurb: 'Roll, circle and reach, anywhere you have an arm’s length of room.',
  },
  turnWithEase: {
    title: 'Turning your neck and back',
    blurb: 'For looking over your shoulder and reaching the back seat.',
  },
  topShelf: {
    title: 'Reaching overhead',
    blurb: 'Work your way up towards the top shelf.',
  },
  springInYourStep: {
    title: 'Hip, knee and ankle mobility',
    blurb: 'Loose ankles and swinging hips, for stairs and pavements.',
  },
  longerStride: {
    title: 'Hips for a longer stride',
    blurb: 'Make room in your hips, then carry it down to your toes.',
  },
  swayAndTurn: {
    title: 'Quick back mobility',
    blurb: 'For a back that has kept still for too long.',
  },
  allOnAChair: {
    title: 'Whole body on a chair',
    blurb: 'Neck to toes, without once standing up.',
  },
  nimbleFeet: {
    title: 'Foot and ankle mobility',
    blurb: 'Circle, point, rock and balance, from toes to ankles.',
  },
  easyFlow: {
    title: 'Easy mat flow',
    blurb: 'From all fours to lying down, one movement leading to the next.',
  },
  findYourRhythm: {
    title: 'Standing mobility flow',
    blurb: 'March, roll and swing. This one goes well with music.',
  },
  oilTheHinges: {
    title: 'Get stiff joints moving',
    blurb: 'Small movements in a chair grow into bigger ones on your feet.',
  },
  rockAndRoll: {
    title: 'Quick mat mobility',
    blurb: 'Arch, rock and turn your way across the mat.',
  },
  swingAndUnfold: {
    title: 'Mobility, standing to mat',
    blurb: 'Warm up on your feet, then spread out on the mat.',
  },
  scenicRoute: {
    title: 'Long mobility practice',
    blurb: 'The long way down to the mat, calling at every joint.',
  },
  easyOnShoulders: {
    title: 'Easy on the shoulders',
    blurb: 'Small movements with your arms kept low, for when reaching up is sore.',
  },
  longFlow: {
    title: 'Long mat flow',
    blurb: 'Begin on your feet and travel slowly down to the mat.',
  },
  suppleSpine: {
    title: 'Your spine in every direction',
    blurb: 'Forwards, backwards, sideways and round.',
  },
  bendWithEase: {
    title: 'Bending down',
    blurb: 'For laces, low shelves and an afternoon in the garden.',
  },
};
