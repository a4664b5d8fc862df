/** The changes in one sync response. Records stay JSON text, because parsing them only to serialize them again is slow. */
export class Page {
  /** Ids of the deleted records, by table. */
  deletedIds = {};
  #jsonPartsByTable = {};

  /** @param {string} json A non-empty JSON array of records. */
  addRecords(table, json) {
    (this.#jsonPartsByTable[table] ??= []).push(json.slice(1, -1));
  }

  addTombstones(tombstones) {
    for (const {table_name: table, id} of tombstones) {
      (this.deletedIds[table] ??= []).push(id);
    }
  }

  /** Returns the JSON of `fields` together with the page's `records` and `deleted_ids`. */
  serializeResponse(fields) {
    const tableMembers = Object.entries(this.#jsonPartsByTable).map(
      ([table, parts]) => `"${table}":[${parts}]`,
    );
    const otherMembers = JSON.stringify({
      ...fields,
      deleted_ids: this.deletedIds,
    }).slice(1, -1);
    return `{${otherMembers},"records":{${tableMembers}}}`;
  }
}
