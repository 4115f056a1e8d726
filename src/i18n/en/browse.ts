/** Browse. */
export const browse = {
  newRoutine: 'New routine',
  search: 'Search routines',
  areas: 'Body areas',
  noFloor: 'No floor needed',
  empty: 'No routines match — clear filters',
  clear: 'Clear filters',
  count_one: '{{count}} routine',
  count_other: '{{count}} routines',
};
