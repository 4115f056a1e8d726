/** Posture check-ins. */
export const posture = {
  degrees: '{{size}}°',
  measures: {
    shoulderTiltDeg: {
      name: 'Shoulder tilt',
      positive: 'Left shoulder higher',
      negative: 'Right shoulder higher',
      zero: 'Both at the same height',
      together: 'The shoulder dots are on the same spot. Move one to each shoulder.',
      misplaced: 'One shoulder dot is above the other. Move one to each shoulder.',
    },
    hipTiltDeg: {
      name: 'Hip tilt',
      positive: 'Left hip higher',
      negative: 'Right hip higher',
      zero: 'Both at the same height',
      together: 'The hip dots are on the same spot. Move one to each hip.',
      misplaced: 'One hip dot is above the other. Move one to each hip.',
    },
    headForwardDeg: {
      name: 'Head forward',
      positive: 'Ear ahead of shoulder',
      negative: 'Ear behind shoulder',
      zero: 'Ear above shoulder',
      together:
        'The dots are on the same spot. Move one to your ear and one to your shoulder.',
      misplaced: 'The ear dot needs to be higher than the shoulder dot.',
    },
  },
  changes: {
    same: 'About the same',
    moreTilt: '{{angle}} more tilt',
    lessTilt: '{{angle}} less tilt',
    otherWay: 'Tilts the other way, a change of {{angle}}',
    forward: '{{angle}} further forward',
    back: '{{angle}} further back',
  },
};
