import {describe, expect, test} from 'vitest';
import {
  buildAgreedEstimate,
  buildLinkApproval,
  isApprovalPending,
} from '../src/agreedEstimate.js';
import {signChangeOrder} from '../src/documents/changeOrders.js';
import {getEstimateDifference} from '../src/estimateDifference.js';
import {buildOrderGroup, buildWorkLine} from './builders.js';
import {
  buildDocumentInput,
  buildTestDocument,
  getParagraphText,
  listTotals,
} from './documentBuilders.js';

const WORK_LINE = buildWorkLine({price_kopecks: 10_000_00});

const buildFields = (qty, order) => ({
  order: {deadline: '2027-01-29', ...order},
  workLines: [{...WORK_LINE, qty}],
});

const AGREED_ORDER = {
  agreed_estimate: buildAgreedEstimate(buildOrderGroup(buildFields(10)), {
    date: '2027-01-10',
  }),
};
const CHANGED_FIELDS = buildFields(12, {
  ...AGREED_ORDER,
  deadline: '2027-02-05',
});
const AMENDED_ORDER = {
  deadline: '2027-02-05',
  agreed_estimate: signChangeOrder({
    ...buildDocumentInput(CHANGED_FIELDS),
    today: '2027-01-15',
  }),
};

const buildSecondAgreement = () =>
  buildTestDocument('change_order', buildFields(13, AMENDED_ORDER));

test('a signed supplementary agreement leaves no difference', () => {
  const group = buildOrderGroup(buildFields(12, AMENDED_ORDER));

  expect(getEstimateDifference(group).hasChanges).toBe(false);
});

test('a signed supplementary agreement leaves the contract unchanged', () => {
  expect(buildTestDocument('contract', buildFields(12, AMENDED_ORDER))).toEqual(
    buildTestDocument('contract', buildFields(10, AGREED_ORDER)),
  );
});

test('a signed supplementary agreement supersedes a pending answer', () => {
  const approval = buildLinkApproval(buildOrderGroup(CHANGED_FIELDS), {
    date: '2027-01-14',
  });

  expect(isApprovalPending({approval, revoked: false}, AMENDED_ORDER)).toBe(
    false,
  );
});

test('the second agreement has the next number', () => {
  expect(buildSecondAgreement().title).toBe('Дополнительное соглашение № 2');
});

test('the second agreement starts from the price of the first', () => {
  expect(listTotals(buildSecondAgreement())).toEqual([
    'Прежняя цена 120 000,00 ₽',
    'Изменения в смете +10 000,00 ₽',
    'Новая цена 130 000,00 ₽',
  ]);
});

test('the second agreement does not repeat the deadline of the first', () => {
  expect(getParagraphText(buildSecondAgreement())).not.toContain(
    'Новая дата окончания',
  );
});

test("a return to the contract's deadline is stated after an agreement that was signed without a deadline", () => {
  const agreedEstimate = signChangeOrder(
    buildDocumentInput(buildFields(13, {...AMENDED_ORDER, deadline: null})),
  );

  const thirdAgreement = buildTestDocument(
    'change_order',
    buildFields(14, {agreed_estimate: agreedEstimate}),
  );

  expect(getParagraphText(thirdAgreement)).toContain('Новая дата окончания');
});

describe('a reprint after a second agreement and other edits', () => {
  const agreedEstimate = signChangeOrder(
    buildDocumentInput(buildFields(13, AMENDED_ORDER)),
  );
  const buildReprint = number =>
    buildTestDocument('change_order', {
      ...buildFields(20, {
        agreed_estimate: agreedEstimate,
        discount_percent: 5,
      }),
      account: {vat_rate: 22},
      client: {name: 'Другой клиент'},
      options: {number},
    });

  test('of the first agreement has the text of its draft', () => {
    expect(buildReprint(1).blocks).toEqual(
      buildTestDocument('change_order', CHANGED_FIELDS).blocks,
    );
  });

  test('of the second agreement equals its draft', () => {
    expect(buildReprint(2)).toEqual(buildSecondAgreement());
  });

  test('is dated the day of signing', () => {
    expect(buildReprint(1).subtitle).toMatch(/^от 15 января 2027 г\./);
  });
});
