// An account with a row in every table, and a reader of everything that the database holds for an account.
import {getChildTables} from '@smetka/domain/tables';
import {SAMPLE_FIELDS} from '@smetka/domain/test/builders';
import {buildDelete, buildInsert} from './entries.js';
import {uploadImage, uploadPhoto} from './media.js';
import {createTestAccount} from './testAccount.js';

/** Returns a Pro test account with `ids`, which holds the id of one row by table, and with `linkToken`. */
export async function createPopulatedAccount(server) {
  const account = await createTestAccount(server, {isPro: true});
  const childTables = getChildTables('orders').filter(
    table => table in SAMPLE_FIELDS,
  );
  const {clientId, orderId, childIds} = await account.createOrder(
    Object.fromEntries(childTables.map(table => [table, [{}]])),
  );
  const deleted = await account.createOrder({
    order: {client_id: clientId},
    photos: [{}],
  });
  await uploadPhoto(account, childIds.photos[0]).expect(200);
  await uploadPhoto(account, deleted.childIds.photos[0]).expect(200);
  await uploadImage(account, '/account/logo').expect(200);
  const link = await account.api
    .post('/links')
    .send({order_id: orderId, kind: 'report'})
    .expect(200);
  const invoice = await account.api
    .post('/billing/invoices')
    .send({period: 'month'})
    .expect(200);
  const {records} = await account.syncEntries([
    buildInsert('price_items'),
    buildInsert('task_templates'),
    buildDelete('orders', deleted.orderId),
  ]);
  const {deletions} = (await account.api.get('/deletions')).body;
  const recordIds = Object.entries(records).map(([table, [record]]) => [
    table,
    record.id,
  ]);
  return {
    ...account,
    linkToken: link.body.token,
    ids: {
      ...Object.fromEntries(recordIds),
      sessions: account.sessionId,
      deletions: deletions[0].id,
      billing_invoices: invoice.body.id,
    },
  };
}

/** Returns the account's rows by table, for every table that has an account_id column. */
export async function readAccountRows({database}, accountId) {
  const tables = await database('information_schema.columns')
    .where({table_schema: 'public', column_name: 'account_id'})
    .pluck('table_name');
  const rowsByTable = {
    accounts: await database('accounts').where({id: accountId}),
  };
  for (const table of tables) {
    rowsByTable[table] = await database(table)
      .where({account_id: accountId})
      .orderBy('id');
  }
  return rowsByTable;
}
