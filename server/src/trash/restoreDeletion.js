// Restores a deleted order or client together with the records that were deleted with it.
import {assertPlanAllowsChange, getSlotDelta} from '@smetka/domain/plan';
import {getChildTables} from '@smetka/domain/tables';
import {hasProPlan} from '../accounts/accountService.js';
import {loadPlanUsage} from '../accounts/planUsage.js';
import {RECORD_TABLE_NAMES} from '../database/records.js';
import {createRecordNotFoundError} from '../http/errors.js';
import {queryDeletedRows, queryRestorableDeletions} from './deletions.js';

/** Gives each order of a client's deletion a deletion of its own, which leaves only the client in `deletionId`. */
async function splitClientDeletion({transaction, account}, deletionId) {
  const bindings = {accountId: account.id, deletionId};
  await transaction.raw(
    `INSERT INTO deletions (account_id, id, table_name, record_id, deleted_at)
     SELECT account_id, gen_random_uuid(), 'orders', orders.id, deleted_at
     FROM orders JOIN deletions USING (account_id)
     WHERE account_id = :accountId AND deletion_id = :deletionId AND deletions.id = :deletionId`,
    bindings,
  );
  for (const table of ['orders', ...getChildTables('orders')]) {
    await transaction.raw(
      `UPDATE :table: AS target SET deletion_id = deletions.id FROM deletions
       WHERE target.account_id = :accountId AND target.deletion_id = :deletionId
         AND deletions.account_id = :accountId AND table_name = 'orders' AND record_id = :orderIdColumn:`,
      {
        ...bindings,
        table,
        orderIdColumn: table === 'orders' ? 'target.id' : 'target.order_id',
      },
    );
  }
}

async function findClientDeletionId({transaction, account}, orderId) {
  const queryRows = table => transaction(table).where({account_id: account.id});
  const [deletionId] = await queryRows('clients')
    .whereIn('id', queryRows('orders').where({id: orderId}).select('client_id'))
    .pluck('deletion_id');
  return deletionId;
}

/** Restoring counts as unarchiving: it takes free slots, and keeps the Pro values that a record already has. */
async function assertPlanAllowsRestore(scope, deletionIds) {
  const plan = {
    isPro: hasProPlan(scope.account),
    usage: await loadPlanUsage(scope),
  };
  for (const table of Object.keys(plan.usage)) {
    for (const next of await queryDeletedRows(scope, table, deletionIds)) {
      const previous = {...next, archived: true};
      assertPlanAllowsChange({table, previous, next}, plan);
      plan.usage[table] += getSlotDelta(table, previous, next);
    }
  }
}

async function restoreRows(scope, table, deletionIds) {
  const ids = await queryDeletedRows(scope, table, deletionIds).pluck('id');
  await scope.transaction.raw(
    `WITH removed_tombstones AS (
       DELETE FROM tombstones WHERE account_id = :accountId AND table_name = :table AND id = ANY(:ids)
     )
     UPDATE :table: AS target SET deletion_id = NULL, sync_version = restored.version
     FROM unnest(CAST(:ids AS uuid[]), CAST(:versions AS bigint[])) AS restored (id, version)
     WHERE account_id = :accountId AND target.id = restored.id`,
    {
      table,
      accountId: scope.account.id,
      ids,
      versions: ids.map(() => scope.takeSyncVersion()),
    },
  );
}

/** Advances `updated_at` but no field's timestamp, so an older delete from another device is rejected. */
function touchRecord({transaction, account}, table, id) {
  return transaction(table)
    .where({account_id: account.id, id})
    .update({
      updated_at: new Date(),
      field_timestamps: transaction.raw(
        "coalesce(field_timestamps, jsonb_build_object('id', format_timestamp(updated_at)))",
      ),
    });
}

export async function restoreDeletion(scope, deletionId) {
  const deletion = await queryRestorableDeletions(scope)
    .where({id: deletionId})
    .first();
  if (!deletion) {
    throw createRecordNotFoundError('deletions', deletionId);
  }
  const deletionIds = [deletionId];
  const clientDeletionId =
    deletion.table_name === 'orders' &&
    (await findClientDeletionId(scope, deletion.record_id));
  if (clientDeletionId) {
    await splitClientDeletion(scope, clientDeletionId);
    deletionIds.push(clientDeletionId);
  }
  await assertPlanAllowsRestore(scope, deletionIds);
  for (const table of RECORD_TABLE_NAMES) {
    await restoreRows(scope, table, deletionIds);
  }
  const restoredDeletions = await scope
    .transaction('deletions')
    .where({account_id: scope.account.id})
    .whereIn('id', deletionIds)
    .delete(['table_name', 'record_id']);
  for (const {table_name: table, record_id: id} of restoredDeletions) {
    await touchRecord(scope, table, id);
  }
}
