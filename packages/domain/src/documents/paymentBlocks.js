// The balance of an order as its client sees it, and how to pay it.
import {formatContact} from '../contacts.js';
import {buildPaymentPayload, hasBankDetails} from '../paymentQr.js';
import {joinParts} from '../text.js';
import {calculateOrderTotals} from '../totals.js';
import {formatVatLine} from './context.js';
import {buildPrimaryRow, buildTotalsRow} from './estimateBlocks.js';
import {formatOrderReference} from './header.js';
import {getContractorName} from './partyBlocks.js';

/** Returns the amount that documents may request: nothing for a cancelled order. */
export function getDueKopecks(group) {
  return group.order.status === 'cancelled'
    ? 0
    : calculateOrderTotals(group).owedKopecks;
}

/** Returns the paid row, then the balance or the overpayment unless the order is cancelled. */
export function buildBalanceRows(context) {
  const {group, order, texts} = context;
  const {receivedKopecks, owedKopecks, overpaidKopecks} =
    calculateOrderTotals(group);
  const paidRow = buildTotalsRow(context, texts.totals.paid, receivedKopecks);
  if (order.status === 'cancelled') {
    return [paidRow];
  }
  return [
    paidRow,
    overpaidKopecks > 0
      ? buildPrimaryRow(context, texts.totals.overpaid, overpaidKopecks)
      : buildPrimaryRow(context, texts.totals.due, owedKopecks),
  ];
}

/** Returns the phone number and the bank details that take a transfer, as far as the account has them. */
export function listPaymentDetails(context) {
  const {account} = context;
  const texts = context.texts.payment;
  const phone = account.business_phone;
  const phonePair = phone && [
    texts.phoneTransfer,
    joinParts([formatContact(phone), account.bank_name], ', '),
  ];
  const bankPairs = [
    [texts.payee, getContractorName(context)],
    [context.texts.party.inn, account.inn],
    [context.texts.party.kpp, account.kpp],
    [texts.account, account.bank_account],
    [texts.bank, account.bank_name],
    [texts.bik, account.bank_bik],
    [texts.correspondentAccount, account.bank_correspondent_account],
  ];
  return [...(hasBankDetails(account) ? bankPairs : []), phonePair]
    .filter(pair => pair?.[1])
    .map(([label, value]) => ({label, value}));
}

function formatPurpose(context, reference, amountKopecks) {
  const {payment} = context.texts;
  // Payment orders are encoded in Windows-1251, which has no rouble sign.
  const vatLine = formatVatLine(context, amountKopecks).replace(
    '₽',
    payment.currency,
  );
  return `${payment.purpose} ${reference.replace(/\.$/, '')}. ${vatLine}`;
}

/** Returns the block that requests `amountKopecks`, or null when it is 0 or there is no way to pay. */
export function buildPaymentBlock(
  context,
  {
    amountKopecks,
    label = context.texts.totals.due,
    reference = formatOrderReference(context),
    isPurposePrinted = false,
  },
) {
  const {account, texts, isPro, formatMoney} = context;
  const details = listPaymentDetails(context);
  if (!isPro || amountKopecks <= 0 || details.length === 0) {
    return null;
  }
  const purpose = formatPurpose(context, reference, amountKopecks);
  const qrPayload = buildPaymentPayload(
    {...account, legal_name: getContractorName(context)},
    {amountKopecks, purpose},
  );
  return {
    type: 'payment',
    title: `${label} ${formatMoney(amountKopecks)}`,
    hint: qrPayload ? texts.payment.qrHint : '',
    qrPayload,
    details: isPurposePrinted
      ? [...details, {label: texts.payment.purposeLabel, value: purpose}]
      : details,
  };
}
