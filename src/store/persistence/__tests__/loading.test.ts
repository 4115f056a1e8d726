import fc from 'fast-check';
import intersectionBy from 'lodash-es/intersectionBy';

import { addSampleHistory } from '../../../../dev/sampleHistory';
import { fillEverySlice } from '../../../../dev/testing/herData';
import {
  appOn,
  deviceWith,
  diskOf,
  launch,
  stateIn,
  textOf,
} from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { UNKNOWN_OWNER } from '../../../services/sync/ownership';
import { selectSessions } from '../../selectors/sessions';
import { sessionStored } from '../../slices/sessionsSlice';
import { sweepPhotos } from '../../thunks/checkins';

const COUNT = 120;
let saved, whole, setId;

beforeEach(async () => {
  jest.useFakeTimers();
  const device = deviceWith();
  await addSampleHistory(device, COUNT - 1);
  const app = await launch(device);
  await app.opened().store.dispatch(fillEverySlice);
  ({ setId } = app.opened());
  saved = diskOf(device);
  whole = app.state();
});

async function expectRefused(device, trouble = 'unreadable') {
  const app = await launch(device);
  device.appActive.set(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.trouble()).toBe(trouble);
  expect(device.moments).toEqual([]);
  return app;
}

/** The next read answers only when the returned function is called. */
function holdRead({ storage: { backedUp: storage } }) {
  const { getMany } = storage;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  jest.spyOn(storage, 'getMany').mockImplementationOnce(async (keys) => {
    const values = await getMany(keys);
    await held;
    return values;
  });
  return release;
}

test.each(['getAllKeys', 'getMany'])(
  'when %s fails nothing is written, and trying again finds everything',
  async (read) => {
    const device = deviceWith(saved);
    jest.spyOn(device.storage.phoneOnly, read).mockRejectedValueOnce(new Error('Locked'));
    const app = await expectRefused(device);
    await app.storage.open();
    expect(selectSessions(app.state())).toHaveLength(COUNT);
  }
);

test('a slow load says so, writes nothing, and opens when it ends', async () => {
  const device = deviceWith(saved);
  const release = holdRead(device);
  const app = appOn(device);
  const opening = app.storage.open();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(app.trouble()).toBe('slow');
  expect(device.moments).toEqual([]);

  release();
  await opening;
  expect(selectSessions(app.state())).toHaveLength(COUNT);
});

test('a slow load that ends after she tried again changes nothing', async () => {
  const device = deviceWith(saved);
  const release = holdRead(device);
  const app = appOn(device);
  const abandoned = app.storage.open();
  await jest.advanceTimersByTimeAsync(10_000);
  await app.storage.open();
  await app.save(sessionStored(sessionOn('2027-01-07')));

  release();
  await abandoned;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(selectSessions(app.state())).toHaveLength(COUNT + 1);
  expect(await stateIn(diskOf(device))).toEqual(app.state());
});

test('a byte cut anywhere costs at most two records, and she is told of them', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        ...Object.keys(saved).flatMap((store) =>
          [...saved[store].keys()].map((key) => [store, key])
        )
      ),
      fc.noBias(fc.nat()),
      async ([store, key], place) => {
        const text = saved[store].get(key);
        const cut =
          text.slice(0, place % text.length) + text.slice((place % text.length) + 1);
        const device = deviceWith({
          ...saved,
          [store]: new Map(saved[store]).set(key, cut),
        });
        const app = await launch(device);
        await app.save();

        const { sessions, dataNotices, ...others } = app.state();
        const lost = COUNT - sessions.length;
        expect(lost).toBeLessThanOrEqual(2);
        expect(dataNotices[0]?.lost.sessions ?? 0).toBe(lost);
        expect(sessions).toEqual(intersectionBy(whole.sessions, sessions, 'id'));
        const slice = key.split('/')[1];
        if (slice === 'suggestion' || dataNotices.length > 0) {
          delete others[slice];
        }
        expect(whole).toMatchObject(others);
        const kept = textOf(diskOf(device)[store]);
        expect(cut.split('\n').filter((line) => !kept.includes(line))).toEqual([]);
        expect(await stateIn(diskOf(device))).toEqual(app.state());
      }
    ),
    { seed: 8 }
  ));

