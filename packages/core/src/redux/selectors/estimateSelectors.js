// An order's estimate as a list shows it. A line that the server rejected is listed but not summed.
import {groupBy, sumBy} from '@smetka/domain/collections';
import {getVariantLines, getVariantNumbers} from '@smetka/domain/estimate';
import {orderLinesBySection} from '@smetka/domain/estimateLayout';
import {getWorkLineKopecks} from '@smetka/domain/totals';
import {getListedRecords, isRejectedInsert} from './recordSelectors.js';

/** Returns the lines of `variant` in display order. */
export function getListedLines(group, variant) {
  return orderLinesBySection(
    getVariantLines(getListedRecords(group, 'work_lines'), variant),
  );
}

export function getListedVariants(group) {
  return getVariantNumbers({
    order: group.order,
    workLines: getListedRecords(group, 'work_lines'),
  });
}

export function buildSectionRow(section, lines) {
  return {
    key: `section/${section}`,
    type: 'section',
    section,
    subtotalKopecks: sumBy(lines, line =>
      isRejectedInsert(line) ? 0 : getWorkLineKopecks(line),
    ),
  };
}

/** Returns a `line` row for each of `lines`, under `section` rows once any line has a section. */
export function buildEstimateRows(lines) {
  const hasSections = lines.some(line => line.section !== '');
  const rows = [];
  let lineNumber = 0;
  for (const [section, sectionLines] of groupBy(lines, line => line.section)) {
    if (hasSections) {
      rows.push(buildSectionRow(section, sectionLines));
    }
    sectionLines.forEach((line, index) =>
      rows.push({
        key: line.id,
        type: 'line',
        section,
        line,
        lineNumber: ++lineNumber,
        isFirst: index === 0,
        isLast: index === sectionLines.length - 1,
      }),
    );
  }
  return rows;
}
