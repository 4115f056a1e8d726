import { createSignal } from '../../signal';
import { singleTap } from '../singleTap';

let start = 0;
beforeEach(() => (start += 60_000));

const touch = (ms, pageX = 100) => ({
  nativeEvent: { pageX, pageY: 200, timestamp: start + ms },
});
const click = (ms) => ({
  nativeEvent: { pageX: 100, pageY: 200 },
  timeStamp: start + ms,
});
const key = (ms) => ({ nativeEvent: { pageX: 0, pageY: 0 }, timeStamp: start + ms });

/** Each event presses a control of its own. Returns how many acted. */
function acted(events, { repeatable = [], reading = false } = {}) {
  const onPress = jest.fn();
  events.forEach((event, index) =>
    singleTap(onPress, { on: createSignal(reading) }, repeatable[index])(event)
  );
  return onPress.mock.calls.length;
}

test.each([100, 150, 300])('a second tap %s ms later does nothing', (ms) => {
  expect(acted([touch(0), touch(ms, 110)])).toBe(1);
  expect(acted([click(5000), click(5000 + ms)])).toBe(1);
});

test('a later tap acts, and so does a quick one somewhere else', () => {
  expect(acted([touch(0), touch(400), touch(500, 150)])).toBe(3);
});

test('drumming on a button never locks her out', () => {
  expect(acted([0, 200, 400, 600, 800].map((ms) => touch(ms)))).toBe(3);
});

test('every press of a keyboard or a screen reader acts', () => {
  expect(acted([key(0), key(50), { nativeEvent: {} }, undefined])).toBe(4);
  expect(acted([touch(0), touch(100)], { reading: true })).toBe(2);
});

test.each([
  ['a stepper twice', [true, true], 2],
  ['a row, then a stepper on the screen that it opens', [false, true], 1],
  ['a stepper, then a button that takes its place', [true, false], 1],
])('quick taps on %s', (_name, repeatable, count) => {
  expect(acted([touch(0), touch(100)], { repeatable })).toBe(count);
});
