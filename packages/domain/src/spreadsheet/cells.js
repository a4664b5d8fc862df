// Values of spreadsheet cells, from a file or the clipboard.
import {unescapeFormula} from '../csv.js';
import {DomainError} from '../errors.js';
import {MAX_AMOUNT_KOPECKS} from '../limits.js';
import {parseAmount, removeCurrencySuffix} from '../money.js';

/** @typedef {string | number | boolean | Date | null | undefined} Cell */

const ZERO_WIDTH_PATTERN = /[\u00AD\u200B\u200E\u200F\u2060\uFEFF]/g;
// eslint-disable-next-line no-control-regex -- Line breaks and other control characters become a space.
const SPACING_PATTERN = /[\u0000-\u001F\u007F\u00A0\u202F]+/g;
const LETTER_PATTERN = /[a-zа-яё]/i;

const MAX_AMOUNT_TEXT_LENGTH = 50;
const CURRENCY_PREFIX_PATTERN = /^(₽|руб\.?|р\.|rub)/i;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]\d{1,2}$/i;
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
// "1,200.50", "1.200,50" or "1'200". The capture is the group separator.
const GROUPED_NUMBER_PATTERN =
  /^[1-9]\d{0,2}([.,'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;
// The captures are the amount up to its second decimal, and the third decimal.
const LONG_FRACTION_PATTERN = /^([\d ]*[.,]\d{2})(\d)\d*$/;
// Enough decimals to round correctly, and too few to keep the binary error of a formula's result.
const NUMERIC_CELL_DECIMAL_COUNT = 6;

/**
 * Returns `cell` as one trimmed line of text; an empty cell gives ''.
 * @param {Cell} cell
 */
export function getCellText(cell) {
  if (cell instanceof Date) {
    return cell.toJSON()?.slice(0, 10) ?? '';
  }
  return unescapeFormula(
    String(cell ?? '')
      .replace(ZERO_WIDTH_PATTERN, '')
      .replace(SPACING_PATTERN, ' ')
      .trim()
      .normalize(),
  );
}

/** Returns the digits of a text cell with no currency and no group separator other than a space. */
function getNumberText(cell) {
  const cellText = getCellText(cell);
  if (cellText.length > MAX_AMOUNT_TEXT_LENGTH) {
    throw new DomainError(
      'number_invalid',
      `cell must be a number, received a text of ${cellText.length} characters`,
    );
  }
  const text = removeCurrencySuffix(cellText)
    .replace(CURRENCY_PREFIX_PATTERN, '')
    .trim()
    .replace(/[.,][-–—]$/, '');
  if (cellText !== '' && !/\d/.test(text)) {
    throw new DomainError(
      'number_invalid',
      `cell must be a number, received "${cellText}"`,
    );
  }
  if (EXPONENT_PATTERN.test(text)) {
    return Number(text.replace(',', '.')).toFixed(NUMERIC_CELL_DECIMAL_COUNT);
  }
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(text)) {
    throw new DomainError(
      'number_ambiguous',
      `The separator in "${text}" may mark thousands or decimals; write no separator or 2 decimals`,
    );
  }
  const groupSeparator = GROUPED_NUMBER_PATTERN.exec(text)?.[1];
  return groupSeparator ? text.split(groupSeparator).join('') : text;
}

/**
 * Returns the kopecks of a cell that holds roubles. A fraction of a kopeck is rounded half up.
 * @param {Cell} cell
 * @throws {DomainError} `required`, `number_ambiguous`, `number_invalid`, `number_negative` or `number_too_large`.
 */
export function parseAmountCell(cell) {
  const text =
    typeof cell === 'number'
      ? cell.toFixed(NUMERIC_CELL_DECIMAL_COUNT)
      : getNumberText(cell);
  const match = LONG_FRACTION_PATTERN.exec(text);
  if (!match) {
    return parseAmount(text);
  }
  const [, truncatedText, thirdDecimal] = match;
  const kopecks = parseAmount(truncatedText) + (thirdDecimal >= '5' ? 1 : 0);
  return Math.min(kopecks, MAX_AMOUNT_KOPECKS);
}

/** Returns whether `cell` has the look of a number or an amount, valid or not. */
export function isNumericCell(cell) {
  const text = removeCurrencySuffix(getCellText(cell)).replace(
    CURRENCY_PREFIX_PATTERN,
    '',
  );
  return /^ *\d[\d .,'’]*$/.test(text);
}

export function isTextCell(cell) {
  return LETTER_PATTERN.test(getCellText(cell)) && !isNumericCell(cell);
}

export function isFilledCell(cell) {
  return getCellText(cell) !== '';
}
