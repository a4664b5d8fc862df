// SQLite before Android 12 takes 999 parameters in a statement, and async-storage binds one per key.
import {splitIntoBatches} from '@smetka/domain/collections';
import {Mutex} from 'async-mutex';

const MAX_BATCH_KEY_COUNT = 500;
const JOURNAL_KEY = '__journal__';

/**
 * Returns `storage` without a key count limit. A large `setMany` stays atomic: it commits one journal
 * value, and the next operation, after a restart too, first copies that journal to its keys.
 */
export function withBatchedKeys(storage) {
  const mutex = new Mutex();
  let mayHaveJournal = true;

  async function applyJournal() {
    const {[JOURNAL_KEY]: journal} = await storage.getMany([JOURNAL_KEY]);
    if (journal) {
      for (const batch of splitIntoBatches(
        JSON.parse(journal),
        MAX_BATCH_KEY_COUNT,
      )) {
        await storage.setMany(Object.fromEntries(batch));
      }
      await storage.removeMany([JOURNAL_KEY]);
    }
    mayHaveJournal = false;
  }

  const serializeOperation = operation => argument =>
    mutex.runExclusive(async () => {
      if (mayHaveJournal) {
        await applyJournal();
      }
      return operation(argument);
    });

  return {
    getAllKeys: serializeOperation(prefix => storage.getAllKeys(prefix)),

    getMany: serializeOperation(async keys => {
      const results = await Promise.all(
        splitIntoBatches(keys, MAX_BATCH_KEY_COUNT).map(batch =>
          storage.getMany(batch),
        ),
      );
      return Object.assign({}, ...results);
    }),

    setMany: serializeOperation(values => {
      const entries = Object.entries(values);
      if (entries.length <= MAX_BATCH_KEY_COUNT) {
        return storage.setMany(values);
      }
      mayHaveJournal = true;
      return storage.setMany({[JOURNAL_KEY]: JSON.stringify(entries)});
    }),

    removeMany: serializeOperation(async keys => {
      for (const batch of splitIntoBatches(keys, MAX_BATCH_KEY_COUNT)) {
        await storage.removeMany(batch);
      }
    }),

    clear: () => mutex.runExclusive(() => storage.clear()),
  };
}
