import {isEqualValue, splitIntoBatches} from '@smetka/domain/collections';
import {DomainError} from '@smetka/domain/errors';
import {Mutex} from 'async-mutex';
import {
  putOutboxEntries,
  removeFromOutbox,
  replaceOutbox,
  storeBuckets,
} from '../redux/reducers/replicaSlice.js';
import {EMPTY_BUCKETS} from './buckets.js';
import {
  readOutbox,
  removeOutboxEntries,
  writeOutboxEntries,
} from './outboxStorage.js';
import {applyPatches} from './patches.js';
import {
  listChangedKeys,
  readBuckets,
  readCheckpoint,
  readPatches,
  removePatches,
  replaceBuckets,
  writeBuckets,
  writePatch,
} from './recordStorage.js';

// An edit or a keystroke waits for at most one write of a compaction.
const BUCKETS_PER_WRITE = 8;

/**
 * One account's data on this device. Every change is written to storage first and dispatched second,
 * one change at a time, so the store never shows what a restart would lose.
 */
export class Replica {
  #storage;
  #store;
  #onStorageCleared;
  #runWithStorageLock;
  #mutex = new Mutex();
  #isClosed = false;
  /** The buckets in storage, which lack the patches of the log. */
  #storedBuckets = EMPTY_BUCKETS;

  /**
   * @param {() => void} options.onStorageCleared Called when another tab or the browser has cleared `storage`.
   * @param {(runTask: Function) => Promise} options.runWithStorageLock No tab clears `storage` during `runTask`.
   */
  constructor(storage, store, {onStorageCleared, runWithStorageLock}) {
    this.#storage = storage;
    this.#store = store;
    this.#onStorageCleared = onStorageCleared;
    this.#runWithStorageLock = runWithStorageLock;
  }

  get state() {
    return this.#store.getState().replica;
  }

  /** @throws {DomainError} `failureCode` when storage fails, and `signed_out` after `closeReplica`. */
  #runExclusive(failureCode, accessStorage) {
    return this.#mutex.runExclusive(async () => {
      this.assertOpen();
      try {
        return await accessStorage();
      } catch (cause) {
        throw cause instanceof DomainError
          ? cause
          : new DomainError(
              failureCode,
              `Device storage failed: ${cause.message}`,
              {cause},
            );
      }
    });
  }

  /** After `closeReplica`, the store may already hold another account's data. */
  assertOpen() {
    if (this.#isClosed) {
      throw new DomainError(
        'signed_out',
        'The account was closed on this device',
      );
    }
  }

  /** A write to cleared storage would leave a cursor without the records that precede it. */
  async #readOwnCheckpoint() {
    const checkpoint = await readCheckpoint(this.#storage);
    const {storageId} = this.state.checkpoint;
    if (storageId && storageId !== checkpoint.storageId) {
      this.#onStorageCleared();
      throw new DomainError(
        'signed_out',
        `Storage with storageId ${storageId} was cleared`,
      );
    }
    return checkpoint;
  }

  /** Returns the confirmed records at `checkpoint`. */
  async #readRecords({firstPatchIndex, nextPatchIndex}) {
    const {buckets, checkpoint: loaded} = this.state;
    const readLog = startIndex =>
      readPatches(this.#storage, startIndex, nextPatchIndex);
    if (loaded.storageId && loaded.firstPatchIndex === firstPatchIndex) {
      return applyPatches(buckets, await readLog(loaded.nextPatchIndex));
    }
    // Read first: a compaction stores the buckets before it removes the patches.
    const patches = await readLog(firstPatchIndex);
    this.#storedBuckets = await readBuckets(this.#storage);
    return applyPatches(this.#storedBuckets, patches);
  }

  /** Loads whatever storage has that the store lacks: everything at start, later another tab's writes. */
  loadChanges() {
    return this.#runExclusive('storage_read_failed', async () => {
      // Read first: a writer stores a record before it removes the record's entry.
      const outbox = await readOutbox(this.#storage);
      const checkpoint = await this.#readOwnCheckpoint();
      if (!isEqualValue(checkpoint, this.state.checkpoint)) {
        const buckets = await this.#readRecords(checkpoint);
        this.#store.dispatch(storeBuckets({buckets, checkpoint}));
      }
      this.#store.dispatch(replaceOutbox(outbox));
    });
  }

  /**
   * @param {() => {entries?: object[], removedIds?: string[]}} buildUpdate Runs when all earlier changes
   *   are in the store. An entry with a known id replaces that entry.
   */
  updateOutbox(buildUpdate) {
    return this.#runExclusive('storage_write_failed', async () => {
      const {entries = [], removedIds = []} = buildUpdate();
      if (entries.length > 0) {
        await writeOutboxEntries(this.#storage, entries);
        this.#store.dispatch(putOutboxEntries(entries));
      }
      if (removedIds.length > 0) {
        await removeOutboxEntries(this.#storage, removedIds);
        this.#store.dispatch(removeFromOutbox(removedIds));
      }
    });
  }

  #writeRecords(accessStorage) {
    return this.#runExclusive('storage_write_failed', () =>
      this.#runWithStorageLock(async () => {
        await this.#readOwnCheckpoint();
        await accessStorage(this.state);
      }),
    );
  }

  /** @param {import('./patches.js').Patch} patch */
  updateRecords(patch, checkpointFields) {
    return this.#writeRecords(async state => {
      const buckets = applyPatches(state.buckets, [patch]);
      const checkpoint = await writePatch(this.#storage, patch, {
        ...state.checkpoint,
        ...checkpointFields,
      });
      this.#store.dispatch(storeBuckets({buckets, checkpoint}));
    });
  }

  #replaceBuckets(buckets, storageKeys, checkpointFields) {
    return this.#writeRecords(async state => {
      const checkpoint = await replaceBuckets(
        this.#storage,
        buckets,
        storageKeys,
        {...state.checkpoint, ...checkpointFields},
      );
      this.#storedBuckets = buckets;
      this.#store.dispatch(storeBuckets({buckets, checkpoint}));
      await removePatches(this.#storage);
    });
  }

  /** Replaces every confirmed record, in one transaction. */
  replaceRecords(buckets, checkpointFields) {
    const storageKeys = listChangedKeys(this.state.buckets, buckets);
    return this.#replaceBuckets(buckets, storageKeys, checkpointFields);
  }

  /** Moves the patch log into the buckets. Only the sync cycle calls it, so no patch arrives meanwhile. */
  async compactRecords() {
    const {buckets} = this.state;
    for (const storageKeys of splitIntoBatches(
      listChangedKeys(this.#storedBuckets, buckets),
      BUCKETS_PER_WRITE,
    )) {
      await this.#writeRecords(() =>
        writeBuckets(this.#storage, buckets, storageKeys),
      );
    }
    await this.#replaceBuckets(buckets, []);
  }

  /** Waits for the changes already requested, and refuses later ones, such as a late sync response. */
  closeReplica() {
    return this.#mutex.runExclusive(() => {
      this.#isClosed = true;
    });
  }
}
