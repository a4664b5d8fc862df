// The money figures of one order.
import {sumBy} from './collections.js';
import {calculateLineKopecks, calculatePercentKopecks} from './money.js';

export const getWorkLineKopecks = line =>
  calculateLineKopecks(line.qty, line.price_kopecks);

export const getMaterialCostKopecks = material =>
  calculateLineKopecks(material.qty, material.unit_cost_kopecks);

export const isBilledMaterial = material =>
  material.client_price_kopecks !== null;

/** Returns what the client pays for `material`: 0 unless it is billed. */
export const getMaterialBilledKopecks = material =>
  isBilledMaterial(material)
    ? calculateLineKopecks(material.qty, material.client_price_kopecks)
    : 0;

/** Returns the receipt's effect on the amount received: negative for a refund. */
export const getSignedReceiptKopecks = receipt =>
  receipt.kind === 'refund' ? -receipt.amount_kopecks : receipt.amount_kopecks;

/** Returns the discount on `workKopecks`. It never exceeds them, so a total is never negative. */
export function calculateDiscountKopecks(
  {discount_percent, discount_kopecks},
  workKopecks,
) {
  if (discount_percent !== null) {
    return calculatePercentKopecks(workKopecks, discount_percent);
  }
  return Math.min(discount_kopecks ?? 0, workKopecks);
}

/**
 * Returns the price of one estimate variant.
 * @param {import('./orderGroup.js').OrderGroup} group
 */
export function calculateEstimateTotals(
  group,
  variant = group.order.selected_variant,
) {
  if (group.storedTotals && variant === group.order.selected_variant) {
    return group.storedTotals;
  }
  const {order, workLines, materials} = group;
  const workKopecks = sumBy(workLines, line =>
    line.variant === variant ? getWorkLineKopecks(line) : 0,
  );
  const discountKopecks = calculateDiscountKopecks(order, workKopecks);
  const billedMaterialsKopecks = sumBy(materials, getMaterialBilledKopecks);
  return {
    workKopecks,
    discountKopecks,
    billedMaterialsKopecks,
    totalKopecks: workKopecks - discountKopecks + billedMaterialsKopecks,
  };
}

/** Returns Total minus Received, negative for an overpayment. It sums no costs, so it suits a pass over every order. */
export function calculateBalanceKopecks(group) {
  return (
    calculateEstimateTotals(group).totalKopecks -
    sumBy(group.receipts, getSignedReceiptKopecks)
  );
}

/** Returns only the `owedKopecks` of calculateOrderTotals. */
export function calculateOwedKopecks(group) {
  return Math.max(calculateBalanceKopecks(group), 0);
}

/** Returns the paid share from 0 to 100, rounded down so that 100 means paid in full. */
function calculatePaidPercent(receivedKopecks, totalKopecks) {
  if (receivedKopecks <= 0 || totalKopecks === 0) {
    return 0;
  }
  return Math.min(Math.floor((receivedKopecks * 100) / totalKopecks), 100);
}

/** @param {import('./orderGroup.js').OrderGroup} group */
export function calculateOrderTotals(group) {
  const {workKopecks, discountKopecks, billedMaterialsKopecks, totalKopecks} =
    calculateEstimateTotals(group);
  const receivedKopecks = sumBy(group.receipts, getSignedReceiptKopecks);
  const materialsKopecks = sumBy(group.materials, material =>
    material.is_purchased ? getMaterialCostKopecks(material) : 0,
  );
  const plannedMaterialsKopecks = sumBy(group.materials, material =>
    material.is_purchased ? 0 : getMaterialCostKopecks(material),
  );
  const expensesKopecks = sumBy(
    group.expenses,
    expense => expense.amount_kopecks,
  );
  return {
    workKopecks,
    discountKopecks,
    billedMaterialsKopecks,
    totalKopecks,
    receivedKopecks,
    owedKopecks: Math.max(totalKopecks - receivedKopecks, 0),
    overpaidKopecks: Math.max(receivedKopecks - totalKopecks, 0),
    paidPercent: calculatePaidPercent(receivedKopecks, totalKopecks),
    materialsKopecks,
    plannedMaterialsKopecks,
    expensesKopecks,
    profitKopecks: receivedKopecks - materialsKopecks - expensesKopecks,
    expectedProfitKopecks:
      totalKopecks -
      materialsKopecks -
      plannedMaterialsKopecks -
      expensesKopecks,
  };
}
