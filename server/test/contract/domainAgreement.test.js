// packages/domain and openapi/records.yaml describe the same records.
import * as enums from '@smetka/domain/enums';
import * as limits from '@smetka/domain/limits';
import {
  TABLES,
  TABLE_NAMES,
  buildRecord,
  getWritableFields,
} from '@smetka/domain/tables';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import {describe, expect, test} from 'vitest';
import {API_CONTRACT, RECORD_SCHEMAS} from '../../src/http/apiContract.js';

const ajv = addFormats(new Ajv());

function getFieldSchema(qualifiedField) {
  const [table, field] = qualifiedField.split('.');
  return RECORD_SCHEMAS[table].properties[field];
}

test('both list the same tables', () => {
  expect(Object.keys(RECORD_SCHEMAS)).toEqual(TABLE_NAMES);
});

describe.each(TABLE_NAMES.filter(table => !TABLES[table].isPullOnly))(
  '%s',
  table => {
    const {properties, required} = RECORD_SCHEMAS[table];
    const {requiredFields} = TABLES[table];

    test('has the same writable fields', () => {
      const writableFields = Object.keys(properties).filter(
        field => !properties[field].readOnly,
      );

      expect(writableFields.sort()).toEqual(
        ['id', 'updated_at', ...getWritableFields(table)].sort(),
      );
    });

    test('has the same required fields', () => {
      expect(required).toEqual(['id', 'updated_at', ...requiredFields]);
    });

    test('has defaults that its schema accepts', () => {
      const record = buildRecord(table, {
        updated_at: '2027-01-18T06:41:00.000Z',
      });

      const invalidDefaults = Object.entries(record).filter(
        ([field, value]) =>
          !properties[field].readOnly &&
          !ajv.validate(properties[field], value),
      );

      expect(invalidDefaults).toEqual([]);
    });

    test('bounds every amount by MAX_AMOUNT_KOPECKS', () => {
      const unboundedFields = Object.keys(properties).filter(
        field =>
          field.endsWith('_kopecks') &&
          properties[field].maximum !== limits.MAX_AMOUNT_KOPECKS,
      );

      expect(unboundedFields).toEqual([]);
    });
  },
);

test.each([
  ['accounts.industry', {enum: [...enums.INDUSTRY_IDS, null]}],
  ['accounts.language', {enum: enums.LANGUAGES}],
  ['accounts.legal_form', {enum: enums.LEGAL_FORMS}],
  ['orders.status', {enum: enums.ORDER_STATUSES}],
  ['receipts.kind', {enum: enums.RECEIPT_KINDS}],
  ['photos.tag', {enum: enums.PHOTO_TAGS}],
  ['expenses.category', {enum: enums.EXPENSE_CATEGORIES}],
  ['work_lines.unit', {maxLength: limits.MAX_LENGTH.unit}],
  ['work_lines.section', {maxLength: limits.MAX_LENGTH.label}],
  ['work_lines.name', {maxLength: limits.MAX_LENGTH.name}],
  ['orders.address', {maxLength: limits.MAX_LENGTH.address}],
  ['receipts.note', {maxLength: limits.MAX_LENGTH.note}],
  ['orders.notes', {maxLength: limits.MAX_LENGTH.longText}],
  [
    'orders.tags',
    {maxItems: limits.MAX_TAG_COUNT, items: {maxLength: limits.MAX_LENGTH.tag}},
  ],
  [
    'orders.agreed_estimate',
    {properties: {lines: {maxItems: limits.MAX_ROWS_PER_ORDER}}},
  ],
  [
    'work_lines.qty',
    {minimum: 1 / 10 ** limits.QTY_DECIMAL_COUNT, maximum: limits.MAX_QTY},
  ],
  ['work_lines.variant', {maximum: limits.MAX_VARIANT_NUMBER}],
  ['task_templates.steps', {maxItems: limits.MAX_TEMPLATE_STEP_COUNT}],
  [
    'tasks.offset_days',
    {minimum: -limits.MAX_OFFSET_DAYS, maximum: limits.MAX_OFFSET_DAYS},
  ],
  [
    'visits.reminders',
    {
      maxItems: limits.MAX_REMINDER_COUNT,
      items: {maximum: limits.MAX_REMINDER_MINUTES},
    },
  ],
])('%s has the same values and bounds', (qualifiedField, expectedSchema) => {
  expect(getFieldSchema(qualifiedField)).toMatchObject(expectedSchema);
});

test('a date has the same bounds', () => {
  const dates = ['1999-12-31', '2000-01-01', '2099-12-31', '2100-01-01'];

  expect(
    dates.filter(date => ajv.validate(getFieldSchema('receipts.date'), date)),
  ).toEqual([limits.MIN_DATE, limits.MAX_DATE]);
});

test('a sync request has the same maximum entry count', () => {
  const {schema} =
    API_CONTRACT.paths['/sync'].post.requestBody.content['application/json'];

  expect(schema.properties.entries.maxItems).toBe(limits.MAX_SYNC_ENTRY_COUNT);
});
