/** Her changes to routines and movements. They are not synced. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod/mini';

import { routineDeleted, routineSaved } from './routinesSlice';
import { suggestionMade } from './suggestionSlice';
import {
  itemChangeSchema,
  routineChangesSchema,
  type ItemChange,
  type RoutineChanges,
} from '../../types/plan';

export const adjustmentsSchema = z.object({
  /** By routine id. */
  routines: z.record(z.string(), routineChangesSchema),
  /** By movement id: the target or side that she wants whenever it is suggested. */
  movements: z.record(z.string(), itemChangeSchema),
  /** By movement id: whether she has chosen its gentler form, or its full one. */
  gentler: z.record(z.string(), z.boolean()),
});
export type Adjustments = z.infer<typeof adjustmentsSchema>;

/** What a reset takes away. */
export type ResetChanges = Pick<Adjustments, 'routines' | 'movements'>;

const initialState: Adjustments = { routines: {}, movements: {}, gentler: {} };

export const adjustmentsSlice = createSlice({
  name: 'adjustments',
  initialState,
  reducers: {
    routineAdjusted(
      { routines },
      { payload }: PayloadAction<{ routineId: string; changes: RoutineChanges }>
    ) {
      routines[payload.routineId] = {
        ...routines[payload.routineId],
        ...payload.changes,
      };
    },
    movementAdjusted(
      { movements },
      { payload }: PayloadAction<{ movementId: string; change: ItemChange }>
    ) {
      movements[payload.movementId] = {
        ...movements[payload.movementId],
        ...payload.change,
      };
    },
    formChosen(
      { gentler },
      { payload }: PayloadAction<{ movementId: string; gentler: boolean }>
    ) {
      gentler[payload.movementId] = payload.gentler;
    },
    changesReset({ routines, movements }, { payload }: PayloadAction<ResetChanges>) {
      Object.keys(payload.routines).forEach((id) => delete routines[id]);
      Object.keys(payload.movements).forEach((id) => delete movements[id]);
    },
    resetUndone({ routines, movements }, { payload }: PayloadAction<ResetChanges>) {
      Object.assign(routines, payload.routines);
      Object.assign(movements, payload.movements);
    },
  },
  extraReducers: (builder) =>
    builder
      // Swaps belong to the suggestion that they were made in.
      .addCase(suggestionMade, ({ routines }, { payload }) => {
        delete routines[payload.routine.id];
      })
      // Her own routine holds its items' targets. Only a substitute's is kept here.
      .addCase(routineSaved, ({ routines }, { payload: { content } }) => {
        content.items.forEach(
          ({ movementId }) => delete routines[content.id]?.targets?.[movementId]
        );
      })
      .addCase(routineDeleted, ({ routines }, { payload }) => {
        delete routines[payload.id];
      }),
});

export const {
  routineAdjusted,
  movementAdjusted,
  formChosen,
  changesReset,
  resetUndone,
} = adjustmentsSlice.actions;
