// Keeps media storage consistent with the database across crashes: at every moment, a stored file
// is either referenced by a row or listed in unreferenced_files.
import {MINUTE_MS} from '@smetka/domain/dates';

const UPLOAD_TIMEOUT_MS = 60 * MINUTE_MS;
const DELETION_BATCH_SIZE = 100;

/** Lists `keys` for deletion. Call it in the transaction that removes the references to them. */
export async function markFilesUnreferenced(database, keys, delayMs = 0) {
  await database.raw(
    `INSERT INTO unreferenced_files (key, delete_after)
     SELECT unnest(?::text[]), ? ON CONFLICT DO NOTHING`,
    [keys, new Date(Date.now() + delayMs)],
  );
}

/** Deletes one batch of the unreferenced files that `fileQuery` selects, and returns the deleted count. */
async function deleteFileBatch({database, logger, mediaStorage}, fileQuery) {
  // A locked row belongs to a transaction that is about to reference its file.
  const keys = await fileQuery
    .limit(DELETION_BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .pluck('key');
  const deletedKeys = [];
  await Promise.all(
    keys.map(key =>
      mediaStorage.deleteObject(key).then(
        () => deletedKeys.push(key),
        error => logger.error({error}, 'file deletion failed'),
      ),
    ),
  );
  return database('unreferenced_files').whereIn('key', deletedKeys).delete();
}

/** Deletes those of `keys` that are unreferenced. Clean-up deletes any that fail or exceed one batch. */
export async function deleteUnreferencedFiles(context, keys) {
  await deleteFileBatch(
    context,
    context.database('unreferenced_files').whereRaw('key = ANY(?)', [keys]),
  );
}

/** Deletes one batch of the files whose `delete_after` has passed, and returns the deleted count. */
export function deleteExpiredFiles(context) {
  return deleteFileBatch(
    context,
    context
      .database('unreferenced_files')
      .where('delete_after', '<=', new Date()),
  );
}

/**
 * Writes `bytesByKey`, then returns the result of `saveReferences(markReferenced)`. The files are deleted
 * again unless it calls `markReferenced(transaction)` in a transaction that commits.
 */
export async function storeFiles(context, bytesByKey, saveReferences) {
  const keys = Object.keys(bytesByKey);
  await markFilesUnreferenced(context.database, keys, UPLOAD_TIMEOUT_MS);
  try {
    for (const key of keys) {
      await context.mediaStorage.writeObject(key, bytesByKey[key]);
    }
    return await saveReferences(transaction =>
      transaction('unreferenced_files').whereIn('key', keys).delete(),
    );
  } finally {
    await deleteUnreferencedFiles(context, keys);
  }
}
