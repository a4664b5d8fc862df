// Describes the columns of a table, and tells them apart by content when their titles do not.
import {sortBy, sumBy} from '../collections.js';
import {UNITS} from '../industries/units.js';
import {getCellText, isFilledCell, isNumericCell, isTextCell} from './cells.js';

const SAMPLE_ROW_COUNT = 200;
const UNIT_PATTERN =
  /^((кв|куб|пог|п)[. /]*м|м[. /]*(кв|куб|пог|п)?|[мm][23²³]|шт|ед|час|кг|л|компл(ект)?|услуга|точка|сотка|m|hour|pcs|kg)\.?$/i;
const STARTER_UNITS = Object.values(UNITS).flatMap(unit => Object.values(unit));

/** Returns the filled cells of each column, from the first rows that have more than one. */
export function sampleColumns(rows) {
  const sampleRows = rows
    .filter(row => row.filter(isFilledCell).length > 1)
    .slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.max(0, ...sampleRows.map(row => row.length));
  return Array.from({length: columnCount}, (_, index) => ({
    index,
    cells: sampleRows.map(row => row[index]).filter(isFilledCell),
  })).filter(({cells}) => cells.length > 0);
}

const hasMajority = (cells, predicate) =>
  cells.filter(predicate).length * 2 >= cells.length;

function isUnitCell(cell) {
  const text = getCellText(cell);
  return UNIT_PATTERN.test(text) || STARTER_UNITS.includes(text);
}

function isRowNumberColumn({cells}) {
  return cells
    .filter(isNumericCell)
    .every((cell, index) => Number(getCellText(cell)) === index + 1);
}

/**
 * Returns the indexes of the name, unit and price columns, each null when the content does not show it.
 * The price is null unless exactly one column could hold it.
 * @param {ReturnType<typeof sampleColumns>} columns
 */
export function inferMapping(columns) {
  const unitColumn = columns.find(({cells}) => hasMajority(cells, isUnitCell));
  const numericColumns = columns.filter(({cells}) =>
    hasMajority(cells, isNumericCell),
  );
  const priceColumns = numericColumns.filter(
    column => !isRowNumberColumn(column),
  );
  const textColumns = columns.filter(
    column =>
      column !== unitColumn &&
      !numericColumns.includes(column) &&
      hasMajority(column.cells, isTextCell),
  );
  // Names rarely repeat, so their column has the most distinct text.
  const [nameColumn] = sortBy(
    textColumns,
    ({cells}) =>
      -sumBy([...new Set(cells.map(getCellText))], text => text.length),
  );
  return {
    name: nameColumn?.index ?? null,
    unit: unitColumn?.index ?? null,
    price: priceColumns.length === 1 ? priceColumns[0].index : null,
  };
}

/** Gives `columnIndex` to `fieldName` in `mapping`. A field that had that column takes the previous column of `fieldName`. */
export function assignColumn(mapping, fieldName, columnIndex) {
  const otherName = Object.keys(mapping).find(
    name => columnIndex !== null && mapping[name] === columnIndex,
  );
  return {
    ...mapping,
    ...(otherName && {[otherName]: mapping[fieldName]}),
    [fieldName]: columnIndex,
  };
}
