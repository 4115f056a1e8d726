/** Saves a routine of her own. */
import { areasOf, needsFloor } from '../../catalog';
import { type Draft, tidyTitle } from '../../services/builder/draft';
import { timestamp } from '../../services/time/clock';
import { routineSaved } from '../slices/routinesSlice';
import type { AppThunk } from '../types';

export const saveRoutine =
  ({ id, title, items }: Draft): AppThunk =>
  (dispatch, getState, { clock }) => {
    const content = {
      id,
      title: tidyTitle(title),
      areas: areasOf(items),
      needsFloor: needsFloor(items),
      items: items.map((item, position) => ({ ...item, position })),
    };
    dispatch(
      routineSaved({ content, accountId: getState().account.id, at: timestamp(clock) })
    );
  };
