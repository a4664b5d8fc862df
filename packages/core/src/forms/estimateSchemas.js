// Form schemas of an order's estimate.
import {MAX_AMOUNT_KOPECKS} from '@smetka/domain/limits';
import {parsePercent} from '@smetka/domain/money';
import {parseDimension} from '@smetka/domain/room';
import {getWorkLineKopecks} from '@smetka/domain/totals';
import * as z from 'zod';
import {
  amountSchema,
  createOptionalSchema,
  labelSchema,
  nameSchema,
  optionalAmountSchema,
  quantitySchema,
  unitSchema,
} from './fieldSchemas.js';

export const dimensionSchema = createOptionalSchema(parseDimension);

/** The typed values of a work line: one row of the estimate table. */
export const workLineCellsSchema = z
  .object({
    name: nameSchema,
    qty: quantitySchema,
    unit: unitSchema,
    price_kopecks: amountSchema,
  })
  .refine(line => getWorkLineKopecks(line) <= MAX_AMOUNT_KOPECKS, {
    path: ['price_kopecks'],
    message: 'line_amount_too_large',
    when: ({issues}) => issues.length === 0,
  });

export const workLineSchema = workLineCellsSchema.safeExtend({
  section: labelSchema,
  variant: z.number(),
  shouldSaveToPriceList: z.boolean(),
});

export const pickedLinesSchema = z.object({
  selections: z.array(z.object({priceItem: z.any(), qty: quantitySchema})),
});

/** The name of a variant or a section, which must differ from `takenNames`. */
export function createEstimateNameSchema(takenNames) {
  return z.object({
    name: labelSchema
      .min(1, 'required')
      .refine(name => !takenNames.includes(name), 'name_taken'),
  });
}

/** `value` becomes a percentage or kopecks, or null for no discount. */
export function createDiscountSchema(workKopecks) {
  const createKindSchema = (kind, valueSchema, maximum) =>
    z.object({
      kind: z.literal(kind),
      value: valueSchema
        .transform(value => value || null)
        .refine(value => value <= maximum, 'discount_too_large'),
    });
  return z.discriminatedUnion('kind', [
    createKindSchema(
      'percent',
      createOptionalSchema(text => parsePercent(text, Infinity)),
      100,
    ),
    createKindSchema('amount', optionalAmountSchema, workKopecks),
  ]);
}
