import {ACTIVE_ORDER_STATUSES} from '@smetka/domain/enums';
import {queryLiveRows} from '../database/records.js';

/** Returns how many `clients` and `orders` of the account count against the free limits. */
export async function loadPlanUsage({transaction, account}) {
  const countRows = table =>
    queryLiveRows(transaction, table, account.id)
      .where({archived: false})
      .count()
      .first();
  const clients = await countRows('clients');
  const orders = await countRows('orders').whereIn(
    'status',
    ACTIVE_ORDER_STATUSES,
  );
  return {clients: clients.count, orders: orders.count};
}
