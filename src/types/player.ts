/** A session while it is being played, and her choices for the Player. */
import * as z from 'zod/mini';

import { POSITIONS } from './movement';
import { storedPlanSchema } from './plan';
import type { Session } from './records';
import { sessionItemSchema } from '../../contract/records/session';

export type SoundMode = Preferences['sound'];

export const preferencesSchema = z.object({
  sound: z.enum(['voice', 'chimes', 'silent']),
  /** `brief` is only names, sides, her cautions and changes. */
  voiceDetail: z.enum(['full', 'brief']),
  /** After the last rep the Player waits for "Done". */
  waitAfterReps: z.boolean(),
  restSeconds: z.number(),
  farView: z.boolean(),
  wellnessNoticeSeen: z.boolean(),
  /** The id of a session that ended in bed, whose Finish screen waits for her next visit. */
  finishWaiting: z.nullable(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;

/** What became of an item of the plan. */
const itemResultSchema = z.extend(sessionItemSchema, { id: z.string() });
export type ItemResult = z.infer<typeof itemResultSchema>;

/** Where she is in a timeline. Times are in milliseconds. */
const progressSchema = z.object({
  segmentIndex: z.number(),
  /** The timeline's own gap, a lead-in after Skip or Back, or one back into paused work. */
  gap: z.object({
    kind: z.enum(['planned', 'jump', 'resume']),
    length: z.number(),
    left: z.number(),
  }),
  /** For a hold, this runs through easing in, the hold and the way out. */
  worked: z.number(),
  /** What "+10 s" has added to this segment's target. */
  added: z.number(),
  /** How long it has been waiting for "Done". */
  waited: z.number(),
  /** All the time that was neither paused nor spent waiting. */
  active: z.number(),
  /** Indexes of the segments whose target she has reached. */
  done: z.array(z.number()),
  /** Where her body last was, whatever has been shown since. Null until she begins. */
  position: z.nullable(z.enum(POSITIONS)),
});
export type Progress = z.infer<typeof progressSchema>;

export const checkpointSchema = z.object({
  sessionId: z.string(),
  /** The session's own copy: later changes to the routine do not reach it. */
  plan: storedPlanSchema,
  restSeconds: z.number(),
  startedAt: z.iso.datetime(),
  localDay: z.iso.date(),
  utcOffset: z.optional(z.number()),
  /** When the progress last changed, which is when a break began. */
  savedAt: z.iso.datetime(),
  progress: progressSchema,
  /** These two are noted when saving, so that closing a session needs no timeline. */
  results: z.array(itemResultSchema),
  itemsPassed: z.number(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

export type Outcome = Session['status'];
