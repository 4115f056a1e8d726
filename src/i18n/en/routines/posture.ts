/** Titles and blurbs. Routines for posture. */
export const posture = {
  postureReset: {
    title: 'Posture reset',
    blurb: 'Find your feet, then stack everything else on top.',
  },
  fromTheGroundUp: {
    title: 'Posture from the feet up',
    blurb: 'Start at your feet and build upwards, a storey at a time.',
  },
  tallAndEasy: {
    title: 'Whole-body posture',
    blurb: 'Light strength and long stretches, so that upright takes less effort.',
  },
  standTaller: {
    title: 'Stand taller',
    blurb: 'Open your chest and wake the muscles between your shoulder blades.',
  },
  openYourWings: {
    title: 'Open your chest and shoulders',
    blurb: 'Draw your shoulder blades back, and let your head float on top.',
  },
  openAndUpright: {
    title: 'Upper-body posture',
    blurb: 'Unhurried work for a long neck and a broad chest.',
  },
  rooted: {
    title: 'Lower-body posture',
    blurb: 'Patient work for the feet, legs and hips that carry you.',
  },
  sitTall: {
    title: 'Sit tall',
    blurb: 'Plant your feet, find your seat and grow upwards from there.',
  },
  riseAndBalance: {
    title: 'Posture, sitting to standing',
    blurb: 'Line yourself up in a chair, then take it with you on to your feet.',
  },
  sitWellStandWell: {
    title: 'Sit well, stand well',
    blurb: 'Practice for the two things that you do all day.',
  },
  longSpine: {
    title: 'Quick posture on the mat',
    blurb: 'A short visit to the mat, to open your front and wake your back.',
  },
  frontAndBack: {
    title: 'Posture, wall and mat',
    blurb: 'Find upright at the wall, then build on it down on the mat.',
  },
  heelsToCrown: {
    title: 'Long posture practice',
    blurb: 'Balance on your feet, then slow mat work for all that holds you up.',
  },
  atTheWall: {
    title: 'Posture at the wall',
    blurb: 'Let a wall show you where upright is.',
  },
};
