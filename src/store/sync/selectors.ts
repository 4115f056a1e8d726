/** Questions about her account and what it has been sent. */
import { createSelector } from '@reduxjs/toolkit';

import { allRecords } from '../../services/sync/library';
import { isAnothers } from '../../services/sync/ownership';
import type { RootState } from '../types';

export const selectAccountId = (state: RootState): string | null => state.account.id;

const selectRecords = createSelector(
  [
    (state: RootState) => state.profile,
    (state: RootState) => state.routines,
    (state: RootState) => state.account.parkedRoutines,
    (state: RootState) => state.sessions,
  ],
  (profile, routines, parked, sessions) =>
    allRecords({ profile, routines: { ...parked, ...routines }, sessions })
);

/** Whether the phone has changes that are meant for an account and have not reached it. */
export const selectHasUnsent = createSelector(
  [selectRecords, (state: RootState) => state.deletions, selectAccountId],
  (records, deletions, accountId) =>
    deletions.some(({ sent }) => !sent) ||
    records.some(({ ownerId, syncedAt }) => !syncedAt && (ownerId ?? accountId) !== null)
);

/** Whether the phone holds records of an account other than the one signed in. */
export const selectHoldsOthers = createSelector(
  [selectRecords, selectAccountId],
  (records, accountId) =>
    accountId !== null && records.some(({ ownerId }) => isAnothers(ownerId, accountId))
);

export const selectParkedCount = (state: RootState): number =>
  Object.keys(state.account.parkedRoutines).length;
