// Stage certificates: which sections each covers, and its share of the discount and the payments.
import {
  buildEstimateSnapshot,
  calculateSnapshotTotals,
} from '../agreedEstimate.js';
import {multiplyAndRound} from '../decimals.js';
import {getVariantLines, groupLinesBySection} from '../estimate.js';
import {calculateOrderTotals} from '../totals.js';

/**
 * Returns the part of `snapshot` in `sections`. The discount is divided by running total,
 * so the shares of all sections add up to it exactly.
 */
function buildStageSnapshot(snapshot, sections) {
  const {workKopecks, discountKopecks} = calculateSnapshotTotals(snapshot);
  const calculateShare = kopecks =>
    kopecks === 0 ? 0 : multiplyAndRound(discountKopecks, kopecks, workKopecks);
  let runningKopecks = 0;
  let stageDiscountKopecks = 0;
  for (const {section, subtotalKopecks} of groupLinesBySection(
    snapshot.lines,
  )) {
    if (sections.includes(section)) {
      stageDiscountKopecks +=
        calculateShare(runningKopecks + subtotalKopecks) -
        calculateShare(runningKopecks);
    }
    runningKopecks += subtotalKopecks;
  }
  return {
    lines: snapshot.lines.filter(line => sections.includes(line.section)),
    materials: [],
    discount_percent: null,
    discount_kopecks: stageDiscountKopecks,
  };
}

/** Returns the lines and the balance of `stage`. Payments settle earlier stages first. */
export function calculateStage(group, stage) {
  const orderSnapshot = buildEstimateSnapshot(group);
  const earlierSections = group.order.stage_certificates
    .filter(({number}) => number < stage.number)
    .flatMap(({sections}) => sections)
    .filter(section => !stage.sections.includes(section));
  const earlierKopecks = calculateSnapshotTotals(
    buildStageSnapshot(orderSnapshot, earlierSections),
  ).totalKopecks;
  const snapshot = buildStageSnapshot(orderSnapshot, stage.sections);
  const {totalKopecks} = calculateSnapshotTotals(snapshot);
  const {receivedKopecks} = calculateOrderTotals(group);
  const paidKopecks = Math.min(
    Math.max(receivedKopecks - earlierKopecks, 0),
    totalKopecks,
  );
  return {
    snapshot,
    totalKopecks,
    paidKopecks,
    dueKopecks: totalKopecks - paidKopecks,
  };
}

/** Returns the sections of the selected variant that no stage certificate covers yet. */
export function getUncertifiedSections({order, workLines}) {
  const certifiedSections = order.stage_certificates.flatMap(
    stage => stage.sections,
  );
  return groupLinesBySection(
    getVariantLines(workLines, order.selected_variant),
  ).filter(({section}) => !certifiedSections.includes(section));
}

/** Returns the next entry of `order.stage_certificates`. */
export function buildNextStage(order, {date, sections}) {
  const numbers = order.stage_certificates.map(stage => stage.number);
  return {number: Math.max(0, ...numbers) + 1, date, sections};
}

/** Returns `order.stage_certificates` after `section` of the selected variant is renamed to `newSection`. */
export function renameStageSection(order, section, newSection) {
  return order.stage_certificates.map(stage => ({
    ...stage,
    sections: stage.sections.map(name =>
      name === section ? newSection : name,
    ),
  }));
}
