/** Her changes to built-in routines and suggestions in format 1. */
import mapValues from 'lodash-es/mapValues';
import pick from 'lodash-es/pick';
import * as z from 'zod/mini';

import { movementTargetSchema } from '../../../../contract/records/fields';
import {
  currentMovementId,
  withCurrentMovement,
} from '../../../catalog/movements/retired';
import { itemChangeSchema } from '../../../types/plan';
import type { Adjustments } from '../../slices/adjustmentsSlice';

/** A side that she spares carries over to a successor. A target does not: its unit may differ. */
function withSuccessors(movements: Adjustments['movements']): Adjustments['movements'] {
  const current: Adjustments['movements'] = {};
  for (const [id, change] of Object.entries(movements)) {
    const currentId = currentMovementId(id);
    current[currentId] = {
      ...pick(change, 'side'),
      ...current[currentId],
      ...movements[currentId],
    };
  }
  return current;
}

export const format1Adjustments = z.pipe(
  z.object({
    routines: z.record(
      z.string(),
      z.array(z.extend(movementTargetSchema, { id: z.string() }))
    ),
    movements: z.record(z.string(), itemChangeSchema),
  }),
  z.transform(({ routines, movements }): Adjustments => ({
    routines: mapValues(routines, (items) => ({ items: items.map(withCurrentMovement) })),
    movements: withSuccessors(movements),
    gentler: {},
  }))
);
