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

test('one session of the wrong shape is not quietly dropped', async () => {
  saved.set('data1:2', saved.get('data1:2').replace('"localDay"', '"day"'));
  await expectRefused(deviceWith(saved));
});

test('data from a newer version is left alone, whatever its layout', async () => {
  saved.set(ROOT, JSON.stringify({ version: 99, tables: [] }));
  await expectRefused(deviceWith(saved), 'newer');
});

test('a field that is new since the data was saved takes its default', async () => {
  const { preferences } = await stateIn(withSlice('preferences', { restSeconds: 25 }));
  expect(preferences).toEqual({ ...preferencesSlice.getInitialState(), restSeconds: 25 });
});
