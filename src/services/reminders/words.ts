/** Her reminder in words. */
import { planReminders, type ReminderSchedule, WEEKDAYS } from './plan';
import { i18n } from '../../i18n';
import { formatDay, formatTime } from '../../i18n/format/dates';
import type { Clock } from '../../types/device';
import type { ReminderChoices } from '../../types/reminder';
import { shiftDay, weekdaysFrom } from '../time/days';

const A_SUNDAY = '2027-01-03';

export const weekdayName = (weekday: number, style: 'weekday' | 'shortWeekday'): string =>
  formatDay(shiftDay(A_SUNDAY, weekday), style);

export function describeReminder(
  { enabled, time, weekdays }: ReminderChoices,
  firstWeekday: number
): string {
  if (!enabled || weekdays.length === 0) {
    return i18n.t('reminders.off');
  }
  const days =
    weekdays.length === WEEKDAYS.length
      ? i18n.t('reminders.everyDay')
      : weekdaysFrom(firstWeekday)
          .filter((weekday) => weekdays.includes(weekday))
          .map((weekday) => weekdayName(weekday, 'shortWeekday'))
          .join(', ');
  return i18n.t('reminders.summary', { days, time: formatTime(time) });
}

/** Empty when none is coming. */
export function describeNextReminder(schedule: ReminderSchedule, clock: Clock): string {
  const [next] = planReminders(schedule, clock, 1);
  if (!next) {
    return '';
  }
  const { day, time } = clock.localTime(next.at);
  return i18n.t('reminders.next', {
    day: formatDay(day, 'long'),
    time: formatTime(time),
  });
}
