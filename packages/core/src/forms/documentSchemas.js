import {MAX_LENGTH} from '@smetka/domain/limits';
import * as z from 'zod';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  labelSchema,
} from './fieldSchemas.js';

/** Returns the schema of a form that holds any of a document's values. `order` supplies the date that it lacks. */
export function createDocumentValuesSchema(order) {
  return z
    .object({
      business_name: labelSchema,
      address: createTextSchema(MAX_LENGTH.address),
      start_date: dateSchema.nullable(),
      deadline: dateSchema.nullable(),
      contract_date: dateSchema,
      certificate_date: dateSchema,
    })
    .partial()
    .superRefine((fields, context) => {
      const {start_date: startDate, deadline} = {...order, ...fields};
      const name = ['deadline', 'start_date'].find(key => fields[key]);
      if (name && startDate && deadline && deadline < startDate) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: 'deadline_before_start',
        });
      }
    });
}

export const stageSchema = z.object({
  sections: z.array(z.string()).min(1, 'selection_required'),
  date: dateSchema,
});

export const invoiceSchema = z.object({
  amount_kopecks: amountSchema.refine(
    kopecks => kopecks > 0,
    'number_not_positive',
  ),
  date: dateSchema,
});

export const changeOrderSchema = z.object({date: dateSchema});
