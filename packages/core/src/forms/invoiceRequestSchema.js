// Converts the Pro page's form to the body of POST /billing/invoices.
import {isValidInn, isValidKpp} from '@smetka/domain/partyDetails';
import * as z from 'zod';
import {nameSchema} from './fieldSchemas.js';

const taxNumberSchema = z
  .string()
  .overwrite(text => text.replace(/\s/g, '').toUpperCase());

export const invoiceRequestSchema = z
  .discriminatedUnion('isCompany', [
    z.object({isCompany: z.literal(false), period: z.string()}),
    z.object({
      isCompany: z.literal(true),
      period: z.string(),
      name: nameSchema,
      inn: taxNumberSchema.refine(isValidInn, 'inn_invalid'),
      kpp: taxNumberSchema.refine(
        kpp => kpp === '' || isValidKpp(kpp),
        'kpp_invalid',
      ),
    }),
  ])
  .transform(({isCompany, period, ...payer}) =>
    isCompany ? {period, payer} : {period},
  );
