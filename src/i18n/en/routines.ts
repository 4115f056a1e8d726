/** Titles and lines of the built-in routines. */
export const routines = {
  quickLoosener: {
    title: 'Quick loosener',
    blurb: 'A little of everything, for when five minutes is all you have.',
  },
  standingStretches: {
    title: 'Standing stretches',
    blurb: 'Neck to toes without sitting down. All you need is a bit of wall.',
  },
  headToToe: {
    title: 'Head to toe',
    blurb: 'Visit each tight spot in turn, and finish sitting down.',
  },
  neckAndShoulders: {
    title: 'Neck and shoulders',
    blurb: 'For shoulders that have crept up towards your ears.',
  },
  untieTheKnots: {
    title: 'Untie the knots',
    blurb: 'Take a seat and work into the places between your shoulder blades.',
  },
  afterTheScreen: {
    title: 'After a long screen day',
    blurb: 'Time for everything that leaned towards the screen.',
  },
  hipsToHeels: {
    title: 'Hips to heels',
    blurb: 'Stand up and undo a long sit.',
  },
  dayOnYourFeet: {
    title: 'After a day on your feet',
    blurb: 'Calves first, then a welcome sit-down for your soles and back.',
  },
  longJourney: {
    title: 'After a long journey',
    blurb: 'For hips and legs that have been folded into a seat for hours.',
  },
  justTheNeck: {
    title: 'Just the neck',
    blurb: 'Small, slow movements in every direction your neck goes.',
  },
  justTheFeet: {
    title: 'Just the feet',
    blurb: 'They carry you everywhere. Give them five minutes of their own.',
  },
  backAndHips: {
    title: 'Back and hips',
    blurb: 'Tilt, circle and lengthen the middle of you, with no need to lie down.',
  },
  afterHeels: {
    title: 'After heels',
    blurb: 'Let your calves lengthen and your toes spread out again.',
  },
  afterCarrying: {
    title: 'After carrying',
    blurb: 'For the back and arms that held a child, or the shopping, all day.',
  },
  kindToYourBack: {
    title: 'Kind to your back',
    blurb: 'Rock, curl and turn, with the floor taking your weight.',
  },
  roomyHips: {
    title: 'Roomy hips',
    blurb: 'Front, back, inside and out: a long visit to your hips on the mat.',
  },
  deepShoulders: {
    title: 'Deep shoulder stretch',
    blurb: 'Let gravity do the work on a tight upper back.',
  },
  postureReset: {
    title: 'Posture reset',
    blurb: 'Find your feet, then stack everything else on top.',
  },
  fromTheGroundUp: {
    title: 'From the ground up',
    blurb: 'Start at your feet and build upwards, a storey at a time.',
  },
  tallAndEasy: {
    title: 'Tall and easy',
    blurb: 'Light strength and long stretches, so that upright takes less effort.',
  },
  deskBreak: {
    title: 'Desk break',
    blurb: 'Look up from the screen. You needn’t even leave your seat.',
  },
  standTaller: {
    title: 'Stand taller',
    blurb: 'Open your chest and wake the muscles between your shoulder blades.',
  },
  openAndUpright: {
    title: 'Open and upright',
    blurb: 'Unhurried work for a long neck and a broad chest.',
  },
  steadyBase: {
    title: 'A steady base',
    blurb: 'Wake up the feet and hips that you stand on.',
  },
  findYourCentre: {
    title: 'Find your centre',
    blurb: 'Tilt, balance and lengthen until standing feels settled.',
  },
  rooted: {
    title: 'Rooted',
    blurb: 'Patient work for the feet, legs and hips that carry you.',
  },
  eyesUp: {
    title: 'Eyes up',
    blurb: 'For a neck that has spent the day looking down at a phone.',
  },
  supportedBack: {
    title: 'A supported back',
    blurb: 'Mat classics for the muscles along your spine.',
  },
  gentleStrength: {
    title: 'Gentle strength',
    blurb: 'Sit-to-stands, wall push-ups and leg lifts, all at an easy pace.',
  },
  steadyAndStrong: {
    title: 'Steady and strong',
    blurb: 'A fuller round for your hips and legs, with a chair to hold.',
  },
  atTheWall: {
    title: 'At the wall',
    blurb: 'Let a wall show you where upright is.',
  },
  quietStrength: {
    title: 'Quiet strength',
    blurb: 'Slow, close-to-the-ground work for your back, hips and shoulders.',
  },
  morning: {
    title: 'Morning wake-up',
    blurb: 'Get everything moving while the kettle boils.',
  },
  reachBendTurn: {
    title: 'Reach, bend and turn',
    blurb: 'Take every joint for a short, easy walk.',
  },
  everyWhichWay: {
    title: 'Every which way',
    blurb: 'Circles, swings and turns for the whole of you.',
  },
  freeShoulders: {
    title: 'Free your shoulders',
    blurb: 'Roll, circle and reach, anywhere you have an arm’s length of room.',
  },
  turnWithEase: {
    title: 'Turn with ease',
    blurb: 'For looking over your shoulder and reaching the back seat.',
  },
  topShelf: {
    title: 'Reach for the top shelf',
    blurb: 'Work your way up to an easy overhead reach.',
  },
  beforeAWalk: {
    title: 'Ready for a walk',
    blurb: 'Warm your hips and ankles before you head out.',
  },
  springInYourStep: {
    title: 'A spring in your step',
    blurb: 'Loose ankles and swinging hips, for stairs and pavements.',
  },
  longerStride: {
    title: 'A longer stride',
    blurb: 'Make room in your hips, then carry it down to your toes.',
  },
  swayAndTurn: {
    title: 'Sway and turn',
    blurb: 'For a back that has kept still for too long.',
  },
  allOnAChair: {
    title: 'All on a chair',
    blurb: 'The whole body, without once standing up.',
  },
  nimbleFeet: {
    title: 'Nimble feet',
    blurb: 'Circle, point, rock and balance, from toes to ankles.',
  },
  easyFlow: {
    title: 'Easy flow',
    blurb: 'From all fours to lying down, one movement leading to the next.',
  },
  longFlow: {
    title: 'The long flow',
    blurb: 'Begin on your feet and travel slowly down to the mat.',
  },
  suppleSpine: {
    title: 'Supple spine',
    blurb: 'Forwards, backwards, sideways and round.',
  },
  bendWithEase: {
    title: 'Bend with ease',
    blurb: 'For laces, low shelves and an afternoon in the garden.',
  },
  pause: {
    title: 'A small pause',
    blurb: 'Sit down, soften, and let the day wait five minutes.',
  },
  slowDown: {
    title: 'Slow down',
    blurb: 'A quiet sit that loosens you from your neck to your soles.',
  },
  putTheDayDown: {
    title: 'Put the day down',
    blurb: 'Sway it off on your feet, then settle into a chair.',
  },
  dropYourShoulders: {
    title: 'Drop your shoulders',
    blurb: 'Let go of what you have been holding up there.',
  },
  roomToBreathe: {
    title: 'Room to breathe',
    blurb: 'Ease your neck and ribs, and let the breath get longer.',
  },
  quietMind: {
    title: 'Soft neck, quiet mind',
    blurb: 'Long, slow stretches for the places where worry settles.',
  },
  takeTheWeightOff: {
    title: 'Take the weight off',
    blurb: 'A short sit-down for tired legs.',
  },
  tiredLegs: {
    title: 'Rest for tired legs',
    blurb: 'Nothing to hold up and nowhere to go.',
  },
  shoesOff: {
    title: 'Shoes off',
    blurb: 'A slow homecoming for your back, hips and feet.',
  },
  bedtime: {
    title: 'Bedtime',
    blurb: 'Lights low. Each stretch is a little closer to lying still.',
  },
  threeBreaths: {
    title: 'Three ways to breathe',
    blurb: 'Arms, ribs, then belly, for a moment when it is all a bit much.',
  },
  noEffort: {
    title: 'Next to no effort',
    blurb: 'All on your back, for days with nothing left in them.',
  },
  feetUp: {
    title: 'Feet up',
    blurb: 'Lengthen the backs of your legs, then rest them on the wall.',
  },
  nowhereToBe: {
    title: 'Nowhere to be',
    blurb: 'The whole body on the mat, with time to stay a while.',
  },
  tenderDays: {
    title: 'For tender days',
    blurb: 'Soft rocking and curling up, for when you feel like a hot-water bottle.',
  },
  meltAway: {
    title: 'Melt away',
    blurb: 'A long, low stretch for your neck, shoulders and back.',
  },
};
