import {DomainError} from '@smetka/domain/errors';
import {Mutex} from 'async-mutex';
import {
  putOutboxEntries,
  removeFromOutbox,
  replaceOutbox,
  storeBuckets,
} from '../redux/reducers/replicaSlice.js';
import {
  readOutbox,
  removeOutboxEntries,
  writeOutboxEntries,
} from './outboxStorage.js';
import {
  listBucketKeys,
  readBuckets,
  readCheckpoint,
  writeBuckets,
} from './recordStorage.js';

/**
 * One account's data on this device. Every change is written to storage first and dispatched second,
 * one change at a time, so the store never shows what a restart would lose.
 */
export class Replica {
  #storage;
  #store;
  #onStorageCleared;
  #mutex = new Mutex();
  #isClosed = false;

  /** @param {() => void} onStorageCleared Called when another tab or the browser has cleared `storage`. */
  constructor(storage, store, onStorageCleared) {
    this.#storage = storage;
    this.#store = store;
    this.#onStorageCleared = onStorageCleared;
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

  /** Loads whatever storage has that the store lacks: everything at start, later another tab's writes. */
  loadChanges() {
    return this.#runExclusive('storage_read_failed', async () => {
      // Read first: a writer stores a record before it removes the record's entry.
      const outbox = await readOutbox(this.#storage);
      const checkpoint = await this.#readOwnCheckpoint();
      const missedWriteCount =
        checkpoint.revision - this.state.checkpoint.revision;
      if (missedWriteCount > 0) {
        const keys =
          missedWriteCount === 1
            ? checkpoint.changedKeys
            : await listBucketKeys(this.#storage);
        this.#store.dispatch(
          storeBuckets({
            changedBuckets: await readBuckets(
              this.#storage,
              keys,
              this.state.buckets,
            ),
            checkpoint,
          }),
        );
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

  updateRecords(changedBuckets, checkpointFields) {
    return this.#runExclusive('storage_write_failed', async () => {
      await this.#readOwnCheckpoint();
      const checkpoint = await writeBuckets(
        this.#storage,
        changedBuckets,
        {
          ...this.state.checkpoint,
          ...checkpointFields,
        },
        this.state.buckets,
      );
      this.#store.dispatch(storeBuckets({changedBuckets, checkpoint}));
    });
  }

  /** Waits for the changes already requested, and refuses later ones, such as a late sync response. */
  closeReplica() {
    return this.#mutex.runExclusive(() => {
      this.#isClosed = true;
    });
  }
}
