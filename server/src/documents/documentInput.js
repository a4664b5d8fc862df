import {getAccountToday} from '../accounts/accountService.js';
import {findOrderGroup, queryLiveRows} from '../database/records.js';
import {createRecordNotFoundError} from '../http/errors.js';
import {spellAmount} from './spellAmount.js';

/** Returns the DocumentInput of the order `orderId`. */
export async function loadDocumentInput({transaction, account}, orderId) {
  const group = await findOrderGroup(transaction, account.id, orderId);
  if (!group) {
    throw createRecordNotFoundError('orders', orderId);
  }
  const client = await queryLiveRows(transaction, 'clients', account.id)
    .where({id: group.order.client_id})
    .first();
  return {account, client, group, today: getAccountToday(account), spellAmount};
}
