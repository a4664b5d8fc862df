// The variants and sections of an order's estimate.
import {compareValues, groupBy, sumBy} from './collections.js';
import {getWorkLineKopecks} from './totals.js';

const VARIANT_LABELS = {ru: 'Вариант', en: 'Variant'};

/** Returns the lines of `variant`, ordered by `sort`, then `id`. */
export function getVariantLines(workLines, variant) {
  return workLines
    .filter(line => line.variant === variant)
    .sort(
      (left, right) =>
        left.sort - right.sort || compareValues(left.id, right.id),
    );
}

/**
 * Groups `lines` by section, in the order of each section's first line. '' is the section of lines without one.
 * @returns {{section: string, lines: object[], subtotalKopecks: number}[]}
 */
export function groupLinesBySection(lines) {
  return Array.from(
    groupBy(lines, line => line.section),
    ([section, sectionLines]) => ({
      section,
      lines: sectionLines,
      subtotalKopecks: sumBy(sectionLines, getWorkLineKopecks),
    }),
  );
}

/** Returns, in ascending order, the variants that are selected, named or have lines. */
export function getVariantNumbers({order, workLines}) {
  const variants = new Set([
    order.selected_variant,
    ...Object.keys(order.variant_names).map(Number),
    ...workLines.map(line => line.variant),
  ]);
  return Array.from(variants).sort(compareValues);
}

/** Returns the owner's name for `variant`, or its position among the order's variants: "Вариант 2". */
export function getVariantName(group, variant, language) {
  const getPosition = () =>
    getVariantNumbers(group).filter(number => number < variant).length + 1;
  return (
    group.order.variant_names[variant] ||
    `${VARIANT_LABELS[language]} ${getPosition()}`
  );
}
