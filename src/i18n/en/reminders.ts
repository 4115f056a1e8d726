/** Reminders. */
export const reminders = {
  title: 'Reminders',
  subtitle: 'A gentle nudge, at a time that suits you.',
  toggle: 'Remind me',
  time: 'Time',
  days: 'Days',
  off: 'Off',
  everyDay: 'Every day',
  summary: '{{days}} at {{time}}',
  next: 'Next reminder: {{day}} at {{time}}.',
  noDays: 'Pick at least one day to get a reminder.',
  denied:
    'Notifications are turned off for Lissom. Allow them in system settings to get reminders.',
  late: 'Your phone may deliver reminders up to an hour late unless you allow alarms for Lissom.',
  allowAlarms: 'Allow alarms',
  failed: 'Your phone couldn’t update the reminders.',
  row: {
    denied: 'Notifications are turned off',
    failed: 'Your phone couldn’t update them',
    late: '{{summary}}, but may be late',
  },
  notification: {
    title: 'Time for a stretch',
    body: 'Today’s routine is ready when you are.',
  },
};
