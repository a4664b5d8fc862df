import {describe, expect, test} from 'vitest';
import {
  createDiscountSchema,
  createEstimateNameSchema,
  workLineCellsSchema,
} from '../../src/forms/estimateSchemas.js';

const listErrors = (schema, values) =>
  schema
    .safeParse(values)
    .error?.issues.map(({path, message}) => `${path}: ${message}`);

describe('a discount on work for 1 000 ₽', () => {
  const schema = createDiscountSchema(100_000);

  test.each([
    ['percent', '7,5%', 7.5],
    ['percent', '100', 100],
    ['amount', '1 000', 100_000],
    ['amount', '', null],
    ['percent', '0', null],
  ])('reads the %s "%s"', (kind, value, expectedValue) => {
    expect(schema.parse({kind, value})).toEqual({kind, value: expectedValue});
  });

  test.each([
    ['amount', '1 000,01', 'discount_too_large'],
    ['percent', '100,01', 'discount_too_large'],
    ['percent', '-5', 'number_negative'],
  ])('refuses the %s "%s"', (kind, value, code) => {
    expect(listErrors(schema, {kind, value})).toEqual([`value: ${code}`]);
  });
});

test('a line amount of a billion roubles is an error of the price', () => {
  expect(
    listErrors(workLineCellsSchema, {
      name: 'Tiling',
      qty: '1000',
      unit: '',
      price_kopecks: '1 000 000',
    }),
  ).toEqual(['price_kopecks: line_amount_too_large']);
});

test('a name that another section has is refused', () => {
  expect(
    listErrors(createEstimateNameSchema(['Kitchen']), {name: ' Kitchen '}),
  ).toEqual(['name: name_taken']);
});
