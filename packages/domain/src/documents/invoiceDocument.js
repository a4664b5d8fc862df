// The invoice: one of an order's `invoices`, or for one item outside any order.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {buildRecord} from '../tables.js';
import {calculateOrderTotals} from '../totals.js';
import {createDocumentContext} from './context.js';
import {buildEstimateBlocks} from './estimateBlocks.js';
import {
  assembleDocument,
  formatDatedName,
  formatNumberedName,
  formatOrderReference,
} from './header.js';
import {
  formatDocumentNumber,
  requireNumberedDocument,
} from './numberedDocuments.js';
import {
  buildOrderBlock,
  buildPartiesBlock,
  buildSignaturesBlock,
} from './partyBlocks.js';
import {
  buildBalanceRows,
  buildPaymentBlock,
  getDueKopecks,
} from './paymentBlocks.js';

function buildSingleLineSnapshot(name, amountKopecks) {
  return {
    lines: [
      {name, unit: '—', qty: 1, price_kopecks: amountKopecks, section: ''},
    ],
    materials: [],
    discount_percent: null,
    discount_kopecks: null,
  };
}

/** An invoice for the whole price lists the estimate's lines and requests what is unpaid. Any other has one line. */
function getInvoiceScope(context, amountKopecks, reference) {
  const {group, order, texts} = context;
  const {totalKopecks, receivedKopecks} = calculateOrderTotals(group);
  if (amountKopecks !== totalKopecks) {
    return {
      snapshot: buildSingleLineSnapshot(
        `${texts.payment.purpose} ${reference}: ${order.title}`,
        amountKopecks,
      ),
      balanceRows: [],
      dueKopecks: amountKopecks,
    };
  }
  return {
    snapshot: buildEstimateSnapshot(group),
    balanceRows: receivedKopecks === 0 ? [] : buildBalanceRows(context),
    dueKopecks: getDueKopecks(group),
  };
}

export function buildInvoiceDocument(context) {
  const {order, options, texts} = context;
  const invoice = requireNumberedDocument(order, 'invoice', options.number);
  const number = formatDocumentNumber(order, invoice.number);
  const reference = formatOrderReference(context, invoice.date);
  const {snapshot, balanceRows, dueKopecks} = getInvoiceScope(
    context,
    invoice.amount_kopecks,
    reference,
  );
  const [contractorSignature] = buildSignaturesBlock(context).items;
  return assembleDocument(context, {
    name: texts.invoice.name,
    number,
    date: invoice.date,
    reference,
    blocks: [
      buildPartiesBlock(context),
      buildOrderBlock(context),
      ...buildEstimateBlocks(context, snapshot, balanceRows),
      buildPaymentBlock(context, {
        amountKopecks: dueKopecks,
        label: texts.invoice.amountDue,
        isPurposePrinted: true,
        reference: formatDatedName(
          context,
          texts.invoice.underInvoice,
          number,
          invoice.date,
        ),
      }),
      {type: 'signatures', items: [contractorSignature]},
    ],
  });
}

/**
 * Returns the model of an invoice for one item that belongs to no order.
 * @param {object} invoice
 * @param {object} invoice.payee Fields of an account: `legal_name`, `inn`, `bank_*`, `vat_rate` and so on.
 * @param {object} invoice.payer Fields of a client, with at least `name`.
 */
export function buildStandaloneInvoice({
  language,
  number,
  date,
  payee,
  payer,
  itemName,
  amountKopecks,
  spellAmount,
}) {
  const context = createDocumentContext({
    account: buildRecord('accounts', {...payee, language}),
    client: buildRecord('clients', payer),
    today: date,
    spellAmount,
    isPro: true,
  });
  const {name, amountDue, underInvoice} = context.texts.invoice;
  return assembleDocument(context, {
    name,
    number,
    subject: itemName,
    blocks: [
      buildPartiesBlock(context),
      ...buildEstimateBlocks(
        context,
        buildSingleLineSnapshot(itemName, amountKopecks),
      ),
      buildPaymentBlock(context, {
        amountKopecks,
        label: amountDue,
        isPurposePrinted: true,
        reference: formatNumberedName(context, underInvoice, number),
      }),
    ],
  });
}
