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
    blurb: 'Rock, curl and turn, with the floor to hold you.',
  },
  inYourSeat: {
    title: 'Loosen up in your seat',
    blurb: 'Neck, hips and feet, without leaving your chair.',
  },
  afterALongSit: {
    title: 'After a long sit',
    blurb: 'Start where you are, then stand and open out what was folded.',
  },
  bitByBit: {
    title: 'Bit by bit',
    blurb: 'Hips and calves at the wall, then a seat for your back and neck.',
  },
  oldFavourites: {
    title: 'Old favourites',
    blurb: 'Mat classics that reach the most places in the least time.',
  },
  everyCorner: {
    title: 'Into every corner',
    blurb: 'From your calves to between your shoulder blades, mostly on the mat.',
  },
  goodLongStretch: {
    title: 'A good long stretch',
    blurb: 'Stand, kneel, sit and lie down, with time for each stretch to ease.',
  },
  smallOfYourBack: {
    title: 'The small of your back',
    blurb: 'Rock, hug and fold, from the front of a chair.',
  },
  shrugItOff: {
    title: 'Shrug it off',
    blurb: 'Stand up and give your neck and shoulders some room.',
  },
  heavyBag: {
    title: 'After a heavy bag',
    blurb: 'Put it down, and give both shoulders the same slow attention.',
  },
  roomyHips: {
    title: 'Roomy hips',
    blurb: 'Front, back, inside and out: a long visit to your hips on the mat.',
  },
  deepShoulders: {
    title: 'Deep shoulder stretch',
    blurb: 'Let gravity do the work on a tight upper back.',
  },
  drivingBreak: {
    title: 'A break from driving',
    blurb: 'Park, step out and uncurl. You need nothing to lean on.',
  },
  afterARun: {
    title: 'After a run',
    blurb: 'Calves, thighs and hips, while they are still warm.',
  },
  backsOfYourLegs: {
    title: 'The backs of your legs',
    blurb: 'A patient visit to your hamstrings, from standing to lying down.',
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
  openYourWings: {
    title: 'Open your wings',
    blurb: 'Draw your shoulder blades back, and let your head float on top.',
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
  sitTall: {
    title: 'Sit tall',
    blurb: 'Plant your feet, find your seat and grow upwards from there.',
  },
  riseAndBalance: {
    title: 'Rise and balance',
    blurb: 'Line yourself up in a chair, then take it with you on to your feet.',
  },
  sitWellStandWell: {
    title: 'Sit well, stand well',
    blurb: 'Practice for the two things that you do all day.',
  },
  longSpine: {
    title: 'A long spine',
    blurb: 'A short visit to the mat, to open your front and wake your back.',
  },
  frontAndBack: {
    title: 'Front and back',
    blurb: 'Find upright at the wall, then build on it down on the mat.',
  },
  heelsToCrown: {
    title: 'Heels to crown',
    blurb: 'Balance on your feet, then slow mat work for all that holds you up.',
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
  strengthFromAChair: {
    title: 'Strength from a chair',
    blurb: 'Light work from your neck to your shins, with a seat to come back to.',
  },
  strongHips: {
    title: 'Strong hips',
    blurb: 'Clamshells and bridges, for stairs, hills and standing steady.',
  },
  afterARide: {
    title: 'After a bike ride',
    blurb: 'Unbend from the handlebars: hips, thighs and chest.',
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
  upYouGet: {
    title: 'Up you get',
    blurb: 'Begin in your chair and finish on your feet.',
  },
  findYourRhythm: {
    title: 'Find your rhythm',
    blurb: 'March, roll and swing. This one goes well with music.',
  },
  oilTheHinges: {
    title: 'Oil the hinges',
    blurb: 'Small movements in a chair grow into bigger ones on your feet.',
  },
  rockAndRoll: {
    title: 'Rock and roll',
    blurb: 'Arch, rock and turn your way across the mat.',
  },
  swingAndUnfold: {
    title: 'Swing and unfold',
    blurb: 'Warm up on your feet, then spread out on the mat.',
  },
  scenicRoute: {
    title: 'The scenic route',
    blurb: 'The long way down to the mat, calling at every joint.',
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
  beforeASwim: {
    title: 'Before a swim',
    blurb: 'Get your shoulders circling and your neck ready to turn.',
  },
  beforeYouDance: {
    title: 'Before you dance',
    blurb: 'Warm ankles, knees and hips, for a class or the kitchen.',
  },
  beforeYouPlay: {
    title: 'Before you play',
    blurb: 'Turns and side steps, for a racket, a club or a bat.',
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
  welcomeSitDown: {
    title: 'A welcome sit-down',
    blurb: 'Five minutes off duty for your legs and feet.',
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
  breathOfAir: {
    title: 'A breath of air',
    blurb: 'Stand by a window, if there is one, and let your shoulders go.',
  },
  comeToRest: {
    title: 'Come to rest',
    blurb: 'Lean on a wall, sink into a chair, and do a little less each minute.',
  },
  timeToYourself: {
    title: 'Time to yourself',
    blurb: 'One chair, a quarter of an hour and nothing else to do.',
  },
  softLanding: {
    title: 'A soft landing',
    blurb: 'Straight down to the mat, ending with your feet up.',
  },
  stillWaters: {
    title: 'Still waters',
    blurb: 'Easy shapes on the mat, each one quieter than the last.',
  },
  slowerAndSlower: {
    title: 'Slower and slower',
    blurb: 'Drift from the wall to the mat, and stay for a long rest.',
  },
  unclench: {
    title: 'Unclench',
    blurb: 'Let your jaw go slack, and your neck and shoulders follow.',
  },
  enoughForNow: {
    title: 'Enough for now',
    blurb: 'A gentle sit for a back and hips that have done their share.',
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
  smallHours: {
    title: 'For the small hours',
    blurb: 'Something quiet to do when you are awake and would rather not be.',
  },
};
