/** The requests and replies of pushing and pulling. */
import * as z from 'zod/mini';

import { markerSchema, profileSchema, routineSchema, sessionSchema } from './records';

const revision = z.int().check(z.nonnegative());

/** Changes are checked one by one, so that a bad one does not hold up the others. */
export const pushRequestSchema = z.object({ changes: z.array(z.unknown()) });

export const receiptSchema = z.object({
  /** The account's revision before and after this push. */
  previous: revision,
  revision,
  /** Ids of the records for which another version stands. */
  outranked: z.array(z.string()),
  rejected: z.array(z.object({ index: z.int(), reason: z.string() })),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const pullRequestSchema = z.object({
  // Absent or empty, it means from the beginning.
  since: z.pipe(
    z._default(z.string().check(z.regex(/^\d*$/, 'must be a revision number')), ''),
    z.pipe(z.transform(Number), revision)
  ),
});

export const pageSchema = z.object({
  profile: z.nullable(profileSchema),
  routines: z.array(z.union([routineSchema, markerSchema])),
  sessions: z.array(z.union([sessionSchema, markerSchema])),
  /** The next `since`. */
  revision,
  more: z.boolean(),
});
export type Page = z.infer<typeof pageSchema>;
