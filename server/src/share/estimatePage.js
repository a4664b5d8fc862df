// The values of the public estimate page, from the same blocks as the PDF.
import {
  buildEstimateSnapshot,
  isEmptySnapshot,
} from '@smetka/domain/agreedEstimate';
import {buildEstimateBlocks} from '@smetka/domain/documents/estimateBlocks';
import {
  buildAdvanceBlock,
  buildTermsBlock,
} from '@smetka/domain/documents/estimateDocument';
import {getVariantName} from '@smetka/domain/estimate';
import {compareEstimates} from '@smetka/domain/estimateDifference';
import {MAX_LENGTH} from '@smetka/domain/limits';
import {hashContent} from '../documents/contentHash.js';
import {buildPageFrame, createPageContext} from './pageFrame.js';

/** Returns the variants that `link` shows: those that the owner picked and has not emptied since. */
export function getSharedVariants(link, {order, workLines}) {
  const pickedVariants =
    link.variants.length > 0 ? link.variants : [order.selected_variant];
  const filledVariants = pickedVariants.filter(variant =>
    workLines.some(line => line.variant === variant),
  );
  // The selected variant is the order's price even when it has only billed materials.
  return filledVariants.length > 0
    ? filledVariants
    : pickedVariants.filter(variant => variant === order.selected_variant);
}

/** Returns the link's answer, or null when there is none or its variant has changed since. */
function getCurrentApproval(context, link, snapshots) {
  const estimate = link.approval?.estimate;
  const snapshot = snapshots.find(({variant}) => variant === estimate?.variant);
  if (!snapshot || compareEstimates(estimate, snapshot).hasChanges) {
    return null;
  }
  return {
    variant: estimate.variant,
    approvedBy: estimate.approved_by,
    date: context.formatLongDate(estimate.date),
    total: context.formatMoney(estimate.total_kopecks),
  };
}

function buildVariant(context, snapshot, isOnlyVariant) {
  const {order, language, texts, formatMoney} = context;
  const [table, totals] = buildEstimateBlocks(context, snapshot);
  const isUnnamed = isOnlyVariant && !order.variant_names[snapshot.variant];
  return {
    number: snapshot.variant,
    name: isUnnamed
      ? texts.estimate.name
      : getVariantName(context.group, snapshot.variant, language),
    rowCount: snapshot.lines.length + snapshot.materials.length,
    total: formatMoney(snapshot.total_kopecks),
    table,
    totals,
  };
}

export function buildEstimatePage({link, ...input}) {
  const context = createPageContext(input);
  const {group, order, options} = context;
  const snapshots = options.variants
    .map(variant => buildEstimateSnapshot(group, variant))
    .filter(snapshot => !isEmptySnapshot(snapshot));
  const variants = snapshots.map(snapshot =>
    buildVariant(context, snapshot, snapshots.length === 1),
  );
  const terms = snapshots[0] && buildTermsBlock(context, snapshots[0]);
  const approval = getCurrentApproval(context, link, snapshots);
  const isCancelled = order.status === 'cancelled';
  return {
    ...buildPageFrame(context, link),
    variants,
    linesTitle: context.subjectTexts.items,
    terms,
    approval,
    payment: approval && buildAdvanceBlock(context, link.approval.estimate),
    isCancelled,
    isApprovalOpen:
      link.is_approval_requested &&
      !approval &&
      !isCancelled &&
      variants.length > 0,
    hasOutdatedApproval: link.approval !== null && !approval,
    defaultVariant: options.variants.includes(order.selected_variant)
      ? order.selected_variant
      : options.variants[0],
    maxNameLength: MAX_LENGTH.label,
    fingerprint: hashContent([order.title, order.address, variants, terms]),
  };
}
