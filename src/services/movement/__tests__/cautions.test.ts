import { skipText } from '../cautions';

test.each([
  [[], ''],
  [['dizziness'], 'Skip if you have dizzy spells.'],
  [['pregnant'], 'Skip if you are pregnant.'],
  [
    ['pregnant', 'bones', 'knees', 'balance'],
    'Skip if you are pregnant or have osteoporosis, sore knees or poor balance.',
  ],
])('who should skip: %j', (avoid, text) => {
  expect(skipText(avoid, 'others')).toBe(text);
});
