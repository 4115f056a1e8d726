import { cycleSeconds, stepAt } from '../beats';

const hold = { rhythm: 'hold', beats: [2, 4] };
const cycle = { rhythm: 'cycle', beats: [2, 4] };

test('a cycle lasts the sum of its beats', () => {
  expect(cycleSeconds(cycle)).toBe(6);
});

test.each([
  [hold, 0, { step: 0, progress: 1, round: 0 }],
  [hold, 1, { step: 1, progress: 0.5, round: 0 }],
  [hold, 2, { step: 2, progress: 0, round: 0 }],
  [hold, 60, { step: 2, progress: 1, round: 0 }],
  [cycle, 5, { step: 2, progress: 0.75, round: 0 }],
  [cycle, 6, { step: 1, progress: 0, round: 1 }],
  [cycle, 15, { step: 2, progress: 0.25, round: 2 }],
])('%j at %d s', (movement, seconds, moment) => {
  expect(stepAt(movement, seconds)).toEqual(moment);
});
