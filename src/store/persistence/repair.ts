/** Makes loaded data whole again after damage, a restore or a kill, and notes what she should be told. */
import pickBy from 'lodash-es/pickBy';

import type { SliceName } from './slices';
import { findSession } from '../../services/history/sessions';
import { likelyOwner } from '../../services/sync/ownership';
import type { DataNotice } from '../slices/dataNoticesSlice';
import { startOver } from '../sync/reducer';
import type { RootState } from '../types';

/** By damaged slice: how many of its records could not be read. `history` counts pages of unknown size. */
export type Losses = Partial<Record<SliceName | 'history', number>>;

/** These are made again or fetched again, so she misses nothing. */
const REBUILT: string[] = [
  'suggestion',
  'entitlement',
  'parked',
  'deletions',
  'strayPhotos',
  'dataNotices',
] satisfies SliceName[];

const FETCHED: SliceName[] = ['profile', 'routines', 'sessions', 'deletions', 'parked'];

const withNotice = (state: RootState, notice: DataNotice): RootState => ({
  ...state,
  dataNotices: [...state.dataNotices, notice],
});

export function repair(loaded: RootState, losses: Losses, restored: boolean): RootState {
  let state = loaded;
  // A kill between the two stores' writes leaves a closed session in both.
  if (state.checkpoint && findSession(state.sessions, state.checkpoint.sessionId)) {
    state = { ...state, checkpoint: null };
  }
  if (losses.account) {
    const owner = state.account.owner ?? likelyOwner(state.profile);
    state = { ...state, account: { ...state.account, owner } };
  }
  if (state.account.owner && FETCHED.some((slice) => losses[slice])) {
    state = startOver(state);
  }
  const lost = pickBy(losses, (count, slice) => count && !REBUILT.includes(slice));
  if (Object.keys(lost).length > 0) {
    state = withNotice(state, { kind: 'damaged', lost });
  }
  return restored ? withNotice(state, { kind: 'restored' }) : state;
}
