/** Posture check-ins. */
export const posture = {
  newCheckin: 'New check-in',
  intro: {
    title: 'See how you stand',
    message:
      'Two photos and a few dots give three simple angles. Check in every few weeks to see what changes.',
  },
  private:
    'Your photos and measures stay on this phone. They are never sent or backed up, even if you sign in to back up the rest.',
  disclaimer:
    'For general wellness only, not a diagnosis. Everyone stands a little differently, and 0° is not a goal.',
  latest: 'Latest · {{day}}',
  list: 'Check-ins',
  photoMissing: 'This photo can’t be opened.',
  gone: {
    title: 'This check-in is no longer here',
    message: 'Go back to see the others.',
  },

  guide: {
    title: 'Before you start',
    steps: [
      'Stand your phone upright and level, at about hip height.',
      'Step back about two metres. Use the same spot and distance each time.',
      'Tie your hair back, and stand as you usually do.',
    ],
    ready: 'I’m ready',
    useLibrary: 'Use library photos',
  },
  step: 'Step {{step}} of {{total}}',
  front: {
    name: 'Front',
    photo: 'Front photo',
    stand: 'Face the phone, arms by your sides.',
    choose: 'Choose one in which you face the camera.',
    mark: 'Drag each by its label to a shoulder tip or hip bone.',
  },
  side: {
    name: 'Side',
    photo: 'Side photo',
    stand: 'Turn to either side and look ahead.',
    choose: 'Choose one in which you stand side-on and look ahead.',
    mark: 'Drag each by its label to the middle of ear or shoulder.',
  },
  camera: {
    start: 'Start {{seconds}} s timer',
    stop: 'Stop the timer',
    use: { front: 'Use the front camera', back: 'Use the back camera' },
    denied:
      'Camera access is off for Lissom. Turn it on in settings, or choose photos from your library.',
    unavailable:
      'This camera isn’t available just now. You can choose photos from your library instead.',
  },
  library: 'Choose from library',
  retake: 'Retake',
  keepPhoto: 'Keep the photo I had',
  mirror: {
    title: 'Is it mirrored?',
    hint: 'Selfies often are, which swaps left and right. If so, flip it.',
    left: 'Your left',
    right: 'Your right',
    flip: 'Flip it',
    flipBack: 'Flip back',
  },
  facing: {
    title: 'Which way do you face?',
    hint: 'Choose the edge of the photo that your nose points to.',
    left: 'Left',
    right: 'Right',
  },
  dots: {
    title: 'Place the dots',
    group: 'Dots',
    confirm: 'Confirm',
    untouched: {
      all: 'Are the dots in place?',
      shoulderTiltDeg: 'Are the shoulder dots in place?',
      hipTiltDeg: 'Are the hip dots in place?',
      headForwardDeg: 'Are both dots in place?',
      question: {
        message:
          'You haven’t moved them. An angle is only right when each dot sits on its spot.',
        confirmLabel: 'They are',
        cancelLabel: 'Move them',
      },
    },
    names: {
      leftShoulder: 'Left shoulder',
      rightShoulder: 'Right shoulder',
      leftHip: 'Left hip',
      rightHip: 'Right hip',
      ear: 'Ear',
      shoulder: 'Shoulder',
    },
    nudge: {
      left: 'Nudge left',
      up: 'Nudge up',
      down: 'Nudge down',
      right: 'Nudge right',
    },
  },
  review: { title: 'Your measures', save: 'Save check-in' },
  leave: {
    title: 'Leave this check-in?',
    message: 'It isn’t saved yet, so Lissom won’t keep its photos or dots.',
    confirm: 'Leave',
    cancel: 'Keep going',
  },
  remove: {
    action: 'Delete check-in',
    title: 'Delete this check-in?',
    message:
      'Its measures and both photos will be removed from Lissom. This can’t be undone.',
  },
  failed: {
    camera: 'The camera couldn’t take that photo. Please try again.',
    library: 'That file couldn’t be opened as a photo. Please choose another.',
    noSpace: 'Your phone is out of space. Free some up, then try again. Nothing is lost.',
    save: 'The photos couldn’t be saved. They are still here, so please try again.',
  },

  compare: {
    title: 'Compare',
    lockedLabel: 'Compare, Premium',
    choose: 'Choose two check-ins.',
    these: 'Compare these two',
    view: 'Photo',
    from: 'From {{angle}}',
    to: 'To {{angle}}',
    bands:
      'No two photos are quite alike, so a change under {{shoulderTiltDeg}}° for shoulders, {{hipTiltDeg}}° for hips or {{headForwardDeg}}° for the head counts as about the same.',
    locked: 'Comparing is part of Premium',
    unlock: 'See Premium',
  },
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
