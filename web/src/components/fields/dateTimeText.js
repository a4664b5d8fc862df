// Converts between typed dates and times and their stored forms.
// Text that does not parse is returned unchanged, so that the form's schema rejects it.
import {isValidDate} from '@smetka/domain/dates';

const DATE_PATTERNS = [
  /^(\d{1,2})[.,/ -](\d{1,2})(?:[.,/ -](\d{2}|\d{4})?)?$/,
  /^(\d{2})(\d{2})(\d{2}|\d{4})?$/,
];
const TIME_PATTERN = /^([01]?\d|2[0-3])(?:[:., -]?([0-5]\d))?$/;

const padNumber = digits => digits.padStart(2, '0');

/** Parses "18.01.2027", "18.1.27", "18012027" or "18.01" (the year of `today`). Blank text gives null. */
export function parseDateText(text, today) {
  const trimmedText = text.trim();
  const match = DATE_PATTERNS.map(pattern => pattern.exec(trimmedText)).find(
    Boolean,
  );
  if (!match) {
    return trimmedText || null;
  }
  const [, day, month, year = today.slice(0, 4)] = match;
  const date = `${year.padStart(4, '20')}-${padNumber(month)}-${padNumber(day)}`;
  return isValidDate(date) ? date : trimmedText;
}

export function formatDateText(value) {
  return isValidDate(value) ? value.split('-').reverse().join('.') : value;
}

/** Parses "9:30", "9.30", "930" or "9" to HH:mm. Blank text gives null. */
export function parseTimeText(text) {
  const trimmedText = text.trim();
  const match = TIME_PATTERN.exec(trimmedText);
  if (!match) {
    return trimmedText || null;
  }
  const [, hours, minutes = '00'] = match;
  return `${padNumber(hours)}:${minutes}`;
}
