/**
 * Turns her reminder into one-shot notifications. A system's own weekly repeat adds a fixed
 * number of hours, and so drifts when the clocks change.
 */
import { i18n } from '../../i18n';
import type { Clock, PlannedNotification } from '../../types/device';
import type { Session } from '../../types/records';
import type { Reminder, ReminderChoices } from '../../types/reminder';
import { shiftDay, weekdayOf } from '../time/days';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const NO_REMINDER: ReminderChoices = {
  enabled: false,
  time: '08:00',
  weekdays: WEEKDAYS,
};

/** Android holds 50 pending and iOS 64. They are topped up whenever she opens the app. */
const PLANNED_AHEAD = 42;

export interface ReminderSchedule extends ReminderChoices, Pick<Reminder, 'changedAt'> {
  lastCompleted?: Pick<Session, 'localDay' | 'endedAt'>;
}

export function planReminders(
  { enabled, time, weekdays, changedAt = '', lastCompleted }: ReminderSchedule,
  clock: Clock,
  count: number = PLANNED_AHEAD
): PlannedNotification[] {
  if (!enabled) {
    return [];
  }
  const words = i18n.t('reminders.notification', { returnObjects: true });
  const today = clock.localTime().day;
  // Setting a reminder after her session shows that she wants one all the same.
  const doneToday =
    lastCompleted?.localDay === today && changedAt <= lastCompleted.endedAt;
  const planned: PlannedNotification[] = [];
  for (
    let ahead = doneToday ? 1 : 0;
    ahead <= count * 7 && planned.length < count;
    ahead++
  ) {
    const day = shiftDay(today, ahead);
    const at = weekdays.includes(weekdayOf(day)) ? clock.instantOf({ day, time }) : 0;
    if (at > clock.now()) {
      planned.push({ id: `reminder-${day}`, at, ...words });
    }
  }
  return planned;
}
