// What a user does on a device. Each action takes `(simulation, device, step)`, and does nothing without a target.
import {createDelete, createInsert, createUpdate} from '@smetka/core/changes';
import {
  discardFailedEntry,
  moveFailedEntry,
  retryFailedEntry,
  saveChanges,
} from '@smetka/core/redux/thunks/outboxThunks';
import {sortBy} from '@smetka/domain/collections';
import {TABLES} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {expect} from 'vitest';
import {EDITED_TABLES, buildAllFields, buildSomeFields} from './fieldValues.js';
import {pickItem} from './steps.js';

// Conflicts matter most in these tables, so they are chosen more often.
const UPDATED_TABLES = [
  ...EDITED_TABLES,
  'clients',
  'orders',
  'orders',
  'orders',
  'receipts',
  'receipts',
  'receipts',
];
const INSERTED_TABLES = UPDATED_TABLES.filter(table => table !== 'accounts');

const sortById = records => sortBy(records, record => record.id);
export const pickRecord = (device, table, index) =>
  pickItem(sortById(device.listRecords(table)), index);

export function submitChanges(simulation, device, changes) {
  return simulation.runUserAction(device, saveChanges(changes), {changes});
}

function buildInsert(simulation, table, variant, parentId) {
  const serial = simulation.takeSerial();
  return createInsert(table, {
    ...SAMPLE_FIELDS[table],
    ...buildSomeFields(table, serial, variant),
    ...(parentId && {[TABLES[table].parent.field]: parentId}),
    ...(table === 'receipts' && {note: `Payment ${serial}`}),
    id: simulation.createRecordId(),
  });
}

export async function insertRecord(
  simulation,
  device,
  {tableIndex, targetIndex, variant},
) {
  const table = pickItem(INSERTED_TABLES, tableIndex);
  const isGeneralExpense = table === 'expenses' && variant % 2 === 0;
  const parentTable = !isGeneralExpense && TABLES[table].parent?.table;
  const parent = parentTable && pickRecord(device, parentTable, targetIndex);
  if (parent || !parentTable) {
    await submitChanges(simulation, device, [
      buildInsert(simulation, table, variant, parent?.id),
    ]);
  }
}

export async function insertOrderWithChildren(
  simulation,
  device,
  {targetIndex, variant},
) {
  const client = buildInsert(simulation, 'clients', targetIndex);
  const order = buildInsert(simulation, 'orders', variant, client.record.id);
  const children = ['work_lines', 'receipts'].map(table =>
    buildInsert(simulation, table, 0, order.record.id),
  );
  await submitChanges(simulation, device, [client, order, ...children]);
}

export async function updateRecord(
  simulation,
  device,
  {tableIndex, targetIndex, variant},
) {
  const table = pickItem(UPDATED_TABLES, tableIndex);
  const record = pickRecord(device, table, targetIndex);
  if (record) {
    const fields = buildSomeFields(table, simulation.takeSerial(), variant);
    if (table === 'orders' && variant % 4 === 3) {
      fields.client_id = pickRecord(device, 'clients', tableIndex)?.id;
    }
    await submitChanges(simulation, device, [
      createUpdate(table, record, fields),
    ]);
  }
}

export async function deleteRecord(
  simulation,
  device,
  {tableIndex, targetIndex},
) {
  const table = pickItem(INSERTED_TABLES, tableIndex);
  const record = pickRecord(device, table, targetIndex);
  if (record) {
    await submitChanges(simulation, device, [createDelete(table, record)]);
  }
}

/** Edits or deletes a failed record. An order's correction also adds a receipt in the same save. */
export async function correctFailure(
  simulation,
  device,
  {targetIndex, variant},
) {
  const {table, payload} = pickItem(device.failedEntries, targetIndex) ?? {};
  const record = table && device.findRecord(table, payload.id);
  if (record && variant % 4 === 3) {
    await submitChanges(simulation, device, [createDelete(table, record)]);
  } else if (record) {
    const receipts =
      table === 'orders'
        ? [buildInsert(simulation, 'receipts', 0, record.id)]
        : [];
    const update = createUpdate(
      table,
      record,
      buildAllFields(table, simulation.takeSerial()),
    );
    await submitChanges(simulation, device, [...receipts, update]);
  }
}

export async function retryFailure(simulation, device, {targetIndex}) {
  const entry = pickItem(device.failedEntries, targetIndex);
  if (entry) {
    await simulation.runUserAction(device, retryFailedEntry(entry.id), {});
  }
}

export async function discardFailure(simulation, device, {targetIndex}) {
  const entry = pickItem(device.failedEntries, targetIndex);
  if (entry) {
    await simulation.runUserAction(device, discardFailedEntry(entry.id), {
      discardedEntry: entry,
    });
  }
}

export async function moveFailure(simulation, device, {targetIndex, variant}) {
  const movableEntries = device.failedEntries.filter(
    ({op, payload}) => op === 'insert' && payload.order_id,
  );
  const entry = pickItem(movableEntries, targetIndex);
  const order = pickRecord(device, 'orders', variant);
  if (entry && order) {
    simulation.editLog.recordMove(entry, order.id);
    await simulation.runUserAction(
      device,
      moveFailedEntry(entry.id, order.id),
      {},
    );
  }
}

export async function restoreDeletion(
  {account, model},
  _device,
  {targetIndex},
) {
  const {deletions} = (await account.api.get('/deletions').expect(200)).body;
  const deletion = pickItem(
    sortBy(deletions, ({record_id: id}) => id),
    targetIndex,
  );
  if (deletion) {
    const {status} = await account.api.post(
      `/deletions/${deletion.id}/restore`,
    );
    expect([204, 403]).toContain(status);
    if (status === 204) {
      model.restoreRow(deletion.record_id);
    }
  }
}

export async function createLink(
  {account, model},
  device,
  {targetIndex, variant},
) {
  const order = pickRecord(device, 'orders', targetIndex);
  if (order) {
    const fields = {
      order_id: order.id,
      kind: pickItem(['estimate', 'report'], variant),
    };
    const {status, body} = await account.api.post('/links').send(fields);
    expect([200, 403, 404]).toContain(status);
    if (status === 200) {
      model.insertRow(
        'share_links',
        {...fields, id: body.id, revoked: false},
        0,
      );
    }
  }
}

export async function revokeLink({account, model}, _device, {targetIndex}) {
  const link = pickItem(model.listRecords('share_links'), targetIndex);
  if (link) {
    await account.api.delete(`/links/${link.id}`).expect(204);
    model.updateRow({id: link.id, revoked: true}, 0);
  }
}
