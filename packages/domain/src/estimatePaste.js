// Turns rows copied from a spreadsheet into work lines. A row that is not certain is reported.
import {getDecimalSeparator} from './decimals.js';
import {DomainError} from './errors.js';
import {MAX_LENGTH} from './limits.js';
import {parseQuantity} from './money.js';
import {assertRecordRules} from './recordRules.js';
import {
  getCellText,
  isFilledCell,
  isNumericCell,
  parseAmountCell,
} from './spreadsheet/cells.js';
import {inferMapping, sampleColumns} from './spreadsheet/columns.js';
import {findHeader} from './spreadsheet/header.js';
import {getSectionName, isTotalRow} from './spreadsheet/rows.js';

/** @typedef {Record<'name' | 'qty' | 'unit' | 'price', number | null>} PasteMapping Column indexes. */

// Beside a quantity column, these titles may mean the line's amount instead of its unit price.
const LINE_AMOUNT_TITLE_PATTERN =
  /^(сумма|общая|итого|amount|total)|^(стоимость|cost)(?!.*(ед|unit))/i;
const THREE_DIGIT_FRACTION_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Proposes the columns of `rows` by their titles or, without a header, by their content.
 * A single numeric column may be the quantity or the price, so it stays unmapped.
 * @returns {{mapping: PasteMapping, firstRowIndex: number}}
 */
export function proposePasteMapping(rows) {
  const header = findHeader(rows);
  if (header) {
    const {name, qty, unit, price} = header.mapping;
    const isLineAmount =
      qty !== null &&
      LINE_AMOUNT_TITLE_PATTERN.test(getCellText(rows[header.rowIndex][price]));
    return {
      mapping: {name, qty, unit, price: isLineAmount ? null : price},
      firstRowIndex: header.rowIndex + 1,
    };
  }
  const columns = sampleColumns(rows);
  const {name, unit} = inferMapping(columns);
  const numericIndexes = columns
    .filter(
      ({index, cells}) =>
        index > name && index !== unit && cells.some(isNumericCell),
    )
    .map(({index}) => index);
  const [qty, price] = [2, 3].includes(numericIndexes.length)
    ? numericIndexes
    : [null, null];
  return {mapping: {name, qty, unit, price}, firstRowIndex: 0};
}

function parseTextCell(cell, maxLength) {
  const text = getCellText(cell);
  if (text.length > maxLength) {
    throw new DomainError(
      `text_too_long:${maxLength}`,
      `cell must have at most ${maxLength} characters, received ${text.length}`,
    );
  }
  return text;
}

function parseNameCell(cell) {
  if (!isFilledCell(cell)) {
    throw new DomainError('required', 'cell must not be empty');
  }
  return parseTextCell(cell, MAX_LENGTH.name);
}

function parseQuantityCell(cell, language) {
  const text = getCellText(cell);
  const separator = THREE_DIGIT_FRACTION_PATTERN.exec(text)?.[1];
  if (separator && separator !== getDecimalSeparator(language)) {
    throw new DomainError(
      'number_ambiguous',
      `The separator in "${text}" may mark thousands or decimals`,
    );
  }
  return parseQuantity(text);
}

/** @throws {DomainError} Its `field` is the key of `mapping` at fault, if there is one. */
function parseLineRow(row, mapping, language) {
  const parseColumn = (column, parseCell) => {
    try {
      return parseCell(row[mapping[column]]);
    } catch (cause) {
      throw new DomainError(cause.code, cause.message, {field: column, cause});
    }
  };
  const name = parseColumn('name', parseNameCell);
  const qty =
    mapping.qty === null
      ? 1
      : parseColumn('qty', cell => parseQuantityCell(cell, language));
  const unit = parseColumn('unit', cell =>
    parseTextCell(cell, MAX_LENGTH.unit),
  );
  return parseColumn('price', cell => {
    const line = {name, qty, unit, price_kopecks: parseAmountCell(cell)};
    assertRecordRules('work_lines', line);
    return line;
  });
}

/**
 * A row with only a title starts a section. Lines before the first such row get `section`.
 * @param {{mapping: PasteMapping, firstRowIndex: number, section: string, language: string}} options
 * @returns {{lines: object[], rowErrors: {rowNumber: number, text: string, column: string, code: string}[]}}
 */
export function parsePastedRows(
  rows,
  {mapping, firstRowIndex, section, language},
) {
  const dataRows = rows
    .map((row, index) => ({row, rowNumber: index + 1}))
    // A long estimate repeats its header, so a priced row above the header is a line too.
    .filter(
      ({row}, index) =>
        index >= firstRowIndex || isNumericCell(row[mapping.price]),
    )
    .filter(({row}) => row.some(isFilledCell) && !isTotalRow(row, mapping));
  const titles = dataRows.map(({row}) => getSectionName(row, mapping));
  const lines = [];
  const rowErrors = [];
  let currentSection = section;
  dataRows.forEach(({row, rowNumber}, index) => {
    const title = titles[index];
    // A title that no line follows may be a work without a price, so it is parsed and reported as one.
    if (
      title &&
      title.length <= MAX_LENGTH.label &&
      titles[index + 1] === null
    ) {
      currentSection = title;
      return;
    }
    try {
      lines.push({
        ...parseLineRow(row, mapping, language),
        section: currentSection,
      });
    } catch ({field, code}) {
      const text = row.filter(isFilledCell).map(getCellText).join(' · ');
      rowErrors.push({rowNumber, text, column: field, code});
    }
  });
  return {lines, rowErrors};
}
