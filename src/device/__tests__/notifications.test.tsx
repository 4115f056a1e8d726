import { freshNativeModules } from '../../../dev/testing/nativeModules';

const HOUR = 3_600_000;
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const [INEXACT_ALARM, EXACT_ALARM] = [1, 3];

const inHours = (hours) => ({
  id: `in-${hours}`,
  at: Date.now() + hours * HOUR,
  title: 'Time to stretch',
  body: 'Ten minutes',
});

function launch(os, prepare = () => {}) {
  const native = freshNativeModules(os).NotifeeApiModule;
  prepare(native);
  const { AppRegistry, DeviceEventEmitter } = require('react-native');
  const headless = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const { notifications, listenForNotificationTaps } = require('../notifications');
  listenForNotificationTaps();
  const EVENT = 'app.notifee.notification-event';
  return {
    native,
    notifications,
    pendingIds: () => [...native.pending.keys()].sort(),
    emit: (type) => DeviceEventEmitter.emit(EVENT, { type, detail: {} }),
    runHeadless: (type) =>
      new Map(headless.mock.calls).get(EVENT)()({ type, detail: {} }),
  };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('an edit leaves exactly the new reminders, and off leaves none', async () => {
    const { notifications, pendingIds } = launch(os);
    await notifications.replaceAll([1, 2].map(inHours));
    await notifications.replaceAll([2, 3].map(inHours));
    expect(pendingIds()).toEqual(['in-2', 'in-3']);
    await notifications.replaceAll([]);
    expect(pendingIds()).toEqual([]);
  });

  test('of two edits made at once, the later one stands', async () => {
    const { notifications, pendingIds } = launch(os);
    await Promise.all([
      notifications.replaceAll([1, 2, 3].map(inHours)),
      notifications.replaceAll([inHours(4)]),
    ]);
    expect(pendingIds()).toEqual(['in-4']);
  });

  test('a time that has just passed is dropped, and the rest are kept', async () => {
    const { notifications, pendingIds } = launch(os);
    await notifications.replaceAll([inHours(1)]);
    await notifications.replaceAll([{ ...inHours(1), at: Date.now() }, inHours(24)]);
    expect(pendingIds()).toEqual(['in-24']);
  });

  test('a failure is reported and does not block the next edit', async () => {
    const { native, notifications, pendingIds } = launch(os);
    native.createTriggerNotification.mockRejectedValueOnce(new Error('Not authorised'));
    await expect(notifications.replaceAll([inHours(1)])).rejects.toThrow(
      'Not authorised'
    );
    await notifications.replaceAll([inHours(2)]);
    expect(pendingIds()).toEqual(['in-2']);
  });

  test('only a press is a tap, and one that came early is held for the first listener', () => {
    const { notifications, emit } = launch(os);
    const [first, second] = [jest.fn(), jest.fn()];
    emit(PRESS);
    notifications.onTap(first)();
    notifications.onTap(second);
    [DELIVERED, DISMISSED, PRESS].forEach(emit);
    expect(first).toHaveBeenCalledTimes(1);
    expect(second).toHaveBeenCalledTimes(1);
  });
});

test('iOS is always punctual', async () => {
  expect(await launch('ios').notifications.arePunctual()).toBe(true);
});

test.each([
  [true, EXACT_ALARM],
  [false, INEXACT_ALARM],
])(
  'Android schedules what it may when exact alarms are allowed: %s',
  async (allowed, type) => {
    const { native, notifications } = launch('android');
    native.getNotificationSettings.mockResolvedValue({
      android: { alarm: Number(allowed) },
    });
    const planned = inHours(1);
    await notifications.replaceAll([planned]);

    expect(await notifications.arePunctual()).toBe(allowed);
    const [[channel]] = native.createChannel.mock.calls;
    expect(native.pending.get(planned.id)).toMatchObject({
      trigger: { timestamp: planned.at, repeatFrequency: -1, alarmManager: { type } },
      notification: {
        android: { channelId: channel.id, pressAction: { launchActivity: 'default' } },
      },
    });
  }
);

test('Android delivers the tap that launched the app', async () => {
  const { notifications } = launch('android', (native) =>
    native.getInitialNotification.mockResolvedValue({ notification: {} })
  );
  await Promise.resolve();
  const listener = jest.fn();
  notifications.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('Android delivers a tap in the background', async () => {
  const { notifications, runHeadless } = launch('android');
  const listener = jest.fn();
  notifications.onTap(listener);
  await runHeadless(PRESS);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('delivered reminders expire within a day, and clearing them leaves the pending ones', async () => {
  const { native, notifications, pendingIds } = launch('android');
  await notifications.replaceAll([inHours(1)]);
  expect(native.pending.get('in-1').notification.android.timeoutAfter).toBe(20 * HOUR);
  notifications.clearDelivered();
  expect(native.cancelDisplayedNotifications).toHaveBeenCalledTimes(1);
  expect(pendingIds()).toEqual(['in-1']);
});
