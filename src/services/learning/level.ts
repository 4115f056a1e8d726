/** How much to ask of her: a level that follows from her sessions, and from nothing else. */
import clamp from 'lodash-es/clamp';

import type { LocalDay, Session } from '../../types/records';
import { daysBetween } from '../time/days';

/** Each level adds a tenth to a movement's usual target. The lowest also brings gentler forms. */
export const LEVELS = { lowest: -4, usual: 0, highest: 5 } as const;

export const COMFORTABLE_RUN = 5;
/** Only her own "too easy" goes higher. */
const HIGHEST_UNASKED = 3;
const DAYS_AWAY = 14;
/** Only "too much" and "Rough" go lower. */
const LOWEST_AFTER_BREAK = -2;

export interface LevelChange {
  cause: 'easy' | 'comfortable' | 'much' | 'rough' | 'away';
  /** The day of the session that led to it. */
  day: LocalDay;
  from: number;
}

export interface LevelReached {
  level: number;
  /** Null once she has practised at this level on a later day. */
  change: LevelChange | null;
}

export const wasHard = ({
  effort,
  feeling,
}: Pick<Session, 'effort' | 'feeling'>): boolean => effort === 'much' || feeling === 1;

/** She did all of it, and felt at least "Okay" or did not say. */
const wasComfortable = (session: Session): boolean =>
  session.status === 'completed' &&
  session.itemsCompleted === session.itemsTotal &&
  (session.feeling ?? 3) >= 3;

/** `sessions` are oldest first. */
export function levelAfter(sessions: readonly Session[], today: LocalDay): LevelReached {
  const reached: LevelReached = { level: LEVELS.usual, change: null };
  let run = 0;
  let lastDay: LocalDay | undefined;

  function moveTo(wanted: number, cause: LevelChange['cause'], day: LocalDay): void {
    const level = clamp(wanted, LEVELS.lowest, LEVELS.highest);
    if (level !== reached.level) {
      reached.change = { cause, day, from: reached.level };
      reached.level = level;
    }
    run = 0;
  }

  function allowForBreak(day: LocalDay): void {
    const breaks = lastDay ? Math.floor(daysBetween(lastDay, day) / DAYS_AWAY) : 0;
    if (lastDay && breaks > 0) {
      const lowest = Math.min(reached.level, LOWEST_AFTER_BREAK);
      moveTo(Math.max(reached.level - 2 * breaks, lowest), 'away', lastDay);
    }
  }

  for (const session of sessions) {
    const day = session.localDay;
    if (day !== lastDay) {
      allowForBreak(day);
      reached.change = null;
      lastDay = day;
    }
    const { level, change } = reached;
    if (wasHard(session)) {
      const cause = session.effort === 'much' ? 'much' : 'rough';
      // What was added comes off twice as fast.
      moveTo(level - (level > 1 ? 2 : 1), cause, day);
    } else if (change) {
      // One rise a day at most, and none on a day that was hard.
      continue;
    } else if (session.effort === 'easy') {
      moveTo(level + 1, 'easy', day);
    } else {
      run = wasComfortable(session) ? run + 1 : 0;
      if (run >= COMFORTABLE_RUN && level < HIGHEST_UNASKED) {
        moveTo(level + 1, 'comfortable', day);
      }
    }
  }
  allowForBreak(today);
  return reached;
}
