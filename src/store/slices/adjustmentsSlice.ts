/** Her changes to built-in routines and to suggestions. They stay on this device. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { suggestionMade } from './suggestionSlice';
import type { ItemChange } from '../../services/routine/targets';
import type { RoutineItem } from '../../types/records';

export interface Adjustments {
  /** By routine id: all the items of a routine that she has changed. */
  routines: Record<string, RoutineItem[]>;
  /** By movement id: the target or side that she wants whenever it is suggested. */
  movements: Record<string, ItemChange>;
}

const initialState: Adjustments = { routines: {}, movements: {} };

export const adjustmentsSlice = createSlice({
  name: 'adjustments',
  initialState,
  reducers: {
    routineAdjusted(
      { routines },
      { payload }: PayloadAction<{ routineId: string; items: RoutineItem[] }>
    ) {
      routines[payload.routineId] = payload.items;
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
    adjustmentsForgotten(
      { routines, movements },
      { payload }: PayloadAction<{ routineId: string; movementIds: string[] }>
    ) {
      delete routines[payload.routineId];
      payload.movementIds.forEach((id) => delete movements[id]);
    },
  },
  extraReducers: (builder) =>
    // Swaps belong to the suggestion that they were made in.
    builder.addCase(suggestionMade, ({ routines }, { payload }) => {
      delete routines[payload.routine.id];
    }),
});

export const { routineAdjusted, movementAdjusted, adjustmentsForgotten } =
  adjustmentsSlice.actions;
