export default {
  channels: {reminder: 'Visit reminders', summary: 'Morning summary'},
  itemTitle: {
    visit: 'Visit: {{order}}',
    deadline: 'Deadline: {{order}}',
    task: '{{task}} · {{order}}',
  },
  reminder: {
    today: 'Visit today at {{time}}',
    tomorrow: 'Visit tomorrow at {{time}}',
    later: 'Visit on {{date}} at {{time}}',
  },
  summary: {
    title: 'Today: {{counts}}',
    visitCount_one: '{{count}} visit',
    visitCount_other: '{{count}} visits',
    deadlineCount_one: '{{count}} deadline',
    deadlineCount_other: '{{count}} deadlines',
    taskCount_one: '{{count}} task',
    taskCount_other: '{{count}} tasks',
    more: 'and {{total}} more',
  },
  morningSummary: 'Morning summary',
  phoneCalendar: 'Phone calendar',
  phoneCalendarHint: 'Visits, deadlines and tasks',
  callerLabels: 'Who is calling',
  callerLabelsHint: 'Numbers are matched on the phone',
  allow: 'Allow',
  notificationIssues: {
    denied: 'Notifications are off, so visit reminders will not arrive.',
    undetermined: 'Visit reminders need notifications.',
    inexact:
      'Reminders can be up to an hour late, because Smetka is not allowed to set alarms.',
  },
  calendarDenied: 'Smetka has no calendar access, so visits are not copied.',
  requirements: {
    unsupported:
      'Not available on this device: it needs Android 10 or later with phone calls.',
    screening_role:
      'Choose Smetka as the caller ID app in place of the current one. You can also do this in Settings, under Default apps.',
    overlay:
      'To show the name and address on the call screen, Smetka needs to display over other apps.',
    notifications:
      'On the lock screen, the name and address appear only in a notification, and notifications are off.',
    contacts:
      'Without access to contacts, Android does not report calls from saved numbers. Smetka does not read your contacts.',
    call_directory:
      'Turn Smetka on in Settings: Phone → Call Blocking & Identification.',
  },
};
