// Checks what the adapter hands to react-native-calendar-events on each platform.
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const RANGE = {startDate: '2027-01-01', endDate: '2027-12-31'};
const deadline = {
  title: 'Срок: Ремонт ванной',
  location: '',
  date: '2027-01-29',
};

function loadAdapter(platform) {
  const calendars = [{id: 'personal', title: 'Сметка'}];
  const events = [];
  const library = {
    findCalendars: async () => calendars,
    saveCalendar: async ({title}) => {
      calendars.push({id: 'dedicated', title});
      return 'dedicated';
    },
    removeCalendar: jest.fn(async () => true),
    fetchAllEvents: async () => events,
    saveEvent: async (title, details) =>
      events.push({id: '1', title, ...details}),
  };
  jest.resetModules();
  jest.doMock('react-native-calendar-events', () => ({default: library}));
  Object.assign(require('react-native').Platform, {
    OS: platform,
    select: options => options[platform],
  });
  return {...require('~native/phoneCalendar'), library, events};
}

test.each([
  ['android', '2027-01-29T00:00:00.000Z', '2027-01-30T00:00:00.000Z'],
  ['ios', '2027-01-28T21:00:00.000Z', '2027-01-29T20:59:00.000Z'],
])(
  '%s writes an all-day event from %s to %s',
  async (platform, startDate, endDate) => {
    const {phoneCalendar, events} = loadAdapter(platform);

    await phoneCalendar.addEvents([deadline]);

    expect(events).toMatchObject([
      {calendarId: 'dedicated', allDay: true, startDate, endDate},
    ]);
  },
);

test.each(['android', 'ios'])(
  '%s reads an all-day event back on its date',
  async platform => {
    const {phoneCalendar} = loadAdapter(platform);

    await phoneCalendar.addEvents([deadline]);

    expect(await phoneCalendar.listEvents(RANGE)).toEqual([
      {...deadline, id: '1'},
    ]);
  },
);

test('does not list an event that the user added to the calendar', async () => {
  const {phoneCalendar, events} = loadAdapter('ios');
  await phoneCalendar.addEvents([deadline]);

  events.push({id: '2', title: 'Стоматолог', notes: ''});

  expect(await phoneCalendar.listEvents(RANGE)).toMatchObject([{id: '1'}]);
});

test("does not remove the user's calendar with a similar title", async () => {
  const {phoneCalendar, library} = loadAdapter('ios');

  await phoneCalendar.removeCalendar();

  expect(library.removeCalendar).not.toHaveBeenCalled();
});
