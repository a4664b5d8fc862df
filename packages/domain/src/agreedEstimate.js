// Snapshots of an estimate. A snapshot holds only what a client may see, and every document prints from one.
import {isEqualValue, sortBy, sumBy} from './collections.js';
import {buildAgreementFields} from './documents/numberedDocuments.js';
import {getVariantLines} from './estimate.js';
import {
  calculateDiscountKopecks,
  calculateEstimateTotals,
  getWorkLineKopecks,
  isBilledMaterial,
} from './totals.js';

/**
 * @typedef {object} EstimateSnapshot
 * @property {number} variant
 * @property {{id, name, unit, qty, price_kopecks, section}[]} lines
 * @property {{id, name, unit, qty, price_kopecks}[]} materials Billed materials at the client's price.
 * @property {number | null} discount_percent
 * @property {number | null} discount_kopecks
 * @property {number} total_kopecks
 * @property {number} advance_kopecks
 * @property {string | null} start_date
 * @property {string | null} deadline
 */

/** Returns `agreed_advance_kopecks` when it is set, otherwise the sum of the advance receipts. */
function getAdvanceKopecks({order, receipts}) {
  return (
    order.agreed_advance_kopecks ??
    sumBy(receipts, receipt =>
      receipt.kind === 'advance' ? receipt.amount_kopecks : 0,
    )
  );
}

/** @returns {EstimateSnapshot} The current state of `variant`. */
export function buildEstimateSnapshot(
  group,
  variant = group.order.selected_variant,
) {
  const {order} = group;
  const billedMaterials = sortBy(
    group.materials.filter(isBilledMaterial),
    material => material.date + material.id,
  );
  return {
    variant,
    lines: getVariantLines(group.workLines, variant).map(line => ({
      id: line.id,
      name: line.name,
      unit: line.unit,
      qty: line.qty,
      price_kopecks: line.price_kopecks,
      section: line.section,
    })),
    materials: billedMaterials.map(material => ({
      id: material.id,
      name: material.name,
      unit: material.unit,
      qty: material.qty,
      price_kopecks: material.client_price_kopecks,
    })),
    discount_percent: order.discount_percent,
    discount_kopecks: order.discount_kopecks,
    total_kopecks: calculateEstimateTotals(group, variant).totalKopecks,
    advance_kopecks: getAdvanceKopecks(group),
    start_date: order.start_date,
    deadline: order.deadline,
  };
}

/**
 * Returns the value of `order.agreed_estimate`.
 * @param {string | null} [agreement.approvedBy] The name that a client typed on a link.
 * @param {object | null} [agreement.contractDetails] From buildContractDetails.
 */
export function buildAgreedEstimate(
  group,
  {date, variant, approvedBy = null, contractDetails = null},
) {
  return {
    date,
    ...buildEstimateSnapshot(group, variant),
    approved_by: approvedBy,
    contract_details: contractDetails,
    amendment: null,
    change_orders: [],
  };
}

/** Returns the snapshot of the latest signed supplementary agreement, else the agreed estimate, else null. */
export function getEffectiveEstimate({agreed_estimate}) {
  return agreed_estimate?.amendment ?? agreed_estimate;
}

export function calculateSnapshotTotals(snapshot) {
  const workKopecks = sumBy(snapshot.lines, getWorkLineKopecks);
  const discountKopecks = calculateDiscountKopecks(snapshot, workKopecks);
  const materialsKopecks = sumBy(snapshot.materials, getWorkLineKopecks);
  return {
    workKopecks,
    discountKopecks,
    materialsKopecks,
    totalKopecks: workKopecks - discountKopecks + materialsKopecks,
  };
}

export function isEmptySnapshot({lines, materials}) {
  return lines.length === 0 && materials.length === 0;
}

const getAgreementKey = agreedEstimate =>
  agreedEstimate &&
  [
    agreedEstimate.date,
    agreedEstimate.variant,
    agreedEstimate.total_kopecks,
    agreedEstimate.approved_by,
    agreedEstimate.change_orders?.length,
  ].join('/');

/** Returns the value of `share_link.approval` for a client's answer. */
export function buildLinkApproval(group, {approvedAt, ...agreement}) {
  return {
    approved_at: approvedAt,
    estimate: buildAgreedEstimate(group, agreement),
    previous_agreement_key: getAgreementKey(group.order.agreed_estimate),
  };
}

/** Returns whether `link` holds an answer that the owner has neither accepted nor superseded. */
export function isApprovalPending({approval, revoked}, order) {
  return (
    Boolean(approval) &&
    !revoked &&
    approval.previous_agreement_key ===
      getAgreementKey(order.agreed_estimate) &&
    !isEqualValue(approval.estimate, order.agreed_estimate)
  );
}

/** Returns the update of `order` that accepts `approval`. */
export function buildAcceptedApprovalFields({estimate}, order) {
  return {
    ...buildAgreementFields(order, estimate),
    selected_variant: estimate.variant,
  };
}
