/** Choosing a guide. Each is described by her hair and clothes, and never by her size. */
export const guide = {
  title: 'Your guide',
  question: 'Who will you move with?',
  look: {
    average: { title: 'Brown topknot', detail: 'In sea green' },
    full: { title: 'Dark curls', detail: 'In coral' },
    older: { title: 'Silver hair', detail: 'In plum' },
    slim: { title: 'Black ponytail', detail: 'In sky blue' },
    pregnant: { title: 'Soft bun', detail: 'Expecting, in lilac' },
  },
  pregnantNote:
    'She shows only movements that Lissom offers in pregnancy. Your usual guide leads any other routine. A guide doesn’t change which movements you get.',
  offer: {
    title: 'Move with a pregnant guide',
    detail: 'Only if you’d like to',
  },
};
