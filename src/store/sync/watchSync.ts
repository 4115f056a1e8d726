/** Keeps the store in sync behind the screens, for as long as she is signed in. */
import { ApiFailure, failedWith } from '../../services/sync/failure';
import { createScheduler } from '../../services/sync/scheduler';
import type { Device, Signal, Unsubscribe } from '../../types/device';
import { syncFailed } from '../slices/accountSlice';
import type { AppStore, RootState } from '../types';
import { discardToken, withAccount } from './account';
import { selectAccountId, selectHasUnsent } from './selectors';
import { retryParked, syncOnce } from './syncOnce';

const SYNCED_SLICES = ['profile', 'routines', 'sessions', 'deletions'] as const;

/** Sync's own changes always touch the account too. */
const isHerEdit = (before: RootState, after: RootState): boolean =>
  after.account === before.account &&
  SYNCED_SLICES.some((slice) => after[slice] !== before[slice]);

/** The copy of a routine that sync has kept is new to the server. */
const keptACopy = (before: RootState, after: RootState): boolean =>
  after.dataNotices.length > before.dataNotices.length &&
  after.routines !== before.routines;

export function watchSync(store: AppStore, device: Device): Unsubscribe {
  const calledOff = new AbortController();
  let state = store.getState();

  // The iOS keychain outlives the app, so a new install can find an old token.
  if (selectAccountId(state) === null) {
    void discardToken(device);
  } else if (!device.online.get()) {
    // A restored phone has no token, and can say so without a connection.
    store.dispatch(withAccount(async () => {})).catch(() => undefined);
  }
  store.dispatch(retryParked());

  async function round(): Promise<void> {
    try {
      await store.dispatch(syncOnce(calledOff.signal));
    } catch (error) {
      if (!(error instanceof ApiFailure)) {
        device.crashReports.report(error);
      }
      if (!calledOff.signal.aborted && !failedWith(error, 'unauthorised')) {
        store.dispatch(syncFailed());
        throw error;
      }
    }
  }

  const scheduler = createScheduler(
    round,
    () =>
      selectAccountId(state) !== null &&
      device.online.get() &&
      // She often locks the phone right after a session: that one should still go.
      (device.appActive.get() || selectHasUnsent(state))
  );

  function noticeChange(): void {
    const before = state;
    state = store.getState();
    if (state.account.asks !== before.account.asks) {
      scheduler.now();
    } else if (isHerEdit(before, state) || keptACopy(before, state)) {
      scheduler.soon();
    }
  }

  const onReturn = (signal: Signal<boolean>): Unsubscribe =>
    signal.subscribe(() => signal.get() && scheduler.now());

  const subscriptions = [
    store.subscribe(noticeChange),
    onReturn(device.online),
    onReturn(device.appActive),
  ];
  scheduler.now();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    scheduler.stop();
    calledOff.abort();
  };
}
