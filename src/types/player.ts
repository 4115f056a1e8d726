/** A session while it is being played, and her choices for the Player. */
import type { Position } from './movement';
import type { StoredPlan } from './plan';
import type { DateTime, LocalDay, Session, SessionItem } from './records';

export type SoundMode = 'voice' | 'chimes' | 'silent';

export interface Preferences {
  sound: SoundMode;
  /** `brief` is only names, sides, her cautions and changes. */
  voiceDetail: 'full' | 'brief';
  /** After the last rep the Player waits for "Done". */
  waitAfterReps: boolean;
  restSeconds: number;
  farView: boolean;
  wellnessNoticeSeen: boolean;
  /** The id of a session that ended in bed, whose Finish screen waits for her next visit. */
  finishWaiting: string | null;
}

/** What became of an item of the plan. */
export interface ItemResult extends SessionItem {
  id: string;
}

/** Where she is in a timeline. Times are in milliseconds. */
export interface Progress {
  segmentIndex: number;
  /** The timeline's own gap, a lead-in after Skip or Back, or one back into paused work. */
  gap: { kind: 'planned' | 'jump' | 'resume'; length: number; left: number };
  /** For a hold, this runs through easing in, the hold and the way out. */
  worked: number;
  /** What "+10 s" has added to this segment's target. */
  added: number;
  /** How long it has been waiting for "Done". */
  waited: number;
  /** All the time that was neither paused nor spent waiting. */
  active: number;
  /** Indexes of the segments whose target she has reached. */
  done: number[];
  /** Where her body last was, whatever has been shown since. Null until she begins. */
  position: Position | null;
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
