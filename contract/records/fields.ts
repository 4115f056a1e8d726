/** Fields that several records share. */
import * as z from 'zod/mini';

import { visibleLength } from '../text';
import { AREAS, SIDES } from '../values';

/** Outer spaces do not count as characters, so they need a bound of their own. */
const MAX_CODE_UNITS = 5000;
const MAX_STAMPS = 600;
export const MAX_VERSIONS = 200;

export const typedText = (min: number, max: number): z.ZodMiniString<string> =>
  z.string().check(
    z.maxLength(MAX_CODE_UNITS, { abort: true }),
    z.refine((text) => {
      const length = visibleLength(text);
      return length >= min && length <= max;
    }, `must be ${min} to ${max} characters`)
  );

export const id = z.guid().check(z.toLowerCase());
/** The id of something that the server does not keep, such as a movement. */
export const reference = z.string().check(z.minLength(1), z.maxLength(64));
export const instant = z.iso.datetime().check(z.maxLength(30));
export const count = z.int().check(z.nonnegative());
export const areas = z
  .array(z.enum(AREAS))
  .check(z.minLength(1), z.maxLength(AREAS.length));

export const editSchema = z.object({
  id,
  /** The last count seen plus one. */
  editCount: count,
  updatedAt: instant,
});

/** By field: the count and the time, in milliseconds, of the edit that last changed it. */
export const stampsSchema = z.optional(
  z
    .record(z.string().check(z.maxLength(100)), z.tuple([count, z.int()]))
    .check(
      z.refine(
        (stamps) => Object.keys(stamps).length <= MAX_STAMPS,
        'has too many fields'
      )
    )
);
export type Stamps = NonNullable<z.infer<typeof stampsSchema>>;

/** An id for each edit that led to this version, oldest first. */
export const versionsSchema = z.optional(
  z.array(reference).check(z.minLength(1), z.maxLength(MAX_VERSIONS))
);

/** All that is left of a deleted record. `versions` are those that she saw before deleting it. */
export const markerSchema = z.object({
  id,
  deleted: z.literal(true),
  versions: versionsSchema,
});

/** A movement with its target: all that is needed to play it. */
export const movementTargetSchema = z.object({
  movementId: reference,
  targetType: z.enum(['seconds', 'reps']),
  target: z.int(),
  side: z.enum(SIDES),
});
