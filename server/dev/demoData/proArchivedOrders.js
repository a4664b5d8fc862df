// The archive of «Ровный дом»: two orders in each of the last 11 months.
import {sumBy} from '@smetka/domain/collections';
import {addDays} from '@smetka/domain/dates';
import {getStarterPriceItems} from '@smetka/domain/industries';
import {calculateLineKopecks} from '@smetka/domain/money';
import {getMonthStart} from './demoDates.js';

const ORDERS_PER_MONTH = 2;
const ORDER_INTERVAL_DAYS = 13;
const ROUBLES_PER_WORKING_DAY = 15_000;
const MIN_TOTAL_WITH_ADVANCE_ROUBLES = 30_000;

// Client, title, quantities by price item key, and the cost of materials in roubles, from the earliest.
const ORDERS = [
  [
    'frolova',
    'Обои в двух комнатах',
    {wallpaper_removal: 82, wall_skimming: 82, wallpapering: 82},
    14_600,
  ],
  ['orlov', 'Установка дверей', {interior_door: 2}, 1400],
  [
    'sokolova',
    'Ремонт кухни',
    {
      wall_plastering: 35,
      tiling: 18,
      stretch_ceiling: 12,
      pipework: 4,
      socket: 11,
      wall_painting: 30,
      light_fitting: 9,
    },
    36_800,
  ],
  ['frolova', 'Откосы на окнах', {reveals: 15}, 3900],
  [
    'vector',
    'Покраска офиса',
    {wall_priming: 300, wall_painting: 300, ceiling_painting: 90},
    52_400,
  ],
  ['yershov', 'Замена смесителей', {mixer_tap: 3}, 700],
  [
    'nazarov',
    'Черновая отделка студии',
    {wall_priming: 96, wall_plastering: 96, floor_screed: 32},
    38_500,
  ],
  [
    'galiev',
    'Плитка в душевой',
    {waterproofing: 5, tiling: 13, grouting: 13},
    8200,
  ],
  [
    'nazarov',
    'Чистовая отделка студии',
    {
      wall_skimming: 96,
      wall_painting: 96,
      vinyl_flooring: 32,
      stretch_ceiling: 32,
    },
    41_000,
  ],
  [
    'tkachenko',
    'Плитка в прихожей',
    {tile_removal: 14, tiling: 14, grouting: 14},
    7600,
  ],
  [
    'vector',
    'Ремонт санузлов в офисе',
    {tile_removal: 40, tiling: 40, toilet_frame: 2, basin: 2},
    39_700,
  ],
  [
    'tkachenko',
    'Потолки в квартире',
    {stretch_ceiling: 46, light_fitting: 10},
    19_300,
  ],
  [
    'yershov',
    'Замена проводки',
    {wall_chasing: 70, cabling: 210, socket: 34, consumer_unit: 1},
    33_100,
  ],
  [
    'galiev',
    'Полы в квартире',
    {floor_screed: 54, laminate: 54, skirting: 48},
    27_900,
  ],
  [
    'sokolova',
    'Ремонт спальни',
    {
      wall_plastering: 45,
      wall_skimming: 45,
      wallpapering: 45,
      laminate: 18,
      skirting: 15,
      interior_door: 1,
      socket: 3,
    },
    24_300,
  ],
  ['orlov', 'Замена ванны', {bath: 1, mixer_tap: 2}, 2600],
  [
    'vector',
    'Отделка переговорной',
    {
      plasterboard_ceiling: 40,
      self_levelling: 40,
      vinyl_flooring: 40,
      light_fitting: 12,
      socket: 12,
    },
    37_200,
  ],
  ['akopyan', 'Фартук на кухне', {tiling: 5, grouting: 5, socket: 4}, 2300],
  [
    'yershov',
    'Ремонт санузла',
    {
      tile_removal: 24,
      tiling: 24,
      pipework: 7,
      toilet_frame: 1,
      waste_removal: 1,
    },
    31_500,
  ],
  ['orlov', 'Потолок в прихожей', {stretch_ceiling: 7, light_fitting: 7}, 4100],
  [
    'akopyan',
    'Ремонт гостиной',
    {
      wall_plastering: 80,
      wall_skimming: 50,
      wallpapering: 50,
      ceiling_painting: 30,
    },
    38_600,
  ],
  [
    'panova',
    'Пол на даче',
    {self_levelling: 28, vinyl_flooring: 28, skirting: 18.4},
    10_800,
  ],
];

function calculateTotalRoubles(quantities) {
  const totalKopecks = sumBy(getStarterPriceItems('renovation', 'ru'), item =>
    calculateLineKopecks(quantities[item.key] ?? 0, item.price_kopecks),
  );
  return totalKopecks / 100;
}

function describeReceipts(totalRoubles, startDate, endDate) {
  if (totalRoubles < MIN_TOTAL_WITH_ADVANCE_ROUBLES) {
    return [[endDate, 'final', totalRoubles, 'наличные']];
  }
  const advanceRoubles = Math.round(totalRoubles / 3 / 5000) * 5000;
  return [
    [startDate, 'advance', advanceRoubles, 'перевод'],
    [endDate, 'final', totalRoubles - advanceRoubles, 'перевод'],
  ];
}

/** @returns {import('./orderRecords.js').DemoOrder[]} */
export function describeArchivedOrders(today) {
  return ORDERS.map(
    ([clientKey, title, quantities, materialsRoubles], index) => {
      const monthOffset = Math.floor(
        (index - ORDERS.length) / ORDERS_PER_MONTH,
      );
      const createdDate = addDays(
        getMonthStart(today, monthOffset),
        (index % ORDERS_PER_MONTH) * ORDER_INTERVAL_DAYS,
      );
      const totalRoubles = calculateTotalRoubles(quantities);
      const startDate = addDays(createdDate, 2);
      const endDate = addDays(
        startDate,
        Math.floor(totalRoubles / ROUBLES_PER_WORKING_DAY),
      );
      return {
        clientKey,
        createdDate,
        fields: {
          title,
          status: 'completed',
          archived: true,
          start_date: startDate,
          deadline: endDate,
        },
        work: [{quantities}],
        receipts: describeReceipts(totalRoubles, startDate, endDate),
        materials: [
          [startDate, 'Материалы и расходники', 1, 'компл.', materialsRoubles],
        ],
        visits: [[startDate, '09:00', '13:00']],
      };
    },
  );
}
