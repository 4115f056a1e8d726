import fc from 'fast-check';
import times from 'lodash-es/times';

import { addSampleHistory } from '../../../../dev/sampleHistory';
import { deviceWith, launch, stateIn } from '../../../../dev/testing/launch';
import { anySession, sessionOn } from '../../../../dev/testing/sessions';
import { builtinRoutines } from '../../../catalog';
import { selectSessions } from '../../selectors/sessions';
import { checkpointSaved } from '../../slices/checkpointSlice';
import { routineSaved } from '../../slices/routinesSlice';
import { sessionDeleted, sessionRated, sessionStored } from '../../slices/sessionsSlice';
import { closeSession } from '../../thunks/playing';
import { startSession } from '../../thunks/startSession';

const AT = '2027-01-07T09:00:00.000Z';
const [routine] = builtinRoutines;
const session = sessionOn('2027-01-07');

const saveRoutine = (id, title = 'Mine') =>
  routineSaved({
    content: { id, title, areas: routine.areas, needsFloor: false, items: routine.items },
    accountId: null,
    at: AT,
  });

const playTwoMinutes = (dispatch, getState) => {
  dispatch(startSession(routine));
  const { checkpoint } = getState();
  dispatch(
    checkpointSaved({
      ...checkpoint,
      progress: { ...checkpoint.progress, active: 120_000 },
    })
  );
};

const sessionsIn = async ({ storage }) => selectSessions(await stateIn(storage.values));

const anyAction = fc.oneof(
  { weight: 6, arbitrary: anySession.map(sessionStored) },
  anySession.map((one) => sessionDeleted({ ...one, ownerId: 'her' })),
  anySession.map(({ id, note }) => sessionRated({ id, note, feeling: 4, at: AT })),
  fc.nat(5).map((id) => saveRoutine(String(id))),
  fc.constantFrom(playTwoMinutes, closeSession('ended_early'))
);
const anySaves = fc.array(fc.array(anyAction, { minLength: 1 }), {
  minLength: 1,
  maxLength: 6,
});

beforeEach(() => jest.useFakeTimers());

test('a kill after any one write leaves all of a save or none of it', () =>
  fc.assert(
    fc.asyncProperty(anySaves, async (saves) => {
      const device = deviceWith();
      const app = await launch(device);
      for (const actions of saves) {
        const before = app.state();
        expect(await app.save(...actions)).toBe(true);
        for (const moment of device.moments.splice(0)) {
          expect([before, app.state()]).toContainEqual(await stateIn(moment));
        }
        expect(await stateIn(device.storage.values)).toEqual(app.state());
      }
    }),
    { seed: 3, numRuns: 40 }
  ));

test('whichever writes fail, a save is reported truly and nothing is lost', () =>
  fc.assert(
    fc.asyncProperty(
      anySaves,
      fc.array(fc.constantFrom('works', 'works', 'fails', 'works but rejects'), {
        maxLength: 30,
        size: 'max',
      }),
      async (saves, plannedFates) => {
        const fates = [...plannedFates];
        const device = deviceWith();
        for (const name of ['setItem', 'removeItem']) {
          const write = device.storage[name];
          device.storage[name] = async (...args) => {
            const fate = fates.shift() ?? 'works';
            if (fate !== 'fails') {
              await write(...args);
            }
            if (fate !== 'works') {
              throw new Error('Disk full');
            }
          };
        }
        const app = await launch(device);
        let possible = [app.state()];
        for (const actions of saves) {
          const saved = await app.save(...actions);
          possible.push(app.state());
          for (const moment of device.moments.splice(0)) {
            expect(possible).toContainEqual(await stateIn(moment));
          }
          possible = saved ? [app.state()] : possible;
          expect(possible).toContainEqual(await stateIn(device.storage.values));
          expect(app.opened().saveFailing.get()).toBe(!saved);
        }
        fates.length = 0;
        expect(await app.save()).toBe(true);
        expect(await stateIn(device.storage.values)).toEqual(app.state());
      }
    ),
    { seed: 4, numRuns: 40 }
  ));

test('a session that is ending is in the checkpoint or in history, never both or neither', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.save(playTwoMinutes);
  device.moments.length = 0;
  await app.save(closeSession('ended_early'));

  const states = await Promise.all(device.moments.map(stateIn));
  expect(
    states.map((state) => [state.checkpoint !== null, selectSessions(state).length])
  ).toEqual([
    [true, 0],
    [false, 1],
  ]);
});

test('a change is saved unasked, and a failed write is shown until a retry works', async () => {
  const device = deviceWith();
  const { store, saveFailing } = (await launch(device)).opened();
  const setItem = jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValue(new Error('Full'));
  store.dispatch(sessionStored(session));
  await jest.advanceTimersByTimeAsync(120_000);
  expect(saveFailing.get()).toBe(true);

  setItem.mockRestore();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(saveFailing.get()).toBe(false);
  expect(await sessionsIn(device)).toEqual([session]);
});

test('with no timers, leaving the app retries a write and later changes are saved', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const device = deviceWith();
  const { store } = (await launch(device)).opened();
  jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  store.dispatch(sessionStored(session));
  await new Promise(setImmediate);
  expect(await sessionsIn(device)).toEqual([]);

  device.appActive.set(false);
  await new Promise(setImmediate);
  expect(await sessionsIn(device)).toEqual([session]);

  store.dispatch(sessionDeleted(session));
  await new Promise(setImmediate);
  expect(await sessionsIn(device)).toEqual([]);
});

test('a deleted note leaves storage, at the next launch if the app was killed first', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.save(sessionStored({ ...session, note: 'Private' }));
  await app.save(sessionDeleted(session));
  expect([...device.storage.values.values()].join()).not.toContain('Private');

  const killed = deviceWith(device.moments.at(-2));
  expect([...killed.storage.values.values()].join()).toContain('Private');
  await (await launch(killed)).save();
  expect([...killed.storage.values.values()].join()).not.toContain('Private');
});

test('with 5,000 sessions a launch writes nothing, and one more at most 64 KB', async () => {
  const device = deviceWith();
  await addSampleHistory(device, 5000);
  await (await launch(device)).keeper.close();
  const setItem = jest.spyOn(device.storage, 'setItem');
  const app = await launch(device);
  await app.save();
  expect(setItem).not.toHaveBeenCalled();

  await app.save(sessionStored(session));
  expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(64_000);
  expect(await sessionsIn(device)).toHaveLength(5001);
});

test.each(['', 'x'])(
  'a very large slice is cut into values that survive UTF-8 (%#)',
  async (shift) => {
    const device = deviceWith();
    const app = await launch(device);
    await app.save(
      ...times(4, (id) => saveRoutine(String(id), shift + '🌿'.repeat(150_000)))
    );
    const bytes = [...device.storage.values].map(([key, text]) => [
      key,
      Buffer.from(text),
    ]);
    expect(Math.max(...bytes.map(([, value]) => value.length))).toBeLessThanOrEqual(
      300_000
    );
    expect(await stateIn(bytes.map(([key, value]) => [key, value.toString()]))).toEqual(
      app.state()
    );
  }
);

test('a store that another has written over still leaves readable data', async () => {
  const device = deviceWith();
  const first = await launch(device);
  await first.save(sessionStored(session));
  await (await launch(device)).save(sessionStored(sessionOn('2027-01-08')));
  await first.save(saveRoutine('1'));
  expect(await stateIn(device.storage.values)).toEqual(first.state());
});
