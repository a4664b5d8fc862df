// Schemas that turn a typed value into a stored one. Each error message is a key of translations/*/errors.js.
import {normalizePhone} from '@smetka/domain/contacts';
import {isValidDate} from '@smetka/domain/dates';
import {DomainError} from '@smetka/domain/errors';
import {MAX_LENGTH, MAX_TAG_COUNT} from '@smetka/domain/limits';
import {parseAmount, parseQuantity} from '@smetka/domain/money';
import parsePhoneNumber from 'libphonenumber-js';
import * as z from 'zod';

// Pasted text can hold NUL or half of a surrogate pair, and PostgreSQL stores neither.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Returns a schema that runs `parseText` and reports the code of its DomainError. */
export function createParsedSchema(parseText) {
  return z.string().transform((text, context) => {
    try {
      return parseText(text);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      context.addIssue({code: 'custom', message: error.code});
      return z.NEVER;
    }
  });
}

/** Like createParsedSchema, but blank text gives null. */
export function createOptionalSchema(parseText) {
  return createParsedSchema(text =>
    text.trim() === '' ? null : parseText(text),
  );
}

export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite(text => text.replace(UNSTORABLE_CHARACTER_PATTERN, '').trim())
    .max(maxLength, `text_too_long:${maxLength}`);
}

export const nameSchema = createTextSchema(MAX_LENGTH.name).min(1, 'required');
export const labelSchema = createTextSchema(MAX_LENGTH.label);
/** A keyboard has no superscript digits, so "м2" and "м3" become "м²" and "м³". */
export const unitSchema = createTextSchema(MAX_LENGTH.unit).overwrite(text =>
  text.replace(/^([мm])2$/, '$1²').replace(/^([мm])3$/, '$1³'),
);
export const amountSchema = createParsedSchema(parseAmount);
export const optionalAmountSchema = createOptionalSchema(parseAmount);
export const quantitySchema = createParsedSchema(parseQuantity);
export const optionalPhoneSchema = createOptionalSchema(text =>
  normalizePhone(text, parsePhoneNumber),
);
export const dateSchema = z
  .string('required')
  .refine(isValidDate, 'date_invalid');
export const timeSchema = z
  .string('required')
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time_invalid');

export const tagsSchema = z
  .array(z.string())
  .max(MAX_TAG_COUNT, `too_many_items:${MAX_TAG_COUNT}`)
  .refine(
    tags => tags.every(tag => tag.length <= MAX_LENGTH.tag),
    `text_too_long:${MAX_LENGTH.tag}`,
  );
