/** What her history says about days and weeks. A session counts for its `localDay`. */
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';

import { sessionsBetween } from './sessions';
import type { LocalDay, Session } from '../../types/records';
import { shiftDay } from '../time/days';
import { DAY } from '../time/units';

export interface DayMark {
  day: LocalDay;
  completed: boolean;
}

export interface WeekTotal {
  firstDay: LocalDay;
  minutes: number;
}

const isCompleted = (session: Session): boolean => session.status === 'completed';

/** Days in a row with a completed session. One that reached yesterday stands all today. */
export function streakOn(history: Session[], today: LocalDay): number {
  // Days are read as UTC dates, all of one length: a long streak is counted before the
  // first screen shows, and this is many times quicker than date-fns.
  let reached = Date.parse(today);
  let lastCounted: LocalDay | null = null;
  let streak = 0;
  for (const session of history) {
    const { localDay } = session;
    if (localDay === lastCounted || localDay > today) {
      continue;
    }
    const day = Date.parse(localDay);
    if (reached - day > DAY) {
      return streak;
    }
    if (isCompleted(session)) {
      reached = day;
      lastCounted = localDay;
      streak += 1;
    }
  }
  return streak;
}

/** The seven days from `weekStart`. */
export const weekMarks = (history: Session[], weekStart: LocalDay): DayMark[] =>
  range(7).map((offset) => {
    const day = shiftDay(weekStart, offset);
    return { day, completed: sessionsBetween(history, day, day).some(isCompleted) };
  });

/** Oldest first, ending with the week from `weekStart`. Early ends count too. */
export const weeklyMinutes = (
  history: Session[],
  weekStart: LocalDay,
  weeks: number
): WeekTotal[] =>
  range(1 - weeks, 1).map((offset) => {
    const firstDay = shiftDay(weekStart, 7 * offset);
    const sessions = sessionsBetween(history, firstDay, shiftDay(firstDay, 6));
    const seconds = sumBy(sessions, (session) => session.activeSeconds);
    return { firstDay, minutes: Math.round(seconds / 60) };
  });
