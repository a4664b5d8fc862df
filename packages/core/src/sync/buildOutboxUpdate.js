// Turns changes into outbox entries, after checking them with the rules that the server will apply.
import {
  mergeDocumentFields,
  omitDocumentFields,
} from '@smetka/domain/documents/documentMerge';
import {DomainError} from '@smetka/domain/errors';
import {MAX_ROWS_PER_ORDER} from '@smetka/domain/limits';
import {assertPlanAllowsChange, getSlotDelta} from '@smetka/domain/plan';
import {assertRecordRules} from '@smetka/domain/recordRules';
import {TABLES, buildRecord, getChildTables} from '@smetka/domain/tables';
import {createId, getEntryFields} from '../changes.js';
import {selectPlan} from '../redux/selectors/planSelectors.js';
import {
  selectListedOrderGroups,
  selectOrderGroup,
  selectRecord,
} from '../redux/selectors/recordSelectors.js';
import {getGroupId, getGroupRecords} from './buckets.js';
import {collectDiscardedEntries, estimateServerTimeMs} from './outbox.js';
import {isRejectedInsert} from './overlay.js';

/** Returns the records that deleting `record` also removes. */
function listDescendants(state, table, record) {
  const tables = ['orders', ...getChildTables('orders')];
  const ownerField = {clients: 'client_id', orders: 'id'}[table];
  const groups = ownerField
    ? selectListedOrderGroups(state).filter(
        ({order}) => order[ownerField] === record.id,
      )
    : [];
  return groups.flatMap(group =>
    tables.flatMap(groupTable => getGroupRecords(group, groupTable)),
  );
}

/** Collects the entries of one save. Each change sees the records as the earlier changes left them. */
class OutboxUpdateBuilder {
  /** New and rewritten entries by id, in queue order. */
  entries = new Map();
  removedIds = [];
  #savedRecords = new Map();
  #insertCounts = new Map();

  constructor(state) {
    const {isPro, usage} = selectPlan(state);
    const {outbox, checkpoint} = state.replica;
    this.state = state;
    this.plan = {isPro, usage: {...usage}};
    this.serverTimeMs = estimateServerTimeMs(checkpoint);
    this.lastSequence = outbox[outbox.length - 1]?.sequence ?? 0;
  }

  addChange(change) {
    const previous = this.#findRecord(change.table, change.record);
    if (change.op === 'insert' && !previous) {
      this.#addInsert(change);
    } else if (change.op === 'update') {
      this.#addUpdate(change, previous);
    } else if (change.op === 'delete' && previous) {
      this.#addDelete(change, previous);
    }
  }

