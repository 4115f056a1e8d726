/** Who is signed in, and how far sync has come. store/sync/reducer.ts changes it too. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Library } from '../../services/sync/library';
import type { DateTime } from '../../types/records';

interface Identity {
  id: string;
  email: string;
}

export interface AccountState extends Pick<Library, 'cursors'> {
  id: string | null;
  email: string | null;
  /** Tells a late reply to an earlier sign-in from one to this. */
  signIns: number;
  /** Who was signed in when the server stopped taking the token. */
  lapsed: Identity | null;
  /** `asked` lasts from a sign-in or "Sync now" until the end of the next round. */
  status: 'asked' | 'synced' | 'failed';
  lastSyncedAt: DateTime | null;
  /** How many changes the server rejected in the last round. */
  rejected: number;
  /** Routines with a movement that this version lacks, kept from the screens until it has. */
  parkedRoutines: Library['routines'];
}

const nobody = {
  id: null,
  email: null,
  lapsed: null,
  status: 'asked',
  lastSyncedAt: null,
  rejected: 0,
} as const;

const initialState: AccountState = {
  ...nobody,
  signIns: 0,
  cursors: {},
  parkedRoutines: {},
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (account, { payload }: PayloadAction<Identity>) => ({
      ...account,
      ...nobody,
      ...payload,
      signIns: account.signIns + 1,
    }),
    signedOut: (account) => ({ ...account, ...nobody }),
    signInLapsed: ({ id, email, ...account }) => ({
      ...account,
      ...nobody,
      lapsed: id && email ? { id, email } : account.lapsed,
    }),
    accountDeleted: (account, _accountId: PayloadAction<string>) => ({
      ...account,
      ...nobody,
    }),
    syncAsked(account) {
      account.status = 'asked';
    },
    syncFinished(
      account,
      { payload }: PayloadAction<{ at: DateTime; rejected: number }>
    ) {
      account.status = 'synced';
      account.lastSyncedAt = payload.at;
      account.rejected = payload.rejected;
    },
    syncFailed(account) {
      account.status = 'failed';
    },
  },
});

export const {
  signedIn,
  signedOut,
  signInLapsed,
  accountDeleted,
  syncAsked,
  syncFinished,
  syncFailed,
} = accountSlice.actions;
