// Turns the rows under a header into price items. A row that is not certain becomes a row error.
import {DomainError} from '../errors.js';
import {MAX_LENGTH} from '../limits.js';
import {
  getCellText,
  isFilledCell,
  parseAmountCell,
} from '../spreadsheet/cells.js';
import {getSectionName, isTotalRow} from '../spreadsheet/rows.js';

const MAX_LENGTH_BY_FIELD = {
  name: MAX_LENGTH.name,
  unit: MAX_LENGTH.unit,
  work_type: MAX_LENGTH.label,
};
const OTHER_CURRENCY_PATTERN =
  /(тыс|млн)[а-я]{0,3}\.? ?(р|₽)|коп|kopeck|[$€¥₸]|usd|eur|долл|евро|у\. ?е\./i;

function createMissingPriceError(name) {
  return new DomainError(
    'price_missing',
    `price is empty for name "${name.slice(0, MAX_LENGTH.label)}"`,
  );
}

function parsePriceItem(row, {mapping, headerRow, sectionName}) {
  // An unquoted separator inside a value, such as a decimal comma, shifts the cells after it.
  if (headerRow && row.slice(headerRow.length).some(isFilledCell)) {
    throw new DomainError(
      'too_many_cells',
      `row has ${row.length} cells, but the header has ${headerRow.length}`,
    );
  }
  const texts = {
    name: getCellText(row[mapping.name]),
    unit: getCellText(row[mapping.unit]),
    work_type: getCellText(row[mapping.workType]) || sectionName,
  };
  if (texts.name === '') {
    throw new DomainError('name_missing', 'name must not be empty');
  }
  for (const [field, maxLength] of Object.entries(MAX_LENGTH_BY_FIELD)) {
    if (texts[field].length > maxLength) {
      throw new DomainError(
        'text_too_long',
        `${field} must have at most ${maxLength} characters, received ${texts[field].length}`,
      );
    }
  }
  if (!isFilledCell(row[mapping.price])) {
    throw createMissingPriceError(texts.name);
  }
  const priceTitle = getCellText(headerRow?.[mapping.price]).slice(
    0,
    MAX_LENGTH.label,
  );
  if (OTHER_CURRENCY_PATTERN.test(priceTitle)) {
    throw new DomainError(
      'price_not_in_roubles',
      `price must be in roubles, but its column is titled "${priceTitle}"`,
    );
  }
  return {...texts, price_kopecks: parseAmountCell(row[mapping.price])};
}

/** Returns whether `row` is a total, or the header repeated for a printed page. */
function isSkippedRow(row, {mapping, headerRow}) {
  const isRepeatedTitle = index =>
    isFilledCell(row[index]) && row[index] === headerRow?.[index];
  return (
    isTotalRow(row, mapping) ||
    [mapping.name, mapping.price].every(isRepeatedTitle)
  );
}

/**
 * @param {import('../spreadsheet/cells.js').Cell[][]} rows Every row of the sheet.
 * @param {object} layout
 * @param {number} layout.headerRowIndex -1 for a table with no header.
 * @param {{name: number, price: number, unit: number | null, workType: number | null}} layout.mapping
 */
export function parsePriceRows(rows, {headerRowIndex, mapping}) {
  const context = {mapping, headerRow: rows[headerRowIndex], sectionName: ''};
  const priceItems = [];
  const failures = [];
  // A title that no item follows is more likely an item without a price.
  let trailingTitleFailures = [];

  rows.forEach((row, rowIndex) => {
    if (rowIndex <= headerRowIndex || isSkippedRow(row, context)) {
      return;
    }
    const sectionName = getSectionName(row, mapping);
    if (sectionName !== null) {
      context.sectionName = sectionName;
      trailingTitleFailures.push({
        rowIndex,
        error: createMissingPriceError(sectionName),
      });
    } else if (Object.values(mapping).some(index => isFilledCell(row[index]))) {
      trailingTitleFailures = [];
      try {
        priceItems.push(parsePriceItem(row, context));
      } catch (error) {
        if (!(error instanceof DomainError)) {
          throw error;
        }
        failures.push({rowIndex, error});
      }
    }
  });

  const rowErrors = [...failures, ...trailingTitleFailures].map(
    ({rowIndex, error}) => ({
      row_number: rowIndex + 1,
      code: error.code,
      message: error.message,
    }),
  );
  return {priceItems, rowErrors};
}
