// The renovation firm «Ровный дом»: a Pro account with a year of work.
import {addDays} from '@smetka/domain/dates';
import {getMonthStart} from './demoDates.js';
import {describeArchivedOrders} from './proArchivedOrders.js';
import {
  describeActiveOrders,
  describeOverdueOrder,
} from './proCurrentOrders.js';

// The identifiers are sample values that pass their checksums.
const ACCOUNT = {
  industry: 'renovation',
  business_name: 'Ровный дом',
  business_phone: '+79005550142',
  legal_form: 'sole_proprietor',
  legal_name: 'ИП Петров П. А.',
  legal_address: 'Санкт-Петербург, ул. Строителей, 9, кв. 31',
  inn: '123456789047',
  ogrn: '312345678901230',
  signer_name: 'Петров П. А.',
  bank_name: 'АО «Городской банк»',
  bank_bik: '044030827',
  bank_account: '40802810100000000142',
  bank_correspondent_account: '30101810200000000827',
  warranty_months: 12,
};

const CLIENTS = {
  sokolova: {
    name: 'Анна Соколова',
    phone: '+79005550117',
    address: 'ул. Гагарина, 14, кв. 52',
    tags: ['постоянный'],
    notes: 'С 13 до 15 не шуметь: спит ребёнок',
  },
  orlov: {
    name: 'Дмитрий Орлов',
    phone: '+79005550118',
    address: 'Лесная, 26, кв. 9',
  },
  belov: {
    name: 'Игорь Белов',
    phone: '+79005550119',
    address: 'пр. Мира, 108',
    tags: ['дача'],
  },
  kim: {name: 'Марина Ким', phone: '+79005550120', address: 'Садовая, 7'},
  vector: {
    name: 'ООО «Вектор»',
    phone: '+79005550121',
    address: 'Заводская, 3, офис 210',
    tags: ['юрлицо'],
    notes: 'Пропуск заказывать за день',
    legal_name: 'ООО «Вектор»',
    legal_address: 'Санкт-Петербург, Заводская ул., 3, офис 210',
    inn: '7827004526',
    kpp: '782701001',
    ogrn: '1027812400868',
    signer_name: 'Громов А. В.',
  },
  galiev: {
    name: 'Рустам Галиев',
    phone: '+79005550122',
    address: 'Парковая, 18, кв. 140',
  },
  panova: {
    name: 'Светлана Панова',
    phone: '+79005550123',
    address: 'СНТ «Рассвет», уч. 44',
    tags: ['дача'],
  },
  frolova: {
    name: 'Елена Фролова',
    phone: '+79005550124',
    address: 'Школьная, 2, кв. 17',
    archived: true,
  },
  nazarov: {
    name: 'Олег Назаров',
    phone: '+79005550125',
    address: 'Набережная, 31, кв. 203',
    archived: true,
  },
  tkachenko: {
    name: 'Наталья Ткаченко',
    phone: '+79005550126',
    address: 'ул. Победы, 55, кв. 6',
    archived: true,
  },
  yershov: {
    name: 'Виктор Ершов',
    phone: '+79005550127',
    address: 'Северная, 10, кв. 88',
    archived: true,
  },
  akopyan: {
    name: 'Карина Акопян',
    phone: '+79005550128',
    address: 'Цветочная, 4, кв. 61',
    archived: true,
  },
};

// Fuel, a tool's price and the tool, for each past month from the earliest. Amounts are in roubles.
const PAST_MONTH_EXPENSES = [
  [5400, 12_900, 'Лазерный уровень'],
  [6100, 1800, 'Свёрла и коронки'],
  [5800, 2400, 'Правило и шпатели'],
  [7200, 18_500, 'Плиткорез'],
  [6900, 1500, 'Валики и кисти'],
  [7400, 4200, 'Стремянка'],
  [6600, 14_300, 'Строительный пылесос'],
  [5900, 2100, 'Алмазные диски'],
  [6300, 7800, 'Миксер'],
  [5700, 3400, 'Аккумулятор'],
  [6200, 2800, 'Прожектор'],
];

function describeExpenses(today) {
  const describeMonth = (startDate, [fuelAmount, toolAmount, toolName]) => [
    [startDate, 'rent', 9000, 'Склад для инструмента'],
    [addDays(startDate, 2), 'fuel', fuelAmount, 'Бензин'],
    [addDays(startDate, 3), 'tools', toolAmount, toolName],
  ];
  return [
    ...PAST_MONTH_EXPENSES.flatMap((amounts, index) =>
      describeMonth(
        getMonthStart(today, index - PAST_MONTH_EXPENSES.length),
        amounts,
      ),
    ),
    ...describeMonth(addDays(today, -6), [5500, 3500, 'Диск для плиткореза']),
  ];
}

export function describeProAccount(today) {
  const archivedOrders = describeArchivedOrders(today);
  return {
    account: ACCOUNT,
    clients: CLIENTS,
    // The server numbers orders in this sequence: the overdue order is 21 and the bathroom is 24.
    orders: [
      ...archivedOrders.slice(0, 20),
      describeOverdueOrder(today),
      ...archivedOrders.slice(20),
      ...describeActiveOrders(today),
    ],
    expenses: describeExpenses(today),
  };
}
