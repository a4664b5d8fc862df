import {expect, test} from 'vitest';
import {buildAgreedEstimate} from '../src/agreedEstimate.js';
import {
  buildContractDetails,
  hasChangedContractDetails,
} from '../src/documents/contractDetails.js';
import {getMissingValues} from '../src/documents/missingValues.js';
import {buildWorkLine} from './builders.js';
import {buildDocumentInput, buildTestDocument} from './documentBuilders.js';

const BASE_FIELDS = {
  account: {warranty_months: 12, contract_terms: 'Шумим до 19:00.'},
  client: {id: 'first-client', phone: '+79123456789'},
  order: {
    address: 'пр. Мира, 8',
    contract_date: '2027-01-10',
    start_date: '2027-01-11',
    deadline: '2027-01-29',
  },
  workLines: [buildWorkLine()],
};

const applyEdits = (fields, edits) => ({
  ...fields,
  account: {...fields.account, ...edits.account},
  client: {...fields.client, ...edits.client},
  order: {...fields.order, ...edits.order},
});

/** Returns the records of an order that was agreed with `initialFields` and then got `edits`. */
function editAfterAgreement(edits, initialFields = {}) {
  const fields = applyEdits(BASE_FIELDS, initialFields);
  const input = buildDocumentInput(fields);
  fields.order.agreed_estimate = buildAgreedEstimate(input.group, {
    date: '2027-01-09',
    contractDetails: buildContractDetails(input),
  });
  return applyEdits(fields, edits);
}

const buildReprint = (edits, initialFields) =>
  buildTestDocument('contract', editAfterAgreement(edits, initialFields));

test.each([
  {order: {title: 'Кухня', address: ''}},
  {client: {name: 'Анна Иванова', phone: null}},
  {client: {id: 'second-client', name: 'Борис', inn: '7827004526'}},
  {account: {warranty_months: 24, contract_terms: 'Мусор вывозим.'}},
  {account: {business_name: 'Новый дом', business_phone: '+79005550143'}},
  {account: {legal_form: 'company', inn: '7827004526', kpp: '782701001'}},
  {account: {bank_name: 'Другой банк'}},
  {account: {vat_rate: 22}},
  {account: {industry: 'events'}},
])('a reprint is unchanged by %j', edits => {
  expect(buildReprint(edits)).toEqual(buildReprint({}));
});

test('a reprint gains no warranty or terms that were set afterwards', () => {
  const withoutTerms = {account: {warranty_months: null, contract_terms: ''}};

  expect(buildReprint({account: BASE_FIELDS.account}, withoutTerms)).toEqual(
    buildReprint({}, withoutTerms),
  );
});

test('a reprint keeps the business details after Pro expires', () => {
  expect(buildReprint({account: {plan: 'free'}}).blocks).toEqual(
    buildReprint({}).blocks,
  );
});

test('an agreement on the free plan records no Pro details', () => {
  const model = buildReprint({}, {account: {plan: 'free'}});

  expect(JSON.stringify(model)).not.toMatch(/ИНН|Невский/);
});

test.each([
  ['order', 'address', 'ул. Лесная, 5'],
  ['client', 'details', 'Паспорт 4500 123456'],
  ['account', 'business_name', 'Новый дом'],
  ['account', 'inn', '123456789047'],
])('a blank %s.%s can be filled in afterwards', (recordName, field, value) => {
  const model = buildReprint(
    {[recordName]: {[field]: value}},
    {[recordName]: {[field]: ''}},
  );

  expect(JSON.stringify(model)).toContain(value);
});

test('a contract without its own date takes the date of the agreement', () => {
  expect(buildReprint({order: {contract_date: null}}).subtitle).toBe(
    'от 9 января 2027 г.',
  );
});

test('a recorded address is not missing after the order loses it', () => {
  const input = buildDocumentInput(editAfterAgreement({order: {address: ''}}));

  expect(getMissingValues('contract', input)).toEqual([]);
});

test.each([
  [{client: {name: 'Анна Иванова'}}, true],
  [{client: {details: 'Паспорт 4500 123456'}}, false],
  [{account: {plan: 'free'}}, false],
])('after %j, hasChangedContractDetails is %s', (edits, expectedResult) => {
  const input = buildDocumentInput(editAfterAgreement(edits));

  expect(hasChangedContractDetails(input)).toBe(expectedResult);
});
