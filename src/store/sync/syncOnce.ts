/** Runs one round of sync on the store. */
import type { UnknownAction } from '@reduxjs/toolkit';

import { exchange } from '../../services/sync/exchange';
import { ApiFailure } from '../../services/sync/failure';
import { intoBatches, unsentChanges } from '../../services/sync/unsent';
import { timestamp } from '../../services/time/clock';
import { saveNow } from '../persistence/saveNow';
import { syncFinished } from '../slices/accountSlice';
import type { AppThunk } from '../types';
import { withAccount } from './account';
import { cursorRefused, libraryOf, pageArrived } from './reducer';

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

        const { asks } = getState().account;
        const rejected = await exchange(api, {
          cursor: () => getState().account.cursors[accountId] ?? 0,
          take: (page) => apply(pageArrived({ accountId, page, at: timestamp(clock) })),
          startOver: () => apply(cursorRefused(accountId)),
          async unsentBatches(kind) {
            const changes = unsentChanges(libraryOf(getState()), accountId, kind);
            if (changes.length > 0) {
              // After a kill, what the account was sent must not look ownerless again.
              await dispatch(saveNow());
            }
            return intoBatches(changes);
          },
        });
        apply(syncFinished({ at: timestamp(clock), rejected, asks }));
      }, signal)
    );
