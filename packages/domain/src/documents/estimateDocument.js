// The estimate: one variant, or several for comparison.
import {buildEstimateSnapshot} from '../agreedEstimate.js';
import {DomainError} from '../errors.js';
import {getVariantName, getVariantNumbers} from '../estimate.js';
import {calculateOrderTotals} from '../totals.js';
import {buildEstimateBlocks} from './estimateBlocks.js';
import {assembleDocument} from './header.js';
import {
  buildFieldsBlock,
  buildOrderBlock,
  buildPublicPartiesBlock,
  buildSignaturesBlock,
} from './partyBlocks.js';
import {buildPaymentBlock} from './paymentBlocks.js';

/** Returns the dates and the advance of `snapshot`, or null when it has none. */
export function buildTermsBlock(
  {texts, formatLongDate, formatMoney},
  snapshot,
) {
  const {start_date, deadline, advance_kopecks} = snapshot;
  return buildFieldsBlock([
    [texts.startDate, start_date && formatLongDate(start_date)],
    [texts.deadline, deadline && formatLongDate(deadline)],
    [texts.advance, advance_kopecks && formatMoney(advance_kopecks)],
  ]);
}

/** Returns the block that requests the unpaid part of the agreed advance. */
export function buildAdvanceBlock(context, snapshot) {
  const {group, order, texts} = context;
  const advanceKopecks = Math.min(
    order.agreed_advance_kopecks ?? 0,
    snapshot.total_kopecks,
  );
  const paidKopecks = Math.max(calculateOrderTotals(group).receivedKopecks, 0);
  return (
    order.status !== 'cancelled' &&
    buildPaymentBlock(context, {
      label: paidKopecks > 0 ? texts.estimate.advanceBalance : texts.advance,
      amountKopecks: advanceKopecks - paidKopecks,
    })
  );
}

function formatVariantReference({group, order, texts, language}, variant) {
  const name = order.variant_names[variant];
  if (name) {
    return texts.estimate.formatVariant(name);
  }
  return (
    getVariantNumbers(group).length > 1 &&
    getVariantName(group, variant, language).toLowerCase()
  );
}

function assertVariantsExist(group, variants) {
  const existingVariants = getVariantNumbers(group);
  if (
    variants.length === 0 ||
    !variants.every(variant => existingVariants.includes(variant))
  ) {
    throw new DomainError(
      'record_not_found',
      `variants must be one or more of ${existingVariants.join(', ')}`,
      {field: 'variants'},
    );
  }
}

export function buildEstimateDocument(context) {
  const {group, order, options, texts, language} = context;
  const variants = options.variants ?? [order.selected_variant];
  assertVariantsExist(group, variants);
  const snapshots = variants.map(variant =>
    buildEstimateSnapshot(group, variant),
  );
  const isSingle = snapshots.length === 1;
  return assembleDocument(context, {
    name: texts.estimate.name,
    reference: isSingle && formatVariantReference(context, variants[0]),
    blocks: [
      buildPublicPartiesBlock(context),
      buildOrderBlock(context),
      buildTermsBlock(context, snapshots[0]),
      ...snapshots.flatMap(snapshot => [
        !isSingle && {
          type: 'heading',
          text: getVariantName(group, snapshot.variant, language),
        },
        ...buildEstimateBlocks(context, snapshot),
      ]),
      isSingle
        ? buildAdvanceBlock(context, snapshots[0])
        : {type: 'paragraph', text: texts.estimate.chosenVariant},
      buildSignaturesBlock(context),
    ],
  });
}
