export default {
  viewLabel: 'Calendar view',
  views: {month: 'Month', week: 'Week', day: 'Day'},
  previous: {
    month: 'Previous month',
    week: 'Previous week',
    day: 'Previous day',
  },
  next: {month: 'Next month', week: 'Next week', day: 'Next day'},
  showToday: 'Go to today',
  noVisits: 'no visits',
  deadline: 'Deadline: {{order}}',
  dueCount: 'tasks and deadlines: {{total}}',
  allDay: 'All day',
  freeDay: 'Nothing is planned for this day',
  dragHint:
    'In the calendar, hold a visit and drag to move it. Its lower edge changes the end',
  actions: {
    earlier: 'Move 15 minutes earlier',
    later: 'Move 15 minutes later',
    previousDay: 'Move one day earlier',
    nextDay: 'Move one day later',
  },
};
