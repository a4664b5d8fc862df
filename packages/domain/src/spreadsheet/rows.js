// Rows of a price list or an estimate that are not items: section titles and totals.
import {getCellText, isFilledCell, isTextCell} from './cells.js';

const SECTION_NUMBER_PATTERN =
  /^(\d{1,3}(\.\d{1,3})+\.? +|\d{1,3}[.)] *(?!\d))/;
const TOTAL_PATTERN =
  /^(итого(?![а-яё])|всего (по|к|с|без) |(всего|подытог|(sub|grand )?total)([:,]|$))/i;

/**
 * Returns the title of a section row without its number, or null for any other row.
 * @param {import('./cells.js').Cell[]} row
 * @param {Partial<import('./header.js').ColumnMapping>} mapping
 */
export function getSectionName(row, mapping) {
  const mappedIndexes = Object.values(mapping).filter(index =>
    isFilledCell(row[index]),
  );
  // A title that is merged across the table is stored in its first column, which may be unmapped.
  const titleIndex = mappedIndexes[0] ?? row.findIndex(isTextCell);
  const isTitleColumn =
    titleIndex <= mapping.name || titleIndex === mapping.workType;
  if (
    mappedIndexes.length > 1 ||
    !isTitleColumn ||
    !isTextCell(row[titleIndex])
  ) {
    return null;
  }
  return getCellText(row[titleIndex])
    .replace(SECTION_NUMBER_PATTERN, '')
    .replace(/:$/, '');
}

/** Returns whether `row` sums other rows, as «Итого по разделу» does. */
export function isTotalRow(row, mapping) {
  const labelIndex = row.findIndex(isTextCell);
  const hasUnit =
    labelIndex !== mapping.unit && isFilledCell(row[mapping.unit]);
  return !hasUnit && TOTAL_PATTERN.test(getCellText(row[labelIndex]));
}
