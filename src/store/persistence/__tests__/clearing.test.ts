import { addSampleHistory } from '../../../../dev/sampleHistory';
import { deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { selectSessions } from '../../selectors/sessions';
import { sessionStored } from '../../slices/sessionsSlice';
import { saveNow } from '../saveNow';

const session = sessionOn('2027-01-07');

beforeEach(() => jest.useFakeTimers());

/** With photos and a token, and either these values or some history. */
async function usedDevice(values) {
  const device = deviceWith(values);
  if (!values) {
    await addSampleHistory(device, 200);
    device.moments.length = 0;
  }
  device.photos.kept.add('front.jpg');
  await device.photos.pick();
  await device.tokenStore.write('token');
  return device;
}

async function expectWiped({ storage, photos, tokenStore, notifications }, app) {
  expect(app.state()).toEqual(await stateIn([]));
  expect([
    ...storage.values.keys(),
    ...photos.kept,
    ...photos.aside,
    ...photos.temporary,
  ]).toEqual([]);
  expect(await tokenStore.read()).toBeNull();
  expect(notifications.replaceAll).toHaveBeenLastCalledWith([]);
}

describe('deleting all data', () => {
  test('empties the device, set-aside copies included', async () => {
    const device = await usedDevice();
    const app = await launch(device);
    await app.keeper.clear('setAside');
    app.opened().store.dispatch(sessionStored(session));
    await app.keeper.clear('wipe');
    await expectWiped(device, app);
  });

  test('cannot be undone by a late reply', async () => {
    const device = await usedDevice();
    const app = await launch(device);
    const { dispatch } = app.opened().store;
    await app.keeper.clear('wipe');
    dispatch(sessionStored(session));
    expect(await dispatch(saveNow())).toBe(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(selectSessions(app.state())).toEqual([]);
    expect(selectSessions(await stateIn(device.storage.values))).toEqual([]);
  });

  test('finishes at the next launch after a kill at any write', async () => {
    const device = await usedDevice();
    const app = await launch(device);
    await app.save();
    device.moments.length = 0;
    await app.keeper.clear('wipe');

    expect(device.moments.length).toBeGreaterThan(4);
    for (const moment of device.moments.slice(0, -1)) {
      const killed = await usedDevice(moment);
      await expectWiped(killed, await launch(killed));
    }
  });

  test('says when it could not finish, and can be tried again', async () => {
    const device = await usedDevice();
    const app = await launch(device);
    jest.spyOn(device.photos.files, 'wipe').mockRejectedValueOnce(new Error('Busy'));
    await app.keeper.clear('wipe');
    expect(app.trouble()).toBe('notCleared');
    await app.keeper.open();
    await expectWiped(device, app);
  });

  test('works on a full disk', async () => {
    const device = await usedDevice();
    const app = await launch(device);
    jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('Full'));
    await app.keeper.clear('wipe');
    await expectWiped(device, app);
  });
});

test('starting afresh keeps the old bytes and photos, also when it is interrupted', async () => {
  const device = await usedDevice();
  const old = new Map(device.storage.values.set('data1:2', '[{"id":'));
  await (await launch(device)).keeper.clear('setAside');

  const killed = await Promise.all(device.moments.slice(0, -1).map(usedDevice));
  for (const phone of [device, ...killed]) {
    await (await launch(phone)).save(sessionStored(session));
    expect(selectSessions(await stateIn(phone.storage.values))).toEqual([session]);
    expect([...phone.storage.values]).toEqual(expect.arrayContaining([...old]));
    expect([...phone.photos.aside]).toEqual(['front.jpg']);
  }
});
