/** Her reminder to stretch. */
import type { DateTime } from './records';

export interface ReminderChoices {
  enabled: boolean;
  /** `HH:mm` on her own clock, wherever she is. */
  time: string;
  /** 1 for Monday to 7 for Sunday. */
  weekdays: number[];
}

export interface Reminder extends ReminderChoices {
  id: string;
  notificationIds: string[];
  /** When she last set or changed it. */
  changedAt?: DateTime;
  /** The phone refused the last change. Each return to the app tries again. */
  schedulingFailed?: boolean;
}

/** Why reminders may not arrive as she has set them. */
export type ReminderObstacle = 'denied' | 'failed' | 'late';
