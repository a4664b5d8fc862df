// Descriptions for `account.createOrder` whose money moves today.
import {addDays, getLocalDate} from '@smetka/domain/dates';
import {LARGE_ORDER} from './sampleOrders.js';

/** Owes 1 000 of 2 000 ₽, which were due 10 days ago. */
export const buildOverdueOrder = () => ({
  client: {name: 'Igor Belov', phone: '+79005550123'},
  order: {
    title: 'Fence',
    status: 'in_progress',
    payment_due: addDays(getLocalDate(), -10),
  },
  work_lines: [{price_kopecks: 2_000_00}],
  receipts: [{amount_kopecks: 1_000_00, date: getLocalDate()}],
});

/** Long texts, large amounts and a loss. */
export function buildLargeLossOrder() {
  const date = getLocalDate();
  return {
    ...LARGE_ORDER,
    receipts: LARGE_ORDER.receipts.map(receipt => ({...receipt, date})),
    materials: [
      {
        name: 'Сэндвич-панели кровельные',
        unit_cost_kopecks: 12_345_678_90,
        date,
      },
    ],
    expenses: [
      {
        category: 'crew_pay',
        amount_kopecks: 2_500_000_00,
        note: 'Монтаж кровли',
        date,
      },
    ],
  };
}
