/** Synced records as the phone keeps them. Their texts have no limits here: one that the server refuses is still hers. */
import * as z from 'zod/mini';

import { profileSchema } from '../../../../contract/records/profile';
import { routineSchema } from '../../../../contract/records/routine';
import { sessionSchema } from '../../../../contract/records/session';
import { sentMarksSchema } from '../../../types/records';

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
