import fc from 'fast-check';
import pickBy from 'lodash-es/pickBy';
import sortBy from 'lodash-es/sortBy';

import { addSampleHistory } from '../../../../dev/sampleHistory';
import {
  fillEverySlice,
  HEALTH_DATA,
  playTwoMinutes,
} from '../../../../dev/testing/herData';
import {
  deviceWith,
  diskOf,
  launch,
  stateIn,
  textOf,
} from '../../../../dev/testing/launch';
import { anySession, sessionOn } from '../../../../dev/testing/sessions';
import { builtinRoutines } from '../../../catalog';
import { shiftDay } from '../../../services/time/days';
import { selectSessions } from '../../selectors/sessions';
import { checkpointSaved } from '../../slices/checkpointSlice';
import { routineSaved } from '../../slices/routinesSlice';
import { sessionDeleted, sessionRated, sessionStored } from '../../slices/sessionsSlice';
import { closeSession } from '../../thunks/playing';
import { STORE_NAMES } from '../keys';
import { SLICES } from '../slices';

const AT = '2027-01-07T09:00:00.000Z';
const [routine] = builtinRoutines;
const session = sessionOn('2027-01-07');

const saveRoutine = (id, title = 'Mine') =>
  routineSaved({
    content: { id, title, areas: routine.areas, needsFloor: false, items: routine.items },
    accountId: null,
    at: AT,
  });

const sessionsIn = async (device) => selectSessions(await stateIn(diskOf(device)));

const anyAction = fc.oneof(
  { weight: 6, arbitrary: anySession.map(sessionStored) },
  anySession.map(sessionDeleted),
  anySession.map(({ id, note }) => sessionRated({ id, note, feeling: 4, at: AT })),
  fc.nat(5).map((id) => saveRoutine(String(id))),
  fc.constantFrom(playTwoMinutes, closeSession('ended_early'))
);
const anySaves = fc.array(fc.array(anyAction, { minLength: 1 }), {
  minLength: 1,
  maxLength: 6,
});

/** Its pages keep no order among themselves. */
const settled = (state) => ({ ...state, deletions: sortBy(state.deletions, 'id') });
const inStore = (store, state) =>
  pickBy(settled(state), (_slice, name) => SLICES[name]?.store === store);

/** Each store holds its part of one of these states. */
async function expectOneOf(states, disk) {
  const found = await stateIn(disk);
  for (const store of STORE_NAMES) {
    // A closed session's checkpoint is dropped on loading.
    const possible = states.flatMap((state) => [state, { ...state, checkpoint: null }]);
    expect(possible.map((state) => inStore(store, state))).toContainEqual(
      inStore(store, found)
    );
  }
}

beforeEach(() => jest.useFakeTimers());

test('whichever writes fail and wherever it is killed, a save is whole and truly reported', () =>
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
        for (const store of Object.values(device.storage)) {
          const write = store.setMany;
          store.setMany = async (...args) => {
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
            await expectOneOf(possible, moment);
          }
          possible = saved ? [app.state()] : possible;
          await expectOneOf(possible, diskOf(device));
          expect(app.opened().saveFailing.get()).toBe(!saved);
        }
        fates.length = 0;
        expect(await app.save()).toBe(true);
        expect(settled(await stateIn(diskOf(device)))).toEqual(settled(app.state()));
      }
    ),
    { seed: 4, numRuns: 40 }
  ));

test('changes anywhere in a history of many pages are all saved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.tuple(fc.nat(2), fc.nat(70)), { maxLength: 3 }), {
        minLength: 20,
      }),
      async (saves) => {
        const device = deviceWith();
        const app = await launch(device);
        const change =
          ([kind, n]) =>
          (dispatch) => {
            const { sessions } = app.state();
            const chosen = sessions[n % sessions.length];
            dispatch(
              (chosen &&
                [
                  sessionDeleted(chosen),
                  sessionRated({ id: chosen.id, note: String(n), at: AT }),
                ][kind + (n % 2)]) ??
                sessionStored(sessionOn(shiftDay('2026-11-01', n)))
            );
          };
        for (const changes of saves) {
          await app.save(...changes.map(change));
        }
        expect(settled(await stateIn(diskOf(device)))).toEqual(settled(app.state()));
      }
    ),
    { seed: 4, numRuns: 50 }
  ));

test('a session that is ending is in the checkpoint or in history, never both or neither', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.save(playTwoMinutes);
  device.moments.splice(0, Infinity, diskOf(device));
  await app.save(closeSession('ended_early'));

  const states = await Promise.all(device.moments.map(stateIn));
  expect(
    states.map((state) => [state.checkpoint !== null, selectSessions(state).length])
  ).toEqual([
    [true, 0],
    [false, 1],
    [false, 1],
  ]);
});

test('a change is saved unasked, and a failed write is shown until a retry works', async () => {
  const device = deviceWith();
  const { store, saveFailing } = (await launch(device)).opened();
  const setItem = jest
    .spyOn(device.storage.backedUp, 'setMany')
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
  jest.spyOn(device.storage.backedUp, 'setMany').mockRejectedValueOnce(new Error('Full'));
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

test('a write that hangs is shown, and holds up no one who waits for it', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.save();
  let finish;
  jest
    .spyOn(device.storage.backedUp, 'setMany')
    .mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  const saving = app.save(sessionStored(session));
  await jest.advanceTimersByTimeAsync(5_000);
  expect([await saving, app.opened().saveFailing.get()]).toEqual([false, true]);

  finish();
  await jest.advanceTimersByTimeAsync(0);
  expect(app.opened().saveFailing.get()).toBe(false);
});

test('a deleted note leaves storage', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.save(sessionStored({ ...session, note: 'Private' }));
  await app.save(sessionDeleted(session));
  expect(textOf(diskOf(device).backedUp)).not.toContain('Private');
});

test('no concern or dot is ever in the backed-up store', async () => {
  const device = deviceWith();
  const app = await launch(device);
  await app.opened().store.dispatch(fillEverySlice);
  await app.save(closeSession('completed'));
  expect(textOf(diskOf(device).phoneOnly)).toMatch(HEALTH_DATA);
  device.moments.forEach(({ backedUp }) =>
    expect(textOf(backedUp)).not.toMatch(HEALTH_DATA)
  );
});

test('with ten years of history a launch writes nothing, and a save serialises only what changed', async () => {
  const device = deviceWith();
  await addSampleHistory(device, 3650);
  device.moments.length = 0;
  const app = await launch(device);
  await app.save();
  expect(device.moments).toEqual([]);

  await app.save(
    playTwoMinutes,
    ...app.state().sessions.slice(0, 200).map(sessionDeleted)
  );
  async function serialisedBy(action) {
    const stringify = jest.spyOn(JSON, 'stringify');
    await app.save(action);
    const { length } = stringify.mock.results.map(({ value }) => value).join('');
    stringify.mockRestore();
    return length;
  }
  const checkpoint = { ...app.state().checkpoint, savedAt: AT };
  expect(await serialisedBy(checkpointSaved(checkpoint))).toBeLessThan(
    100 + JSON.stringify(checkpoint).length
  );
  expect(await serialisedBy(closeSession('completed'))).toBeLessThan(64_000);
  expect(await sessionsIn(device)).toHaveLength(3451);
});
