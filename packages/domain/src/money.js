// Amounts are integer kopecks. Every product is rounded half up once, with exact arithmetic.
import {
  NO_BREAK_SPACE,
  getDecimalSeparator,
  groupDigits,
  multiplyAndRound,
  parseScaledDecimal,
} from './decimals.js';
import {DomainError} from './errors.js';
import {
  MAX_AMOUNT_KOPECKS,
  MAX_QTY,
  PERCENT_DECIMAL_COUNT,
  QTY_DECIMAL_COUNT,
} from './limits.js';

const QTY_SCALE = 10 ** QTY_DECIMAL_COUNT;
const PERCENT_SCALE = 10 ** PERCENT_DECIMAL_COUNT;
const CURRENCY_SUFFIX_PATTERN = /(₽|руб(лей|ля|ль)?|р|rub)\.?$/i;

function assertAtMost(value, maximum) {
  if (value > maximum) {
    throw new DomainError(
      'number_too_large',
      `value must be at most ${maximum}, received ${value}`,
    );
  }
}

export function removeCurrencySuffix(text) {
  return text.trim().replace(CURRENCY_SUFFIX_PATTERN, '');
}

/**
 * Returns the kopecks of a typed amount: "1 234,50 ₽" and "1234.5" both give 123450.
 * @throws {DomainError} When `text` is not an amount between 0 and MAX_AMOUNT_KOPECKS.
 */
export function parseAmount(text) {
  const kopecks = parseScaledDecimal(removeCurrencySuffix(text), 2);
  assertAtMost(kopecks, MAX_AMOUNT_KOPECKS);
  return kopecks;
}

/** @throws {DomainError} When `text` is not a quantity above 0 with at most 3 decimals. */
export function parseQuantity(text) {
  const qty = parseScaledDecimal(text, QTY_DECIMAL_COUNT) / QTY_SCALE;
  if (qty === 0) {
    throw new DomainError(
      'number_not_positive',
      `qty must be greater than 0, received "${text}"`,
    );
  }
  assertAtMost(qty, MAX_QTY);
  return qty;
}

/** @throws {DomainError} When `text` is not a percentage from 0 to `maximum` with at most 2 decimals. */
export function parsePercent(text, maximum = 100) {
  const percent =
    parseScaledDecimal(text.trim().replace(/%$/, ''), PERCENT_DECIMAL_COUNT) /
    PERCENT_SCALE;
  assertAtMost(percent, maximum);
  return percent;
}

/** Returns `qty` × `priceKopecks`, rounded half up to a kopeck. */
export function calculateLineKopecks(qty, priceKopecks) {
  return qty % 1 === 0
    ? qty * priceKopecks
    : multiplyAndRound(priceKopecks, Math.round(qty * QTY_SCALE), QTY_SCALE);
}

/** Returns `percent` of `kopecks`, rounded half up to a kopeck. */
export function calculatePercentKopecks(kopecks, percent) {
  return multiplyAndRound(
    kopecks,
    Math.round(percent * PERCENT_SCALE),
    100 * PERCENT_SCALE,
  );
}

/**
 * Formats `kopecks` as "186 400 ₽", with no-break spaces.
 * @param {object} [options]
 * @param {'ru' | 'en'} [options.language] Selects the decimal separator.
 * @param {boolean} [options.hasZeroKopecks] Prints ",00", as documents do.
 * @param {boolean} [options.hasCurrency] Appends the rouble sign.
 * @param {boolean} [options.hasPlusSign] Prefixes a positive amount with "+".
 */
export function formatAmount(
  kopecks,
  {
    language = 'ru',
    hasZeroKopecks = false,
    hasCurrency = true,
    hasPlusSign = false,
  } = {},
) {
  const magnitude = Math.abs(kopecks);
  const remainder = magnitude % 100;
  let text = groupDigits((magnitude - remainder) / 100);
  if (remainder > 0 || hasZeroKopecks) {
    text += getDecimalSeparator(language) + String(remainder).padStart(2, '0');
  }
  if (hasCurrency) {
    text += `${NO_BREAK_SPACE}₽`;
  }
  if (kopecks < 0) {
    return `−${text}`;
  }
  return hasPlusSign && kopecks > 0 ? `+${text}` : text;
}
