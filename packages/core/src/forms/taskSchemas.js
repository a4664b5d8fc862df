import {parseScaledDecimal} from '@smetka/domain/decimals';
import {
  MAX_LENGTH,
  MAX_OFFSET_DAYS,
  MAX_TEMPLATE_STEP_COUNT,
} from '@smetka/domain/limits';
import * as z from 'zod';
import {
  createParsedSchema,
  createTextSchema,
  dateSchema,
  nameSchema,
} from './fieldSchemas.js';

const dayCountSchema = z
  .string()
  .refine(text => !/[.,]/.test(text), 'number_not_integer')
  .pipe(createParsedSchema(text => parseScaledDecimal(text, 0)))
  .refine(dayCount => dayCount <= MAX_OFFSET_DAYS, 'number_too_large');

/** `dueKind` selects which of `due` and `offset_days` is stored. The other becomes null. */
export const taskDueSchema = z
  .discriminatedUnion('dueKind', [
    z.object({dueKind: z.literal('date'), due: dateSchema.nullable()}),
    z.object({
      dueKind: z.literal('offset'),
      dayCount: dayCountSchema,
      isBeforeStart: z.boolean(),
    }),
  ])
  .transform(({dueKind, due, dayCount, isBeforeStart}) =>
    dueKind === 'date'
      ? {due, offset_days: null}
      : {due: null, offset_days: isBeforeStart ? -dayCount : dayCount},
  );

export const taskSchema = z.intersection(
  z.object({
    title: nameSchema,
    done: z.boolean(),
    is_client_visible: z.boolean(),
  }),
  taskDueSchema,
);

/** Blank steps are dropped. An error of the whole list is shown at its first step. */
export const taskTemplateSchema = z.object({
  name: nameSchema,
  steps: z
    .array(z.object({title: createTextSchema(MAX_LENGTH.name)}))
    .transform(steps => steps.map(step => step.title).filter(Boolean))
    .refine(steps => steps.length > 0, {
      path: [0, 'title'],
      message: 'required',
    })
    .refine(steps => steps.length <= MAX_TEMPLATE_STEP_COUNT, {
      path: [0, 'title'],
      message: `too_many_items:${MAX_TEMPLATE_STEP_COUNT}`,
    }),
  is_client_visible: z.boolean(),
});
