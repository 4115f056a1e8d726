import assert from 'node:assert/strict';

import fc from 'fast-check';
import noop from 'lodash-es/noop';

import { attachTo, createLateClock, hold, item } from './fixtures';
import { planOf } from '../../../../dev/samplePlan';
import { createTestDevice } from '../../../../dev/testing/device';
import { createAppStore } from '../../../store';
import { selectSessions } from '../../../store/selectors/sessions';
import { formChosen } from '../../../store/slices/adjustmentsSlice';
import { checkpointOpened } from '../../../store/slices/checkpointSlice';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { revisePlayer } from '../../../store/thunks/revisePlayer';
import { startSession } from '../../../store/thunks/startSession';
import { countNow, countTotal } from '../display';
import { isRunning } from '../machine';
import { phaseOf, segmentOf } from '../progress';

const anyItem = fc.constantFrom(
  hold(10),
  hold(60),
  item('ear-to-shoulder', { target: 15 }),
  item('chin-tuck', { target: 2 }),
  item('clamshell', { target: 1 })
);
const anyEvent = fc.oneof(
  fc.integer({ min: 1, max: 4000 }),
  fc.integer({ min: 1, max: 70_000 }),
  fc.constantFrom('resume', 'keepGoing'),
  fc.constantFrom('pause', 'skip', 'back', 'done', 'extend', 'startNow', 'easier'),
  fc.constantFrom('askToEnd', 'end', 'background', 'kill', 'resume', 'resume')
);

const isExercising = (state) => isRunning(state) && phaseOf(state) !== 'waiting';

function run(device, tickAfter, items, waitAfterReps, events) {
  const store = createAppStore(device);
  store.dispatch(preferencesChanged({ waitAfterReps, sound: 'silent' }));
  store.dispatch(startSession(planOf(items)));
  let { player, detach } = attachTo(store);
  /** Unpaused time that must be counted, and how much more may be: a tick cut short. */
  let unpaused = 0;
  let cutShort = 0;
  const seen = [];

  for (const event of events) {
    const before = player.state.get();
    if (typeof event === 'number') {
      tickAfter(event);
      const after = player.state.get();
      if (isExercising(after)) {
        unpaused += event;
      } else if (isExercising(before)) {
        cutShort = event - after.progress.waited;
      }
      if (isRunning(before) && !isRunning(after)) {
        seen.push(after.paused ? 'timed out' : 'ran out');
      }
    } else if (event === 'easier') {
      const { movementId, gentler } = segmentOf(before).item;
      store.dispatch(formChosen({ movementId, gentler: !gentler }));
      store.dispatch(revisePlayer(player));
      assert.deepEqual(
        { ...player.state.get(), timeline: null },
        { ...before, timeline: null }
      );
    } else if (event === 'background') {
      device.appActive.set(false);
      tickAfter(30_000);
      device.appActive.set(true);
    } else if (event === 'kill' && !before.outcome) {
      // What it saves on being detached never reaches the checkpoint that survives.
      const { checkpoint } = store.getState();
      detach();
      store.dispatch(checkpointOpened(checkpoint));
      ({ player, detach } = attachTo(store));
      unpaused -= 5000;
      cutShort = 5000;
      seen.push('killed');
    } else if (event !== 'kill') {
      player.send(event);
    }
    const state = player.state.get();
    assert(Number.isInteger(countNow(state)) && countNow(state) >= 0);
    assert(phaseOf(state) !== 'easeIn' || countNow(state) === countTotal(state));
    assert(player.seconds.get() >= 0);
    seen.push(phaseOf(state));
    const { active } = state.progress;
    if (active < unpaused || active > unpaused + cutShort) {
      throw new Error(
        `After ${event}, ${active} ms were counted and ${unpaused} unpaused`
      );
    }
    unpaused = active;
    cutShort = 0;
  }
  detach();

  const { outcome } = player.state.get();
  const sessions = selectSessions(store.getState());
  const kept = outcome === 'completed' || (outcome && unpaused >= 60_000);
  assert.equal(sessions.length, kept ? 1 : 0);
  assert.equal(store.getState().checkpoint === null, outcome !== null);
  for (const { activeSeconds, itemsCompleted, itemsTotal, status } of sessions) {
    assert.equal(activeSeconds, Math.floor(unpaused / 1000));
    assert.equal(itemsTotal, items.length);
    assert(
      itemsCompleted <= itemsTotal && itemsCompleted >= (status === 'completed' ? 1 : 0)
    );
    seen.push(status);
  }
  return seen;
}

test('10,000 random runs count no pause and no wait, and store at most one session', () => {
  jest.useFakeTimers();
  const { clock, tickAfter } = createLateClock();
  // Plain functions: Jest's would keep every call of every run.
  const device = createTestDevice({
    clock,
    keepAwake: noop,
    haptics: { play: noop },
    speech: { stop: noop },
  });
  const seen = new Set();
  fc.assert(
    fc.property(
      fc.array(anyItem, { minLength: 1, maxLength: 4 }),
      fc.boolean(),
      fc.array(anyEvent, { minLength: 10, maxLength: 40 }),
      (...given) => run(device, tickAfter, ...given).forEach((what) => seen.add(what))
    ),
    { seed: 4, numRuns: 10_000 }
  );
  expect(seen).toEqual(
    new Set([
      'timed out',
      'ran out',
      'killed',
      'completed',
      'ended_early',
      'gap',
      'easeIn',
      'counting',
      'wayOut',
      'waiting',
    ])
  );
});
