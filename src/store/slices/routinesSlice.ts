/** The routines that she has built, by id. */
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import pick from 'lodash-es/pick';

import { versionsOf, addVersion } from '../../../contract/merging/versions';
import { routineItemSchema } from '../../../contract/records/routine';
import type { CustomRoutine, DateTime, RoutineItem } from '../../types/records';
import { editMarks } from '../edits';

export type RoutineContent = Pick<
  CustomRoutine,
  'id' | 'title' | 'areas' | 'needsFloor' | 'items' | 'copyOf'
>;

interface Save {
  content: RoutineContent;
  /** Whoever is signed in: a new routine becomes hers. */
  accountId: string | null;
  at: DateTime;
}

const ITEM_FIELDS = Object.keys(routineItemSchema.shape) as (keyof RoutineItem)[];

export const routinesSlice = createSlice({
  name: 'routines',
  initialState: {} as Record<string, CustomRoutine>,
  reducers: {
    routineSaved: {
      prepare: (save: Save) => ({ payload: { ...save, version: nanoid(8) } }),
      reducer(routines, { payload }: PayloadAction<Save & { version: string }>) {
        const { content, accountId, at, version } = payload;
        const previous: CustomRoutine | undefined = routines[content.id];
        routines[content.id] = {
          ...(previous ?? {
            kind: 'custom',
            premium: false,
            ownerId: accountId,
            createdAt: at,
          }),
          ...content,
          // A plan's item shows her concerns, so only the record's own fields are taken from it.
          // Those that a newer version gave the stored item stay.
          items: content.items.map((item) => ({
            ...previous?.items.find(
              ({ id, movementId }) => id === item.id && movementId === item.movementId
            ),
            ...pick(item, ITEM_FIELDS),
          })),
          versions: addVersion(previous ? versionsOf(previous) : [], version),
          ...editMarks(previous, at),
        };
      },
    },
    routineDeleted(routines, { payload }: PayloadAction<CustomRoutine>) {
      delete routines[payload.id];
    },
  },
});

export const { routineSaved, routineDeleted } = routinesSlice.actions;
