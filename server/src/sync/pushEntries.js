// Decides each entry of a request: acknowledged, or rejected with a reason. No entry blocks another.
import {DomainError} from '@smetka/domain/errors';
import {isRefusedValueError} from '../database/connection.js';
import {describeError} from '../http/errors.js';
import {applyEntry} from './applyEntry.js';
import {loadBatch} from './loadBatch.js';
import {validateEntry} from './validateEntry.js';
import {writeBatch} from './writeBatch.js';

const createRejection = (entry, error) => ({
  id: entry.id,
  ...describeError(error),
});

/** Returns the first occurrence of each entry that no earlier request had acknowledged. */
async function removeReplays({transaction, account}, entries) {
  const seenIds = new Set(
    await transaction('acknowledged_entries')
      .where({account_id: account.id})
      .whereRaw('id = ANY(?)', [entries.map(entry => entry.id)])
      .pluck('id'),
  );
  const newEntries = [];
  for (const entry of entries) {
    if (!seenIds.has(entry.id)) {
      seenIds.add(entry.id);
      newEntries.push(entry);
    }
  }
  return newEntries;
}

function buildResult(entries, rejections) {
  const acknowledgedIds = new Set(entries.map(entry => entry.id));
  rejections.forEach(({id}) => acknowledgedIds.delete(id));
  return {acknowledgedIds: [...acknowledgedIds], rejections};
}

/** @throws {Error} When PostgreSQL refuses a value. The caller then uses pushEntriesSeparately. */
export async function pushEntries(scope, entries) {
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

  if (entries.length > 0) {
    const validEntries = keepAccepted(
      await removeReplays(scope, entries),
      validateEntry,
    );
    const batch = await loadBatch(scope, validEntries);
    const serverTimeMs = Date.now();
    const appliedEntries = keepAccepted(validEntries, entry =>
      applyEntry(batch, entry, serverTimeMs),
    );
    await writeBatch(
      scope,
      batch,
      appliedEntries.map(entry => entry.id),
    );
  }
  return buildResult(entries, rejections);
}

/** Applies each entry under its own savepoint, so that a value that PostgreSQL refuses rejects one entry. */
export async function pushEntriesSeparately(scope, entries) {
  const rejections = [];
  for (const entry of await removeReplays(scope, entries)) {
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
