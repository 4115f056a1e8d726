import { fillEverySlice } from '../../../../dev/testing/herData';
import { deviceWith, diskOf, launch, stateIn } from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { sessionStored } from '../../slices/sessionsSlice';
import { saveNow } from '../saveNow';

let device, app;

beforeEach(async () => {
  jest.useFakeTimers();
  device = deviceWith();
  app = await launch(device);
  await app.opened().store.dispatch(fillEverySlice);
  await device.tokenStore.write('token');
});

const refuse = (owner, name) =>
  jest.spyOn(owner, name).mockRejectedValue(new Error('No'));

async function expectErased({ storage, photos, tokenStore, notifications }, { state }) {
  const keys = Object.values(storage).flatMap(({ values }) => [...values.keys()]);
  expect(state()).toEqual(await stateIn());
  expect([
    ...keys.filter((key) => key !== 'format'),
    ...photos.kept,
    ...photos.temporary,
  ]).toEqual([]);
  expect(await tokenStore.read()).toBeNull();
  expect(notifications.replaceAll).toHaveBeenLastCalledWith([]);
}

async function expectErasedAfterRestart(disk) {
  const restarted = deviceWith(disk);
  restarted.photos.kept.add('front.jpg');
  await expectErased(restarted, await launch(restarted));
}

test('it empties the device, set-aside data included', async () => {
  await app.storage.switchTo();
  await app.storage.erase();
  await expectErased(device, app);
});

test('it cannot be undone by a late reply', async () => {
  const { dispatch } = app.opened().store;
  await app.storage.erase();
  dispatch(sessionStored(sessionOn('2027-01-07')));
  expect(await dispatch(saveNow())).toBe(false);
  await jest.advanceTimersByTimeAsync(60_000);
  await expectErased(device, app);
});

test('it finishes at the next launch after a kill at any write', async () => {
  device.moments.length = 0;
  await app.storage.erase();
  const unfinished = device.moments.slice(0, 5);
  expect(unfinished).toHaveLength(5);
  for (const moment of unfinished) {
    await expectErasedAfterRestart(moment);
  }
});

test('it says when it could not finish, and can be tried again', async () => {
  jest.spyOn(device.photos.files, 'wipe').mockRejectedValueOnce(new Error('Busy'));
  await app.storage.erase();
  expect(app.trouble()).toBe('notErased');
  await app.storage.open();
  await expectErased(device, app);
});

test.each(['backedUp', 'phoneOnly'])(
  'a restart finishes it after the %s store refused everything',
  async (name) => {
    ['setMany', 'removeMany'].forEach((call) => refuse(device.storage[name], call));
    await app.storage.erase();
    expect(app.trouble()).toBe('notErased');
    await expectErasedAfterRestart(diskOf(device));
  }
);

test('it works on a full disk, and when reminders cannot be cancelled', async () => {
  Object.values(device.storage).forEach((store) => refuse(store, 'setMany'));
  refuse(device.notifications, 'replaceAll');
  await app.storage.erase();
  await expectErased(device, app);
});
