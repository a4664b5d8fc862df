// An appliance repairer on the free plan, with 4 of 5 clients and 4 of 5 active orders.
import {addDays} from '@smetka/domain/dates';

const ACCOUNT = {
  industry: 'equipment_repair',
  business_name: 'Сергей Лапин',
  business_phone: '+79005550150',
};

const CLIENTS = {
  yolkin: {
    name: 'Пётр Ёлкин',
    phone: '+79005550151',
    address: 'ул. Чехова, 21, кв. 8',
    tags: ['постоянный'],
  },
  zhukova: {
    name: 'Ольга Жукова',
    phone: '+79005550152',
    address: 'Речная, 5, кв. 114',
    notes: 'Домофон не работает, позвонить от подъезда',
  },
  cafe: {
    name: 'Кофейня «Зерно»',
    phone: '+79005550153',
    address: 'пр. Ленина, 40',
    tags: ['юрлицо'],
  },
  safin: {
    name: 'Тимур Сафин',
    phone: '+79005550154',
    address: 'Озёрная, 12, кв. 37',
  },
};

export function describeFreeAccount(today) {
  const getDate = dayOffset => addDays(today, dayOffset);
  const orders = [
    {
      clientKey: 'yolkin',
      createdDate: getDate(-36),
      fields: {
        title: 'Чистка водонагревателя',
        status: 'completed',
        archived: true,
        deadline: getDate(-34),
      },
      work: [{quantities: {diagnosis: 1, water_heater: 1}}],
      receipts: [[getDate(-34), 'final', 4300, 'наличные']],
    },
    {
      clientKey: 'cafe',
      createdDate: getDate(-6),
      fields: {
        title: 'Обслуживание кофемашин',
        status: 'completed',
        deadline: getDate(-5),
      },
      work: [{quantities: {urgent_call_out: 1, coffee_machine: 2}}],
      receipts: [[getDate(-5), 'final', 8400, 'перевод']],
      materials: [[getDate(-5), 'Средство от накипи', 2, 'шт.', 650]],
    },
    {
      clientKey: 'zhukova',
      createdDate: getDate(-4),
      fields: {
        title: 'Стиральная машина шумит при отжиме',
        status: 'in_progress',
        start_date: getDate(-3),
        deadline: getDate(1),
        departure_time: '10:30',
      },
      work: [{quantities: {diagnosis: 1, washer_bearings: 1, washer_seal: 1}}],
      receipts: [[getDate(-3), 'advance', 5000, 'на запчасти']],
      materials: [
        [
          getDate(-2),
          'Подшипники и сальник',
          1,
          'компл.',
          1450,
          {client_price_kopecks: 190_000},
        ],
        [
          getDate(-2),
          'Манжета люка',
          1,
          'шт.',
          1700,
          {client_price_kopecks: 220_000},
        ],
      ],
      tasks: [
        {title: 'Забрать запчасти', due: getDate(-2), done: true},
        {title: 'Проверить на отжиме', due: today},
      ],
      visits: [[today, '11:00', '14:00']],
    },
    {
      clientKey: 'cafe',
      createdDate: getDate(-3),
      fields: {
        title: 'Холодильная витрина не холодит',
        status: 'in_progress',
        start_date: getDate(-2),
        deadline: getDate(3),
        tags: ['срочно'],
      },
      work: [
        {quantities: {diagnosis: 1, compressor: 1, refrigerant_refill: 1}},
      ],
      receipts: [[getDate(-2), 'advance', 12_000, 'перевод']],
      materials: [
        [
          today,
          'Компрессор',
          1,
          'шт.',
          9800,
          {client_price_kopecks: 1_150_000, is_purchased: false},
        ],
      ],
      tasks: [{title: 'Заказать компрессор', due: getDate(-1)}],
      visits: [[getDate(2), '08:00', '11:00']],
    },
    {
      clientKey: 'safin',
      createdDate: getDate(-2),
      fields: {
        title: 'Духовка не греет',
        status: 'scheduled',
        start_date: getDate(1),
        deadline: getDate(1),
      },
      work: [{quantities: {diagnosis: 1, oven_heater: 1}}],
      visits: [[getDate(1), '10:00', '11:30']],
    },
    {
      clientKey: 'yolkin',
      createdDate: getDate(-1),
      fields: {title: 'Посудомойка не сливает воду'},
      visits: [[today, '17:00', '18:00']],
    },
  ];
  return {account: ACCOUNT, clients: CLIENTS, orders};
}
