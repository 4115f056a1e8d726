/** A session in History. A new field must be optional. */
import * as z from 'zod/mini';

import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH, PLACES } from '../values';
import {
  count,
  editSchema,
  instant,
  movementTargetSchema,
  reference,
  stampsSchema,
  typedText,
} from './fields';

/** Each swap adds an item to those of the routine. */
const MAX_SESSION_ITEMS = 500;
const MINUTES_A_DAY = 24 * 60;

/** Where a session's routine came from. */
export const originSchema = z.object({
  kind: z.enum(['builtin', 'suggested', 'custom']),
  /** For a suggestion, the built-in routine that it was made from, or null if it was composed. */
  routineId: z.nullable(reference),
});

/** It may name a movement that this version of the catalog lacks. */
export const sessionItemSchema = z.object({
  ...movementTargetSchema.shape,
  /** A swapped item is followed by the one that took its place. */
  outcome: z.enum(['done', 'skipped', 'swapped', 'not_reached']),
});

export const sessionSchema = z.object({
  ...editSchema.shape,
  routineId: reference,
  routineTitle: typedText(1, MAX_TITLE_LENGTH),
  // Not compared with each other: her clock may have been set back in between.
  startedAt: instant,
  endedAt: instant,
  /** The day it started on. It counts for that day wherever she travels later. */
  localDay: z.iso.date(),
  activeSeconds: count,
  itemsCompleted: count,
  itemsTotal: count,
  status: z.enum(['completed', 'ended_early']),
  feeling: z.nullable(z.literal([1, 2, 3, 4, 5])),
  note: z.nullable(typedText(0, MAX_NOTE_LENGTH)),
  // The first release kept none of the following.
  origin: z.optional(originSchema),
  place: z.optional(z.enum(PLACES)),
  /** Minutes that her clock was ahead of UTC when she started. */
  utcOffset: z.optional(z.number().check(z.gte(-MINUTES_A_DAY), z.lte(MINUTES_A_DAY))),
  items: z.optional(z.array(sessionItemSchema).check(z.maxLength(MAX_SESSION_ITEMS))),
  /** How hard she found it. */
  effort: z.optional(z.nullable(z.enum(['easy', 'right', 'much']))),
  stamps: stampsSchema,
});

export type SessionEdit = z.infer<typeof sessionSchema>;

export const SESSION_FIELDS = { defaults: { feeling: null, note: null }, sets: [] };
