import { partOfDay } from '../partOfDay';

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('%s is in the %s', (time, part) => expect(partOfDay(time)).toBe(part));
