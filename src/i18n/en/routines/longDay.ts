/** Titles and blurbs. Routines for after standing, carrying and travelling. */
export const longDay = {
  dayOnYourFeet: {
    title: 'After a day on your feet',
    blurb: 'Calves first, then a welcome sit-down for your soles and back.',
  },
  tiredLegs: {
    title: 'Rest for tired legs',
    blurb: 'Nothing to hold up and nowhere to go.',
  },
  enoughForNow: {
    title: 'Rest for a tired back',
    blurb: 'A gentle sit for a back and hips that have done their share.',
  },
  longJourney: {
    title: 'After a long journey',
    blurb: 'For hips and legs that have been folded into a seat for hours.',
  },
  heavyBag: {
    title: 'After a heavy bag',
    blurb: 'Put it down, and give both shoulders the same slow attention.',
  },
  welcomeSitDown: {
    title: 'Quick rest for legs and feet',
    blurb: 'Five minutes off duty, sitting down.',
  },
  afterHeels: {
    title: 'After high heels',
    blurb: 'Let your calves lengthen and your toes spread out again.',
  },
  afterCarrying: {
    title: 'After carrying a child',
    blurb: 'For the back, arms and wrists that held a child, or the shopping, all day.',
  },
  drivingBreak: {
    title: 'A break from driving',
    blurb: 'Park, step out and uncurl. You need nothing to lean on.',
  },
  noEffort: {
    title: 'Low-energy days, in bed',
    blurb: 'All on your back, for days with nothing left in them.',
  },
  feetUp: {
    title: 'Feet up for heavy legs',
    blurb: 'Lengthen the backs of your legs, then rest them on the wall.',
  },
  afterChores: {
    title: 'After gardening or housework',
    blurb: 'Straighten up after all that bending and gripping.',
  },
  onAPlane: {
    title: 'On a plane or a train',
    blurb: 'Keep your legs and back moving, without troubling your neighbour.',
  },
};
