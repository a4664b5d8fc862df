// A working day on a fixed date, for the tests and screenshots of Today.

const SAMPLE_DATE = '2026-06-15';

const buildInstant = (time, date = SAMPLE_DATE) =>
  new Date(`${date}T${time}`).toISOString();

export const buildVisitFields = (startTime, endTime, date) => ({
  starts_at: buildInstant(startTime, date),
  ends_at: buildInstant(endTime, date),
});

/** Sets the page's clock to `time` (local HH:mm) on `date`. Timers keep running. */
export const setPageTime = (page, time, date) =>
  page.clock.setFixedTime(buildInstant(time, date));

const ORDERS = [
  {
    client: {name: 'Марина Ким', phone: '+79005550133', address: 'Садовая, 7'},
    order: {title: 'Замер кухни'},
    visits: [buildVisitFields('15:30', '16:30')],
  },
  {
    client: {name: 'Анна Соколова', phone: '+79005550117'},
    order: {
      title: 'Ремонт ванной',
      address: 'ул. Гагарина, 14, кв. 52',
      status: 'in_progress',
      departure_time: '09:20',
    },
    work_lines: [{price_kopecks: 186_400_00}],
    receipts: [
      {amount_kopecks: 60_000_00, date: '2026-05-29'},
      {amount_kopecks: 50_000_00, date: '2026-06-10'},
    ],
    tasks: [
      {title: 'Заказать затирку', due: '2026-06-13'},
      {title: 'Согласовать раскладку', due: SAMPLE_DATE},
      {title: 'Вывезти мусор', due: '2026-06-16'},
    ],
    visits: [
      buildVisitFields('10:00', '13:00'),
      buildVisitFields('09:00', '14:00', '2026-06-16'),
      buildVisitFields('11:00', '18:00', '2026-06-22'),
    ],
  },
  {
    client: {name: 'ООО «Вектор»'},
    order: {title: 'Перегородки в офисе', status: 'completed'},
    work_lines: [{price_kopecks: 22_000_00}],
  },
];

/** Stores two visits and two due tasks on SAMPLE_DATE, with 22 000 ₽ due and 76 400 ₽ expected. */
export async function createSampleDay(account) {
  for (const description of ORDERS) {
    await account.createOrder(description);
  }
  return account;
}
