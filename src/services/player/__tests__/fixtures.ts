/** Items, and a phone that plays them through the real store, for the Player's tests. */
import { planOf } from '../../../../dev/samplePlan';
import { createTestClock, createTestDevice } from '../../../../dev/testing/device';
import { defaultItem, movementById } from '../../../catalog';
import { createAppStore } from '../../../store';
import { selectSessions } from '../../../store/selectors/sessions';
import { careAnswered } from '../../../store/slices/careSlice';
import { preferencesChanged } from '../../../store/slices/preferencesSlice';
import { openPlayer } from '../../../store/thunks/openPlayer';
import { startSession } from '../../../store/thunks/startSession';
import { countNow } from '../display';
import { phaseOf, segmentOf } from '../progress';
import { transcriptOf } from '../transcript';

export const item = (movementId, changes = {}) => ({
  ...defaultItem(movementById(movementId)),
  ...changes,
});

/** A hold with no sides. Easing in takes 4 s, and so does the way out. */
export const hold = (target) => item('chin-to-chest', { target });

export const wait = (seconds) => jest.advanceTimersByTime(seconds * 1000);

/** "item side phase count" */
export function place(player) {
  const state = player.state.get();
  const { itemIndex, side } = segmentOf(state);
  return [itemIndex + 1, side, phaseOf(state), countNow(state)].filter(Boolean).join(' ');
}

export const transcript = (
  items,
  { concerns = [], place: where, voiceDetail = 'full', restSeconds = 10 } = {}
) =>
  transcriptOf(planOf(items, { concerns, place: where }), {
    care: { concerns, answeredAt: '2027-01-01T09:00:00.000Z', dismissed: false },
    preferences: { voiceDetail, restSeconds },
  });

/** All that is spoken for these movements, as one text. */
export const said = (ids, options) =>
  transcript(
    ids.map((id) => item(id)),
    options
  )
    .map(({ text }) => text)
    .join(' ');

/** Opens the Player on the store's session. Needs Jest's fake timers. */
export function attachTo(store) {
  const player = store.dispatch(openPlayer());
  return { player, detach: player.attach() };
}

/** She has said what to go easy on, unless `concerns` is null. The rest are her preferences. */
export function play(
  items,
  { concerns = [], place: where, ...preferences } = {},
  device = createTestDevice()
) {
  const began = device.clock.monotonic();
  const spoken = [];
  device.speech.speak.mockImplementation((text) =>
    spoken.push({ at: (device.clock.monotonic() - began) / 1000, text })
  );
  const store = createAppStore(device);
  store.dispatch(preferencesChanged(preferences));
  if (concerns) {
    store.dispatch(careAnswered({ concerns, at: '2027-01-01T09:00:00.000Z' }));
  }
  store.dispatch(
    startSession(
      planOf(items, { title: 'Stand taller', place: where, concerns: concerns ?? [] })
    )
  );
  return {
    ...attachTo(store),
    device,
    store,
    spoken,
    said: () => spoken.map(({ text }) => text).join(' '),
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
