import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestDevice } from '../../../../dev/testing/device';
import { sessionOn } from '../../../../dev/testing/sessions';
import { createAppStore } from '../../../store';
import { sessionDeleted, sessionStored } from '../../../store/slices/sessionsSlice';
import { changeReminder } from '../../../store/thunks/reminders';
import { DeviceContext } from '../../device/useDevice';
import { useReminderUpkeep } from '../useReminderUpkeep';

const [TODAY, TOMORROW] = ['2027-01-07', '2027-01-08'];

/** She sets an evening reminder at 07:00. It is then 09:00, and sessions end at 08:10. */
async function setUp() {
  jest.useFakeTimers({ now: new Date(`${TODAY}T07:00Z`) });
  const device = createTestDevice();
  const store = createAppStore(device);
  const wrapper = ({ children }) => (
    <DeviceContext value={device}>
      <Provider store={store}>{children}</Provider>
    </DeviceContext>
  );
  renderHook(useReminderUpkeep, { wrapper });
  const send = (action) => act(async () => store.dispatch(action));
  await send(changeReminder({ enabled: true, time: '18:00' }));
  jest.setSystemTime(new Date(`${TODAY}T09:00Z`));
  return {
    device,
    send,
    comeBack: () => act(async () => [false, true].forEach(device.appActive.set)),
    nextDay: () =>
      device.clock.localTime(device.notifications.replaceAll.mock.lastCall[0][0].at).day,
  };
}

test('a completed session takes away today’s reminder, and deleting it brings it back', async () => {
  const { send, comeBack, nextDay } = await setUp();
  const session = sessionOn(TODAY);
  await send(sessionStored(session));
  expect(nextDay()).toBe(TOMORROW);
  await comeBack();
  expect(nextDay()).toBe(TOMORROW);
  await send(sessionDeleted(session));
  expect(nextDay()).toBe(TODAY);
});

test('an early end, or yesterday’s session, leaves it', async () => {
  const { send, nextDay } = await setUp();
  await send(sessionStored(sessionOn(TODAY, { status: 'ended_early' })));
  await send(sessionStored(sessionOn('2027-01-06')));
  expect(nextDay()).toBe(TODAY);
});

test('a reminder that she changes after her session still comes today', async () => {
  const { send, comeBack, nextDay } = await setUp();
  await send(sessionStored(sessionOn(TODAY)));
  await send(changeReminder({ time: '09:02' }));
  await comeBack();
  expect(nextDay()).toBe(TODAY);
});

test('delivered reminders are cleared when she comes back', async () => {
  const { device, comeBack } = await setUp();
  device.notifications.clearDelivered.mockClear();
  await comeBack();
  expect(device.notifications.clearDelivered).toHaveBeenCalledTimes(1);
});
