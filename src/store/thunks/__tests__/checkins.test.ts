import { READING } from '../../../../dev/testing/herData';
import { deviceWith, diskOf, launch } from '../../../../dev/testing/launch';
import { NoSpaceError } from '../../../services/posture/photoLimits';
import { deleteCheckin, saveCheckin, sweepPhotos } from '../checkins';

async function open(device = deviceWith()) {
  const app = await launch(device);
  const { photos } = device;
  return {
    ...app,
    device,
    dispatch: app.opened().store.dispatch,
    newDraft: async () => ({
      photos: { front: await photos.pick(), side: await photos.pick() },
      reading: READING,
    }),
    /** The number of check-ins, once it is sure that they and the photos match. */
    countWhole() {
      const { checkins } = app.state();
      const named = checkins.flatMap((one) => [one.frontPhotoPath, one.sidePhotoPath]);
      expect(photos.kept).toEqual(new Set(named));
      return checkins.length;
    },
  };
}

async function openWithOne() {
  const app = await open();
  await app.dispatch(saveCheckin(await app.newDraft()));
  return app;
}

const failWrites = (device) =>
  jest
    .spyOn(device.storage.phoneOnly, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

test('a kill after any write leaves whole check-ins and no other photo', async () => {
  const app = await openWithOne();
  const { storage, photos } = app.device;
  const moments = [];
  for (const [owner, name] of [
    [storage.phoneOnly, 'setMany'],
    [photos.files, 'keep'],
    [photos.files, 'remove'],
  ]) {
    const write = owner[name];
    owner[name] = async (...args) => {
      await write(...args);
      moments.push([diskOf(app.device), [...photos.kept], [...photos.temporary]]);
    };
  }
  await app.dispatch(saveCheckin(await app.newDraft()));
  await app.dispatch(deleteCheckin(app.state().checkins[0]));

  let counts = '';
  for (const [values, kept, temporary] of moments) {
    const next = await open(deviceWith(values));
    kept.forEach((name) => next.device.photos.kept.add(name));
    temporary.forEach((uri) => next.device.photos.temporary.add(uri));
    await next.dispatch(sweepPhotos());
    counts += next.countWhole();
    expect(next.device.photos.temporary.size).toBe(0);
  }
  expect(counts).toMatch(/^1+2+1+$/);
});

test('a phone that fills up on the second photo keeps neither, and she can retry', async () => {
  const app = await openWithOne();
  const { files, kept } = app.device.photos;
  const { keep } = files;
  files.keep = jest
    .fn(keep)
    .mockImplementationOnce(keep)
    .mockImplementationOnce(async (_photo, halfWritten) => {
      kept.add(halfWritten);
      throw new NoSpaceError();
    });
  const draft = await app.newDraft();

  await expect(app.dispatch(saveCheckin(draft))).rejects.toBeInstanceOf(NoSpaceError);
  expect(app.countWhole()).toBe(1);
  await app.dispatch(saveCheckin(draft));
  expect(app.countWhole()).toBe(2);
});

test('a check-in that storage refuses keeps its photos while the write is retried', async () => {
  const app = await openWithOne();
  const failing = failWrites(app.device);
  await app.dispatch(saveCheckin(await app.newDraft()));
  expect(app.opened().saveFailing.get()).toBe(true);
  failing.mockRestore();
  expect(await app.save()).toBe(true);
  expect(app.countWhole()).toBe(2);
});

test('on a full disk, deleting a check-in makes the room to save that', async () => {
  const app = await openWithOne();
  const { storage, photos } = app.device;
  const { setMany } = storage.phoneOnly;
  storage.phoneOnly.setMany = (entries) =>
    photos.kept.size > 0 ? Promise.reject(new Error('Disk full')) : setMany(entries);
  await app.dispatch(deleteCheckin(app.state().checkins[0]));
  expect([app.countWhole(), app.opened().saveFailing.get()]).toEqual([0, false]);
  expect((await open(deviceWith(diskOf(app.device)))).countWhole()).toBe(0);
});

test('a photo that could not be deleted goes at the next sweep', async () => {
  const app = await openWithOne();
  jest.spyOn(app.device.photos.files, 'remove').mockRejectedValueOnce(new Error('Busy'));
  await app.dispatch(deleteCheckin(app.state().checkins[0]));
  expect(app.device.photos.kept.size).toBe(1);
  await app.dispatch(sweepPhotos());
  expect(app.countWhole()).toBe(0);
});
