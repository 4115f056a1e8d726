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
  /** How often she has asked for a round, as by signing in or with "Sync now". */
  asks: number;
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
  asks: 0,
  cursors: {},
  parkedRoutines: {},
};

function askForRound(account: AccountState): void {
  account.asks += 1;
  account.status = 'asked';
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    signedIn: (account, { payload }: PayloadAction<Identity>) => ({
      ...account,
      ...nobody,
      ...payload,
      signIns: account.signIns + 1,
      asks: account.asks + 1,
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
    syncAsked: askForRound,
    othersAdopted: (account, _accountId: PayloadAction<string>) => askForRound(account),
    /** `asks` is the count at the round's start: an ask made since then still stands. */
    syncFinished(
      account,
      { payload }: PayloadAction<{ at: DateTime; rejected: number; asks: number }>
    ) {
      account.status = payload.asks === account.asks ? 'synced' : 'asked';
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
  othersAdopted,
  syncFinished,
  syncFailed,
} = accountSlice.actions;
