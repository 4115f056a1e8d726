/** What she has yet to be told about her data, oldest first. */
import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { accountDeleted, signedIn, signInLapsed } from './accountSlice';

export const dataNoticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.enum(['backupStopped', 'accountDeleted', 'restored', 'othersSetAside']),
  }),
  z.object({
    kind: z.literal('routineKept'),
    title: z.string(),
    otherPhone: z.enum(['changed', 'deleted']),
  }),
  /** `lost` counts the records that could not be read, by slice. */
  z.object({ kind: z.literal('damaged'), lost: z.record(z.string(), z.number()) }),
]);
export type DataNotice = z.infer<typeof dataNoticeSchema>;

export const dataNoticesSlice = createSlice({
  name: 'dataNotices',
  initialState: [] as DataNotice[],
  reducers: {
    deletionConfirmedLate(notices) {
      notices.push({ kind: 'accountDeleted' });
    },
    noticeRead(notices) {
      notices.shift();
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signInLapsed, (notices) => {
        notices.push({ kind: 'backupStopped' });
      })
      .addMatcher(isAnyOf(signedIn, accountDeleted), (notices) =>
        notices.filter(
          ({ kind }) => kind !== 'backupStopped' && kind !== 'accountDeleted'
        )
      ),
});

export const { deletionConfirmedLate, noticeRead } = dataNoticesSlice.actions;
