/** Titles and blurbs. Routines for waking up and for going to sleep. */
export const morningAndNight = {
  morning: {
    title: 'Morning wake-up',
    blurb: 'Get everything moving while the kettle boils.',
  },
  wokeUpStiff: {
    title: 'Woke up with a stiff neck',
    blurb:
      'Small, slow and only as far as is easy. After a fall, or with a fever or a weak or tingling arm, get medical advice instead.',
  },
  beforeYouGetUp: {
    title: 'Before you get up',
    blurb: 'Wake your ankles, hips and back while you are still in bed.',
  },
  asleepSooner: {
    title: 'Asleep sooner, in bed',
    blurb: 'A dark screen and a few soft words, ending on your side with the pillows.',
  },
  putTheDayDown: {
    title: 'Evening wind-down',
    blurb: 'Sway the day off on your feet, then settle into a chair.',
  },
  bedtime: {
    title: 'Bedtime on the mat',
    blurb: 'Lights low. Each stretch is a little closer to lying still.',
  },
  smallHours: {
    title: 'Awake in the night',
    blurb: 'Something quiet to do when you are awake and would rather not be.',
  },
};
