/** Settings. */
export const settings = {
  routine: 'Your routine',
  changeFocus: 'Change focus',
  leftOut: 'Left-out movements',
  leftOutCount_zero: 'None',
  leftOutCount_one: '{{count}} movement',
  leftOutCount_other: '{{count}} movements',
  player: 'Player',
  about: 'About',
  wellness:
    'Lissom is for general wellness only. Stop if you feel sharp pain, chest pain, dizziness or breathlessness.',
  data: 'Your data',
  nothingIsBackedUp:
    'Your history and routines are part of your phone’s own backup. Check-ins and what you go easy on never leave this phone.',
};
