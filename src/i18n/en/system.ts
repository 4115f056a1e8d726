/** Words that adapters hand to the system. */
export const system = {
  /** In Android's notification settings. */
  reminderChannel: 'Reminders',
};
