// Shares, changes and scales for the charts of Finances.
import {groupBy, sortBy, sumBy} from '../collections.js';

const MIN_TICK_STEP_KOPECKS = 100;
const TICK_STEP_MULTIPLIERS = [1, 2, 5, 10];
const TICK_INTERVAL_COUNT = 4;

/** Adds `fraction` and a whole `percent` to each part. The largest remainders round up, so percents sum to 100. */
function addShares(parts) {
  const totalKopecks = sumBy(parts, part => part.kopecks);
  if (totalKopecks === 0) {
    return parts.map(part => ({...part, fraction: 0, percent: 0}));
  }
  const getFloorPercent = part =>
    Math.floor((part.kopecks * 100) / totalKopecks);
  const roundedUpParts = sortBy(
    parts,
    part => -((part.kopecks * 100) % totalKopecks),
  ).slice(0, 100 - sumBy(parts, getFloorPercent));
  return parts.map(part => ({
    ...part,
    fraction: part.kopecks / totalKopecks,
    percent: getFloorPercent(part) + (roundedUpParts.includes(part) ? 1 : 0),
  }));
}

/**
 * Splits the income of a period into materials, expenses and the remainder. After a loss the remainder
 * is zero, the other two segments are shares of the spending, and `lossKopecks` is positive.
 */
export function splitIncome({
  materialsKopecks,
  expensesKopecks,
  profitKopecks,
}) {
  return {
    lossKopecks: Math.max(-profitKopecks, 0),
    segments: addShares([
      {key: 'materials', kopecks: materialsKopecks},
      {key: 'expenses', kopecks: expensesKopecks},
      {key: 'remainder', kopecks: Math.max(profitKopecks, 0)},
    ]),
  };
}

/** Returns the share of each category that occurs in `expenses`, largest first. */
export function splitExpenses(expenses) {
  const parts = Array.from(
    groupBy(expenses, expense => expense.category),
    ([key, categoryExpenses]) => ({
      key,
      kopecks: sumBy(categoryExpenses, expense => expense.amount_kopecks),
    }),
  );
  return addShares(sortBy(parts, part => -part.kopecks));
}

/** Returns the change between two periods. `percent` is null where it would mislead: from zero, around a loss, or under 0.5%. */
export function calculateChange(previousKopecks, currentKopecks) {
  const deltaKopecks = currentKopecks - previousKopecks;
  const magnitude =
    previousKopecks > 0 && currentKopecks >= 0
      ? Math.round((Math.abs(deltaKopecks) * 100) / previousKopecks)
      : 0;
  return {
    deltaKopecks,
    percent: magnitude === 0 ? null : Math.sign(deltaKopecks) * magnitude,
  };
}

/** Returns at least two ascending round ticks that include zero and cover `amountsKopecks`. */
export function listAxisTicks(amountsKopecks) {
  const minimum = Math.min(0, ...amountsKopecks);
  const maximum = Math.max(0, ...amountsKopecks);
  const minimumStep = Math.max(
    (maximum - minimum) / TICK_INTERVAL_COUNT,
    MIN_TICK_STEP_KOPECKS,
  );
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step =
    magnitude *
    TICK_STEP_MULTIPLIERS.find(
      multiplier => magnitude * multiplier >= minimumStep,
    );
  const firstIndex = Math.floor(minimum / step);
  const intervalCount = Math.max(Math.ceil(maximum / step) - firstIndex, 1);
  return Array.from(
    {length: intervalCount + 1},
    (_, index) => (firstIndex + index) * step,
  );
}
