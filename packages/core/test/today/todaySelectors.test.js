import {buildMonthPeriod} from '@smetka/domain/finance/periods';
import {getStarterPriceItems} from '@smetka/domain/industries';
import {
  buildAccount,
  buildMaterial,
  buildOrder,
  buildPriceItem,
  buildReceipt,
} from '@smetka/domain/test/builders';
import {describe, expect, test} from 'vitest';
import {
  selectFirstSteps,
  selectReceiptSummary,
} from '../../src/redux/selectors/todaySelectors.js';
import {buildState} from '../buildState.js';

const ACCOUNT = buildAccount();
const STARTER_ITEMS = getStarterPriceItems('renovation', 'ru').map(
  ({name, price_kopecks}) => buildPriceItem({name, price_kopecks}),
);

function listStepKeys(records, dismissedStepIds = []) {
  const state = {
    ...buildState({
      accounts: [ACCOUNT],
      price_items: STARTER_ITEMS,
      ...records,
    }),
    settings: {dismissedStepIds},
  };
  return selectFirstSteps(state).map(step => step.key);
}

describe('selectFirstSteps', () => {
  test('offers both steps to a new account', () => {
    expect(listStepKeys()).toEqual(['prices', 'business']);
  });

  test('omits the prices after one is edited', () => {
    const [first, ...others] = STARTER_ITEMS;

    expect(
      listStepKeys({price_items: [{...first, price_kopecks: 1}, ...others]}),
    ).toEqual(['business']);
  });

  test('keeps the business step until there is a phone too', () => {
    expect(
      listStepKeys({accounts: [{...ACCOUNT, business_name: 'Ровный дом'}]}),
    ).toEqual(['prices', 'business']);
  });

  test('applies only this account’s dismissals', () => {
    expect(
      listStepKeys({}, [
        `${ACCOUNT.id}/business`,
        `${crypto.randomUUID()}/prices`,
      ]),
    ).toEqual(['prices']);
  });

  test('offers nothing from the fourth order on', () => {
    expect(
      listStepKeys({orders: Array.from({length: 4}, () => buildOrder())}),
    ).toEqual([]);
  });
});

test('selectReceiptSummary subtracts a refund, and omits materials and other months', () => {
  const order = buildOrder();
  const state = buildState({
    orders: [order],
    materials: [buildMaterial({order_id: order.id})],
    receipts: [
      {},
      {kind: 'refund', amount_kopecks: 100},
      {date: '2026-12-31'},
    ].map(fields => buildReceipt({order_id: order.id, ...fields})),
  });

  expect(selectReceiptSummary(state, buildMonthPeriod('2027-01'))).toEqual({
    receivedKopecks: 49_900,
    paymentCount: 1,
  });
});
