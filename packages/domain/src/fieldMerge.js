// The newer write wins per field. Timestamps are ISO strings in UTC, so they compare as text.

/** Returns when `field` of `record` was last written. */
export function getFieldTimestamp(record, field) {
  return (
    record.field_timestamps?.[field] ??
    record.field_timestamps?.id ??
    record.updated_at
  );
}

/** Returns `record` with those of `fields` that were not written after `timestamp`. On a tie, `fields` win. */
export function mergeFields(record, fields, timestamp) {
  const winningFields = Object.keys(fields).filter(
    field => timestamp >= getFieldTimestamp(record, field),
  );
  if (winningFields.length === 0) {
    return record;
  }
  const merged = {
    ...record,
    updated_at: timestamp > record.updated_at ? timestamp : record.updated_at,
    field_timestamps: {id: record.updated_at, ...record.field_timestamps},
  };
  for (const field of winningFields) {
    merged[field] = fields[field];
    merged.field_timestamps[field] = timestamp;
  }
  return merged;
}
