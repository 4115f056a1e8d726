/** Her changes to a routine of any kind. Each is made to its plan as she sees it now. */
import pick from 'lodash-es/pick';
import union from 'lodash-es/union';
import without from 'lodash-es/without';

import { planFor } from './plans';
import { saveRoutine } from './routines';
import { FULL_ACCESS } from '../../services/billing/locks';
import { makePlan } from '../../services/plan/makePlan';
import type { PlanSource } from '../../services/plan/sources';
import { findItem, type SeenItem, swapChanges } from '../../services/plan/swaps';
import { changedItem } from '../../services/routine/targets';
import { timestamp } from '../../services/time/clock';
import type { Place } from '../../types/movement';
import type { ItemChange, Plan, RoutineChanges, RoutineRef } from '../../types/plan';
import { selectResettable } from '../selectors/adjustments';
import { selectLimits, selectSource } from '../selectors/plans';
import {
  changesReset,
  movementAdjusted,
  type ResetChanges,
  routineAdjusted,
} from '../slices/adjustmentsSlice';
import { profileChanged } from '../slices/profileSlice';
import type { AppThunk } from '../types';

/**
 * Stores a change with the substitutes that she has seen, so that it changes no other item.
 * New items of her own routine are an edit of that routine.
 */
const adjust =
  (
    ref: RoutineRef,
    changesTo: (plan: Plan, source: PlanSource) => RoutineChanges | undefined
  ): AppThunk =>
  (dispatch, getState) => {
    const plan = dispatch(planFor(ref));
    const source = selectSource(getState(), ref);
    const changes = source && !plan.refused && changesTo(plan, source);
    if (!changes) {
      return;
    }
    const { routineId, title, origin, replacements } = plan;
    const substitutes = Object.fromEntries(
      replacements.flatMap(({ itemId, to }) => (to ? [[itemId, to]] : []))
    );
    const { items, ...others } = changes;
    const isEdit = items && origin.kind === 'custom';
    dispatch(
      routineAdjusted({
        routineId,
        changes: { substitutes, ...(isEdit ? others : changes) },
      })
    );
    if (isEdit) {
      dispatch(saveRoutine({ id: routineId, title, items }));
    }
  };

/** In a suggestion, the change is remembered for that movement in later ones too. */
export const changeItem =
  (ref: RoutineRef, seen: SeenItem, wanted: ItemChange): AppThunk =>
  (dispatch) =>
    dispatch(
      adjust(ref, (plan, { items, targets }) => {
        const item = findItem(plan, seen);
        if (!item) {
          return undefined;
        }
        const { id, movementId } = item;
        const change = pick(changedItem(item, wanted), Object.keys(wanted));
        if (plan.origin.kind === 'suggested') {
          dispatch(movementAdjusted({ movementId, change }));
          return undefined;
        }
        const isSubstitute = plan.replacements.some(({ itemId }) => itemId === id);
        return plan.origin.kind === 'custom' && !isSubstitute
          ? { items: items.map((own) => (own.id === id ? { ...own, ...change } : own)) }
          : {
              targets: {
                ...targets,
                [movementId]: { ...targets?.[movementId], ...change },
              },
            };
      })
    );

export const swapItem =
  (ref: RoutineRef, seen: SeenItem, movementId: string): AppThunk =>
  (dispatch, getState) =>
    dispatch(
      adjust(ref, (plan, source) =>
        swapChanges(source, plan, { seen, movementId }, selectLimits(getState()))
      )
    );

/** False, with nothing changed, when none of the routine can be done there. */
export const moveToPlace =
  (ref: RoutineRef, place: Place): AppThunk<boolean> =>
  (dispatch, getState) => {
    const source = selectSource(getState(), ref);
    const moved = makePlan(
      source && { ...source, place },
      selectLimits(getState()),
      FULL_ACCESS
    );
    if (!moved.refused) {
      dispatch(adjust(ref, () => ({ place, substitutes: {} })));
    }
    return !moved.refused;
  };

/** Returns what it took away, for `resetUndone`. */
export const resetRoutine =
  (ref: RoutineRef): AppThunk<ResetChanges | null> =>
  (dispatch, getState) => {
    const changes = selectResettable(getState(), ref);
    if (changes) {
      dispatch(changesReset(changes));
    }
    return changes;
  };

const saveLeftOut =
  (change: (leftOut: string[]) => string[]): AppThunk =>
  (dispatch, getState, { clock }) => {
    const before = getState().profile?.leftOut ?? [];
    const leftOut = change(before);
    if (leftOut.length !== before.length) {
      dispatch(profileChanged({ changes: { leftOut }, at: timestamp(clock) }));
    }
  };

/** Leaves a movement out of every routine but her own. `open` is the one that she is looking at. */
export const leaveOut =
  (movementId: string, open?: RoutineRef): AppThunk =>
  (dispatch) => {
    if (open) {
      dispatch(adjust(open, () => ({})));
    }
    dispatch(saveLeftOut((leftOut) => union(leftOut, [movementId])));
  };

export const bringBack = (movementId: string): AppThunk =>
  saveLeftOut((leftOut) => without(leftOut, movementId));