  #findRecord(table, record) {
    return this.#savedRecords.has(record.id)
      ? this.#savedRecords.get(record.id)
      : selectRecord(this.state, table, record);
  }

  #addInsert(change) {
    const {table, fields} = change;
    const {table: parentTable, field: parentField} = TABLES[table].parent ?? {};
    const parentId = fields[parentField];
    const parent = parentId && this.#findRecord(parentTable, {id: parentId});
    if (parentId && !parent) {
      throw new DomainError(
        'parent_not_found',
        `${parentTable} has no record with id ${parentId}`,
      );
    }
    if (fields.order_id) {
      this.#countOrderRow(table, fields.order_id);
    }
    const {payload} = this.#appendEntry(change, []);
    this.#saveRecord({table, next: buildRecord(table, payload), parent});
  }

  #countOrderRow(table, orderId) {
    const key = `${table}/${orderId}`;
    const group = selectOrderGroup(this.state, orderId);
    this.#insertCounts.set(key, (this.#insertCounts.get(key) ?? 0) + 1);
    if (
      (group ? getGroupRecords(group, table).length : 0) +
        this.#insertCounts.get(key) >
      MAX_ROWS_PER_ORDER
    ) {
      throw new DomainError(
        'row_limit_reached',
        `An order can have at most ${MAX_ROWS_PER_ORDER} ${table}`,
      );
    }
  }

  #addUpdate(change, previous) {
    const {table, record, fields, replacedEntryId} = change;
    if (!previous) {
      throw new DomainError(
        'record_not_found',
        `${table} has no record with id ${record.id}`,
      );
    }
    if (replacedEntryId) {
      this.removedIds.push(replacedEntryId);
    }
    if (isRejectedInsert(previous)) {
      this.#mergeIntoFailedInsert(previous.failed_entry, fields);
    }
    // Also after a merge: a delayed copy of the original insert may still reach the server first.
    if (Object.keys(fields).length > 0) {
      const {payload} = this.#appendEntry(change, [previous]);
      this.#saveRecord({
        table,
        previous,
        next: {
          ...previous,
          ...omitDocumentFields(payload),
          ...mergeDocumentFields(previous, fields, payload.updated_at),
          failed_entry: undefined,
        },
      });
    }
  }

  /** Returns `failedInsert` and the entries that wait for it, including those of this save. */
  #collectBlockedEntries(failedInsert) {
    const unchangedEntries = this.state.replica.outbox.filter(
      ({id}) => !this.entries.has(id),
    );
    return collectDiscardedEntries(
      [...unchangedEntries, ...this.entries.values()],
      failedInsert,
    );
  }

  /**
   * The insert takes the values that the user sees. It moves to the end of the queue with its
   * dependents, because `fields` may name a newer parent.
   */
  #mergeIntoFailedInsert(failedInsert, fields) {
    const [, ...dependents] = this.#collectBlockedEntries(failedInsert);
    const waitingFields = dependents
      .filter(
        ({op, payload}) =>
          op === 'update' && payload.id === failedInsert.payload.id,
      )
      .map(getEntryFields);
    // An update of a document field is partial, so it is left to its own entry.
    const payload = {
      ...failedInsert.payload,
      ...omitDocumentFields(Object.assign({}, ...waitingFields, fields)),
    };
    this.#enqueueEntry({...failedInsert, payload, rejection: null});
    dependents.forEach(entry => this.#enqueueEntry(entry));
  }

  #enqueueEntry(entry) {
    this.entries.delete(entry.id);
    this.entries.set(entry.id, {...entry, sequence: ++this.lastSequence});
  }

  #addDelete(change, previous) {
    if (isRejectedInsert(previous)) {
      const blockedEntries = this.#collectBlockedEntries(previous.failed_entry);
      this.removedIds.push(...blockedEntries.map(entry => entry.id));
    } else if (previous.failed_entry) {
      this.removedIds.push(previous.failed_entry.id);
    }
    this.#appendEntry(change, [
      previous,
      ...listDescendants(this.state, change.table, previous),
    ]);
    this.#saveRecord({table: change.table, previous});
  }

  /** The entry's time is later than every record in `seenRecords`, whatever the device's clock shows. */
  #appendEntry({table, op, record, fields}, seenRecords) {
    const timeMs = seenRecords.reduce(
      (latest, seen) => Math.max(latest, Date.parse(seen.updated_at) + 1),
      this.serverTimeMs,
    );
    const entry = {
      id: createId(),
      table,
      op,
      payload: {
        ...fields,
        id: record.id,
        updated_at: new Date(timeMs).toISOString(),
      },
      group_id: getGroupId(table, record),
      rejection: null,
    };
    this.#enqueueEntry(entry);
    return entry;
  }

  #saveRecord(recordChange) {
    const {table, previous, next} = recordChange;
    if (next) {
      assertRecordRules(table, next);
      assertPlanAllowsChange(recordChange, this.plan);
    }
    if (table in this.plan.usage) {
      this.plan.usage[table] += getSlotDelta(table, previous, next);
    }
    this.#savedRecords.set((next ?? previous).id, next);
  }
}

/** @throws {DomainError} When a change breaks a record rule or a plan limit. Then nothing is saved. */
export function buildOutboxUpdate(state, changes) {
  const builder = new OutboxUpdateBuilder(state);
  changes.forEach(change => builder.addChange(change));
  return {
    entries: [...builder.entries.values()],
    removedIds: builder.removedIds,
  };
}
