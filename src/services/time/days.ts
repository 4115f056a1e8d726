/** Calendar arithmetic on her own days. The results do not depend on any time zone. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import type { LocalDay } from '../../types/records';

export const shiftDay = (day: LocalDay, days: number): LocalDay =>
  formatISO(addDays(parseISO(day), days), { representation: 'date' });

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: LocalDay): number => getISODay(parseISO(day));

export const mondayOf = (day: LocalDay): LocalDay => shiftDay(day, 1 - weekdayOf(day));
