// The four orders of «Ровный дом» that are not archived.
import {addDays} from '@smetka/domain/dates';

function describeBathroomOrder(getDate) {
  return {
    clientKey: 'sokolova',
    createdDate: getDate(-9),
    agreedDate: getDate(-8),
    fields: {
      title: 'Ремонт ванной под ключ',
      status: 'in_progress',
      start_date: getDate(-7),
      deadline: getDate(11),
      payment_due: getDate(14),
      departure_time: '09:20',
      tags: ['под ключ'],
      variant_names: {1: 'Стандарт', 2: 'Эконом'},
    },
    work: [
      {
        section: 'Подготовка',
        quantities: {
          tile_removal: 28,
          wall_plastering: 22.5,
          waterproofing: 12,
        },
      },
      {section: 'Отделка', quantities: {tiling: 28, slatted_ceiling: 5.5}},
      {
        section: 'Сантехника',
        quantities: {pipework: 8, bath: 1, toilet_frame: 1},
      },
      {
        variant: 2,
        section: 'Подготовка',
        quantities: {tile_removal: 28, wall_plastering: 22, waterproofing: 9},
      },
      {
        variant: 2,
        section: 'Отделка',
        quantities: {tiling: 23, stretch_ceiling: 5.5},
      },
      {variant: 2, section: 'Сантехника', quantities: {pipework: 7, bath: 1}},
    ],
    receipts: [
      [getDate(-7), 'advance', 60_000, 'перевод'],
      [getDate(0), 'tranche', 50_000, 'за плитку'],
    ],
    materials: [
      [getDate(-7), 'Грунтовка, 10 л', 1, 'шт.', 1500],
      [getDate(-7), 'Цементная штукатурка', 15, 'меш.', 520],
      [getDate(-6), 'Трубы и фитинги', 1, 'компл.', 16_500],
      [getDate(-4), 'Гидроизоляция, 10 кг', 2, 'шт.', 3900],
      [getDate(-3), 'Рейки для потолка', 5.5, 'м²', 1500],
      [getDate(-1), 'Плиточный клей', 8, 'меш.', 800],
    ],
    tasks: [
      {title: 'Демонтаж', offset_days: 1, done: true, is_client_visible: true},
      {
        title: 'Разводка труб',
        offset_days: 3,
        done: true,
        is_client_visible: true,
      },
      {
        title: 'Штукатурка и гидроизоляция',
        offset_days: 5,
        done: true,
        is_client_visible: true,
      },
      {title: 'Укладка плитки', offset_days: 14, is_client_visible: true},
      {title: 'Установка сантехники', offset_days: 17, is_client_visible: true},
      {title: 'Заказать затирку', due: getDate(-2)},
    ],
    visits: [
      [getDate(0), '10:00', '13:00'],
      [getDate(2), '09:00', '14:00'],
      [getDate(4), '09:00', '13:00'],
    ],
  };
}

function describeWiringOrder(getDate) {
  return {
    clientKey: 'belov',
    createdDate: getDate(-5),
    fields: {
      title: 'Электрика в новостройке',
      status: 'scheduled',
      start_date: getDate(1),
      deadline: getDate(25),
      tags: ['новостройка'],
    },
    work: [
      {
        quantities: {
          wall_chasing: 60,
          cabling: 180,
          socket: 31,
          light_fitting: 6,
          consumer_unit: 1,
        },
      },
    ],
    receipts: [[getDate(-3), 'advance', 30_000, 'наличные']],
    materials: [
      [getDate(-2), 'Кабель ВВГнг 3×2,5', 100, 'м', 124],
      [getDate(-2), 'Подрозетники', 25, 'шт.', 22],
      [
        getDate(0),
        'Щит с автоматами',
        1,
        'компл.',
        11_400,
        {is_purchased: false},
      ],
    ],
    tasks: [
      {title: 'Согласовать схему щита', due: getDate(0)},
      {title: 'Разметить розетки', due: getDate(1)},
    ],
    visits: [
      [getDate(1), '10:00', '12:00'],
      [getDate(3), '11:00', '14:00'],
      [getDate(5), '12:00', '14:00'],
    ],
  };
}

function describeKitchenOrder(getDate) {
  return {
    clientKey: 'kim',
    createdDate: getDate(-1),
    fields: {
      title: 'Замер кухни',
      notes: 'По совету Анны Соколовой. Хочет фартук из плитки и новый пол.',
    },
    visits: [[getDate(0), '15:30', '16:30']],
  };
}

/** @returns {import('./orderRecords.js').DemoOrder[]} */
export function describeActiveOrders(today) {
  const getDate = dayOffset => addDays(today, dayOffset);
  return [
    describeBathroomOrder(getDate),
    describeWiringOrder(getDate),
    describeKitchenOrder(getDate),
  ];
}

/** @returns {import('./orderRecords.js').DemoOrder} A completed order whose payment is 10 days overdue. */
export function describeOverdueOrder(today) {
  return {
    clientKey: 'vector',
    createdDate: addDays(today, -50),
    fields: {
      title: 'Укладка ламината в офисе',
      status: 'completed',
      start_date: addDays(today, -20),
      deadline: addDays(today, -13),
      payment_due: addDays(today, -10),
      notes: 'Ламинат и плинтус покупал заказчик.',
    },
    work: [{quantities: {laminate: 85, skirting: 44}}],
    receipts: [[addDays(today, -6), 'tranche', 40_000, 'по счёту']],
  };
}
