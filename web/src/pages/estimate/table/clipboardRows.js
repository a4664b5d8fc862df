import {MAX_ROWS_PER_ORDER} from '@smetka/domain/limits';
import Papa from 'papaparse';

export const MAX_PASTED_COLUMN_COUNT = 50;
const MAX_PASTED_TEXT_LENGTH = 2_000_000;

/** Returns whether `text` has several cells. A spreadsheet ends a single copied cell with a line break. */
export const hasSeveralCells = text => /[\t\n]/.test(text.trim());

/** Returns the rows of cells in `text` from a spreadsheet, or null when it exceeds a limit. */
export function splitClipboardText(text) {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return null;
  }
  const options = {delimiter: '\t', preview: MAX_ROWS_PER_ORDER + 1};
  const {data, errors} = Papa.parse(text.trimEnd(), options);
  // A spreadsheet does not escape a cell that merely starts with a quote. Fast mode reads quotes as text.
  const rows =
    errors.length > 0
      ? Papa.parse(text.trimEnd(), {...options, fastMode: true}).data
      : data;
  return rows.length > MAX_ROWS_PER_ORDER ||
    rows.some(row => row.length > MAX_PASTED_COLUMN_COUNT)
    ? null
    : rows;
}
