// The week of Monday, 18 January 2027, for the tests and screenshots of the calendar.

/** `dayAndTime` is a day of January 2027 and a Moscow time: "19 10:00". */
export const getTimestamp = dayAndTime =>
  new Date(`2027-01-${dayAndTime.replace(' ', 'T')}:00+03:00`).toISOString();

export const buildTimes = (start, end) => ({
  starts_at: getTimestamp(start),
  ends_at: getTimestamp(end),
});

/** Sets the page's clock to Monday, 9:41. Timers keep running. */
export const fixClock = page =>
  page.clock.setFixedTime(getTimestamp('18 09:41'));

/** Stores a week with overlapping visits, a night visit, a deadline and tasks. */
export async function createBusyWeek(account) {
  await account.createOrder({
    order: {
      title: 'Ремонт ванной под ключ',
      address: 'ул. Гагарина, 14, кв. 52',
      status: 'in_progress',
      deadline: '2027-01-22',
    },
    visits: [
      buildTimes('12 09:00', '12 17:00'),
      buildTimes('18 10:00', '18 13:00'),
      buildTimes('20 09:00', '20 14:00'),
      buildTimes('22 09:00', '22 13:00'),
    ],
    tasks: [
      {title: 'Заказать затирку', due: '2027-01-18'},
      {title: 'Вывезти мусор', due: '2027-01-18'},
    ],
  });
  await account.createOrder({
    client: {name: 'Игорь Белов'},
    order: {
      title: 'Электрика в новостройке',
      address: 'пр. Мира, 8',
      status: 'scheduled',
    },
    visits: [
      buildTimes('19 10:00', '19 12:00'),
      buildTimes('21 11:00', '21 14:00'),
      buildTimes('23 17:00', '24 02:00'),
    ],
  });
  await account.createOrder({
    client: {name: 'Марина Ким'},
    order: {title: 'Замер кухни'},
    visits: [
      buildTimes('18 12:00', '18 13:30'),
      buildTimes('18 15:30', '18 16:30'),
      buildTimes('21 16:00', '21 16:15'),
    ],
  });
}
