/** Runs one round of sync on the store. */
import type { UnknownAction } from '@reduxjs/toolkit';

import { exchange } from '../../services/sync/exchange';
import { ApiFailure } from '../../services/sync/failure';
import { unsentChanges } from '../../services/sync/unsent';
import { timestamp } from '../../services/time/clock';
import { deletionAwaited, syncFinished } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { withAccount } from './account';
import { changesArrived, cursorRefused } from './reducer';

/** Rounds of one sign-in must not overlap: watchSync.ts sees to that. */
export const syncOnce =
  (signal?: AbortSignal): AppThunk<Promise<void>> =>
  (dispatch, getState, { clock }) =>
    dispatch(
      withAccount(async ({ api, accountId, isCurrent }) => {
        function apply(action: UnknownAction): void {
          if (!isCurrent()) {
            throw new ApiFailure('unauthorised');
          }
          dispatch(action);
        }

        const { asks, deletionUnconfirmed } = getState().account;
        const rejected = await exchange(api, {
          cursor: () => getState().account.cursor,
          take: (entries, cursor) =>
            apply(changesArrived({ accountId, entries, cursor, at: timestamp(clock) })),
          startOver: () => apply(cursorRefused()),
          unsent: (kind) => unsentChanges(getState(), kind),
        });
        apply(syncFinished({ at: timestamp(clock), rejected, asks }));
        if (deletionUnconfirmed) {
          apply(deletionAwaited(false));
        }
      }, signal)
    );

/** Tries the parked records again, as the app may have been updated since they came. */
export const retryParked =
  (): AppThunk =>
  (dispatch, getState, { clock }) => {
    const {
      parked: entries,
      account: { owner, cursor },
    } = getState();
    if (owner?.id && entries.length > 0) {
      dispatch(
        changesArrived({ accountId: owner.id, entries, cursor, at: timestamp(clock) })
      );
    }
  };
