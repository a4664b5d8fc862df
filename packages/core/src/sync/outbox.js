// Rules of the outbox: which entries can be sent, and what a response does to them.
import {MAX_SYNC_ENTRY_COUNT} from '@smetka/domain/limits';
import {findBucketValue} from './buckets.js';

/**
 * @typedef {object} OutboxEntry
 * @property {string} id
 * @property {number} sequence Position in the queue.
 * @property {string} table
 * @property {'insert' | 'update' | 'delete'} op
 * @property {object} payload The record's `id`, `updated_at` and the written fields.
 * @property {string | null} group_id Id of the order that the record is or belongs to.
 * @property {{code: string, message: string, field?: string} | null} rejection Set while the entry is failed.
 */

// A character is at most 3 bytes in UTF-8, so a request stays under 1 MB and suits a slow connection.
const MAX_BATCH_CHARACTER_COUNT = 300_000;

/** Never earlier than the last response, also when the device's clock has since been set back. */
export function estimateServerTimeMs({clockOffsetMs, serverTimeMs}) {
  return Math.max(Date.now() + clockOffsetMs, serverTimeMs);
}

const isClientDelete = ({table, op}) => table === 'clients' && op === 'delete';
const isClientChange = ({op, payload}) =>
  op === 'update' && 'client_id' in payload;

/** Returns the entries of `outbox` that need a record from one of the `inserts`, directly or through another insert. */
export function findDependentEntries(outbox, inserts) {
  const missingIds = new Set(inserts.map(entry => entry.payload.id));
  const insertIds = new Set(inserts.map(entry => entry.id));
  return outbox.filter(({id, op, payload}) => {
    const isDependent =
      !insertIds.has(id) &&
      [payload.id, payload.order_id, payload.client_id].some(recordId =>
        missingIds.has(recordId),
      );
    if (isDependent && op === 'insert') {
      missingIds.add(payload.id);
    }
    return isDependent;
  });
}

/** Returns `entry` and, for an insert, the entries that cannot be applied without it. */
export function collectDiscardedEntries(outbox, entry) {
  return [
    entry,
    ...(entry.op === 'insert' ? findDependentEntries(outbox, [entry]) : []),
  ];
}

/** Returns the entries that are neither failed nor waiting for a failed insert. */
function listSendableEntries(outbox) {
  if (!outbox.some(entry => entry.rejection)) {
    return outbox;
  }
  const failedInserts = outbox.filter(
    entry => entry.rejection && entry.op === 'insert',
  );
  const waitingEntries = new Set(findDependentEntries(outbox, failedInserts));
  return outbox.filter(entry => !entry.rejection && !waitingEntries.has(entry));
}

/**
 * Returns the outbox update that fails a client's delete when it would also remove an order
 * that the user has moved to another client, because that move is failed or waiting.
 */
export function rejectUnsafeDeletes({outbox, buckets}) {
  const sendableEntries = listSendableEntries(outbox);
  const protectedClientIds = outbox
    .filter(entry => isClientChange(entry) && !sendableEntries.includes(entry))
    .map(
      entry =>
        findBucketValue(buckets, 'orderGroups', entry.group_id)?.order
          ?.client_id,
    );
  return {
    entries: sendableEntries
      .filter(
        entry =>
          isClientDelete(entry) &&
          protectedClientIds.includes(entry.payload.id),
      )
      .map(entry => ({
        ...entry,
        rejection: {
          code: 'delete_conflict',
          message: `Client ${entry.payload.id} has an order whose client_id update was not applied`,
        },
      })),
  };
}

/** Returns the entries of the next request. */
export function takeNextBatch(outbox) {
  const batch = [];
  let characterCount = 0;
  for (const entry of listSendableEntries(outbox)) {
    characterCount += JSON.stringify(entry.payload).length;
    if (
      batch.length === MAX_SYNC_ENTRY_COUNT ||
      (batch.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) ||
      // rejectUnsafeDeletes needs the result of the move first.
      (isClientDelete(entry) && batch.some(isClientChange))
    ) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}

/** Returns the update of `outbox` for the server's response to `batch`. */
export function resolveBatch(
  outbox,
  batch,
  {acknowledged_ids: acknowledgedIds, rejections},
) {
  const rejectionsById = new Map(
    rejections.map(({id, code, message, field}) => [
      id,
      {code, message, field},
    ]),
  );
  const currentEntries = new Set(outbox);
  const removedIds = [...acknowledgedIds];
  const entries = [];
  const waitingEntries = new Set();
  for (const entry of batch) {
    const rejection = rejectionsById.get(entry.id);
    if (!rejection || waitingEntries.has(entry)) {
      continue;
    }
    if (entry.op === 'delete' && rejection.code === 'record_not_found') {
      removedIds.push(entry.id);
      continue;
    }
    // Another browser tab can correct or discard an entry that is in flight.
    if (currentEntries.has(entry)) {
      entries.push({...entry, rejection});
    }
    if (entry.op === 'insert') {
      findDependentEntries(batch, [entry]).forEach(dependent =>
        waitingEntries.add(dependent),
      );
    }
  }
  return {entries, removedIds};
}
