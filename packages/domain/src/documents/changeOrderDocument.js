// The supplementary agreement: every difference between the agreed estimate, as amended, and the current one.
import {getNextAmendmentNumber} from '../agreedEstimate.js';
import {sumBy} from '../collections.js';
import {getEstimateDifference} from '../estimateDifference.js';
import {joinParts} from '../text.js';
import {
  buildPreambleBlock,
  formatContractReference,
  getContractSnapshot,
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

function buildChangeTotals(context, difference, changes) {
  const texts = context.texts.changeOrder;
  const {agreedTotalKopecks, currentTotalKopecks} = difference;
  const buildDeltaRow = (label, kopecks) =>
    kopecks !== 0 && {
      label,
      value: context.formatMoney(kopecks, SIGNED_FORMAT),
      isPrimary: false,
    };
  return buildTotalsBlock(context, currentTotalKopecks, [
    buildTotalsRow(context, texts.agreedTotal, agreedTotalKopecks),
    buildDeltaRow(texts.linesDelta, sumChanges(changes)),
    buildDeltaRow(texts.discountDelta, -difference.discountDeltaKopecks),
    buildPrimaryRow(context, texts.currentTotal, currentTotalKopecks),
  ]);
}

function listClauses(context, {currentTotalKopecks}) {
  const {group, order, formatMoney, formatLongDate} = context;
  const texts = context.texts.changeOrder;
  const agreed = getContractSnapshot(group);
  const {amendment} = agreed;
  const formatDateClause = (field, formatClause) =>
    order[field] !== null &&
    order[field] !== (amendment?.[field] ?? agreed[field]) &&
    formatClause(formatLongDate(order[field]));
  return [
    amendment
      ? texts.formatAmendedIntroduction(amendment.number)
      : texts.formatIntroduction(formatLongDate(agreed.date)),
    texts.formatPrice(formatMoney(currentTotalKopecks)),
    formatDateClause('start_date', texts.formatStartDate),
    formatDateClause('deadline', texts.formatDeadline),
    texts.closing,
  ].filter(Boolean);
}

export function buildChangeOrderDocument(context) {
  const {group, order, texts} = context;
  const difference = getEstimateDifference(group);
  const changes = [...difference.lineChanges, ...difference.materialChanges];
  const [introduction, ...clauses] = listClauses(context, difference).map(
    (clause, index) => ({type: 'paragraph', text: `${index + 1}. ${clause}`}),
  );
  return assembleDocument(context, {
    name: texts.changeOrder.name,
    number: getNextAmendmentNumber(order),
    reference: formatContractReference(context, order.contract_date),
    blocks: [
      buildPreambleBlock(context),
      introduction,
      changes.length > 0 && buildChangesTable(context, changes),
      buildChangeTotals(context, difference, changes),
      ...clauses,
      buildContractPartiesBlock(context),
      buildSignaturesBlock(context),
    ],
  });
}
