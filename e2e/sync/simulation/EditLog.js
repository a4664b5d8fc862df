import {expect} from 'vitest';

/** Returns whether `entry` is one of `failedEntries`, or needs a record that one of them inserts. */
function isBlockedBy(failedEntries, entry, outbox) {
  const {id, order_id: orderId, client_id: clientId} = entry.payload;
  const neededInserts = outbox.filter(
    other =>
      other !== entry &&
      other.op === 'insert' &&
      [id, orderId, clientId].includes(other.payload.id),
  );
  return (
    failedEntries.includes(entry) ||
    neededInserts.some(insert => isBlockedBy(failedEntries, insert, outbox))
  );
}

/**
 * Half of the oracle: every edit that a user saved. Each must end acknowledged with the saved values,
 * visibly failed, or withdrawn by the user. It imports no product code.
 */
export class EditLog {
  #editsByEntryId = new Map();
  #savedValues = [];
  #withdrawnEntryIds = new Set();

  /**
   * @param {{changes?: object[], discardedEntry?: object}} intent What the user asked for.
   * @param {object[]} before The device's outbox before the action.
   * @param {object[]} after Its outbox after the action.
   */
  recordAction({changes = [], discardedEntry}, before, after) {
    const newEntries = after.filter(
      entry => !before.some(({id}) => id === entry.id),
    );
    const edits = changes.filter(
      ({op, fields}) => op !== 'update' || Object.keys(fields).length > 0,
    );
    expect(newEntries.map(entry => entry.payload.id)).toEqual(
      edits.map(edit => edit.record.id),
    );
    newEntries.forEach((entry, index) => this.#recordEdit(entry, edits[index]));

    const handledFailures = before.filter(
      entry =>
        entry === discardedEntry ||
        (entry.rejection &&
          changes.some(({record}) => record.id === entry.payload.id)),
    );
    for (const entry of before.filter(
      ({id}) => !after.some(kept => kept.id === id),
    )) {
      expect(
        isBlockedBy(handledFailures, entry, before),
        `An unrelated entry was removed: ${JSON.stringify(entry)}`,
      ).toBe(true);
      this.#withdrawnEntryIds.add(entry.id);
    }
  }

  #recordEdit(entry, {table, op, record, fields}) {
    if (op !== 'insert') {
      expect(
        entry.payload.updated_at > record.updated_at,
        'An edit must be newer than the record on screen',
      ).toBe(true);
    }
    this.#editsByEntryId.set(entry.id, {table, op, id: record.id, fields});
    this.#savedValues.push({...fields, id: record.id});
  }

  recordMove(entry, orderId) {
    this.#savedValues.push({id: entry.payload.id, order_id: orderId});
  }

  /** @param {object[][]} outboxes Those of all devices, after every request has been answered. */
  verifyEdits(model, outboxes) {
    const visibleFailureIds = outboxes.flatMap(outbox => {
      const failedEntries = outbox.filter(entry => entry.rejection);
      return outbox
        .filter(entry => isBlockedBy(failedEntries, entry, outbox))
        .map(entry => entry.id);
    });
    for (const [entryId, edit] of this.#editsByEntryId) {
      if (model.acknowledgedEntries.has(entryId)) {
        expect(
          this.#withdrawnEntryIds.has(entryId),
          `A withdrawn edit was applied: ${JSON.stringify(edit)}`,
        ).toBe(false);
        this.#verifyPayload(edit, model.acknowledgedEntries.get(entryId));
      } else {
        const isRecordAbsent = !model
          .listRecords(edit.table)
          .some(({id}) => id === edit.id);
        const isAccountedFor =
          visibleFailureIds.includes(entryId) ||
          this.#withdrawnEntryIds.has(entryId) ||
          (edit.op === 'delete' && isRecordAbsent);
        expect(
          isAccountedFor,
          `A saved edit was lost: ${JSON.stringify(edit)}`,
        ).toBe(true);
      }
    }
  }

  /** Correcting or moving a failed insert replaces its values with others that the user saved. */
  #verifyPayload({table, op, id, fields}, entry) {
    expect(entry).toMatchObject({
      table,
      op,
      payload: op === 'insert' ? {id} : {...fields, id},
    });
    for (const name of Object.keys(fields)) {
      const savedValues = this.#savedValues
        .filter(saved => saved.id === id && name in saved)
        .map(saved => saved[name]);
      expect(savedValues).toContainEqual(entry.payload[name]);
    }
  }
}
