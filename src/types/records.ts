/** What she makes and keeps: her profile, routines and sessions. */
import type { Area, Place, TargetType } from './movement';
import type { FOCUSES, LENGTHS, SIDES } from '../../contract/values';

/** An instant in ISO 8601, in UTC. */
export type DateTime = string;
/** A day on her own calendar, `yyyy-MM-dd`. */
export type LocalDay = string;

export type Focus = (typeof FOCUSES)[number];
export type Minutes = (typeof LENGTHS)[number];
export type Side = (typeof SIDES)[number];
export type Feeling = 1 | 2 | 3 | 4 | 5;

/** What every record that can be backed up to an account carries. */
export interface Syncable {
  id: string;
  /** The last count seen plus one. Between two edits the higher count wins. */
  editCount: number;
  updatedAt: DateTime;
  /** Null while this version has not reached the server. */
  syncedAt: DateTime | null;
}

export interface Answers {
  focus: Focus;
  areas: Area[];
  preferredMinutes: Minutes;
  noFloor: boolean;
  /** Her usual place. It refines `noFloor`, and counts only while that is on. */
  place?: Place;
}

export interface Profile extends Answers, Syncable {
  userId: string | null;
  /** Ids of movements that she never wants suggested. */
  leftOut: string[];
  createdAt: DateTime;
}

/** A movement with its target: all that is needed to play it. */
export interface MovementTarget {
  movementId: string;
  targetType: TargetType;
  target: number;
  side: Side;
}

export interface RoutineItem extends MovementTarget {
  id: string;
  routineId: string;
  position: number;
  /** Only built-in routines and suggestions ask for a gentler form. */
  gentler?: boolean;
}

export interface Routine {
  id: string;
  title: string;
  kind: 'builtin' | 'suggested' | 'custom';
  areas: Area[];
  needsFloor: boolean;
  premium: boolean;
  ownerId: string | null;
  updatedAt: DateTime;
  items: RoutineItem[];
}

export interface BuiltinRoutine extends Routine {
  kind: 'builtin';
  focus: Focus;
  /** One line on when or why to do it. */
  blurb: string;
}

export interface CustomRoutine extends Routine, Syncable {
  kind: 'custom';
  createdAt: DateTime;
}

export type SessionStatus = 'in_progress' | 'paused' | 'completed' | 'ended_early';

/** Where a session's routine came from. */
export interface Origin {
  kind: Routine['kind'];
  /** For a suggestion, the built-in routine that it was made from, or null if it was composed. */
  routineId: string | null;
}

export interface SessionItem extends MovementTarget {
  /** A swapped item is followed by the one that took its place. */
  outcome: 'done' | 'skipped' | 'swapped' | 'not_reached';
}

/** How hard she found a session. */
export type Effort = 'easy' | 'right' | 'much';

/** A session in History. One still being played lives in the Player's checkpoint. */
export interface Session extends Syncable {
  ownerId: string | null;
  routineId: string;
  routineTitle: string;
  startedAt: DateTime;
  endedAt: DateTime;
  /** The day it started on. It counts for that day wherever she travels later. */
  localDay: LocalDay;
  activeSeconds: number;
  itemsCompleted: number;
  itemsTotal: number;
  status: Extract<SessionStatus, 'completed' | 'ended_early'>;
  feeling: Feeling | null;
  note: string | null;
  /** The first release kept none of the following. */
  origin?: Origin;
  place?: Place;
  /** Minutes that her clock was ahead of UTC when she started. */
  utcOffset?: number;
  items?: SessionItem[];
  effort?: Effort | null;
}

/** The mark of a deleted record. It is kept, so that a restored server cannot bring it back. */
export interface Deletion {
  kind: 'session' | 'routine';
  id: string;
  ownerId: string;
}
