import { posture } from '../../../i18n/en/posture';
import { toggleInPair } from '../compare';
import { describeChange } from '../words';

test.each([
  ['shoulderTiltDeg', 1, 3.9, 'About the same'],
  ['shoulderTiltDeg', 1.1, 4.1, '3.0° more tilt'],
  ['shoulderTiltDeg', -6, -2, '4.0° less tilt'],
  ['shoulderTiltDeg', 0, -3, '3.0° more tilt'],
  ['shoulderTiltDeg', 1, -1, 'About the same'],
  ['shoulderTiltDeg', 2, -2, 'Tilts the other way, a change of 4.0°'],
  ['hipTiltDeg', 0, 4.9, 'About the same'],
  ['hipTiltDeg', 5, 0, '5.0° less tilt'],
  ['headForwardDeg', 10, 16.9, 'About the same'],
  ['headForwardDeg', 10, 17, '7.0° further forward'],
  ['headForwardDeg', 5, -3, '8.0° further back'],
])('%s from %d to %d: %s', (measure, earlier, later, words) => {
  expect(describeChange(measure, earlier, later)).toBe(words);
});

test('a change is the difference between the two numbers that she sees', () => {
  expect(describeChange('shoulderTiltDeg', 1.04, 3.96)).toBe('3.0° more tilt');
});

test('no text judges her posture', () => {
  expect(JSON.stringify(posture)).not.toMatch(
    /\b(good|bad|(ab)?normal|better|worse|ideal|poor|correct|improv\w+)\b/i
  );
});

test('no more than two check-ins are chosen at once', () => {
  expect(['a', 'b', 'c'].reduce(toggleInPair, [])).toEqual(['b', 'c']);
  expect(['a', 'b', 'a'].reduce(toggleInPair, [])).toEqual(['b']);
});
