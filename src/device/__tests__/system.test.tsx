import { fire, freshNativeModules } from '../../../dev/testing/nativeModules';

jest.mock('../settings', () => ({ settings: { apiUrl: null, sentryDsn: null } }));

function launch(os) {
  const native = freshNativeModules(os);
  return { native, rn: require('react-native'), device: require('..').device };
}

afterEach(() => jest.restoreAllMocks());

test('the clock follows her to another zone without a restart', () => {
  const { native, device } = launch();
  const instant = Date.UTC(2027, 0, 7, 20);
  expect(device.clock.localTime(instant)).toEqual({ day: '2027-01-07', time: '20:00' });

  native.LissomSystem.utcOffsetAt.mockReturnValue(345);
  const inKathmandu = { day: '2027-01-08', time: '01:45' };
  expect(device.clock.localTime(instant)).toEqual(inKathmandu);
  expect(device.clock.instantOf(inKathmandu)).toBe(instant);
});

test.each(['inactive', 'background'])('the app is not active while %s', (state) => {
  const { rn, device } = launch();
  expect(device.appActive.get()).toBe(true);
  fire(rn.AppState, 'change', state);
  expect(device.appActive.get()).toBe(false);
});

test('on return, her text size is read and the screen is kept awake again', () => {
  const { native, rn, device } = launch();
  const { activate, deactivate } = native.ReactNativeKCKeepAwake;
  device.keepAwake(true);
  fire(rn.AppState, 'change', 'background');
  jest.spyOn(rn.PixelRatio, 'getFontScale').mockReturnValue(1.3);
  fire(rn.AppState, 'change', 'active');
  expect(device.textScale.get()).toBe(1.3);
  expect(activate).toHaveBeenCalledTimes(2);
  device.keepAwake(false);
  expect(deactivate).toHaveBeenCalledTimes(1);
});

test('accessibility settings are read at launch and followed', async () => {
  freshNativeModules();
  const { AccessibilityInfo } = require('react-native');
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const { reducedMotion, screenReader } = require('../system');
  await Promise.resolve();
  expect([screenReader.on.get(), reducedMotion.get()]).toEqual([true, false]);
  fire(AccessibilityInfo, 'screenReaderChanged', false);
  fire(AccessibilityInfo, 'reduceMotionChanged', true);
  expect([screenReader.on.get(), reducedMotion.get()]).toEqual([false, true]);
});

test.each([
  ['ios', { isConnected: true }, true],
  ['ios', { isConnected: false }, false],
  ['android', { isConnected: true, isInternetReachable: true }, true],
  ['android', { isConnected: true, isInternetReachable: false }, false],
])('on %s, %j means online is %s, with no server asked', (os, state, expected) => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No network'));
  const { rn, device } = launch(os);
  rn.DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'wifi',
    ...state,
  });
  expect(device.online.get()).toBe(expected);
  expect(fetch).not.toHaveBeenCalled();
});

test('each change has a haptic of its own', () => {
  const { native, device } = launch();
  ['start', 'switch', 'rest', 'finish'].forEach(device.haptics.play);
  expect(
    new Set(native.RNHapticFeedback.trigger.mock.calls.map(([feel]) => feel)).size
  ).toBe(4);
});

test.each([
  ['ios', 'apps.apple.com'],
  ['android', 'play.google.com'],
])(
  '%s manages subscriptions at %s, and reports a failure to open it',
  async (os, host) => {
    const { rn, device } = launch(os);
    const report = jest.spyOn(device.crashReports, 'report');
    rn.Linking.openURL.mockRejectedValue(new Error('No app can open it'));
    device.links.openSubscriptions();
    await Promise.resolve();
    expect(rn.Linking.openURL).toHaveBeenCalledWith(expect.stringContaining(host));
    expect(report).toHaveBeenCalled();
  }
);
