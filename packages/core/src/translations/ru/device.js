export default {
  channels: {reminder: 'Напоминания о выездах', summary: 'Утренняя сводка'},
  itemTitle: {
    visit: 'Выезд: {{order}}',
    deadline: 'Срок: {{order}}',
    task: '{{task}} · {{order}}',
  },
  reminder: {
    today: 'Выезд сегодня в {{time}}',
    tomorrow: 'Выезд завтра в {{time}}',
    later: 'Выезд {{date}} в {{time}}',
  },
  summary: {
    title: 'Сегодня: {{counts}}',
    visitCount_one: '{{count}} выезд',
    visitCount_few: '{{count}} выезда',
    visitCount_other: '{{count}} выезда',
    visitCount_many: '{{count}} выездов',
    deadlineCount_one: '{{count}} заказ к сдаче',
    deadlineCount_few: '{{count}} заказа к сдаче',
    deadlineCount_other: '{{count}} заказа к сдаче',
    deadlineCount_many: '{{count}} заказов к сдаче',
    taskCount_one: '{{count}} задача',
    taskCount_few: '{{count}} задачи',
    taskCount_other: '{{count}} задачи',
    taskCount_many: '{{count}} задач',
    more: 'и ещё {{total}}',
  },
  morningSummary: 'Утренняя сводка',
  phoneCalendar: 'Календарь телефона',
  phoneCalendarHint: 'Выезды, сроки и задачи',
  callerLabels: 'Кто звонит',
  callerLabelsHint: 'Номера сверяются на телефоне',
  allow: 'Разрешить',
  notificationIssues: {
    denied: 'Уведомления выключены, напоминания о выездах не придут.',
    undetermined: 'Чтобы получать напоминания о выездах, нужны уведомления.',
    inexact:
      'Напоминания могут опаздывать до часа: Сметке не разрешены будильники.',
  },
  calendarDenied: 'Нет доступа к календарю, выезды в него не попадут.',
  requirements: {
    unsupported:
      'На этом телефоне не получится: нужен Android 10 или новее с поддержкой звонков.',
    screening_role:
      'Выберите Сметку приложением для определения номера вместо текущего. Это можно сделать и в настройках: «Приложения по умолчанию».',
    overlay:
      'Чтобы имя и адрес появились на экране звонка, нужен показ поверх других приложений.',
    notifications:
      'На заблокированном экране имя и адрес видны только в уведомлении, а уведомления выключены.',
    contacts:
      'Без доступа к контактам Android не сообщает о звонках с сохранённых номеров. Сами контакты Сметка не читает.',
    call_directory:
      'Включите Сметку в настройках: «Телефон» → «Блокировка и идентификация вызова».',
  },
};
