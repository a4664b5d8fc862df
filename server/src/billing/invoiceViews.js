// An invoice row as a document model and as an API response.
import {buildStandaloneInvoice} from '@smetka/domain/documents/invoiceDocument';
import {spellAmount} from '../documents/spellAmount.js';
import {getPayee} from './billingOffer.js';

const TEXTS = {
  ru: {
    itemNames: {
      month: 'Доступ к сервису «Сметка», тариф Pro на 1 месяц',
      year: 'Доступ к сервису «Сметка», тариф Pro на 12 месяцев',
    },
    formatPendingNote: number =>
      `В назначении платежа укажите «Оплата по счёту № ${number}». Pro включится, когда мы подтвердим оплату.`,
    paidNote: 'Счёт оплачен.',
  },
  en: {
    itemNames: {
      month: 'Smetka Pro for 1 month',
      year: 'Smetka Pro for 12 months',
    },
    formatPendingNote: number =>
      `Write “Invoice No. ${number}” in the payment purpose. Pro starts when we confirm the payment.`,
    paidNote: 'This invoice is paid.',
  },
};

const isPaymentBlock = block => block.type === 'payment';

/** The operator's details are the current ones, so that no payment goes to a closed bank account. */
export function buildInvoiceModel(invoice, config) {
  const {language, number, date, payer} = invoice;
  const texts = TEXTS[language];
  const model = buildStandaloneInvoice({
    language,
    number,
    date,
    payer,
    payee: getPayee(config),
    itemName: texts.itemNames[invoice.period],
    amountKopecks: invoice.amount_kopecks,
    spellAmount,
  });
  const blocks = invoice.paid_at
    ? model.blocks.filter(block => !isPaymentBlock(block))
    : model.blocks;
  const note = invoice.paid_at
    ? texts.paidNote
    : texts.formatPendingNote(number);
  return {...model, blocks: [...blocks, {type: 'paragraph', text: note}]};
}

export function describeInvoice(invoice, config) {
  const {account_id, language, ...fields} = invoice;
  const paymentBlock = buildInvoiceModel(invoice, config).blocks.find(
    isPaymentBlock,
  );
  return {
    ...fields,
    status: invoice.paid_at ? 'paid' : 'pending',
    payment: paymentBlock
      ? {qr_payload: paymentBlock.qrPayload, details: paymentBlock.details}
      : null,
  };
}
