import {getWritableFields} from '@smetka/domain/tables';
import {useState} from 'react';
import {
  createId,
  createInsert,
  createUpdate,
  getEntryFields,
} from '../changes.js';
import {useChangesForm} from './useChangesForm.js';

/** Returns `record` as its editor shows it: with the values of a failed update, so that they can be corrected. */
function getEditableRecord(record) {
  return record.failed_entry?.op === 'update'
    ? {...record, ...getEntryFields(record.failed_entry)}
    : record;
}

/**
 * A form that creates or edits one record. Returns the result of useChangesForm, plus `recordId` and `isNew`.
 * @param {object} options
 * @param {object} [options.record] The record to edit. Absent for a new one.
 * @param {object} [options.newFields] Fields of a new record that the form does not show, such as `order_id`.
 * @param {(record?: object) => object} options.getFormValues Returns the typed form of a record's values.
 * @param {(change: object, fields: object) => object[] | null | Promise<object[] | null>} [options.extendChanges]
 *   Returns all changes to save together with the record's own `change`. Null cancels the save.
 * @param {(recordId: string, fields: object) => void} [options.onSaved]
 */
export function useRecordForm({
  table,
  record,
  newFields,
  schema,
  getFormValues,
  extendChanges,
  onSaved,
}) {
  // Fixed when the form opens: a repeated save reuses the id, and only the user's own edits are sent.
  const [{recordId, openedRecord, defaultValues}] = useState(() => ({
    recordId: record?.id ?? createId(),
    openedRecord: record,
    defaultValues: getFormValues(
      record ? getEditableRecord(record) : undefined,
    ),
  }));

  function buildChanges(fields) {
    const recordFields = Object.fromEntries(
      Object.entries(fields).filter(([name]) =>
        getWritableFields(table).includes(name),
      ),
    );
    const change = openedRecord
      ? createUpdate(table, openedRecord, recordFields)
      : createInsert(table, {...newFields, ...recordFields, id: recordId});
    return extendChanges ? extendChanges(change, fields) : [change];
  }

  const form = useChangesForm({
    schema,
    defaultValues,
    buildChanges,
    onSaved: fields => onSaved?.(recordId, fields),
  });
  return {...form, recordId, isNew: !openedRecord};
}
