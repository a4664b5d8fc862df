import {expect} from 'vitest';
import {DOCUMENT_FIELDS} from './documentOracle.js';

/**
 * Half of the oracle: the records that the server must hold, given the entries that it acknowledged.
 * It imports no product code.
 */
export class ServerModel {
  /** Each acknowledged entry by id, as it was first acknowledged. */
  acknowledgedEntries = new Map();
  #rowsById = new Map();

  recordResult(entry, isAcknowledged) {
    // A delete of an unknown record is rejected, but it still prevents a later insert.
    if (entry.op === 'delete' && !this.#rowsById.has(entry.payload.id)) {
      this.insertRow(entry.table, {id: entry.payload.id}, 0);
      this.#deleteRow(entry.payload.id, 0);
    }
    if (isAcknowledged && !this.acknowledgedEntries.has(entry.id)) {
      this.acknowledgedEntries.set(entry.id, entry);
      this.applyEntry(entry);
    }
  }

  applyEntry({table, op, payload: {updated_at: updatedAt, ...fields}}) {
    const timeMs = Math.min(Date.parse(updatedAt), Date.now());
    if (op === 'insert') {
      this.insertRow(table, fields, timeMs);
    } else if (op === 'update') {
      this.updateRow(fields, timeMs);
    } else {
      this.#deleteRow(fields.id, timeMs);
    }
  }

  insertRow(table, fields, timeMs) {
    if (!this.#rowsById.has(fields.id)) {
      this.#rowsById.set(fields.id, {
        table,
        fields,
        insertedAtMs: timeMs,
        writtenAtMs: {},
        deletion: null,
      });
    }
  }

  updateRow({id, ...fields}, timeMs) {
    const row = this.#rowsById.get(id);
    expect(
      row?.deletion,
      `An update of the missing record ${id} was acknowledged`,
    ).toBeNull();
    for (const [name, value] of Object.entries(fields)) {
      if (timeMs >= (row.writtenAtMs[name] ?? row.insertedAtMs)) {
        row.fields[name] = value;
        row.writtenAtMs[name] = timeMs;
      }
    }
    DOCUMENT_FIELDS.forEach(name => delete row.fields[name]);
  }

  #deleteRow(id, timeMs) {
    const deletion = Symbol(id);
    for (const row of this.#listSubtree(id).filter(node => !node.deletion)) {
      const lastWriteMs = Math.max(
        row.insertedAtMs,
        ...Object.values(row.writtenAtMs),
      );
      expect(
        lastWriteMs,
        `A delete erased a newer edit of ${row.fields.id}`,
      ).toBeLessThanOrEqual(timeMs);
      row.deletion = deletion;
    }
  }

  restoreRow(id) {
    const {deletion, fields} = this.#rowsById.get(id);
    for (const row of this.#listSubtree(id).filter(
      node => node.deletion === deletion,
    )) {
      row.deletion = null;
    }
    if (fields.client_id) {
      this.#rowsById.get(fields.client_id).deletion = null;
    }
  }

  #listSubtree(id) {
    const children = [...this.#rowsById.values()].filter(
      ({fields}) => (fields.order_id ?? fields.client_id) === id,
    );
    return [
      this.#rowsById.get(id),
      ...children.flatMap(({fields}) => this.#listSubtree(fields.id)),
    ];
  }

  /** Returns the written fields of each live record of `table`, in the order of insertion. */
  listRecords(table) {
    return [...this.#rowsById.values()]
      .filter(row => row.table === table && !row.deletion)
      .map(row => row.fields);
  }
}
