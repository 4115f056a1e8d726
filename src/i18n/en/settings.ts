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
  nothingIsBackedUp: 'Everything you save lives on this phone only.',
};
