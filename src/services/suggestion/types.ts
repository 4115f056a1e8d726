/** What a suggestion is made from, and what it holds. */
import type { Area, Place } from '../../types/movement';
import type { ItemChange, Limits, SourceItem } from '../../types/plan';
import type { Focus, LocalDay, Routine } from '../../types/records';

/** All that today's routine should be. */
export interface Wishes {
  focus: Focus;
  /** Head to toe. */
  areas: Area[];
  minutes: number;
  restSeconds: number;
  limits: Limits;
  /** See services/learning/level.ts. */
  level: number;
  /** Ids of movements to do without, unless an area has no others. */
  rested: readonly string[];
  /** By movement id: the targets and sides that she has set herself. */
  ownTargets: Readonly<Record<string, ItemChange>>;
}

/** A routine that she was given or did, which the next ones should differ from. */
export interface PastRoutine {
  day: LocalDay;
  title: string;
  sourceId: string | null;
  cover?: string;
  movementIds: string[];
}

export interface RecentRoutine extends PastRoutine {
  daysAgo: number;
}

export type SuggestedItem = Omit<SourceItem, 'id'>;

export interface Suggestion {
  /** Has no items only when she has left out every movement that she could do. */
  routine: Routine;
  /** The built-in routine that it started from. Null when none qualified. */
  sourceId: string | null;
  place: Place;
  /** The movement whose picture stands for it. */
  cover?: string;
}
