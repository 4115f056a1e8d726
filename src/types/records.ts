/** What she makes and keeps: her profile, routines and sessions. */
import type { Area, TargetType } from './movement';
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
}

/** The mark of a deleted record. It is kept, so that a restored server cannot bring it back. */
export interface Deletion {
  kind: 'session' | 'routine';
  id: string;
  ownerId: string;
}
