import {EXPENSE_CATEGORIES} from '@smetka/domain/enums';
import {MAX_LENGTH} from '@smetka/domain/limits';
import * as z from 'zod';
import {amountSchema, createTextSchema, dateSchema} from './fieldSchemas.js';

export const expenseSchema = z.object({
  amount_kopecks: amountSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  date: dateSchema,
  note: createTextSchema(MAX_LENGTH.note),
  order_id: z.string().nullable(),
});

export const dateRangeSchema = z
  .object({startDate: dateSchema, endDate: dateSchema})
  .refine(({startDate, endDate}) => startDate <= endDate, {
    path: ['endDate'],
    message: 'date_range_reversed',
    when: ({issues}) => issues.length === 0,
  });
