import fc from 'fast-check';

import { addSampleHistory } from '../../../../dev/sampleHistory';
import { appOn, deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { sessionOn } from '../../../../dev/testing/sessions';
import { selectSessions } from '../../selectors/sessions';
import { preferencesSlice } from '../../slices/preferencesSlice';
import { sessionStored } from '../../slices/sessionsSlice';

const ROOT = 'data1:root';
const COUNT = 120;
let saved;

beforeEach(async () => {
  jest.useFakeTimers();
  const device = deviceWith();
  await addSampleHistory(device, COUNT);
  saved = device.storage.values;
});

function withSlice(name, slice) {
  const root = JSON.parse(saved.get(ROOT));
  root.slices[name] = JSON.stringify(slice);
  return new Map(saved).set(ROOT, JSON.stringify(root));
}

async function expectRefused(device, trouble = 'unreadable') {
  const app = await launch(device);
  device.appActive.set(false);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(app.trouble()).toBe(trouble);
  expect(device.moments).toEqual([]);
  return app;
}

/** The next read of history answers only when the returned function is called. */
function holdRead({ storage }) {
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

test.each(['getAllKeys', 'getItem', 'getMany'])(
  'when %s fails nothing is written, and trying again finds everything',
  async (read) => {
    const device = deviceWith(saved);
    jest.spyOn(device.storage, read).mockRejectedValueOnce(new Error('Locked'));
    const app = await expectRefused(device);
    await app.keeper.open();
    expect(selectSessions(app.state())).toHaveLength(COUNT);
  }
);

test('a slow load says so, writes nothing, and opens when it ends', async () => {
  const device = deviceWith(saved);
  const release = holdRead(device);
  const app = appOn(device);
  const opening = app.keeper.open();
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
  const abandoned = app.keeper.open();
  await jest.advanceTimersByTimeAsync(10_000);
  await app.keeper.open();
  await app.save(sessionStored(sessionOn('2027-01-07')));

  release();
  await abandoned;
  await jest.advanceTimersByTimeAsync(10_000);
  expect(selectSessions(app.state())).toHaveLength(COUNT + 1);
  expect(await stateIn(device.storage.values)).toEqual(app.state());
});

test('any value that is missing, cut short or other JSON makes the data unreadable', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...saved.keys()),
      fc.oneof(fc.constant(null), fc.nat(), fc.json({ maxDepth: 2 })),
      async (key, damage) => {
        const values = new Map(saved);
        const text = saved.get(key);
        if (damage === null) {
          values.delete(key);
        } else {
          values.set(
            key,
            typeof damage === 'number' ? text.slice(0, damage % text.length) : damage
          );
        }
        await expectRefused(deviceWith(values));
      }
    ),
    { seed: 8 }
  ));

test.each([
  ['sessions', {}],
  ['sessions', [[999]]],
  ['profile', { focus: 'posture' }],
  ['routines', []],
  ['routines', { mine: { title: 'No items' } }],
  ['checkins', [null]],
  ['checkpoint', {}],
  ['suggestion', 'today'],
  ['entitlement', true],
  ['deletions', 7],
  ['preferences', null],
  ['preferences', { restSeconds: '10' }],
])('%s stored as %j is unreadable', async (name, slice) => {
  await expectRefused(deviceWith(withSlice(name, slice)));
});

test('a session with any one field of the wrong type is not quietly dropped', async () => {
  const [row, ...others] = JSON.parse(saved.get('data1:2'));
  for (const field of row.keys()) {
    saved.set('data1:2', JSON.stringify([row.with(field, true), ...others]));
    await expectRefused(deviceWith(saved));
  }
});

test('a session stored in format 1 is read field for field', async () => {
  const [start, end, edit, sync] = ['00', '10', '11', '12'].map(
    (minute) => `2027-01-07T08:${minute}:00.000Z`
  );
  const state = await stateIn([
    [ROOT, '{"version":1,"slices":{"sessions":"[[1]]"}}'],
    [
      'data1:1',
      `[["s","her","r","Mine","${start}","${end}","2027-01-07",590,7,8,"completed",4,"Good",2,"${edit}","${sync}"]]`,
    ],
  ]);
  expect(selectSessions(state)).toEqual([
    sessionOn('2027-01-07', {
      id: 's',
      ownerId: 'her',
      routineId: 'r',
      routineTitle: 'Mine',
      activeSeconds: 590,
      itemsCompleted: 7,
      feeling: 4,
      note: 'Good',
      editCount: 2,
      updatedAt: edit,
      syncedAt: sync,
    }),
  ]);
});

test('data from a newer version is left alone, whatever its layout', async () => {
  saved.set(ROOT, JSON.stringify({ version: 99, tables: [] }));
  await expectRefused(deviceWith(saved), 'newer');
});

test('a field that is new since the data was saved takes its default', async () => {
  const { preferences } = await stateIn(withSlice('preferences', { restSeconds: 25 }));
  expect(preferences).toEqual({ ...preferencesSlice.getInitialState(), restSeconds: 25 });
});
