/** Calendar arithmetic on her own days. The results do not depend on any time zone. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { DAY } from './units';
import type { LocalDay } from '../../types/records';

export const shiftDay = (day: LocalDay, days: number): LocalDay =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' });

/** Negative when `to` comes first. */
export const daysBetween = (from: LocalDay, to: LocalDay): number =>
  (Date.parse(to) - Date.parse(from)) / DAY;

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: LocalDay): number => getISODay(parseISO(day));

/** The first day of the week that holds `day`. */
export const weekStartOf = (day: LocalDay, firstWeekday: number): LocalDay =>
  shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));

/** The seven weekdays, in the order of her week. */
export const weekdaysFrom = (firstWeekday: number): number[] =>
  Array.from({ length: 7 }, (_, offset) => ((firstWeekday - 1 + offset) % 7) + 1);
