/** Items, and a phone that plays them through the real store, for the Player's tests. */
import { planOf } from '../../../../dev/samplePlan';
import { createTestClock, createTestDevice } from '../../../../dev/testing/device';
import { defaultItem, movementById } from '../../../catalog';
import { createAppStore } from '../../../store';
import { selectSessions } from '../../../store/selectors/sessions';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { openPlayer } from '../../../store/thunks/openPlayer';
import { startSession } from '../../../store/thunks/startSession';

export const item = (movementId, changes = {}) => ({
  ...defaultItem(movementById(movementId)),
  ...changes,
});

/** A hold with no sides. */
export const hold = (target) => item('chin-to-chest', { target });

export const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);

/** Opens the Player on the store's session. Needs Jest's fake timers. */
export function attachTo(store) {
  const player = store.dispatch(openPlayer());
  return { player, detach: player.attach() };
}

export function play(items, preferences = {}, device = createTestDevice()) {
  const began = device.clock.monotonic();
  const spoken = [];
  device.speech.speak.mockImplementation((text) =>
    spoken.push({ at: (device.clock.monotonic() - began) / 1000, text })
  );
  const store = createAppStore(device);
  store.dispatch(preferencesChanged(preferences));
  store.dispatch(startSession(planOf(items, { title: 'Stand taller' })));
  return {
    ...attachTo(store),
    device,
    store,
    spoken,
    sessions: () => selectSessions(store.getState()),
  };
}

/** A clock that moves only when told, and then lets the Player's timer fire once. */
export function createLateClock() {
  let time = 0;
  return {
    clock: { ...createTestClock(), monotonic: () => time },
    tickAfter(milliseconds) {
      time += milliseconds;
      jest.runOnlyPendingTimers();
    },
  };
}
