/** Days and times in words. */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDay } from '../../types/records';

const DAY_STYLES = {
  /** Thursday 7 January */
  long: 'EEEE d MMMM',
  /** 7 January 2027 */
  dated: 'd MMMM yyyy',
  /** 7 Jan */
  short: 'd MMM',
  /** Thursday */
  weekday: 'EEEE',
  /** Thu */
  shortWeekday: 'EEE',
  /** T */
  initial: 'EEEEE',
};

export const formatDay = (day: LocalDay, style: keyof typeof DAY_STYLES): string =>
  format(parseISO(day), DAY_STYLES[style]);

/** `HH:mm` as "7:05 pm". */
export const formatTime = (time: string): string =>
  format(parseISO(`2000-01-15T${time}`), 'h:mm aaa');
