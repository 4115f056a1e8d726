/** Saves a routine of her own. */
import { areasOf, movementOf, needsFloor } from '../../catalog';
import { tidyTitle } from '../../services/builder/draft';
import { timestamp } from '../../services/time/clock';
import type { SourceItem } from '../../types/plan';
import { routineSaved } from '../slices/routinesSlice';
import type { AppThunk } from '../types';

export const saveRoutine =
  ({ id, title, items }: { id: string; title: string; items: SourceItem[] }): AppThunk =>
  (dispatch, getState, { clock }) => {
    const worked = areasOf(items);
    const content = {
      id,
      title: tidyTitle(title),
      // A record needs an area, also when it holds nothing but breathing.
      areas: worked.length > 0 ? worked : movementOf(items[0]).areas,
      needsFloor: needsFloor(items),
      items: items.map((item, position) => ({ ...item, routineId: id, position })),
    };
    dispatch(
      routineSaved({ content, accountId: getState().account.id, at: timestamp(clock) })
    );
  };
