/** Saves a routine of her own. */
import { v4 as uuid } from 'uuid';

import { areasOf, itemMovement, needsFloor } from '../../catalog';
import { tidyTitle } from '../../services/builder/draft';
import { areAlike } from '../../services/sync/keptCopy';
import { timestamp } from '../../services/time/clock';
import type { SourceItem } from '../../types/plan';
import type { CustomRoutine } from '../../types/records';
import { routineSaved } from '../slices/routinesSlice';
import { unseenVersionReplaced } from '../sync/reducer';
import type { AppThunk } from '../types';

/** `opened` is the routine as it was when she began to edit it. */
export const saveRoutine =
  (
    {
      id: draftId,
      title,
      items,
    }: {
      id: string;
      title: string;
      items: SourceItem[];
    },
    opened?: CustomRoutine
  ): AppThunk =>
  (dispatch, getState, { clock }) => {
    // Her other phone may have deleted it meanwhile, and a deleted id never comes back.
    const isDeleted = getState().deletions.some((deletion) => deletion.id === draftId);
    const id = isDeleted ? uuid() : draftId;
    const worked = areasOf(items);
    const content = {
      id,
      ...(isDeleted && { copyOf: draftId }),
      title: tidyTitle(title),
      // A record needs an area, also when it holds nothing but breathing.
      areas: worked.length > 0 ? worked : itemMovement(items[0]).areas,
      needsFloor: needsFloor(items),
      items: items.map((item, position) => ({ ...item, routineId: id, position })),
    };
    const replaced = getState().routines[id];
    dispatch(
      routineSaved({ content, accountId: getState().account.id, at: timestamp(clock) })
    );
    const seen = [opened ?? replaced, getState().routines[id]];
    if (replaced && !seen.some((version) => areAlike(version, replaced))) {
      dispatch(unseenVersionReplaced(replaced));
    }
  };
