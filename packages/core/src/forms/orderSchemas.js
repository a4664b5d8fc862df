// Schemas of the order, receipt and material editors.
import {ORDER_STATUSES, RECEIPT_KINDS} from '@smetka/domain/enums';
import {MAX_LENGTH} from '@smetka/domain/limits';
import {buildStatusFields} from '@smetka/domain/orderStatus';
import * as z from 'zod';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  nameSchema,
  optionalAmountSchema,
  optionalPhoneSchema,
  quantitySchema,
  tagsSchema,
  timeSchema,
  unitSchema,
} from './fieldSchemas.js';

const orderSchema = z
  .object({
    title: nameSchema,
    client_id: z.string().nullable(),
    client_name: nameSchema,
    client_phone: optionalPhoneSchema,
    address: createTextSchema(MAX_LENGTH.address),
    visit_time: timeSchema.nullable(),
    visit_date: dateSchema.nullable(),
    start_date: dateSchema.nullable(),
    deadline: dateSchema.nullable(),
    departure_time: timeSchema.nullable(),
    status: z.enum(ORDER_STATUSES),
    tags: tagsSchema,
    payment_due: dateSchema.nullable(),
    agreed_advance_kopecks: optionalAmountSchema,
    notes: createTextSchema(MAX_LENGTH.longText),
  })
  .refine(
    ({start_date, deadline}) =>
      !start_date || !deadline || deadline >= start_date,
    {
      path: ['deadline'],
      message: 'deadline_before_start',
    },
  )
  .refine(({visit_time, visit_date}) => !visit_time || visit_date, {
    path: ['visit_date'],
    message: 'required',
  });

/** A form without a chosen client yields `newClientId` as its `client_id`. */
export function createOrderSchema(newClientId) {
  return orderSchema.transform(fields => ({
    ...fields,
    ...buildStatusFields(fields.status),
    client_id: fields.client_id ?? newClientId,
  }));
}

export const paymentDueSchema = z.object({payment_due: dateSchema});

/** `kind` is null until the user chooses one. */
export const receiptSchema = z.object({
  amount_kopecks: amountSchema,
  kind: z.enum(RECEIPT_KINDS).nullable(),
  date: dateSchema,
  note: createTextSchema(MAX_LENGTH.note),
});

export const materialSchema = z
  .object({
    name: nameSchema,
    qty: quantitySchema,
    unit: unitSchema,
    unit_cost_kopecks: amountSchema,
    date: dateSchema,
    client_price_kopecks: optionalAmountSchema,
    is_planned: z.boolean(),
  })
  .transform(({is_planned, ...fields}) => ({
    ...fields,
    is_purchased: !is_planned,
  }));
