// Descriptions for `account.createOrder`.

export const DEMO_ORDER_TITLE = 'Ремонт ванной под ключ';

/** An order with a Total of 100 000 ₽. */
export const KITCHEN_ORDER = {
  order: {title: 'Kitchen', status: 'in_progress'},
  work_lines: [{price_kopecks: 100_000_00}],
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
