import { fire, freshNativeModules } from '../../../dev/testing/nativeModules';

test.each([
  ['d MMMM', false],
  ["d 'de' MMMM", false],
  ['d LLLL', false],
  ['MMMM d', true],
  ['M月d日', true],
])('the pattern %s puts the month first: %s', (pattern, monthFirst) => {
  freshNativeModules().LissomSystem.dayAndMonthPattern.mockReturnValue(pattern);
  expect(require('../region').region.get().monthFirst).toBe(monthFirst);
});

test('her settings are read again on return, and only a change is announced', () => {
  const native = freshNativeModules();
  const { AppState } = require('react-native');
  const { region } = require('../region');
  const listener = jest.fn();
  region.subscribe(listener);
  fire(AppState, 'change', 'background');
  expect(listener).not.toHaveBeenCalled();

  native.LissomSystem.firstWeekday.mockReturnValue(6);
  native.RNLocalize.uses24HourClock.mockReturnValue(false);
  fire(AppState, 'change', 'active');
  expect(region.get()).toEqual({
    monthFirst: false,
    uses24HourClock: false,
    firstWeekday: 6,
  });
});
