// A deletion is one delete entry: a record and the descendants that carry the same deletion_id.
import {groupBy, indexById, sumBy} from '@smetka/domain/collections';
import {DAY_MS} from '@smetka/domain/dates';
import {DELETION_RETENTION_DAYS} from '@smetka/domain/limits';
import {getSignedReceiptKopecks} from '@smetka/domain/totals';

const RETENTION_MS = DELETION_RETENTION_DAYS * DAY_MS;

/** Returns the latest `deleted_at` of an expired deletion. */
export function getExpiryThreshold() {
  return new Date(Date.now() - RETENTION_MS);
}

export function queryRestorableDeletions({transaction, account}) {
  return transaction('deletions')
    .where({account_id: account.id})
    .whereIn('table_name', ['clients', 'orders'])
    .where('deleted_at', '>', getExpiryThreshold());
}

/** Returns a query of the rows of `table` that belong to one of `deletionIds`. */
export function queryDeletedRows({transaction, account}, table, deletionIds) {
  return transaction(table)
    .where({account_id: account.id})
    .whereRaw('deletion_id = ANY(?)', [deletionIds]);
}

/** Returns the restorable deletions as Deletion objects of openapi/trash.yaml, newest first. */
export async function listDeletions(scope) {
  const deletions = await queryRestorableDeletions(scope)
    .orderBy('deleted_at', 'desc')
    .orderBy('id');
  const deletionIds = deletions.map(deletion => deletion.id);
  const loadRowsByDeletion = async (table, columns) =>
    groupBy(
      await queryDeletedRows(scope, table, deletionIds).select(
        'deletion_id',
        ...columns,
      ),
      row => row.deletion_id,
    );
  const ordersByDeletion = await loadRowsByDeletion('orders', [
    'client_id',
    'title',
    'order_number',
  ]);
  const receiptsByDeletion = await loadRowsByDeletion('receipts', [
    'kind',
    'amount_kopecks',
  ]);
  const clientsById = indexById(
    await scope
      .transaction('clients')
      .where({account_id: scope.account.id})
      .select('id', 'name', 'deletion_id'),
  );

  return deletions.map(
    ({id, table_name: table, record_id: recordId, deleted_at: deletedAt}) => {
      const orders = ordersByDeletion.get(id) ?? [];
      const order = table === 'orders' ? orders[0] : undefined;
      const client = clientsById.get(order?.client_id ?? recordId);
      return {
        id,
        table,
        record_id: recordId,
        title: order?.title ?? client.name,
        order_number: order?.order_number ?? null,
        client_name: client.name,
        is_client_deleted: client.deletion_id !== null,
        order_count: orders.length,
        received_kopecks: sumBy(
          receiptsByDeletion.get(id) ?? [],
          getSignedReceiptKopecks,
        ),
        deleted_at: deletedAt,
        expires_at: new Date(
          Date.parse(deletedAt) + RETENTION_MS,
        ).toISOString(),
      };
    },
  );
}
