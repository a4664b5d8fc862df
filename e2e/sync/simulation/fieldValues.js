// Field values for simulated edits. `serial` is unique to an edit, so most values identify their edit.
import {buildStatusFields} from '@smetka/domain/orderStatus';
import {pickItem} from './steps.js';

/** Each function returns groups of fields that a form writes together. */
const FIELD_GROUPS = {
  accounts: serial => [
    {business_name: `Business ${serial}`},
    {warranty_months: serial % 600},
    {legal_name: `Name ${serial}`},
  ],
  clients: serial => [
    {name: `Client ${serial}`},
    {tags: [`tag ${serial}`]},
    {archived: serial % 3 === 0},
  ],
  orders: serial => [
    {title: `Order ${serial}`},
    pickItem(
      [
        buildStatusFields('in_progress'),
        buildStatusFields('new'),
        {status: 'completed'},
        {status: 'cancelled', archived: true},
      ],
      serial,
    ),
    serial % 3 === 0
      ? {discount_percent: 5, discount_kopecks: null}
      : {discount_percent: null, discount_kopecks: serial},
  ],
  work_lines: serial => [
    {price_kopecks: serial},
    {qty: serial / 8},
    {variant: 1 + (serial % 2)},
  ],
  receipts: serial => [
    {amount_kopecks: serial},
    {kind: pickItem(['tranche', 'final', 'refund'], serial)},
    {date: `2027-02-1${serial % 10}`},
  ],
  materials: serial => [
    {unit_cost_kopecks: serial},
    {name: `Material ${serial}`},
    {is_purchased: serial % 2 === 0},
  ],
  photos: serial => [
    {tag: pickItem(['after', 'detail', 'dispute'], serial)},
    {is_client_visible: serial % 2 === 0},
    {taken_at: `2027-02-1${serial % 10}T07:00:00.000Z`},
  ],
  tasks: serial => [
    {title: `Task ${serial}`},
    {done: serial % 2 === 0},
    {offset_days: serial % 30},
  ],
  visits: serial => [
    {reminders: [serial]},
    {
      starts_at: `2027-02-1${serial % 10}T07:00:00.000Z`,
      ends_at: `2027-02-1${serial % 10}T09:00:00.000Z`,
    },
  ],
  expenses: serial => [
    {amount_kopecks: serial},
    {note: `Expense ${serial}`},
    {category: pickItem(['tools', 'rent'], serial)},
  ],
  task_templates: serial => [
    {name: `Template ${serial}`},
    {steps: [`Step ${serial}`]},
  ],
  price_items: serial => [
    {price_kopecks: serial},
    {name: `Item ${serial}`},
    {unit: `unit ${serial}`},
  ],
};

export const EDITED_TABLES = Object.keys(FIELD_GROUPS);

const INVALID_EDIT_PERIOD = 11;
// No field accepts it, and only the server checks types and bounds.
const INVALID_VALUE = -1;

/** Returns a valid value for every simulated field of `table`. */
export function buildAllFields(table, serial) {
  return Object.assign({}, ...FIELD_GROUPS[table](serial));
}

/** Returns the groups of fields that `variant` selects. One `variant` in INVALID_EDIT_PERIOD adds an invalid value. */
export function buildSomeFields(table, serial, variant) {
  const groups = FIELD_GROUPS[table](serial);
  const groupMask = 1 + (variant % (2 ** groups.length - 1));
  const fields = Object.assign(
    {},
    ...groups.filter((_group, index) => (groupMask >> index) & 1),
  );
  if (variant % INVALID_EDIT_PERIOD === INVALID_EDIT_PERIOD - 1) {
    fields[Object.keys(groups[0])[0]] = INVALID_VALUE;
  }
  return fields;
}
