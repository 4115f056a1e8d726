/** The changes of sync that span slices. Each is one action, so it is saved whole or not at all. */
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { isKnownMovement } from '../../catalog/movements/facts';
import { without } from '../../services/lists/without';
import type { Library } from '../../services/sync/library';
import { mergePage, type Arrival } from '../../services/sync/merge';
import { adoptOthers, release, startOver } from '../../services/sync/ownership';
import type { CustomRoutine } from '../../types/records';
import {
  accountDeleted,
  othersAdopted,
  signedIn,
  type AccountState,
} from '../slices/accountSlice';

export const pageArrived = createAction<Arrival>('sync/pageArrived');
/** Carries the id of the account that is signed in. */
export const cursorRefused = createAction<string>('sync/cursorRefused');
export const catalogChecked = createAction('sync/catalogChecked');

interface SyncedSlices extends Omit<Library, 'cursors'> {
  account: AccountState;
}

export const libraryOf = (state: SyncedSlices): Library => ({
  profile: state.profile,
  routines: { ...state.account.parkedRoutines, ...state.routines },
  sessions: state.sessions,
  deletions: state.deletions,
  cursors: state.account.cursors,
});

const isPlayable = ({ items }: CustomRoutine): boolean =>
  items.every(({ movementId }) => isKnownMovement(movementId));

function withLibrary<State extends SyncedSlices>(
  state: State,
  change: (library: Library) => Library
): State {
  const { routines, cursors, ...slices } = change(libraryOf(state));
  const playable = Object.fromEntries(
    Object.entries(routines).filter(([, routine]) => isPlayable(routine))
  );
  return {
    ...state,
    ...slices,
    routines: shallowEqual(playable, state.routines) ? state.routines : playable,
    account: {
      ...state.account,
      cursors,
      parkedRoutines: without(routines, Object.keys(playable)),
    },
  };
}

/** Runs after the slices' own reducers. */
export function syncReducer<State extends SyncedSlices>(
  state: State,
  action: UnknownAction
): State {
  if (pageArrived.match(action)) {
    return withLibrary(state, (library) => mergePage(library, action.payload));
  }
  if (signedIn.match(action)) {
    const { id } = action.payload;
    return withLibrary(state, (library) =>
      library.cursors[id] === undefined ? startOver(library, id) : library
    );
  }
  if (cursorRefused.match(action)) {
    return withLibrary(state, (library) => startOver(library, action.payload));
  }
  if (othersAdopted.match(action)) {
    return withLibrary(state, (library) => adoptOthers(library, action.payload));
  }
  if (accountDeleted.match(action)) {
    return withLibrary(state, (library) => release(library, action.payload));
  }
  return catalogChecked.match(action) ? withLibrary(state, (library) => library) : state;
}
