// What changed in an estimate since it was agreed.
import {
  buildEstimateSnapshot,
  calculateSnapshotTotals,
  getEffectiveEstimate,
} from './agreedEstimate.js';
import {groupBy, indexById} from './collections.js';
import {getWorkLineKopecks} from './totals.js';

/**
 * @typedef {object} LineChange
 * @property {'added' | 'changed' | 'removed'} type
 * @property {object | null} previous
 * @property {object | null} current
 * @property {number} deltaKopecks
 */

const COMPARED_FIELDS = ['name', 'unit', 'qty', 'price_kopecks'];

const getLineKey = line => JSON.stringify([line.section, line.name, line.unit]);

function getChangeType(previous, current) {
  if (!previous) {
    return 'added';
  }
  return current ? 'changed' : 'removed';
}

/** @returns {LineChange} */
export function buildLineChange({previous = null, current = null}) {
  const getKopecks = line => (line ? getWorkLineKopecks(line) : 0);
  return {
    type: getChangeType(previous, current),
    previous,
    current,
    deltaKopecks: getKopecks(current) - getKopecks(previous),
  };
}

/** @returns {LineChange[]} */
function compareLines(previousLines, currentLines) {
  const previousById = indexById(previousLines);
  const currentById = indexById(currentLines);
  // A line of a copied variant, or one that was deleted and entered again, has a new id.
  const unmatchedByKey = groupBy(
    previousLines.filter(line => !currentById.has(line.id)),
    getLineKey,
  );
  const changes = [];
  for (const current of currentLines) {
    const previous =
      previousById.get(current.id) ??
      unmatchedByKey.get(getLineKey(current))?.shift();
    if (!previous) {
      changes.push(buildLineChange({current}));
    } else if (
      COMPARED_FIELDS.some(field => previous[field] !== current[field])
    ) {
      changes.push(buildLineChange({previous, current}));
    }
  }
  for (const previous of Array.from(unmatchedByKey.values()).flat()) {
    changes.push(buildLineChange({previous}));
  }
  return changes;
}

/** Compares two estimate snapshots. Reordering lines or moving them between sections is no change. */
export function compareEstimates(previous, current) {
  const previousTotals = calculateSnapshotTotals(previous);
  const currentTotals = calculateSnapshotTotals(current);
  const lineChanges = compareLines(previous.lines, current.lines);
  const materialChanges = compareLines(previous.materials, current.materials);
  const discountDeltaKopecks =
    currentTotals.discountKopecks - previousTotals.discountKopecks;
  return {
    hasChanges:
      lineChanges.length > 0 ||
      materialChanges.length > 0 ||
      discountDeltaKopecks !== 0,
    lineChanges,
    materialChanges,
    discountDeltaKopecks,
    agreedTotalKopecks: previousTotals.totalKopecks,
    currentTotalKopecks: currentTotals.totalKopecks,
    deltaKopecks: currentTotals.totalKopecks - previousTotals.totalKopecks,
  };
}

/** Compares the agreed estimate, as amended, with the selected variant. Returns null when nothing is agreed. */
export function getEstimateDifference(group) {
  const agreedEstimate = getEffectiveEstimate(group.order);
  return (
    agreedEstimate &&
    compareEstimates(agreedEstimate, buildEstimateSnapshot(group))
  );
}
