import {expect, test} from 'vitest';
import {
  amendAgreedEstimate,
  buildAgreedEstimate,
  buildLinkApproval,
  isApprovalPending,
} from '../src/agreedEstimate.js';
import {getEstimateDifference} from '../src/estimateDifference.js';
import {buildOrderGroup, buildWorkLine} from './builders.js';
import {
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
const CHANGED_GROUP = buildOrderGroup(
  buildFields(12, {...AGREED_ORDER, deadline: '2027-02-05'}),
);
const AMENDED_ORDER = {
  deadline: '2027-02-05',
  agreed_estimate: amendAgreedEstimate(CHANGED_GROUP, '2027-01-15'),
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
  const approval = buildLinkApproval(CHANGED_GROUP, {date: '2027-01-14'});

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
