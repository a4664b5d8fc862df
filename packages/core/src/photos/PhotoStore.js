import {isEqualValue} from '@smetka/domain/collections';
import {DomainError} from '@smetka/domain/errors';
import {Mutex} from 'async-mutex';
import {replaceUploadJobs} from '../redux/reducers/uploadsSlice.js';
import {selectIsPhotoKnown} from '../redux/selectors/photoSelectors.js';
import {getPhotoPath, listStoredPhotoIds} from './photoPaths.js';
import {reconcileJobs} from './reconcileJobs.js';

/**
 * Marks a file that the server does not have. A file with a job is never removed.
 * @typedef {object} UploadJob
 * @property {string} orderId
 * @property {string} [refusalCode] Why the server refused the file.
 * @property {string} [quotaKey] The plan and the order's image count at the refusal.
 * @property {number} [missingSinceMs] The server time at which the photo's record was first absent.
 */

const JOB_KEY_PREFIX = 'uploads/';
const getJobKey = photoId => JOB_KEY_PREFIX + photoId;

/** One account's photo files and upload jobs. Changes run one at a time, and none runs after `closeStore`. */
export class PhotoStore {
  #accountId;
  #storage;
  #store;
  #files;
  #tabs;
  #mutex = new Mutex();
  isClosed = false;

  constructor({accountId, storage, store, adapters: {files, tabs}}) {
    this.#accountId = accountId;
    this.#storage = storage;
    this.#store = store;
    this.#files = files;
    this.#tabs = tabs;
  }

  #runExclusive(accessStorage) {
    return this.#mutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new DomainError(
          'signed_out',
          `Account ${this.#accountId} was closed on this device`,
        );
      }
      try {
        return await accessStorage();
      } catch (cause) {
        throw cause instanceof DomainError
          ? cause
          : new DomainError(
              'storage_write_failed',
              `Photo storage failed: ${cause.message}`,
              {cause},
            );
      }
    });
  }

  async #readJobs() {
    const keys = await this.#storage.getAllKeys(JOB_KEY_PREFIX);
    const jobs = Object.fromEntries(
      Object.entries(await this.#storage.getMany(keys))
        // Another browser tab can remove a key between the two reads.
        .filter(([, json]) => json)
        .map(([key, json]) => [
          key.slice(JOB_KEY_PREFIX.length),
          JSON.parse(json),
        ]),
    );
    this.#store.dispatch(replaceUploadJobs(jobs));
    return jobs;
  }

  /** @param {[string, UploadJob?][]} changes Photo ids with their new job. No job removes the stored one. */
  async #writeJobs(changes) {
    for (const [photoId, job] of changes) {
      const key = getJobKey(photoId);
      await (job
        ? this.#storage.setMany({[key]: JSON.stringify(job)})
        : this.#storage.removeMany([key]));
    }
    if (changes.length > 0) {
      await this.#readJobs();
      this.#tabs?.notifyChange();
    }
  }

  loadJobs() {
    return this.#runExclusive(() => this.#readJobs());
  }

  /** Stores the job, then the file, then calls `saveRecord`, so that no record exists without its file. */
  addFile({id, order_id: orderId}, pickedFile, saveRecord) {
    const path = getPhotoPath(this.#accountId, id);
    return this.#runExclusive(async () => {
      await this.#writeJobs([[id, {orderId}]]);
      try {
        await this.#files.importFile(pickedFile, path);
        await saveRecord();
      } catch (error) {
        await this.#files.removeFile(path);
        await this.#writeJobs([[id]]);
        throw error;
      }
    });
  }

  /** Replaces the refusal of an existing job with `refusal` (`{refusalCode, quotaKey}`), or clears it. */
  setRefusal(photoId, refusal) {
    return this.#runExclusive(async () => {
      const job = (await this.#readJobs())[photoId];
      if (job) {
        await this.#writeJobs([[photoId, {orderId: job.orderId, ...refusal}]]);
      }
    });
  }

  /** For photos that the user deleted. Their files are removed once their records are gone. */
  cancelJobs(photoIds) {
    return this.#runExclusive(() => this.#writeJobs(photoIds.map(id => [id])));
  }

  /** Updates the jobs and removes each file that has neither a record nor a job. Call it only after a complete sync. */
  reconcileFiles() {
    const listIds = size =>
      listStoredPhotoIds(this.#files, this.#accountId, size);
    return this.#runExclusive(async () => {
      // Listed before the jobs are read, because another browser tab writes a job before its file.
      const idsBySize = {
        full: await listIds('full'),
        thumbnail: await listIds('thumbnail'),
      };
      const jobs = await this.#readJobs();
      const state = this.#store.getState();
      const nextJobs = reconcileJobs(state, jobs, new Set(idsBySize.full));
      await this.#writeJobs(
        Object.keys({...jobs, ...nextJobs})
          .filter(id => !isEqualValue(jobs[id], nextJobs[id]))
          .map(id => [id, nextJobs[id]]),
      );
      const isUnused = id => !nextJobs[id] && !selectIsPhotoKnown(state, id);
      for (const [size, ids] of Object.entries(idsBySize)) {
        for (const id of ids.filter(isUnused)) {
          await this.#files.removeFile(getPhotoPath(this.#accountId, id, size));
        }
      }
    });
  }

  /** Waits for the changes already requested, so that sign-out removes their files too. */
  closeStore() {
    return this.#mutex.runExclusive(() => {
      this.isClosed = true;
    });
  }
}
