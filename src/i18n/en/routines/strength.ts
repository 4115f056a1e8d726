/** Titles and blurbs. Routines for strength and balance. */
export const strength = {
  gentleStrength: {
    title: 'Gentle strength',
    blurb: 'Sit-to-stands, wall push-ups and leg lifts, all at an easy pace.',
  },
  strongBones: {
    title: 'Strong bones',
    blurb:
      'Strength and balance on your feet, with a long back and no deep bends or twists.',
  },
  steadyOnYourFeet: {
    title: 'Steady on your feet',
    blurb: 'Leg strength and balance practice, always with something firm to hold.',
  },
  easyOnKnees: {
    title: 'Easy on the knees',
    blurb: 'Work the muscles around your knees, with no kneeling and no deep bends.',
  },
  easyOnHips: {
    title: 'Easy on a replaced hip',
    blurb:
      'Supported work with no deep bends or crossed legs, for after early recovery. Ask your surgeon first.',
  },
  steadyBase: {
    title: 'Quick leg strength',
    blurb: 'Wake up the feet and hips that you stand on.',
  },
  findYourCentre: {
    title: 'Hip strength and balance',
    blurb: 'Tilt, balance and lengthen until standing feels settled.',
  },
  supportedBack: {
    title: 'Back and core strength',
    blurb: 'Mat classics for the muscles along your spine.',
  },
  steadyAndStrong: {
    title: 'Stronger legs',
    blurb: 'A fuller round for your hips and legs, with a chair to hold.',
  },
  quietStrength: {
    title: 'Strength on the mat',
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
};
