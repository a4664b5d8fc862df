// All of an account's records and images as one ZIP archive.
import {Readable} from 'node:stream';
import {indexById} from '@smetka/domain/collections';
import {makeZip} from 'client-zip';
import {listInvoices} from '../billing/invoiceService.js';
import {readAccountRecords} from '../database/accountTransaction.js';
import {
  RECORD_TABLE_NAMES,
  getRecordFields,
  pickRecordFields,
  queryLiveRows,
} from '../database/records.js';
import {getAccountToday} from './accountService.js';

async function loadRecordsByTable({transaction, account}) {
  const recordsByTable = {accounts: [pickRecordFields('accounts', account)]};
  for (const table of RECORD_TABLE_NAMES) {
    recordsByTable[table] = await queryLiveRows(transaction, table, account.id)
      .select(getRecordFields(table))
      .orderBy('sync_version');
  }
  return {
    ...recordsByTable,
    billing_invoices: await listInvoices(transaction, account.id),
  };
}

/** Returns the archive `name` and the storage `key` of each uploaded image. */
function listImages({accounts: [account], orders, photos}) {
  const ordersById = indexById(orders);
  const photoImages = photos.map(photo => ({
    name: `photos/${ordersById.get(photo.order_id).order_number}/${photo.tag}-${photo.id}.jpg`,
    key: photo.storage_path,
  }));
  return [{name: 'logo.png', key: account.logo_path}, ...photoImages].filter(
    image => image.key,
  );
}

async function* generateFiles({mediaStorage, logger}, recordsByTable) {
  for (const [table, records] of Object.entries(recordsByTable)) {
    yield {
      name: `records/${table}.json`,
      input: JSON.stringify(records, null, 2),
    };
  }
  for (const {name, key} of listImages(recordsByTable)) {
    const input = await mediaStorage.readObject(key);
    if (input) {
      yield {name, input};
    } else {
      logger.warn({key}, 'export skipped a file that media storage lacks');
    }
  }
}

/** Returns `{fileName, archive}`. The `archive` stream reads each image only when its consumer is ready for it. */
export async function exportAccount(context, accountId) {
  const recordsByTable = await readAccountRecords(
    context,
    accountId,
    loadRecordsByTable,
  );
  return {
    fileName: `smetka-${getAccountToday(recordsByTable.accounts[0])}.zip`,
    archive: Readable.fromWeb(makeZip(generateFiles(context, recordsByTable))),
  };
}
