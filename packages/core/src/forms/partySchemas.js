// The details of the two parties to a contract. Checksums are record rules, which report under the same fields.
import {DomainError} from '@smetka/domain/errors';
import {MAX_LENGTH} from '@smetka/domain/limits';
import {IDENTIFIER_LENGTHS_BY_LEGAL_FORM} from '@smetka/domain/partyDetails';
import * as z from 'zod';
import {
  createOptionalSchema,
  createTextSchema,
  labelSchema,
  optionalPhoneSchema,
} from './fieldSchemas.js';

const MAX_WARRANTY_MONTHS = 600;

function parseWarrantyMonths(text) {
  if (!/^\d+$/.test(text.trim()) || Number(text) > MAX_WARRANTY_MONTHS) {
    throw new DomainError(
      `month_count_invalid:${MAX_WARRANTY_MONTHS}`,
      `text must be an integer from 0 to ${MAX_WARRANTY_MONTHS}, received "${text}"`,
    );
  }
  return Number(text);
}

// Banks print an account number in groups.
const identifierSchema = z
  .string()
  .overwrite(text => text.replace(/[\s.-]/g, '').toUpperCase());

export const PARTY_DETAILS_SHAPE = {
  legal_name: labelSchema,
  legal_address: createTextSchema(MAX_LENGTH.address),
  inn: identifierSchema,
  kpp: identifierSchema,
  ogrn: identifierSchema,
  signer_name: labelSchema,
  details: createTextSchema(MAX_LENGTH.note),
};

/** Returns the form values of PARTY_DETAILS_SHAPE. `record` is absent for a new client. */
export function getPartyDetailsValues(record) {
  return Object.fromEntries(
    Object.keys(PARTY_DETAILS_SHAPE).map(name => [name, record?.[name] ?? '']),
  );
}

export const BUSINESS_DETAILS_SHAPE = {
  business_name: labelSchema,
  business_phone: optionalPhoneSchema,
  legal_form: z.string(),
  ...PARTY_DETAILS_SHAPE,
  bank_name: labelSchema,
  bank_bik: identifierSchema,
  bank_account: identifierSchema,
  bank_correspondent_account: identifierSchema,
  vat_rate: z.number().nullable(),
  warranty_months: createOptionalSchema(parseWarrantyMonths),
  contract_terms: createTextSchema(MAX_LENGTH.longText),
};

/** Clears the identifiers that the legal form does not have, and checks the length of the others. */
function applyLegalForm(fields, context) {
  const lengths = IDENTIFIER_LENGTHS_BY_LEGAL_FORM[fields.legal_form];
  for (const [name, length] of Object.entries(lengths)) {
    if (fields[name] !== '' && fields[name].length !== length) {
      context.addIssue({
        code: 'custom',
        path: [name],
        message: `identifier_length_invalid:${length}`,
      });
    }
  }
  return {
    ...fields,
    kpp: lengths.kpp ? fields.kpp : '',
    ogrn: lengths.ogrn ? fields.ogrn : '',
  };
}

export const businessDetailsSchema = z
  .object(BUSINESS_DETAILS_SHAPE)
  .transform(applyLegalForm);
