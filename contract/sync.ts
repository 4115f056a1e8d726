/** The requests and replies of pushing and pulling. */
import * as z from 'zod/mini';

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
  /** Asks for pages of about this size, which may end inside a revision. */
  maxBytes: z.optional(z.coerce.number().check(z.positive())),
  after: z.optional(z.string()),
});
export type PullRequest = z.infer<typeof pullRequestSchema>;

export const cursorSchema = z.object({
  /** The next `since`. */
  revision,
  /** The next `after`: the last id so far, when a page ended inside its revision. */
  after: z.optional(z.string()),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** The app checks them one by one, so that one from a newer version does not hold up the others. */
export const uncheckedChangeSchema: z.ZodMiniType<UncheckedChange, UncheckedChange> =
  z.looseObject({ id: z.string() });
export type UncheckedChange = { id: string };

export const pageSchema = z.object({
  profile: z.nullable(uncheckedChangeSchema),
  routines: z.array(uncheckedChangeSchema),
  sessions: z.array(uncheckedChangeSchema),
  ...cursorSchema.shape,
  more: z.boolean(),
});
export type Page = z.infer<typeof pageSchema>;
