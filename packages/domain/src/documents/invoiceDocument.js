// The invoice: for an order's balance, for any amount, or for one item outside any order.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {buildRecord} from '../tables.js';
import {createDocumentContext} from './context.js';
import {buildEstimateBlocks} from './estimateBlocks.js';
import {
  assembleDocument,
  formatNumberedName,
  formatOrderReference,
} from './header.js';
import {
  buildOrderBlock,
  buildPartiesBlock,
  buildSignaturesBlock,
} from './partyBlocks.js';
import {buildPaymentBlock, getDueKopecks} from './paymentBlocks.js';

export function getInvoiceKopecks({group, options}) {
  return options.amountKopecks ?? getDueKopecks(group);
}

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

/** An invoice for the whole price lists the estimate's lines; any other has one line. */
export function buildInvoiceDocument(context) {
  const {group, order, texts} = context;
  const amountKopecks = getInvoiceKopecks(context);
  const reference = formatOrderReference(context);
  const estimate = buildEstimateSnapshot(group);
  const snapshot =
    amountKopecks === estimate.total_kopecks
      ? estimate
      : buildSingleLineSnapshot(
          `${texts.payment.purpose} ${reference}: ${order.title}`,
          amountKopecks,
        );
  const [contractorSignature] = buildSignaturesBlock(context).items;
  return assembleDocument(context, {
    name: texts.invoice.name,
    reference,
    blocks: [
      buildPartiesBlock(context),
      buildOrderBlock(context),
      ...buildEstimateBlocks(context, snapshot),
      buildPaymentBlock(context, {
        amountKopecks,
        label: texts.invoice.amountDue,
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
        reference: formatNumberedName(context, underInvoice, number),
      }),
    ],
  });
}
