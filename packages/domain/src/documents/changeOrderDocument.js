// The supplementary agreement: a signed one, or the draft of the next.
import {sumBy} from '../collections.js';
import {buildLineChange} from '../estimateDifference.js';
import {joinParts} from '../text.js';
import {draftChangeOrder} from './changeOrders.js';
import {applyContractDetails} from './contractDetails.js';
import {
  buildPreambleBlock,
  formatContractReference,
} from './contractDocument.js';
import {
  buildNumericColumn,
  buildPrimaryRow,
  buildTableBlock,
  buildTextColumn,
  buildTotalsBlock,
  buildTotalsRow,
  formatLineCaption,
} from './estimateBlocks.js';
import {assembleDocument} from './header.js';
import {requireNumberedDocument} from './numberedDocuments.js';
import {
  buildContractPartiesBlock,
  buildSignaturesBlock,
} from './partyBlocks.js';

const CHANGE_TYPES = ['added', 'changed', 'removed'];
const SIGNED_FORMAT = {hasPlusSign: true};

const sumChanges = changes => sumBy(changes, change => change.deltaKopecks);

function buildChangeRow(context, {previous, current, deltaKopecks}) {
  const line = current ?? previous;
  const isRenamed = previous !== null && previous.name !== line.name;
  const name = isRenamed ? `${previous.name} → ${line.name}` : line.name;
  const captions = [previous, current].map(
    version => version && formatLineCaption(context, version),
  );
  return {
    cells: [
      line.section ? `${name} (${line.section})` : name,
      ...captions.map(caption => caption ?? '—'),
      context.formatNumber(deltaKopecks, SIGNED_FORMAT),
    ],
    caption: joinParts(captions, ' → '),
  };
}

function buildChangesTable(context, changes) {
  const {table, changeOrder} = context.texts;
  return buildTableBlock(
    [
      buildTextColumn(table.name),
      buildNumericColumn(changeOrder.previous),
      buildNumericColumn(changeOrder.current),
      buildNumericColumn(changeOrder.delta),
    ],
    CHANGE_TYPES.map(type => {
      const typeChanges = changes.filter(change => change.type === type);
      return {
        title: changeOrder.types[type],
        subtotal: context.formatNumber(sumChanges(typeChanges), SIGNED_FORMAT),
        rows: typeChanges.map(change => buildChangeRow(context, change)),
      };
    }),
  );
}

function buildChangeTotals(context, changeOrder, changes) {
  const texts = context.texts.changeOrder;
  const {
    previous_total_kopecks: agreedTotalKopecks,
    total_kopecks: currentTotalKopecks,
  } = changeOrder;
  const linesDeltaKopecks = sumChanges(changes);
  const buildDeltaRow = (label, kopecks) =>
    kopecks !== 0 && {
      label,
      value: context.formatMoney(kopecks, SIGNED_FORMAT),
      isPrimary: false,
    };
  return buildTotalsBlock(context, currentTotalKopecks, [
    buildTotalsRow(context, texts.agreedTotal, agreedTotalKopecks),
    buildDeltaRow(texts.linesDelta, linesDeltaKopecks),
    buildDeltaRow(
      texts.discountDelta,
      currentTotalKopecks - agreedTotalKopecks - linesDeltaKopecks,
    ),
    buildPrimaryRow(context, texts.currentTotal, currentTotalKopecks),
  ]);
}

function listClauses(context, {number, total_kopecks, start_date, deadline}) {
  const {order, formatMoney, formatLongDate} = context;
  const texts = context.texts.changeOrder;
  return [
    number > 1
      ? texts.formatAmendedIntroduction(number - 1)
      : texts.formatIntroduction(formatLongDate(order.agreed_estimate.date)),
    texts.formatPrice(formatMoney(total_kopecks)),
    start_date && texts.formatStartDate(formatLongDate(start_date)),
    deadline && texts.formatDeadline(formatLongDate(deadline)),
    texts.closing,
  ].filter(Boolean);
}

export function buildChangeOrderDocument(currentContext) {
  const {order, options, texts} = currentContext;
  const changeOrder = options.number
    ? requireNumberedDocument(order, 'change_order', options.number)
    : draftChangeOrder(currentContext);
  const context = applyContractDetails(
    currentContext,
    changeOrder.contract_details,
  );
  const changes = changeOrder.changes.map(buildLineChange);
  const [introduction, ...clauses] = listClauses(context, changeOrder).map(
    (clause, index) => ({type: 'paragraph', text: `${index + 1}. ${clause}`}),
  );
  return assembleDocument(context, {
    name: texts.changeOrder.name,
    number: changeOrder.number,
    date: changeOrder.date,
    reference: formatContractReference(context, order.contract_date),
    blocks: [
      buildPreambleBlock(context),
      introduction,
      changes.length > 0 && buildChangesTable(context, changes),
      buildChangeTotals(context, changeOrder, changes),
      ...clauses,
      buildContractPartiesBlock(context),
      buildSignaturesBlock(context),
    ],
  });
}
