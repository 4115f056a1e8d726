/** Questions about her account and what it has been sent. */
import { hasUnsent } from '../../services/sync/unsent';
import type { RootState } from '../types';

export const selectAccountId = (state: RootState): string | null => state.account.id;

/** Whether she has an account, signed in or not, that lacks some of what is on the phone. */
export function selectHasUnsent(state: RootState): boolean {
  const { owner } = state.account;
  return owner !== null && !owner.deleted && hasUnsent(state);
}

export const selectParkedCount = (state: RootState): number => state.parked.length;

/** False until she has answered, done or fetched something. */
export const selectHasRecords = (state: RootState): boolean =>
  state.profile !== null ||
  state.care.answeredAt !== null ||
  [state.sessions, state.checkins, Object.keys(state.routines)].some(
    ({ length }) => length > 0
  );
