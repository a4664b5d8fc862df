// Defaults and checks for recording a payment or a refund.
import {sumBy} from './collections.js';
import {DomainError} from './errors.js';
import {calculateOrderTotals, getSignedReceiptKopecks} from './totals.js';

/** Returns the kind of a payment of `amountKopecks`. `group` does not include that payment. */
export function getDefaultReceiptKind(group, amountKopecks) {
  const {owedKopecks} = calculateOrderTotals(group);
  if (owedKopecks > 0 && amountKopecks >= owedKopecks) {
    return 'final';
  }
  return group.receipts.length === 0 ? 'advance' : 'tranche';
}

/** Returns `group` without the receipt `receiptId`. */
export function excludeReceipt(group, receiptId) {
  return {
    ...group,
    receipts: group.receipts.filter(({id}) => id !== receiptId),
  };
}

/** Returns `group` with `receipt`, which replaces any receipt of the same id. */
export function includeReceipt(group, receipt) {
  return {
    ...group,
    receipts: [...excludeReceipt(group, receipt.id).receipts, receipt],
  };
}

/**
 * Refuses an edit after which more is refunded than was paid. Two devices can reach that state
 * together, so an edit that does not increase the excess passes.
 * @param {object} receipt The saved or deleted receipt that turns `group` into `nextGroup`.
 * @throws {DomainError} `refund_exceeds_received` or `receipts_below_refunds`.
 */
export function assertRefundsCovered(group, nextGroup, receipt) {
  const receivedKopecks = sumBy(group.receipts, getSignedReceiptKopecks);
  const nextReceivedKopecks = sumBy(
    nextGroup.receipts,
    getSignedReceiptKopecks,
  );
  if (nextReceivedKopecks < Math.min(receivedKopecks, 0)) {
    throw new DomainError(
      receipt.kind === 'refund'
        ? 'refund_exceeds_received'
        : 'receipts_below_refunds',
      `Refunds would exceed payments by ${-nextReceivedKopecks} kopecks`,
      {field: 'amount_kopecks'},
    );
  }
}

/**
 * Returns the discount that cancels the debt that `refund` creates on a paid order, or null.
 * A discount applies to work only, so it can be less than that debt.
 * @returns {{reductionKopecks: number, orderFields: object} | null}
 */
export function getRefundPriceReduction(group, refund) {
  const {owedKopecks, workKopecks, discountKopecks} =
    calculateOrderTotals(group);
  const reductionKopecks = Math.min(
    calculateOrderTotals(includeReceipt(group, refund)).owedKopecks,
    workKopecks - discountKopecks,
  );
  if (
    owedKopecks > 0 ||
    reductionKopecks === 0 ||
    group.order.status === 'cancelled'
  ) {
    return null;
  }
  return {
    reductionKopecks,
    orderFields: {
      discount_percent: null,
      discount_kopecks: discountKopecks + reductionKopecks,
    },
  };
}

/** Returns the work line that prices an order without lines at `amountKopecks`, or null when it has a price. */
export function buildLineForReceipt(group, amountKopecks) {
  const {order, workLines} = group;
  const isPriced =
    workLines.some(line => line.variant === order.selected_variant) ||
    calculateOrderTotals(group).totalKopecks > 0;
  if (isPriced || amountKopecks === 0) {
    return null;
  }
  return {
    order_id: order.id,
    variant: order.selected_variant,
    name: order.title,
    qty: 1,
    price_kopecks: amountKopecks,
  };
}
