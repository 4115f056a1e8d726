/** The slices of format 1. Each schema gives its slice in the shape of format 2. The suggestion is made again. */
import mapValues from 'lodash-es/mapValues';
import * as z from 'zod/mini';

import { format1Adjustments } from './adjustments';
import { format1Checkpoint } from './checkpoint';
import { format1Preferences } from './preferences';
import { withCurrentMovement } from '../../../catalog/movements/retired';
import { deletionSchema } from '../../../services/sync/library';
import { withCurrentLeftOut } from '../../../services/sync/retired';
import { entitlementSchema } from '../../../types/billing';
import { checkinSchema } from '../../../types/posture';
import type { Session } from '../../../types/records';
import { reminderSchema } from '../../../types/reminder';
import { keptProfileSchema, keptRoutineSchema } from '../schemas';

/** One that is damaged would set her records aside for an account that does not exist. */
export const accountIdSchema = z.nullable(z.guid());

const routines = z.pipe(
  z.record(z.string(), z.extend(keptRoutineSchema, { ownerId: accountIdSchema })),
  z.transform((all) =>
    mapValues(all, (routine) => ({
      ...routine,
      items: routine.items.map(withCurrentMovement),
    }))
  )
);

export const format1Slices = {
  account: z.object({
    id: accountIdSchema,
    email: z.nullable(z.string()),
    signIns: z.number(),
    lapsed: z.nullable(z.object({ id: z.guid(), email: z.string() })),
    lastSyncedAt: z.nullable(z.string()),
  }),
  deletions: z.array(z.extend(deletionSchema, { ownerId: z.guid() })),
  profile: z.nullable(
    z.pipe(
      z.extend(keptProfileSchema, { userId: accountIdSchema }),
      z.transform(withCurrentLeftOut)
    )
  ),
  routines,
  adjustments: format1Adjustments,
  checkpoint: z.nullable(format1Checkpoint),
  preferences: format1Preferences,
  checkins: z.array(checkinSchema),
  reminder: z.nullable(reminderSchema),
  entitlement: z.nullable(entitlementSchema),
};

/** A slice is absent if it was never saved or cannot be read. */
export type Format1Data = Partial<z.infer<z.ZodMiniObject<typeof format1Slices>>> & {
  sessions: { ownerId: string | null; session: Session }[];
};
