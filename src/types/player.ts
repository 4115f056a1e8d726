/** A session while it is being played, and her choices for the Player. */
import type { StoredPlan } from './plan';
import type { DateTime, LocalDay, Session, SessionItem } from './records';

export type SoundMode = 'voice' | 'chimes' | 'silent';

export interface Preferences {
  sound: SoundMode;
  /** Reps move on by themselves, with no tap on "Done". */
  handsFree: boolean;
  restSeconds: number;
  /** Ids of movements whose caution has been spoken to her. */
  cautionsMet: string[];
  wellnessNoticeSeen: boolean;
}

/** What became of an item of the plan. */
export interface ItemResult extends SessionItem {
  id: string;
}

/** Where she is in a timeline. Times are in milliseconds. */
export interface Progress {
  turnIndex: number;
  /** The gap before the work: the timeline's own, or a lead-in after she stepped in. */
  gap: { kind: 'planned' | 'jump' | 'resume'; length: number; left: number };
  worked: number;
  /** What "10 more seconds" has added to this turn's work. */
  added: number;
  /** How long it has been waiting for "Done". */
  waited: number;
  active: number;
  /** Indexes of the turns that she has done. */
  done: number[];
}

export interface Checkpoint {
  sessionId: string;
  /** The session's own copy: later changes to the routine do not reach it. */
  plan: StoredPlan;
  restSeconds: number;
  startedAt: DateTime;
  localDay: LocalDay;
  utcOffset?: number;
  /** When the progress last changed, which is when a break began. */
  savedAt: DateTime;
  progress: Progress;
  /** These two are noted when saving, so that closing a session needs no timeline. */
  results: ItemResult[];
  itemsPassed: number;
}

export type Outcome = Session['status'];
