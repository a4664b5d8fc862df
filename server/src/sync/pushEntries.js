// Decides each entry of a request: acknowledged, or rejected with a reason. No entry blocks another.
import {groupBy} from '@smetka/domain/collections';
import {DomainError} from '@smetka/domain/errors';
import {isRefusedValueError} from '../database/connection.js';
import {describeError} from '../http/errors.js';
import {applyEntry} from './applyEntry.js';
import {buildAcknowledgements} from './history.js';
import {loadBatch} from './loadBatch.js';
import {validateEntry} from './validateEntry.js';
import {writeBatch} from './writeBatch.js';

const createRejection = (entry, error) => ({
  id: entry.id,
  ...describeError(error),
});

/** Returns the first of `entries` with each id. */
function removeDuplicates(entries) {
  return [...groupBy(entries, entry => entry.id).values()].map(
    ([entry]) => entry,
  );
}

function buildResult(entries, rejections, changes) {
  const acknowledgedIds = new Set(entries.map(entry => entry.id));
  rejections.forEach(({id}) => acknowledgedIds.delete(id));
  return {acknowledgedIds: [...acknowledgedIds], rejections, changes};
}

/**
 * Returns `{acknowledgedIds, rejections, changes}`. `changes` is the result of writeBatch.
 * @throws {Error} When PostgreSQL refuses a value. The caller then uses pushEntriesSeparately.
 */
export async function pushEntries(scope, entries) {
  if (entries.length === 0) {
    return buildResult([], []);
  }
  const rejections = [];
  const keepAccepted = (candidates, processEntry) =>
    candidates.filter(entry => {
      try {
        processEntry(entry);
        return true;
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        rejections.push(createRejection(entry, error));
        return false;
      }
    });

  const validEntries = keepAccepted(removeDuplicates(entries), validateEntry);
  const batch = await loadBatch(scope, validEntries);
  const serverTimeMs = Date.now();
  const appliedEntries = keepAccepted(
    validEntries.filter(({id}) => !batch.replayedEntryIds.has(id)),
    entry => applyEntry(batch, entry, serverTimeMs),
  );
  const changes = await writeBatch(
    scope,
    batch,
    buildAcknowledgements(appliedEntries, serverTimeMs),
  );
  return buildResult(entries, rejections, changes);
}

/** Applies each entry under its own savepoint, so that a value that PostgreSQL refuses rejects one entry. */
export async function pushEntriesSeparately(scope, entries) {
  const rejections = [];
  for (const entry of removeDuplicates(entries)) {
    try {
      const result = await scope.transaction.transaction(transaction =>
        pushEntries({...scope, transaction}, [entry]),
      );
      rejections.push(...result.rejections);
    } catch (error) {
      if (!isRefusedValueError(error)) {
        throw error;
      }
      rejections.push(createRejection(entry, error));
    }
  }
  return buildResult(entries, rejections);
}
