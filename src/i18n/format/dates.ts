/** Days and times in English words, in the order and on the clock of her region. */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { i18n, REGION_CHANGED } from '..';
import type { Region } from '../../types/device';
import type { LocalDay } from '../../types/records';

const DAY_FIRST = {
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

const MONTH_FIRST = {
  ...DAY_FIRST,
  long: 'EEEE, MMMM d',
  dated: 'MMMM d, yyyy',
  short: 'MMM d',
};

let region: Omit<Region, 'firstWeekday'> = { monthFirst: false, uses24HourClock: false };

/** Like a change of language, this draws every component with `useTranslation` again. */
export function setDateRegion(latest: Region): void {
  region = latest;
  i18n.emit(REGION_CHANGED);
}

export const formatDay = (day: LocalDay, style: keyof typeof DAY_FIRST): string =>
  format(parseISO(day), (region.monthFirst ? MONTH_FIRST : DAY_FIRST)[style]);

/** `HH:mm` as "7:05 pm" or "19:05". */
export const formatTime = (time: string): string =>
  region.uses24HourClock ? time : format(parseISO(`2000-01-15T${time}`), 'h:mm aaa');
