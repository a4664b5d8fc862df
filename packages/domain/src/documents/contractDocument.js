// The contract, with the estimate as its appendix.
import {
  buildEstimateSnapshot,
  calculateSnapshotTotals,
  isEmptySnapshot,
} from '../agreedEstimate.js';
import {formatVatLine} from './context.js';
import {applyContractDetails} from './contractDetails.js';
import {getContractType, isServiceIndustry} from './contractTypes.js';
import {buildEstimateBlocks} from './estimateBlocks.js';
import {assembleDocument, formatDatedName} from './header.js';
import {BLANK_VALUE} from './model.js';
import {
  buildContractPartiesBlock,
  buildSignaturesBlock,
  getClientName,
  getContractorName,
} from './partyBlocks.js';

/**
 * Returns the snapshot that the contract prints: the agreed estimate when there is one.
 * A date or an advance that the agreement left open comes from the order's own field.
 */
export function getContractSnapshot(group) {
  const {order} = group;
  const agreed = order.agreed_estimate;
  if (!agreed) {
    return buildEstimateSnapshot(group);
  }
  return {
    ...agreed,
    start_date: agreed.start_date ?? order.start_date,
    deadline: agreed.deadline ?? order.deadline,
    advance_kopecks:
      agreed.advance_kopecks || (order.agreed_advance_kopecks ?? 0),
  };
}

export function buildPreambleBlock(context) {
  const {account, client, texts, labels} = context;
  const buildParty = (name, label, signerName) => ({
    name: name || BLANK_VALUE,
    label,
    signerName: name.includes(signerName) ? '' : signerName,
  });
  return {
    type: 'paragraph',
    text: texts.contract.formatPreamble(
      buildParty(
        getContractorName(context),
        labels.contractor,
        account.legal_form === 'company' ? account.signer_name : '',
      ),
      buildParty(getClientName(context), labels.client, client.signer_name),
    ),
  };
}

/** Returns «к договору № 24 от …». */
export function formatContractReference(context, date) {
  const {order, texts} = context;
  return formatDatedName(context, texts.toContract, order.order_number, date);
}

/** Returns the values that the contract's clauses interpolate. */
function buildClauseValues(context, snapshot) {
  const {account, order, labels, formatMoney, formatLongDate} = context;
  const {totalKopecks} = calculateSnapshotTotals(snapshot);
  const hasPrice = !isEmptySnapshot(snapshot);
  const advanceKopecks = snapshot.advance_kopecks;
  const formatPrice = kopecks =>
    hasPrice ? formatMoney(kopecks) : BLANK_VALUE;
  return {
    type: getContractType(account.industry),
    industry: account.industry,
    isService: isServiceIndustry(account.industry),
    isSelfEmployed: account.legal_form === 'self_employed',
    contractor: labels.contractor,
    title: order.title,
    // The clause ends with its own period.
    address: order.address.replace(/\.$/, '') || BLANK_VALUE,
    hasAddress: order.address !== '',
    startDate: formatLongDate(snapshot.start_date),
    deadline: formatLongDate(snapshot.deadline),
    price: hasPrice
      ? `${formatMoney(totalKopecks)} (${context.spellAmount(totalKopecks)})`
      : BLANK_VALUE,
    vatLine: formatVatLine(
      {...context, formatMoney: formatPrice},
      totalKopecks,
    ),
    advance: advanceKopecks > 0 && formatMoney(advanceKopecks),
    remainder:
      (!hasPrice || totalKopecks > advanceKopecks) &&
      formatPrice(totalKopecks - advanceKopecks),
    warrantyMonths: account.warranty_months,
    extraTerms: account.contract_terms.split('\n').map(line => line.trim()),
  };
}

function buildSectionBlocks(context, snapshot) {
  const texts = context.texts.contract;
  const sections = texts
    .buildSections(buildClauseValues(context, snapshot))
    .map(({title, clauses}) => ({title, clauses: clauses.filter(Boolean)}))
    .filter(({clauses}) => clauses.length > 0);
  return [...sections, {title: texts.signatures, clauses: []}].flatMap(
    ({title, clauses}, sectionIndex) => [
      {type: 'heading', text: `${sectionIndex + 1}. ${title}`},
      ...clauses.map((clause, clauseIndex) => ({
        type: 'paragraph',
        text: `${sectionIndex + 1}.${clauseIndex + 1}. ${clause}`,
      })),
    ],
  );
}

export function buildContractDocument(currentContext) {
  const context = applyContractDetails(
    currentContext,
    currentContext.order.agreed_estimate?.contract_details,
  );
  const {account, group, order, today, texts} = context;
  const snapshot = getContractSnapshot(group);
  const date = order.contract_date ?? order.agreed_estimate?.date ?? today;
  const appendixBlocks = [
    {type: 'heading', text: texts.estimate.name, isPageStart: true},
    {
      type: 'paragraph',
      text: `${texts.contract.appendix} ${formatContractReference(context, date)}`,
    },
    ...buildEstimateBlocks(context, snapshot),
    buildSignaturesBlock(context),
  ];
  return assembleDocument(context, {
    name: texts.contract.names[getContractType(account.industry)],
    date,
    blocks: [
      buildPreambleBlock(context),
      ...buildSectionBlocks(context, snapshot),
      buildContractPartiesBlock(context),
      buildSignaturesBlock(context),
      ...(isEmptySnapshot(snapshot) ? [] : appendixBlocks),
    ],
  });
}
