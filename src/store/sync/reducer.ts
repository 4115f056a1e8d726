/** The changes of sync that span slices. Each is one action, so it is saved whole or not at all. */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { Cursor } from '../../../contract/sync';
import { keptCopy } from '../../services/sync/keptCopy';
import { toBeResent, type Library } from '../../services/sync/library';
import { mergeArrival, type Arrival } from '../../services/sync/merge';
import type { CustomRoutine } from '../../types/records';
import { signedIn, type AccountState } from '../slices/accountSlice';
import type { DataNotice } from '../slices/dataNoticesSlice';

export const changesArrived = createAction<Arrival & { cursor: Cursor }>(
  'sync/changesArrived'
);
export const cursorRefused = createAction('sync/cursorRefused');
/** She has saved over this version from another phone, without having seen it. */
export const unseenVersionReplaced = createAction<CustomRoutine>(
  'sync/unseenVersionReplaced'
);

export interface SyncedSlices extends Library {
  account: AccountState;
  dataNotices: DataNotice[];
}

/** The next round compares everything with the server, and each side gets what it lacks. */
export const startOver = <State extends SyncedSlices>(state: State): State => ({
  ...state,
  ...toBeResent(state),
  account: { ...state.account, cursor: { revision: 0 } },
});

/** Runs after the slices' own reducers. */
export function syncReducer<State extends SyncedSlices>(
  state: State,
  action: UnknownAction
): State {
  if (changesArrived.match(action)) {
    const { library, rescues } = mergeArrival(state, action.payload);
    const notices = rescues.map((rescue): DataNotice => ({
      kind: 'routineKept',
      ...rescue,
    }));
    return {
      ...state,
      ...library,
      account: { ...state.account, cursor: action.payload.cursor },
      dataNotices:
        notices.length > 0 ? [...state.dataNotices, ...notices] : state.dataNotices,
    };
  }
  if (unseenVersionReplaced.match(action)) {
    const copy = keptCopy(action.payload, Object.values(state.routines));
    return {
      ...state,
      routines: { ...state.routines, [copy.id]: copy },
      dataNotices: [
        ...state.dataNotices,
        { kind: 'routineKept', title: copy.title, otherPhone: 'changed' },
      ],
    };
  }
  const isNewAccount = signedIn.match(action) && state.account.cursor.revision === 0;
  return isNewAccount || cursorRefused.match(action) ? startOver(state) : state;
}
