// Checks one sync entry against its table's OpenAPI schema.
import {TABLES, TABLE_NAMES} from '@smetka/domain/tables';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {isPossiblePhoneNumber} from 'libphonenumber-js';
import {RECORD_SCHEMAS} from '../http/apiContract.js';
import {ApiError} from '../http/errors.js';

const ajv = addFormats(new Ajv());

export const isRecordId = ajv.compile(RECORD_SCHEMAS.orders.properties.id);

function getAllowedOperations(table) {
  if (TABLES[table].isPullOnly) {
    return [];
  }
  return table === 'accounts' ? ['update'] : ['insert', 'update', 'delete'];
}

function compilePayloadValidator(table) {
  const schema = RECORD_SCHEMAS[table];
  const writableProperties = Object.entries(schema.properties).filter(
    ([, {readOnly}]) => !readOnly,
  );
  return ajv.compile({
    ...schema,
    required: ['id', 'updated_at'],
    properties: Object.fromEntries(writableProperties),
  });
}

const PAYLOAD_VALIDATORS = new Map(
  TABLE_NAMES.map(table => [table, compilePayloadValidator(table)]),
);

function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

/** Returns whether every string in the JSON `value` is one that PostgreSQL can store. */
function isStorableValue(value) {
  return typeof value === 'string'
    ? value.isWellFormed() && !value.includes('\0')
    : Object.values(value ?? {}).every(isStorableValue);
}

const PHONE_CHECK = {
  isValid: isPossiblePhoneNumber,
  expectation: 'must be an E.164 number',
};
const TIMESTAMP_CHECK = {
  isValid: text => Date.parse(text) >= 0 && Date.parse(text) < Date.UTC(2999),
  expectation: 'must be between 1970-01-01 and 2999-01-01 in UTC',
};

/** Checks that a JSON schema cannot express, by field name. */
const FIELD_CHECKS = {
  phone: PHONE_CHECK,
  business_phone: PHONE_CHECK,
  time_zone: {isValid: isTimeZone, expectation: 'must be an IANA time zone'},
  variant_names: {
    isValid: names =>
      Object.keys(names).every(key => /^[1-9]\d{0,8}$/.test(key)),
    expectation: 'must have variant numbers as keys',
  },
  created_at: TIMESTAMP_CHECK,
  updated_at: TIMESTAMP_CHECK,
  taken_at: TIMESTAMP_CHECK,
  starts_at: TIMESTAMP_CHECK,
  ends_at: TIMESTAMP_CHECK,
};

/** @throws {ApiError} With the `field` at fault, unless `entry` is well formed. */
export function validateEntry({table, op, payload}) {
  const validatePayload = PAYLOAD_VALIDATORS.get(table);
  if (!validatePayload || !getAllowedOperations(table).includes(op)) {
    throw new ApiError(
      400,
      'operation_not_allowed',
      `op "${op}" is not allowed on table "${table}"`,
    );
  }
  const createFieldError = (field, expectation) =>
    new ApiError(400, 'invalid_value', `${table}.${field} ${expectation}`, {
      field,
    });

  if (!validatePayload(payload)) {
    const [{instancePath, params, message}] = validatePayload.errors;
    const field = instancePath.split('/')[1] ?? params.missingProperty;
    throw field
      ? createFieldError(field, message)
      : createFieldError(params.additionalProperty, 'is not a writable field');
  }
  const missingField =
    op === 'insert' &&
    TABLES[table].requiredFields.find(field => !(field in payload));
  if (missingField) {
    throw createFieldError(missingField, 'is required');
  }
  for (const [field, value] of Object.entries(payload)) {
    if (!isStorableValue(value)) {
      throw createFieldError(field, 'must be well-formed Unicode without NUL');
    }
    const check = FIELD_CHECKS[field];
    if (check && value !== null && !check.isValid(value)) {
      throw createFieldError(field, check.expectation);
    }
  }
}
