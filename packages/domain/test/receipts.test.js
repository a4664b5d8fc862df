import {describe, expect, test} from 'vitest';
import {
  assertRefundsCovered,
  buildLineForReceipt,
  excludeReceipt,
  getDefaultReceiptKind,
  getRefundPriceReduction,
  includeReceipt,
} from '../src/receipts.js';
import {
  buildMaterial,
  buildOrderGroup,
  buildReceipt,
  buildWorkLine,
} from './builders.js';

const buildRefund = amount_kopecks =>
  buildReceipt({kind: 'refund', amount_kopecks});

/** Returns an order with 1 000 ₽ of work and a payment of each of `paymentsKopecks`. */
const buildPricedGroup = (paymentsKopecks, fields) =>
  buildOrderGroup({
    workLines: [buildWorkLine({price_kopecks: 100_000})],
    receipts: paymentsKopecks.map(amount_kopecks =>
      buildReceipt({amount_kopecks}),
    ),
    ...fields,
  });

describe('getDefaultReceiptKind', () => {
  test.each([
    ['advance', [], 30_000],
    ['final', [], 100_000],
    ['tranche', [30_000], 69_999],
    ['final', [30_000], 70_000],
    ['final', [30_000], 80_000],
    ['tranche', [100_000], 5_000],
  ])(
    'returns %s after payments %j for an amount of %i',
    (expectedKind, paymentsKopecks, amountKopecks) => {
      expect(
        getDefaultReceiptKind(buildPricedGroup(paymentsKopecks), amountKopecks),
      ).toBe(expectedKind);
    },
  );

  test('returns advance for the first payment of an order without a price', () => {
    expect(getDefaultReceiptKind(buildOrderGroup(), 30_000)).toBe('advance');
  });
});

describe('assertRefundsCovered', () => {
  const saveReceipt = (group, receipt) =>
    assertRefundsCovered(group, includeReceipt(group, receipt), receipt);

  test('accepts a refund of everything received', () => {
    expect(() =>
      saveReceipt(buildPricedGroup([30_000]), buildRefund(30_000)),
    ).not.toThrow();
  });

  test('refuses a refund one kopeck above the amount received', () => {
    expect(() =>
      saveReceipt(buildPricedGroup([30_000]), buildRefund(30_001)),
    ).toThrow(
      expect.objectContaining({
        code: 'refund_exceeds_received',
        field: 'amount_kopecks',
      }),
    );
  });

  test('does not count the previous amount of an edited refund', () => {
    const refund = buildRefund(20_000);
    const group = includeReceipt(buildPricedGroup([30_000]), refund);

    expect(() =>
      saveReceipt(group, {...refund, amount_kopecks: 30_000}),
    ).not.toThrow();
  });

  test('refuses to delete a payment that has been refunded', () => {
    const group = includeReceipt(buildPricedGroup([30_000]), buildRefund(1));
    const [payment] = group.receipts;

    expect(() =>
      assertRefundsCovered(group, excludeReceipt(group, payment.id), payment),
    ).toThrow(expect.objectContaining({code: 'receipts_below_refunds'}));
  });

  test('accepts a payment that only reduces an existing excess of refunds', () => {
    const group = includeReceipt(buildPricedGroup([]), buildRefund(500));

    expect(() =>
      saveReceipt(group, buildReceipt({amount_kopecks: 100})),
    ).not.toThrow();
  });
});

describe('getRefundPriceReduction', () => {
  test('converts a percent discount to an amount that includes the refund', () => {
    const group = buildPricedGroup([90_000], {order: {discount_percent: 10}});

    expect(getRefundPriceReduction(group, buildRefund(5_000))).toEqual({
      reductionKopecks: 5_000,
      orderFields: {discount_percent: null, discount_kopecks: 15_000},
    });
  });

  test('leaves out the part of the refund that returns an overpayment', () => {
    expect(
      getRefundPriceReduction(buildPricedGroup([103_000]), buildRefund(5_000))
        .reductionKopecks,
    ).toBe(2_000);
  });

  test('never discounts more than the work', () => {
    const group = buildPricedGroup([150_000], {
      materials: [buildMaterial({client_price_kopecks: 50_000})],
    });

    expect(
      getRefundPriceReduction(group, buildRefund(150_000)).reductionKopecks,
    ).toBe(100_000);
  });

  test.each([
    ['the order already has a debt', buildPricedGroup([30_000])],
    ['the refund only returns an overpayment', buildPricedGroup([105_000])],
    [
      'the order is cancelled',
      buildPricedGroup([100_000], {order: {status: 'cancelled'}}),
    ],
  ])('returns null when %s', (_description, group) => {
    expect(getRefundPriceReduction(group, buildRefund(5_000))).toBeNull();
  });
});

describe('buildLineForReceipt', () => {
  test('prices the empty selected variant at the amount', () => {
    const group = buildPricedGroup([], {
      order: {title: 'Замена крана', selected_variant: 2},
    });

    expect(buildLineForReceipt(group, 350_000)).toMatchObject({
      name: 'Замена крана',
      variant: 2,
      qty: 1,
      price_kopecks: 350_000,
    });
  });

  test('returns null for an order with lines', () => {
    expect(buildLineForReceipt(buildPricedGroup([]), 350_000)).toBeNull();
  });

  test('returns null for an order priced by billed materials', () => {
    const group = buildOrderGroup({
      materials: [buildMaterial({client_price_kopecks: 350_000})],
    });

    expect(buildLineForReceipt(group, 350_000)).toBeNull();
  });
});
