import {MAX_LENGTH} from '@smetka/domain/limits';
import {parsePercent} from '@smetka/domain/money';
import {
  MAX_PRICE_DECREASE_PERCENT,
  MAX_PRICE_INCREASE_PERCENT,
} from '@smetka/domain/priceList/repricing';
import * as z from 'zod';
import {
  amountSchema,
  createParsedSchema,
  createTextSchema,
  nameSchema,
  unitSchema,
} from './fieldSchemas.js';

export const priceItemSchema = z.object({
  name: nameSchema,
  unit: unitSchema,
  price_kopecks: amountSchema,
  work_type: createTextSchema(MAX_LENGTH.label),
});

/** `percent` becomes negative for a decrease. A null `workType` means the whole price list. */
export const repricingSchema = z
  .object({
    percent: createParsedSchema(text =>
      parsePercent(text, MAX_PRICE_INCREASE_PERCENT),
    ).refine(percent => percent > 0, 'number_not_positive'),
    isDecrease: z.boolean(),
    stepKopecks: z.number(),
    workType: z.string().nullable(),
  })
  .transform(({percent, isDecrease, ...fields}) => ({
    ...fields,
    percent: isDecrease ? -percent : percent,
  }))
  .refine(({percent}) => percent >= -MAX_PRICE_DECREASE_PERCENT, {
    path: ['percent'],
    message: 'number_too_large',
  });
