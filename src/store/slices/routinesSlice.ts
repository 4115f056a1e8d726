/** The routines that she has built, by id. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CustomRoutine, DateTime } from '../../types/records';
import { editMarks } from '../edits';

export type RoutineContent = Pick<
  CustomRoutine,
  'id' | 'title' | 'areas' | 'needsFloor' | 'items'
>;

export const routinesSlice = createSlice({
  name: 'routines',
  initialState: {} as Record<string, CustomRoutine>,
  reducers: {
    /** `accountId` is whoever is signed in: a new routine becomes hers. */
    routineSaved(
      routines,
      {
        payload,
      }: PayloadAction<{
        content: RoutineContent;
        accountId: string | null;
        at: DateTime;
      }>
    ) {
      const previous: CustomRoutine | undefined = routines[payload.content.id];
      routines[payload.content.id] = {
        ...(previous ?? {
          kind: 'custom',
          premium: false,
          ownerId: payload.accountId,
          createdAt: payload.at,
        }),
        ...payload.content,
        ...editMarks(previous, payload.at),
      };
    },
    routineDeleted(routines, { payload }: PayloadAction<CustomRoutine>) {
      delete routines[payload.id];
    },
  },
});

export const { routineSaved, routineDeleted } = routinesSlice.actions;
