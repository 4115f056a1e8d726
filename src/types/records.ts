/** What she makes and keeps: her profile, routines and sessions. */
import * as z from 'zod/mini';

import type { editSchema, movementTargetSchema } from '../../contract/records/fields';
import type { answersSchema, ProfileEdit } from '../../contract/records/profile';
import type { RoutineEdit, routineItemSchema } from '../../contract/records/routine';
import type {
  originSchema,
  SessionEdit,
  sessionItemSchema,
} from '../../contract/records/session';

/** An instant in ISO 8601, in UTC. */
export type DateTime = string;
/** A day on her own calendar, `yyyy-MM-dd`. */
export type LocalDay = string;

export type Focus = Answers['focus'];
export type Minutes = Answers['preferredMinutes'];
export type Feeling = NonNullable<Session['feeling']>;

export const sentMarksSchema = z.object({
  /** Null while her last edit has not reached the server. */
  syncedAt: z.nullable(z.string()),
  /** The server may lack it all the same: it was restored, or this is another account. */
  resend: z.optional(z.boolean()),
});

/** What every record that can be backed up to an account carries. */
export type Syncable = z.infer<typeof editSchema> & z.infer<typeof sentMarksSchema>;

export type Answers = z.infer<typeof answersSchema>;

export interface Profile extends ProfileEdit, Syncable {
  userId: string | null;
}

export type MovementTarget = z.infer<typeof movementTargetSchema>;

export interface RoutineItem extends z.infer<typeof routineItemSchema> {
  /** Only built-in routines and suggestions ask for a gentler form. */
  gentler?: boolean;
}

export interface Routine extends Pick<
  RoutineEdit,
  'id' | 'title' | 'areas' | 'needsFloor' | 'updatedAt'
> {
  kind: Origin['kind'];
  premium: boolean;
  ownerId: string | null;
  items: RoutineItem[];
}

export interface BuiltinRoutine extends Routine {
  kind: 'builtin';
  focus: Focus;
}

export interface CustomRoutine extends Routine, Omit<RoutineEdit, 'items'>, Syncable {
  kind: 'custom';
}

export type Origin = z.infer<typeof originSchema>;
export type SessionItem = z.infer<typeof sessionItemSchema>;
export type Effort = NonNullable<Session['effort']>;

/** A session in History. One still being played lives in the Player's checkpoint. */
export type Session = SessionEdit & Syncable;
