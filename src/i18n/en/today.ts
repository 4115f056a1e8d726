/** Today, and the movements that she has left out of it. */
export const today = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  preview: 'Preview',
  tryAnother: 'Try another',
  changeFocus: 'Change focus',
  nowSuggested: 'Today’s routine is now {{title}}',
  done: {
    title: 'Done for today',
    detail_one: 'You took a minute for yourself.',
    detail_other: 'You took {{count}} minutes for yourself.',
  },
  more: 'If you feel like more',
  leftOut: {
    title: 'Left-out movements',
    subtitle: 'These are never part of your daily routine.',
    bringBack: 'Bring back',
    broughtBack: '{{name}} can be suggested again',
    none: 'Nothing left out',
    how: 'If a movement doesn’t suit you, tap the swap arrows beside it in any routine and choose “Never suggest this”.',
    emptied:
      'With the movements you have left out, there is nothing to suggest for your {{areas}}.',
    review: 'See left-out movements',
  },
  reason: {
    ease_stiffness: 'To ease stiffness in your {{areas}}.',
    posture: 'For your {{areas}}, with posture in mind.',
    move_freely: 'To get your {{areas}} moving more freely.',
    unwind: 'For your {{areas}}, to help you unwind.',
    plain: 'For your {{areas}}.',
    elsewhere: 'A change from your usual areas.',
  },
  composedTitles: {
    ease_stiffness: [
      'Loosen up',
      'A little more give',
      'Ease into it',
      'Shake it loose',
      'Stretch it out',
    ],
    posture: [
      'Lift and lengthen',
      'Line yourself up',
      'Upright, lightly',
      'Well supported',
      'In good balance',
    ],
    move_freely: [
      'Room to move',
      'Round and about',
      'Light and loose',
      'Keep it moving',
      'Limber up',
    ],
    unwind: [
      'A quiet moment',
      'Soften and settle',
      'Breathe out',
      'No hurry',
      'Let it go',
    ],
  },
};
