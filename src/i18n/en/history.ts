/** History, the streak and a session. */
export const history = {
  empty: 'Your finished sessions will appear here.',
  emptyAction: 'See today’s routine',
  today: 'Today',
  yesterday: 'Yesterday',
  streak: {
    none: 'Start a streak today',
    days_one: '{{count}} day in a row',
    days_other: '{{count}} days in a row',
    lastFelt: 'Last felt: {{feeling}}',
    week: 'Completed this week: {{days}}',
    emptyWeek: 'Nothing completed yet this week',
  },
  chart: {
    title: 'Minutes per week',
    thisWeek: 'This week',
    weekOf: 'Week of {{date}}',
    total_one: '{{name}}: {{count}} minute',
    total_other: '{{name}}: {{count}} minutes',
  },
  status: { completed: 'Completed', ended_early: 'Ended early' },
  feeling: '{{word}}, {{feeling}} of 5',
  detail: {
    when: '{{day}} at {{time}}',
    active: '{{length}} active',
    movements_one: '{{done}} of {{count}} movement',
    movements_other: '{{done}} of {{count}} movements',
    felt: 'How you felt',
    noFeeling: 'Not recorded',
    note: 'Your note',
    delete: 'Delete session',
    deleteTitle: 'Delete this session?',
    deleteMessage:
      'It will no longer count towards your streak or your minutes. This cannot be undone.',
    gone: 'This session is no longer in your history',
    goneWhy: 'It may have been deleted on another phone.',
  },
};
