/** Words that adapters hand to the system. */
export const system = {
  /** In Android's notification settings. */
  reminderChannel: 'Reminders',
  /** The voice that reads these texts, whatever language the phone is set to. */
  voiceLanguage: 'en-GB',
};
