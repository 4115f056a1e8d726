/** The schemas that are looser or stricter in storage than elsewhere. */
import * as z from 'zod/mini';

import { profileSchema } from '../../../contract/records/profile';
import { routineSchema } from '../../../contract/records/routine';
import { sessionSchema } from '../../../contract/records/session';
import { isKnownMovement } from '../../catalog/movements/facts';
import { checkpointSchema } from '../../types/player';
import { sentMarksSchema, type MovementTarget } from '../../types/records';
import { suggestionSchema } from '../slices/suggestionSlice';

const isPlayable = ({ items }: { items: MovementTarget[] }): boolean =>
  items.every(({ movementId }) => isKnownMovement(movementId));

export const keptCheckpointSchema = checkpointSchema.check(
  z.refine(({ plan }) => isPlayable(plan))
);

export const keptSuggestionSchema = suggestionSchema.check(
  z.refine(({ routine }) => isPlayable(routine))
);

// A synced record's texts have no limits here: one that the server refuses is still hers.
const kept = { ...sentMarksSchema.shape, id: z.string() };
const textOrNull = z.nullable(z.string());

export const keptProfileSchema = z.extend(profileSchema, { ...kept, userId: textOrNull });

export const keptRoutineSchema = z.extend(routineSchema, {
  ...kept,
  title: z.string(),
  kind: z.literal('custom'),
  premium: z.boolean(),
  ownerId: textOrNull,
});

export const keptSessionSchema = z.extend(sessionSchema, {
  ...kept,
  routineTitle: z.string(),
  note: textOrNull,
});
