// Fills an account through the same code that applies a client's sync request.
import {MAX_SYNC_ENTRY_COUNT} from '@smetka/domain/limits';
import {changeAccountRecords} from '../src/database/accountTransaction.js';
import {pushEntries} from '../src/sync/pushEntries.js';

/** Applies any number of sync `entries`. Throws on the first rejection. */
export async function seedEntries(context, accountId, entries) {
  for (
    let offset = 0;
    offset < entries.length;
    offset += MAX_SYNC_ENTRY_COUNT
  ) {
    const {rejections} = await changeAccountRecords(context, accountId, scope =>
      pushEntries(scope, entries.slice(offset, offset + MAX_SYNC_ENTRY_COUNT)),
    );
    if (rejections.length > 0) {
      throw new Error(`A seed entry was rejected: ${rejections[0].message}`);
    }
  }
}
