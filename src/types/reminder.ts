/** Her reminder to stretch. */
import * as z from 'zod/mini';

export const reminderSchema = z.object({
  id: z.string(),
  enabled: z.boolean(),
  /** `HH:mm` on her own clock, wherever she is. */
  time: z.iso.time(),
  /** 1 for Monday to 7 for Sunday. */
  weekdays: z.array(z.number()),
  notificationIds: z.array(z.string()),
  /** When she last set or changed it. */
  changedAt: z.optional(z.iso.datetime()),
  /** The phone refused the last change. Each return to the app tries again. */
  schedulingFailed: z.optional(z.boolean()),
});

export type Reminder = z.infer<typeof reminderSchema>;
export type ReminderChoices = Pick<Reminder, 'enabled' | 'time' | 'weekdays'>;

/** Why reminders may not arrive as she has set them. */
export type ReminderObstacle = 'denied' | 'failed' | 'late';
