/** What she tells the app on her first day. */
export const HER = {
  email: 'her@example.com',
  concern: 'Dizziness',
  note: 'Left hip felt freer, café after ☕',
};

/** No movement, routine or screen has such a name, so wherever it is found it is her answer. */
export const mentionsHerConcern = (data: unknown): boolean =>
  /dizz/i.test(JSON.stringify(data));
