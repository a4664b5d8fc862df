// Stage certificates: which sections each covers, and its share of the discount and the payments.
import {sortBy, sumBy} from '../collections.js';
import {multiplyAndRound} from '../decimals.js';
import {getVariantLines, groupLinesBySection} from '../estimate.js';
import {calculateOrderTotals, getWorkLineKopecks} from '../totals.js';
import {buildDocumentSaveFields} from './numberedDocuments.js';

const clampValue = (value, minimum, maximum) =>
  Math.min(Math.max(value, minimum), maximum);

/**
 * Returns the stage's part of the discount that earlier stages left. The recorded part holds while the
 * stage's own work is unchanged, so extra work elsewhere does not reprice a signed certificate.
 */
function calculateStageDiscount(stage, workKopecks, remaining) {
  if (workKopecks === 0) {
    return 0;
  }
  const shareKopecks =
    stage.amounts?.work_kopecks === workKopecks
      ? stage.amounts.discount_kopecks
      : multiplyAndRound(
          remaining.discountKopecks,
          workKopecks,
          remaining.workKopecks,
        );
  // Within these bounds, the shares of all sections add up to the order's discount exactly.
  const laterWorkKopecks = remaining.workKopecks - workKopecks;
  return clampValue(
    shareKopecks,
    remaining.discountKopecks - laterWorkKopecks,
    Math.min(remaining.discountKopecks, workKopecks),
  );
}

/** Returns the lines and the balance of `stage`. Earlier stages take their lines, discount and payments first. */
export function calculateStage(group, stage) {
  const {order, workLines} = group;
  const earlierStages = sortBy(
    order.stage_certificates.filter(({number}) => number < stage.number),
    ({number}) => number,
  );
  const remaining = {
    ...calculateOrderTotals(group),
    lines: getVariantLines(workLines, order.selected_variant),
  };

  /** Subtracts the figures of `nextStage` from `remaining` and returns them. */
  function deductStage(nextStage) {
    const isCovered = line => nextStage.sections.includes(line.section);
    const lines = remaining.lines.filter(isCovered);
    const workKopecks = sumBy(lines, getWorkLineKopecks);
    const discountKopecks = calculateStageDiscount(
      nextStage,
      workKopecks,
      remaining,
    );
    const totalKopecks = workKopecks - discountKopecks;
    const paidKopecks = clampValue(remaining.receivedKopecks, 0, totalKopecks);
    remaining.lines = remaining.lines.filter(line => !isCovered(line));
    remaining.workKopecks -= workKopecks;
    remaining.discountKopecks -= discountKopecks;
    remaining.receivedKopecks -= paidKopecks;
    return {
      snapshot: {
        lines,
        materials: [],
        discount_percent: null,
        discount_kopecks: discountKopecks,
      },
      workKopecks,
      discountKopecks,
      totalKopecks,
      paidKopecks,
      dueKopecks: totalKopecks - paidKopecks,
    };
  }

  earlierStages.forEach(deductStage);
  return deductStage(stage);
}

/** Returns `stage` with its present `amounts`, to be stored in `order.stage_certificates`. */
export function recordStageAmounts(group, {amounts, ...stage}) {
  const {workKopecks, discountKopecks} = calculateStage(group, stage);
  return {
    ...stage,
    amounts: {work_kopecks: workKopecks, discount_kopecks: discountKopecks},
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

/** Returns the update of `order` after `section` of the selected variant is renamed to `newSection`. */
export function buildSectionRenameFields(order, section, newSection) {
  const stage = order.stage_certificates.find(({sections}) =>
    sections.includes(section),
  );
  return stage
    ? buildDocumentSaveFields(order, 'certificate', {
        ...stage,
        sections: stage.sections.map(name =>
          name === section ? newSection : name,
        ),
      })
    : {};
}
