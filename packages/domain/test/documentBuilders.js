// Builds document models for tests and reads them back as plain text.
import {buildDocument} from '../src/documents/buildDocument.js';
import {buildAccount, buildClient, buildOrderGroup} from './builders.js';
import {BUSINESS_DETAILS} from './documentSamples.js';

/** Returns a DocumentInput for order 24 of a Pro account with full details. */
export function buildDocumentInput({
  account,
  client,
  order,
  options,
  ...children
} = {}) {
  return {
    account: buildAccount({plan: 'pro', ...BUSINESS_DETAILS, ...account}),
    client: buildClient(client),
    group: buildOrderGroup({order: {order_number: 24, ...order}, ...children}),
    today: '2027-01-18',
    options,
    spellAmount: kopecks => `${kopecks} in words`,
  };
}

export const replaceSpecialSpaces = text => text.replace(/[^\S\n]/g, ' ');

/** Returns the model with ordinary spaces in place of no-break ones. */
export function buildTestDocument(kind, fields) {
  const model = buildDocument(kind, buildDocumentInput(fields));
  return JSON.parse(replaceSpecialSpaces(JSON.stringify(model)));
}

export const findBlock = (model, type) =>
  model.blocks.find(block => block.type === type);

export const listTotals = model =>
  findBlock(model, 'totals').rows.map(({label, value}) => `${label} ${value}`);

export const getParagraphText = model =>
  model.blocks.map(block => block.text ?? '').join('\n');
