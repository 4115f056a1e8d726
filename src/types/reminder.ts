/** Her reminder to stretch. */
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
}
