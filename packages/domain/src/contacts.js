// Phone numbers and e-mail addresses. `parsePhoneNumber` is the default export of libphonenumber-js.
import {DomainError} from './errors.js';
import {removeDirectionMarks} from './text.js';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN =
  /^[\w.!#$%&'*+/=?^`{|}~-]+@([a-zа-яё0-9-]+\.)+[a-zа-яё0-9-]{2,}$/;

/**
 * Returns `text` in E.164. A number without a country code is Russian.
 * @throws {DomainError} `phone_invalid`.
 */
export function normalizePhone(text, parsePhoneNumber) {
  const phoneNumber = parsePhoneNumber(removeDirectionMarks(text).trim(), {
    defaultCountry: 'RU',
    extract: false,
  });
  if (!phoneNumber?.isValid() || phoneNumber.ext) {
    throw new DomainError(
      'phone_invalid',
      'phone must be a valid number with no extension',
    );
  }
  return phoneNumber.number;
}

export function isEmailContact(contact) {
  return contact.includes('@');
}

/**
 * Returns the sign-in identifier for a typed phone number or e-mail address.
 * @throws {DomainError} `email_invalid` or `phone_invalid`.
 */
export function normalizeContact(text, parsePhoneNumber) {
  if (!isEmailContact(text)) {
    return normalizePhone(text, parsePhoneNumber);
  }
  const email = text.trim().toLowerCase();
  if (email.length > MAX_EMAIL_LENGTH || !EMAIL_PATTERN.test(email)) {
    throw new DomainError(
      'email_invalid',
      'contact must be a valid e-mail address',
    );
  }
  return email;
}

/** Formats a Russian E.164 number as "+7 900 555-01-42". Returns any other `contact` unchanged. */
export function formatContact(contact) {
  return contact.replace(/^\+7(\d{3})(\d{3})(\d{2})(\d{2})$/, '+7 $1 $2-$3-$4');
}
