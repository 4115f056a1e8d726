/** What her history says about days and weeks. A session counts for its `localDay`. */
import range from 'lodash-es/range';
import sumBy from 'lodash-es/sumBy';

import { sessionsBetween } from './sessions';
import type { LocalDay, Session } from '../../types/records';
import { mondayOf, shiftDay } from '../time/days';
import { DAY } from '../time/units';

export interface DayMark {
  day: LocalDay;
  completed: boolean;
}

export interface WeekTotal {
  monday: LocalDay;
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

/** Monday to Sunday of the week that holds `today`. */
export const weekMarks = (history: Session[], today: LocalDay): DayMark[] =>
  range(7).map((offset) => {
    const day = shiftDay(mondayOf(today), offset);
    return { day, completed: sessionsBetween(history, day, day).some(isCompleted) };
  });

/** Oldest first, ending with this week. Early ends count too. */
export const weeklyMinutes = (
  history: Session[],
  today: LocalDay,
  weeks: number
): WeekTotal[] =>
  range(1 - weeks, 1).map((offset) => {
    const monday = shiftDay(mondayOf(today), 7 * offset);
    const sessions = sessionsBetween(history, monday, shiftDay(monday, 6));
    const seconds = sumBy(sessions, (session) => session.activeSeconds);
    return { monday, minutes: Math.round(seconds / 60) };
  });
