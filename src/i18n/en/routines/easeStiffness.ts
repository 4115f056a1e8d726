/** Titles and blurbs. Routines for stiffness on any day. */
export const easeStiffness = {
  standingStretches: {
    title: 'Standing stretches',
    blurb: 'Neck to toes without sitting down. All you need is a bit of wall.',
  },
  neckAndShoulders: {
    title: 'Neck and shoulders',
    blurb: 'For shoulders that have crept up towards your ears.',
  },
  quickLoosener: {
    title: 'Quick all-over stretch',
    blurb: 'A little of everything, for when five minutes is all you have.',
  },
  headToToe: {
    title: 'Head-to-toe stretch',
    blurb: 'Visit each tight spot in turn, and finish sitting down.',
  },
  untieTheKnots: {
    title: 'Between the shoulder blades',
    blurb: 'Take a seat, then round, turn and open a tight upper back.',
  },
  hipsToHeels: {
    title: 'Quick hip and leg stretch',
    blurb: 'Stand up and undo a long sit.',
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
  kindToYourBack: {
    title: 'Lower back on the mat',
    blurb: 'Rock, curl and turn, with the floor to hold you.',
  },
  inYourSeat: {
    title: 'Quick stretch in your seat',
    blurb: 'Neck, hips and feet, without leaving your chair.',
  },
  bitByBit: {
    title: 'All-over stretch, wall and chair',
    blurb: 'Hips and calves at the wall, then a seat for your back and neck.',
  },
  oldFavourites: {
    title: 'Quick mat stretch',
    blurb: 'Mat classics that reach the most places in the least time.',
  },
  everyCorner: {
    title: 'All-over mat stretch',
    blurb: 'From your calves to between your shoulder blades, mostly on the mat.',
  },
  goodLongStretch: {
    title: 'A long all-over stretch',
    blurb: 'Stand, kneel, sit and lie down, with time for each stretch to ease.',
  },
  smallOfYourBack: {
    title: 'Lower back in a chair',
    blurb: 'Rock, hug and fold, from the front of a chair.',
  },
  shrugItOff: {
    title: 'Tight shoulders, standing',
    blurb: 'Stand up and give your neck and shoulders some room.',
  },
  roomyHips: {
    title: 'Deep hip stretch',
    blurb: 'Front, back, inside and out: a long visit to your hips on the mat.',
  },
  deepShoulders: {
    title: 'Deep shoulder stretch',
    blurb: 'Let gravity do the work on a tight upper back.',
  },
  backsOfYourLegs: {
    title: 'Tight hamstrings',
    blurb: 'A patient visit to the backs of your legs, from standing to lying down.',
  },
  outerHips: {
    title: 'Glutes and outer hips',
    blurb: 'For the deep muscles that you sit on.',
  },
};
