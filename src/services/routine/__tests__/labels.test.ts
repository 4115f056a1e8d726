import { ROUTINES } from '../../../../dev/testing/findable';
import { routineLine } from '../labels';

test.each([
  ['Neck and shoulders', '5 min · Neck, shoulders, upper back'],
  ['Standing stretches', '10 min · Whole body · Wall'],
  ['After a day on your feet', '10 min · Feet, legs and more · Chair, wall'],
])('the line under "%s" stays short', (name, line) => {
  expect(routineLine(ROUTINES.find(({ title }) => title === name))).toBe(line);
});
