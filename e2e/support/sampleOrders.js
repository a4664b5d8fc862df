// Descriptions for `account.createOrder`.
import {addDays, getLocalDate} from '@smetka/domain/dates';

export const DEMO_ORDER_TITLE = 'Ремонт ванной под ключ';

/** An order with a Total of 100 000 ₽. */
export const KITCHEN_ORDER = {
  order: {title: 'Kitchen', status: 'in_progress'},
  work_lines: [{price_kopecks: 100_000_00}],
};

export const SAMPLE_ORDER = {
  client: {name: 'Анна Соколова'},
  order: {title: 'Ремонт ванной', status: 'in_progress'},
  work_lines: [{name: 'Укладка плитки', qty: 28, price_kopecks: 240_000}],
};

/** Long texts and large amounts, which no layout may clip. */
export const LARGE_ORDER = {
  client: {
    name: 'ООО «Северо-Западная строительно-монтажная компания»',
    phone: '+79005550117',
  },
  order: {
    title:
      'Капитальный ремонт трёхэтажного административного здания с заменой кровли, инженерных сетей и благоустройством двора',
    address:
      'Ленинградская область, Всеволожский район, Колтушское шоссе, 138, корпус 2',
    status: 'scheduled',
    payment_due: '2026-12-01',
    notes:
      'Пропуск заказывать за сутки у коменданта. Шумные работы только с 10 до 13, разгрузка со стороны двора.',
  },
  work_lines: [{price_kopecks: 23_456_789_10}],
  receipts: [
    {amount_kopecks: 11_156_110_20},
    {kind: 'refund', amount_kopecks: 5_000_00},
  ],
  materials: [
    {
      name: 'Керамогранит',
      qty: 20,
      unit: 'м²',
      unit_cost_kopecks: 1_600_00,
      client_price_kopecks: 2_000_00,
    },
    {name: 'Затирка эпоксидная', qty: 2.5, unit: 'кг', is_purchased: false},
  ],
};

/** Returns an order with a done, an overdue, an offset and an undated task. */
export function buildOrderWithTasks() {
  const today = getLocalDate();
  const tasks = [
    {title: 'Демонтаж', done: true, is_client_visible: true},
    {title: 'Заказать затирку', due: addDays(today, -2)},
    {title: 'Штукатурка и стяжка', offset_days: 9, is_client_visible: true},
    {
      title:
        'Согласовать с управляющей компанией отключение стояка горячей воды',
    },
  ];
  return {
    order: {
      title: 'Душевая на Речной',
      status: 'in_progress',
      start_date: addDays(today, -4),
    },
    tasks: tasks.map((task, index) => ({...task, sort: index + 1})),
  };
}
