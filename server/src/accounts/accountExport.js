// All of an account's records and images as one ZIP archive.
import {Readable} from 'node:stream';
import {indexById} from '@smetka/domain/collections';
import {makeZip} from 'client-zip';
import {listInvoices} from '../billing/invoiceService.js';
import {readAccountRecords} from '../database/accountTransaction.js';
import {
  RECORD_TABLE_NAMES,
  buildColumnList,
  pickRecordFields,
  queryLiveRows,
} from '../database/records.js';
import {getAccountToday} from './accountService.js';

const RECORDS_PER_QUERY = 2000;

/** Returns the JSON array of a table's records as Buffers, which take a fraction of the memory of parsed rows. */
async function loadJsonParts({transaction, account}, table) {
  const jsonColumn = transaction.raw(
    `(SELECT CAST(to_json(record) AS text) FROM (SELECT ${buildColumnList(table)}) AS record) AS json`,
  );
  const loadRows = sinceVersion =>
    queryLiveRows(transaction, table, account.id)
      .select('sync_version', jsonColumn)
      .where('sync_version', '>', sinceVersion)
      .orderBy('sync_version')
      .limit(RECORDS_PER_QUERY);
  const parts = [];
  let rows = await loadRows(0);
  while (rows.length > 0) {
    const separator = parts.length > 0 ? ',\n' : '';
    parts.push(Buffer.from(separator + rows.map(row => row.json).join(',\n')));
    rows = await loadRows(rows.at(-1).sync_version);
  }
  return [Buffer.from('[\n'), ...parts, Buffer.from('\n]\n')];
}

/** Returns the archive `name` and the storage `key` of each uploaded image. */
async function listImages({transaction, account}) {
  const queryRows = table => queryLiveRows(transaction, table, account.id);
  const ordersById = indexById(
    await queryRows('orders').select('id', 'order_number'),
  );
  const photos = await queryRows('photos')
    .select('id', 'order_id', 'tag', 'storage_path')
    .orderBy('sync_version');
  const photoImages = photos.map(photo => ({
    name: `photos/${ordersById.get(photo.order_id).order_number}/${photo.tag}-${photo.id}.jpg`,
    key: photo.storage_path,
  }));
  return [{name: 'logo.png', key: account.logo_path}, ...photoImages].filter(
    image => image.key,
  );
}

const encodeJsonParts = records => [
  Buffer.from(JSON.stringify(records, null, 2)),
];

async function loadContents(scope) {
  const {transaction, account} = scope;
  const partsByTable = {
    accounts: encodeJsonParts([pickRecordFields('accounts', account)]),
    billing_invoices: encodeJsonParts(
      await listInvoices(transaction, account.id),
    ),
  };
  for (const table of RECORD_TABLE_NAMES) {
    partsByTable[table] = await loadJsonParts(scope, table);
  }
  return {account, partsByTable, images: await listImages(scope)};
}

async function* generateFiles({mediaStorage, logger}, {partsByTable, images}) {
  for (const [table, parts] of Object.entries(partsByTable)) {
    yield {name: `records/${table}.json`, input: Readable.from(parts)};
  }
  for (const {name, key} of images) {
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
  const contents = await readAccountRecords(context, accountId, loadContents);
  return {
    fileName: `smetka-${getAccountToday(contents.account)}.zip`,
    archive: Readable.fromWeb(makeZip(generateFiles(context, contents))),
  };
}
