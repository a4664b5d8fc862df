import {
  buildLineForReceipt,
  getDefaultReceiptKind,
  getRefundPriceReduction,
} from '@smetka/domain/receipts';
import {useTranslation} from 'react-i18next';
import {createInsert, createUpdate} from '../../changes.js';
import {useFeedback} from '../useFeedback.js';
import {useFormat} from '../useFormat.js';

const createPaymentInsert = (group, receipt) =>
  createInsert('receipts', {
    ...receipt,
    kind: receipt.kind ?? getDefaultReceiptKind(group, receipt.amount_kopecks),
  });

/**
 * Returns `buildReceiptChanges(group, receipt)` for a new receipt. It offers to adjust the order's price where
 * the receipt calls for that, and resolves with the changes to save, or null when the user closes the question.
 */
export function useReceiptOffers() {
  const {t} = useTranslation();
  const {formatAmount} = useFormat();
  const {chooseOption} = useFeedback();

  async function buildRefundChanges(group, refund) {
    const refundInsert = createInsert('receipts', refund);
    const reduction = getRefundPriceReduction(group, refund);
    if (!reduction) {
      return [refundInsert];
    }
    return chooseOption({
      title: t('orders.refundOffer.title'),
      message: t('orders.refundOffer.message'),
      options: [
        {
          value: [
            refundInsert,
            createUpdate('orders', group.order, reduction.orderFields),
          ],
          label: t('orders.refundOffer.accept', {
            amount: formatAmount(reduction.reductionKopecks),
          }),
          description: t('orders.refundOffer.acceptHint'),
        },
        {value: [refundInsert], label: t('orders.refundOffer.decline')},
      ],
    });
  }

  async function buildPaymentChanges(group, payment) {
    const paymentInsert = createPaymentInsert(group, payment);
    const line = buildLineForReceipt(group, payment.amount_kopecks);
    if (!line) {
      return [paymentInsert];
    }
    return chooseOption({
      title: t('orders.lineOffer.title'),
      message: t('orders.lineOffer.message'),
      options: [
        {
          value: [
            createInsert('work_lines', line),
            createPaymentInsert({...group, workLines: [line]}, payment),
          ],
          label: t('orders.lineOffer.accept', {
            amount: formatAmount(line.price_kopecks),
          }),
          description: line.name,
        },
        {value: [paymentInsert], label: t('orders.lineOffer.decline')},
      ],
    });
  }

  return (group, receipt) =>
    receipt.kind === 'refund'
      ? buildRefundChanges(group, receipt)
      : buildPaymentChanges(group, receipt);
}
