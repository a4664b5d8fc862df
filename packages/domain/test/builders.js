// Record builders for tests. Each fills in the fields that a test does not name.
import {EMPTY_ORDER_GROUP} from '../src/orderGroup.js';
import {buildRecord} from '../src/tables.js';

const TEST_DATE = '2027-01-18';

/** The smallest valid insert of each table, without ids and `updated_at`. */
export const SAMPLE_FIELDS = {
  clients: {name: 'Анна Соколова'},
  orders: {title: 'Ремонт ванной'},
  work_lines: {name: 'Укладка плитки', qty: 1, price_kopecks: 100_000},
  receipts: {kind: 'advance', amount_kopecks: 50_000, date: TEST_DATE},
  materials: {
    name: 'Плиточный клей',
    qty: 1,
    unit_cost_kopecks: 10_000,
    date: TEST_DATE,
  },
  photos: {tag: 'before'},
  tasks: {title: 'Заказать затирку'},
  visits: {
    starts_at: `${TEST_DATE}T07:00:00.000Z`,
    ends_at: `${TEST_DATE}T09:00:00.000Z`,
  },
  expenses: {category: 'fuel', amount_kopecks: 20_000, date: TEST_DATE},
  task_templates: {name: 'Ремонт под ключ'},
  price_items: {name: 'Грунтовка стен', price_kopecks: 9_000},
};

const createBuilder =
  (table, sampleFields = SAMPLE_FIELDS[table]) =>
  fields =>
    buildRecord(table, {
      id: crypto.randomUUID(),
      updated_at: `${TEST_DATE}T06:41:00.000Z`,
      ...sampleFields,
      ...fields,
    });

export const buildAccount = createBuilder('accounts', {
  contact: 'owner@example.com',
  industry: 'renovation',
});
export const buildClient = createBuilder('clients');
export const buildOrder = createBuilder('orders');
export const buildWorkLine = createBuilder('work_lines');
export const buildReceipt = createBuilder('receipts');
export const buildMaterial = createBuilder('materials');
export const buildPhoto = createBuilder('photos');
export const buildTask = createBuilder('tasks');
export const buildVisit = createBuilder('visits');
export const buildExpense = createBuilder('expenses');
export const buildTaskTemplate = createBuilder('task_templates');
export const buildPriceItem = createBuilder('price_items');

/** Returns an OrderGroup. `order` holds only the order fields that the test names. */
export function buildOrderGroup({order, ...children} = {}) {
  return {...EMPTY_ORDER_GROUP, order: buildOrder(order), ...children};
}
