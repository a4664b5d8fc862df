import parsePhoneNumber from 'libphonenumber-js';
import {describe, expect, test} from 'vitest';
import {
  formatContact,
  normalizeContact,
  normalizePhone,
} from '../src/contacts.js';
import {getThrownCode} from './errorCodes.js';

describe('normalizePhone', () => {
  test.each([
    '8 (912) 345-67-89',
    '9123456789',
    '79123456789',
    ' +7 912 345 67 89 ',
    '\u202A+7 912 345-67-89\u202C',
  ])('reads %j as a Russian number', text => {
    expect(normalizePhone(text, parsePhoneNumber)).toBe('+79123456789');
  });

  test('keeps another country code', () => {
    expect(normalizePhone('+375 29 123-45-67', parsePhoneNumber)).toBe(
      '+375291234567',
    );
  });

  test.each([
    '',
    '12345',
    '+7 912 345-67',
    'звонить 9123456789',
    '+79123456789 доб. 12',
  ])('rejects "%s"', text => {
    expect(getThrownCode(() => normalizePhone(text, parsePhoneNumber))).toBe(
      'phone_invalid',
    );
  });
});

describe('normalizeContact', () => {
  test.each([
    [' Anna@Example.COM ', 'anna@example.com'],
    ['info@Пример.рф', 'info@пример.рф'],
    ['8 912 345 67 89', '+79123456789'],
  ])('normalizes "%s" to %s', (text, expectedContact) => {
    expect(normalizeContact(text, parsePhoneNumber)).toBe(expectedContact);
  });

  test.each([
    'anna@',
    'anna@example',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b',
  ])('rejects %j', text => {
    expect(getThrownCode(() => normalizeContact(text, parsePhoneNumber))).toBe(
      'email_invalid',
    );
  });

  test('rejects an address of more than 254 characters', () => {
    expect(
      getThrownCode(() =>
        normalizeContact(`${'a'.repeat(243)}@example.com`, parsePhoneNumber),
      ),
    ).toBe('email_invalid');
  });
});

test.each([
  ['+79005550142', '+7 900 555-01-42'],
  ['+375291234567', '+375291234567'],
  ['anna@example.com', 'anna@example.com'],
])('formats the contact %s as %s', (contact, expectedText) => {
  expect(formatContact(contact)).toBe(expectedText);
});
