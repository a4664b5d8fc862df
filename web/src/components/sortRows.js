const collator = new Intl.Collator('ru', {numeric: true, sensitivity: 'base'});

const isMissing = value =>
  value === null || value === undefined || value === '';

const compareSortValues = (left, right) =>
  typeof left === 'string' ? collator.compare(left, right) : left - right;

/** Returns a sorted copy of `rows`. Rows without a value come last in both directions. */
export function sortRows(rows, getSortValue, isDescending) {
  const direction = isDescending ? -1 : 1;
  const entries = rows.map(row => ({row, value: getSortValue(row)}));
  return entries
    .filter(({value}) => !isMissing(value))
    .sort(
      (left, right) => direction * compareSortValues(left.value, right.value),
    )
    .concat(entries.filter(({value}) => isMissing(value)))
    .map(({row}) => row);
}
