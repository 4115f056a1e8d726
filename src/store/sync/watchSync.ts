/** Keeps the store in sync behind the screens, for as long as she is signed in. */
import { ApiFailure, failedWith } from '../../services/sync/failure';
import { createScheduler } from '../../services/sync/scheduler';
import type { Device, Signal, Unsubscribe } from '../../types/device';
import { syncFailed } from '../slices/accountSlice';
import type { AppStore, RootState } from '../types';
import { discardToken } from './account';
import { catalogChecked } from './reducer';
import { selectAccountId, selectHasUnsent, selectParkedCount } from './selectors';
import { syncOnce } from './syncOnce';

const SYNCED_SLICES = ['profile', 'routines', 'sessions', 'deletions'] as const;

/** Sync's own changes always touch the account too. */
const isHerEdit = (before: RootState, after: RootState): boolean =>
  after.account === before.account &&
  SYNCED_SLICES.some((slice) => after[slice] !== before[slice]);

export function watchSync(store: AppStore, device: Device): Unsubscribe {
  const calledOff = new AbortController();
  let state = store.getState();

  // The iOS keychain outlives the app, so a new install can find an old token.
  if (selectAccountId(state) === null) {
    void discardToken(device);
  }
  if (selectParkedCount(state) > 0) {
    store.dispatch(catalogChecked());
  }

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
    } else if (isHerEdit(before, state)) {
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
