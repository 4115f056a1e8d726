/** Titles and blurbs. Routines for periods, pregnancy, the months after birth and the menopause. */
export const womensHealth = {
  periodDays: {
    title: 'Period days',
    blurb:
      'Slow rocking and long breaths for your belly, back and hips, mostly sitting down.',
  },
  tenderDays: {
    title: 'Period days on the mat',
    blurb: 'Soft rocking and curling up, for when you feel like a hot-water bottle.',
  },
  inPregnancy: {
    title: 'In pregnancy',
    blurb:
      'Upright and supported, with room for a bump. Ask your midwife or doctor first.',
  },
  pregnancyWindDown: {
    title: 'Pregnancy wind-down',
    blurb: 'From all fours to resting on your side. Ask your midwife or doctor first.',
  },
  afterBirth: {
    title: 'After birth',
    blurb:
      'Breath, pelvic floor and light strength, once your midwife or doctor says you can start.',
  },
  afterFeeding: {
    title: 'After feeding a baby',
    blurb: 'Uncurl the neck, chest and wrists that have been holding still.',
  },
  pelvicFloor: {
    title: 'Pelvic floor',
    blurb: 'Find the muscles with your breath, then lift them and let them go fully.',
  },
  menopause: {
    title: 'Around the menopause',
    blurb:
      'A little strength, balance and pelvic floor work, and slow breaths to finish.',
  },
};
