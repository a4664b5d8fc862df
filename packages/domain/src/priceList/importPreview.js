// Interprets one sheet as a price list. The result has the field names of the API response.
import {MAX_LENGTH} from '../limits.js';
import {getCellText, isFilledCell} from '../spreadsheet/cells.js';
import {inferMapping, sampleColumns} from '../spreadsheet/columns.js';
import {findHeader} from '../spreadsheet/header.js';
import {parsePriceRows} from './parseRows.js';

const SAMPLE_CELL_COUNT = 3;

const getShortText = cell => getCellText(cell).slice(0, MAX_LENGTH.label);

/** Takes each column from its title when the header has one, otherwise from its content. */
function detectMapping(columns, titleMapping = {}) {
  const titledIndexes = Object.values(titleMapping);
  const contentMapping = inferMapping(
    columns.filter(({index}) => !titledIndexes.includes(index)),
  );
  return {
    name: titleMapping.name ?? contentMapping.name,
    unit: titleMapping.unit ?? contentMapping.unit,
    price: titleMapping.price ?? contentMapping.price,
    workType: titleMapping.workType ?? null,
  };
}

/** Lists each column that has a title or a value. */
function describeColumns(columns, headerRow = []) {
  const columnCount = Math.max(
    headerRow.length,
    ...columns.map(({index}) => index + 1),
  );
  return Array.from({length: columnCount}, (_, index) => {
    const cells = columns.find(column => column.index === index)?.cells ?? [];
    return {
      index,
      title: getShortText(headerRow[index]),
      sample_cells: cells.slice(0, SAMPLE_CELL_COUNT).map(getShortText),
    };
  }).filter(column => column.title !== '' || column.sample_cells.length > 0);
}

function createMappingError(rows, {headerRowIndex, mapping}) {
  const firstRowIndex = rows.findIndex(row => row.some(isFilledCell));
  return {
    row_number: Math.max(headerRowIndex, firstRowIndex, 0) + 1,
    code: 'columns_not_found',
    message: `The ${mapping.name === null ? 'name' : 'price'} column was not detected; set name_column and price_column`,
  };
}

/**
 * @param {import('../spreadsheet/cells.js').Cell[][]} rows Every row of the sheet, empty ones included.
 * @param {{name: number, price: number, unit: number | null, workType: number | null}} [correctedMapping]
 *   Zero-based column indexes that replace the detected ones.
 */
export function buildImportPreview(rows, correctedMapping) {
  const header = findHeader(rows);
  const headerRowIndex = header?.rowIndex ?? -1;
  const columns = sampleColumns(rows.slice(headerRowIndex + 1));
  const mapping = correctedMapping ?? detectMapping(columns, header?.mapping);
  const layout = {headerRowIndex, mapping};
  const {priceItems, rowErrors} =
    mapping.name === null || mapping.price === null
      ? {priceItems: [], rowErrors: [createMappingError(rows, layout)]}
      : parsePriceRows(rows, layout);
  return {
    price_items: priceItems,
    row_errors: rowErrors,
    header_row_number: header ? headerRowIndex + 1 : null,
    columns: describeColumns(columns, rows[headerRowIndex]),
    mapping: {
      name_column: mapping.name,
      unit_column: mapping.unit,
      price_column: mapping.price,
      work_type_column: mapping.workType,
    },
  };
}
