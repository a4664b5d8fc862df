import {buildAccount, buildOrder} from '@smetka/domain/test/builders';
import {expect, test} from 'vitest';
import {
  createDocumentValuesSchema,
  invoiceSchema,
} from '../../src/forms/documentSchemas.js';
import {businessDetailsSchema} from '../../src/forms/partySchemas.js';

const parseDetails = values =>
  businessDetailsSchema.safeParse(
    buildAccount({business_phone: '', warranty_months: '', ...values}),
  );

test('typed business details become stored values', () => {
  const {data} = parseDetails({
    business_phone: '8 (912) 345-67-89',
    bank_account: '40702.810.9.0000 0002851',
    warranty_months: ' 24 ',
  });

  expect(data).toMatchObject({
    business_phone: '+79123456789',
    bank_account: '40702810900000002851',
    warranty_months: 24,
  });
});

test('a self-employed owner keeps no KPP or OGRN', () => {
  const {data} = parseDetails({
    legal_form: 'self_employed',
    kpp: '784301001',
    ogrn: '1027812400868',
  });

  expect(data).toMatchObject({kpp: '', ogrn: ''});
});

test.each([
  [
    {legal_form: 'company', inn: '123456789047'},
    'inn',
    'identifier_length_invalid:10',
  ],
  [
    {legal_form: 'sole_proprietor', ogrn: '1027812400868'},
    'ogrn',
    'identifier_length_invalid:15',
  ],
  [{warranty_months: '1,5'}, 'warranty_months', 'month_count_invalid:600'],
  [{warranty_months: '601'}, 'warranty_months', 'month_count_invalid:600'],
])('business details refuse %j', (values, name, message) => {
  expect(parseDetails(values).error.issues).toMatchObject([
    {path: [name], message},
  ]);
});

test.each([
  [{start_date: '2027-03-02'}, 'start_date', 'deadline_before_start'],
  [{contract_date: null}, 'contract_date', 'required'],
])('document values refuse %j', (values, name, message) => {
  const schema = createDocumentValuesSchema(
    buildOrder({deadline: '2027-03-01'}),
  );

  expect(schema.safeParse(values).error.issues).toMatchObject([
    {path: [name], message},
  ]);
});

test('an invoice refuses a zero amount', () => {
  const {error} = invoiceSchema.safeParse({
    amount_kopecks: '0',
    date: '2027-01-10',
  });

  expect(error.issues).toMatchObject([
    {path: ['amount_kopecks'], message: 'number_not_positive'},
  ]);
});
