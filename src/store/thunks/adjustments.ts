/** Changes to a routine of any kind. Items are named by their index in it. */
import pick from 'lodash-es/pick';

import { movementById } from '../../catalog';
import { noFloorVersion, type Replacement } from '../../services/routine/substitution';
import {
  changedItem,
  swappedItem,
  type ItemChange,
} from '../../services/routine/targets';
import type { Routine, RoutineItem } from '../../types/records';
import { selectLimits, selectRoutine } from '../selectors/routines';
import {
  adjustmentsForgotten,
  movementAdjusted,
  routineAdjusted,
} from '../slices/adjustmentsSlice';
import type { AppThunk } from '../types';
import { saveRoutine } from './routines';

const saveItems =
  (routine: Routine, items: RoutineItem[]): AppThunk =>
  (dispatch) =>
    routine.kind === 'custom'
      ? dispatch(saveRoutine({ ...routine, items }))
      : dispatch(routineAdjusted({ routineId: routine.id, items }));

const saveItem = (routine: Routine, changed: RoutineItem): AppThunk =>
  saveItems(
    routine,
    routine.items.map((item) => (item.id === changed.id ? changed : item))
  );

/** In a suggestion, the change is remembered for that movement in later ones too. */
export const changeItem =
  (routineId: string, index: number, change: ItemChange): AppThunk =>
  (dispatch, getState) => {
    const routine = selectRoutine(getState(), routineId);
    if (!routine?.items[index]) {
      return;
    }
    const item = changedItem(routine.items[index], change);
    if (routine.kind === 'suggested') {
      const { movementId } = item;
      dispatch(movementAdjusted({ movementId, change: pick(item, Object.keys(change)) }));
    } else {
      dispatch(saveItem(routine, item));
    }
  };

export const swapItem =
  (routineId: string, index: number, movementId: string): AppThunk =>
  (dispatch, getState) => {
    const routine = selectRoutine(getState(), routineId);
    if (routine?.items[index]) {
      const item = swappedItem(routine.items[index], movementById(movementId));
      dispatch(saveItem(routine, item));
    }
  };

/** Returns what changed. */
export const makeNoFloor =
  (routineId: string): AppThunk<Replacement[]> =>
  (dispatch, getState) => {
    const routine = selectRoutine(getState(), routineId);
    if (!routine?.needsFloor) {
      return [];
    }
    const { leftOut } = selectLimits(getState());
    const { items, replacements } = noFloorVersion(routine.items, leftOut);
    if (items.length === 0) {
      return [];
    }
    dispatch(saveItems(routine, items));
    return replacements;
  };

export const resetRoutine =
  (routineId: string): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const versions = [state.suggestion?.routine, selectRoutine(state, routineId)];
    const movementIds = versions
      .filter((routine) => routine?.id === routineId && routine.kind === 'suggested')
      .flatMap((routine) => routine?.items.map((item) => item.movementId) ?? []);
    dispatch(adjustmentsForgotten({ routineId, movementIds }));
  };
