/** Whose records these are, who is signed in, and how far sync has come. store/sync/reducer.ts changes it too. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { cursorSchema } from '../../../contract/sync';
import { ownerSchema, type Identity } from '../../services/sync/ownership';
import type { DateTime } from '../../types/records';

export const accountSchema = z.object({
  /** The last account to have signed in here. Null if none has. */
  owner: z.nullable(ownerSchema),
  /** Both null while she is signed out. */
  id: z.nullable(z.string()),
  email: z.nullable(z.string()),
  /** Tells a late reply to an earlier sign-in from one to this. */
  signIns: z.number(),
  /** She was signed out without asking to be. */
  lapsed: z.boolean(),
  /** The server was asked to delete the account, and its answer never came. */
  deletionUnconfirmed: z.boolean(),
  /** The point up to which this phone has everything. */
  cursor: cursorSchema,
  /** How often she has asked for a round, as by signing in or with "Sync now". */
  asks: z.number(),
  status: z.enum(['asked', 'synced', 'failed']),
  lastSyncedAt: z.nullable(z.string()),
  /** How many changes the server rejected in the last round. */
  rejected: z.number(),
});
export type AccountState = z.infer<typeof accountSchema>;

const nobody = {
  id: null,
  email: null,
  lapsed: false,
  deletionUnconfirmed: false,
  status: 'asked',
  lastSyncedAt: null,
  rejected: 0,
} as const;

const initialState: AccountState = {
  ...nobody,
  owner: null,
  signIns: 0,
  asks: 0,
  cursor: { revision: 0 },
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Makes the records hers. store/sync/signIn.ts asks first where they may not be. */
    signedIn: (account, { payload }: PayloadAction<Identity>) => ({
      ...account,
      ...nobody,
      ...payload,
      owner: payload,
      cursor: account.owner?.id === payload.id ? account.cursor : initialState.cursor,
      signIns: account.signIns + 1,
      asks: account.asks + 1,
    }),
    signedOut: (account) => ({ ...account, ...nobody }),
    signInLapsed: (account) => ({ ...account, ...nobody, lapsed: true }),
    deletionAwaited(account, { payload }: PayloadAction<boolean>) {
      account.deletionUnconfirmed = payload;
    },
    accountDeleted(account) {
      Object.assign(account, nobody, { owner: { ...account.owner, deleted: true } });
    },
    syncAsked(account) {
      account.asks += 1;
      account.status = 'asked';
    },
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
  deletionAwaited,
  accountDeleted,
  syncAsked,
  syncFinished,
  syncFailed,
} = accountSlice.actions;
