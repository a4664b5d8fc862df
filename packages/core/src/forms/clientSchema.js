import {MAX_LENGTH} from '@smetka/domain/limits';
import * as z from 'zod';
import {
  createTextSchema,
  nameSchema,
  optionalPhoneSchema,
  tagsSchema,
} from './fieldSchemas.js';
import {PARTY_DETAILS_SHAPE} from './partySchemas.js';

export const clientSchema = z.object({
  name: nameSchema,
  phone: optionalPhoneSchema,
  address: createTextSchema(MAX_LENGTH.address),
  tags: tagsSchema,
  notes: createTextSchema(MAX_LENGTH.longText),
  ...PARTY_DETAILS_SHAPE,
});
