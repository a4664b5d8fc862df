// Exact parsing and formatting of decimal numbers as people type them.
import {DomainError} from './errors.js';

export const NO_BREAK_SPACE = '\u00A0';

// Digits, optionally in groups of three separated by spaces, then an optional fraction.
const DECIMAL_PATTERN = /^(\d{1,3}(?:\s\d{3})+|\d*)(?:[.,](\d*))?$/;

/**
 * Returns `text` multiplied by 10 ** `decimalCount` as an integer: ('1 234,5', 2) gives 123450.
 * @throws {DomainError} `required`, `number_negative`, `number_invalid` or `number_too_precise`.
 */
export function parseScaledDecimal(text, decimalCount) {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new DomainError('required', 'text must not be empty');
  }
  if (/^[-−–]\s*\d/.test(trimmedText)) {
    throw new DomainError(
      'number_negative',
      `text must not be negative, received "${text}"`,
    );
  }
  const match = DECIMAL_PATTERN.exec(trimmedText);
  if (!match || !/\d/.test(trimmedText)) {
    throw new DomainError(
      'number_invalid',
      `text must be a decimal number, received "${text}"`,
    );
  }
  const [, integerDigits, fractionDigits = ''] = match;
  // "1.200" as an amount may mean 1200 or 1.20, so trailing zeros are not dropped.
  if (fractionDigits.length > decimalCount) {
    throw new DomainError(
      'number_too_precise',
      `text must have at most ${decimalCount} decimals, received "${text}"`,
    );
  }
  return Number(
    integerDigits.replace(/\s/g, '') + fractionDigits.padEnd(decimalCount, '0'),
  );
}

/** Returns whether `value` has at most `decimalCount` decimals. */
export function hasDecimalCount(value, decimalCount) {
  return Number(value.toFixed(decimalCount)) === value;
}

/** Returns `value` × `multiplier` ÷ `divisor`, rounded half up. All three are non-negative integers. */
export function multiplyAndRound(value, multiplier, divisor) {
  const dividend = value * multiplier + Math.floor(divisor / 2);
  if (Number.isSafeInteger(dividend)) {
    return (dividend - (dividend % divisor)) / divisor;
  }
  return Number(
    (BigInt(value) * BigInt(multiplier) + BigInt(divisor) / 2n) /
      BigInt(divisor),
  );
}

export function getDecimalSeparator(language) {
  return language === 'en' ? '.' : ',';
}

/** Returns the non-negative `integer` with a no-break space between groups of three digits. */
export function groupDigits(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** Groups the integer digits of a number that is being typed: "18 0000,5" gives "180 000,5". Other `text` does not change. */
export function regroupDigits(text) {
  return text.replace(/^[\d\s]+(?=([.,]\d*)?$)/, digits =>
    groupDigits(digits.replace(/\s/g, '')),
  );
}

/** Formats a non-negative quantity or percentage: 1234.5 gives "1 234,5". */
export function formatDecimal(value, language = 'ru') {
  const [integerDigits, fractionDigits] = String(value).split('.');
  const fraction = fractionDigits
    ? getDecimalSeparator(language) + fractionDigits
    : '';
  return groupDigits(integerDigits) + fraction;
}
