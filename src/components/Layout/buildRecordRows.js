/** Returns a section's rows: one for each of `records`, or one `empty` row. */
export default function buildRecordRows(records) {
  if (records.length === 0) {
    return [{key: 'empty', type: 'empty'}];
  }
  return records.map((record, index) => ({
    key: record.id,
    type: 'record',
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}