test.each([
  ['suggestion', 'phoneOnly', []],
  ['entitlement', 'backedUp', []],
  ['care', 'phoneOnly', [{ kind: 'damaged', lost: { care: 1 } }]],
  ['checkpoint', 'phoneOnly', [{ kind: 'damaged', lost: { checkpoint: 1 } }]],
])(
  'a damaged %s starts again, and she is told unless it can be rebuilt',
  async (slice, store, dataNotices) => {
    for (const text of ['', '{"day":', '{}']) {
      saved[store].set(`${setId}/${slice}/`, text);
      expect(await stateIn(saved)).toEqual({
        ...whole,
        [slice]: (await stateIn())[slice],
        dataNotices,
      });
    }
  }
);

test.each(['checkpoint', 'suggestion'])(
  'a %s that names an unknown movement is dropped, as Today could not show it',
  async (slice) => {
    const key = `${setId}/${slice}/`;
    saved.phoneOnly.set(
      key,
      saved.phoneOnly.get(key).replace(/(?<="movementId":")./g, '?')
    );
    expect((await stateIn(saved))[slice]).toBeNull();
  }
);

test('records whose account is damaged do not pass for nobody’s', async () => {
  saved.backedUp.set(`${setId}/account/`, '{"owner":{"id"');
  expect((await stateIn(saved)).account.owner).toEqual(UNKNOWN_OWNER);
});

test.each(['backedUp', 'phoneOnly'])(
  'a newer format in the %s store is left alone',
  async (store) => {
    saved[store].set('format', '3');
    await expectRefused(deviceWith(saved), 'newer');
  }
);

test('a byte cut from the name of the data set on show does not hide it', async () => {
  const device = deviceWith(saved);
  await (await launch(device)).storage.switchTo({ setId });
  const { backedUp, phoneOnly } = diskOf(device);
  const text = backedUp.get('current');
  for (let place = 0; place < text.length; place += 1) {
    backedUp.set('current', text.slice(0, place) + text.slice(place + 1));
    expect((await stateIn({ backedUp, phoneOnly })).profile).toEqual(whole.profile);
  }
});

test('a store that lists no keys but has values has failed', async () => {
  const device = deviceWith(saved);
  jest.spyOn(device.storage.backedUp, 'getAllKeys').mockResolvedValue([]);
  await expectRefused(device);
});

test('a launch that is wrongly told that storage is empty deletes and overwrites nothing', async () => {
  const device = deviceWith(saved);
  device.photos.kept.add(whole.checkins[0].frontPhotoPath);
  const empty = deviceWith().storage.backedUp;
  Object.values(device.storage).forEach((store) =>
    Object.assign(store, { getAllKeys: empty.getAllKeys, getMany: empty.getMany })
  );
  const { dispatch } = (await launch(device)).opened().store;
  await dispatch(sweepPhotos());
  await dispatch(fillEverySlice);

  expect(device.photos.kept).toContain(whole.checkins[0].frontPhotoPath);
  expect(await stateIn(diskOf(device))).toEqual(whole);
});

test('after starting afresh she can return to what could not be read', async () => {
  const device = deviceWith(saved);
  const { getMany } = device.storage.backedUp;
  const reads = jest
    .spyOn(device.storage.backedUp, 'getMany')
    .mockImplementation((keys) =>
      keys.some((key) => key.startsWith(`${setId}/sessions`))
        ? Promise.reject(new Error('I/O'))
        : getMany(keys)
    );
  const app = await expectRefused(device);
  await app.storage.switchTo();
  await app.save(sessionStored(sessionOn('2027-01-07')));
  expect(app.state().sessions).toHaveLength(1);

  reads.mockRestore();
  await app.storage.bringBack((await app.storage.listSetAside())[0].id);
  expect(app.state().sessions).toHaveLength(COUNT + 1);
  expect(app.state()).toMatchObject({
    profile: { focus: 'unwind' },
    care: whole.care,
    checkins: whole.checkins,
  });
});
