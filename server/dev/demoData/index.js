// Sync entries that fill the two test logins. The same arguments always give the same entries.
import {
  getStarterPriceItems,
  getStarterTaskTemplate,
} from '@smetka/domain/industries';
import {v5 as uuidv5} from 'uuid';
import {formatMoscowTimestamp} from './demoDates.js';
import {describeFreeAccount} from './freeAccount.js';
import {buildOrderRecords} from './orderRecords.js';
import {describeProAccount} from './proAccount.js';

const assignTable = (table, rows) => rows.map(fields => ({table, fields}));

function buildRecords({account, clients, orders, expenses = []}, deriveId) {
  const {industry} = account;
  const buildStarterFields = ({key, ...fields}) => ({
    id: deriveId(`${industry}/${key}`),
    ...fields,
  });
  const buildClientFields = key => ({
    id: deriveId(`clients/${key}`),
    created_at: formatMoscowTimestamp(
      orders.find(order => order.clientKey === key).createdDate,
      '12:00',
    ),
    ...clients[key],
  });
  const priceItemsByKey = Object.fromEntries(
    getStarterPriceItems(industry, 'ru').map(item => [
      item.key,
      buildStarterFields(item),
    ]),
  );
  const taskTemplate = buildStarterFields(
    getStarterTaskTemplate(industry, 'ru'),
  );
  return [
    ...assignTable('price_items', Object.values(priceItemsByKey)),
    {
      table: 'task_templates',
      fields: {...taskTemplate, is_client_visible: true},
    },
    ...assignTable('clients', Object.keys(clients).map(buildClientFields)),
    ...orders.flatMap((order, index) =>
      buildOrderRecords(order, {
        orderId: deriveId(`orders/${index}`),
        client: buildClientFields(order.clientKey),
        priceItemsByKey,
        deriveId,
      }),
    ),
    ...expenses.map(([date, category, amount, note], index) => ({
      table: 'expenses',
      fields: {
        id: deriveId(`expenses/${index}`),
        date,
        category,
        amount_kopecks: amount * 100,
        note,
      },
    })),
  ];
}

function buildEntries(description, {accountId, today}) {
  const deriveId = name => uuidv5(name, accountId);
  const updatedAt = formatMoscowTimestamp(today, '00:00');
  const buildEntry = (op, {table, fields}) => ({
    id: deriveId(`entries/${fields.id}`),
    table,
    op,
    payload: {...fields, updated_at: updatedAt},
  });
  return [
    buildEntry('update', {
      table: 'accounts',
      fields: {id: accountId, ...description.account},
    }),
    ...buildRecords(description, deriveId).map(record =>
      buildEntry('insert', record),
    ),
  ];
}

export function buildFreeDemoEntries({accountId, today}) {
  return buildEntries(describeFreeAccount(today), {accountId, today});
}

/** The account must have the Pro plan before these entries are applied. */
export function buildProDemoEntries({accountId, today}) {
  return buildEntries(describeProAccount(today), {accountId, today});
}
