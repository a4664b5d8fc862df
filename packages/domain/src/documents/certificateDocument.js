// The completion certificate, for the whole order or for one stage.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {
  buildEstimateBlocks,
  buildPrimaryRow,
  buildTotalsRow,
} from './estimateBlocks.js';
import {assembleDocument, formatOrderReference} from './header.js';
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
import {calculateStage} from './stages.js';

function getOrderScope(context) {
  const {group, order, today} = context;
  return {
    number: order.order_number,
    date: order.certificate_date ?? today,
    snapshot: buildEstimateSnapshot(group),
    balanceRows: buildBalanceRows(context),
    dueKopecks: getDueKopecks(group),
  };
}

function getStageScope(context, stageNumber) {
  const {group, order, texts} = context;
  const stage = requireNumberedDocument(order, 'certificate', stageNumber);
  const {snapshot, paidKopecks, dueKopecks} = calculateStage(group, stage);
  const isCancelled = order.status === 'cancelled';
  return {
    number: formatDocumentNumber(order, stage.number),
    date: stage.date,
    snapshot,
    balanceRows: [
      buildTotalsRow(context, texts.totals.paid, paidKopecks),
      !isCancelled && buildPrimaryRow(context, texts.totals.due, dueKopecks),
    ].filter(Boolean),
    dueKopecks: isCancelled ? 0 : dueKopecks,
  };
}

export function buildCertificateDocument(context) {
  const {options, subjectTexts} = context;
  const {number, date, snapshot, balanceRows, dueKopecks} = options.number
    ? getStageScope(context, options.number)
    : getOrderScope(context);
  return assembleDocument(context, {
    name: subjectTexts.certificateName,
    number,
    date,
    reference: formatOrderReference(context),
    blocks: [
      buildPartiesBlock(context),
      buildOrderBlock(context),
      ...buildEstimateBlocks(context, snapshot, balanceRows),
      buildPaymentBlock(context, {amountKopecks: dueKopecks}),
      {type: 'paragraph', text: subjectTexts.noClaims},
      buildSignaturesBlock(context),
    ],
  });
}
