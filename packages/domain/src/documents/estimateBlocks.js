// The tables and totals of an estimate snapshot.
import {calculateSnapshotTotals} from '../agreedEstimate.js';
import {sumBy} from '../collections.js';
import {NO_BREAK_SPACE, formatDecimal} from '../decimals.js';
import {groupLinesBySection} from '../estimate.js';
import {joinParts} from '../text.js';
import {getWorkLineKopecks} from '../totals.js';
import {formatVatLine} from './context.js';

export const buildTextColumn = title => ({title, isNumeric: false});
export const buildNumericColumn = title => ({title, isNumeric: true});

/** Returns a `table` block without the empty `sections`. Rows are numbered across sections. */
export function buildTableBlock(columns, sections) {
  let rowCount = 0;
  return {
    type: 'table',
    columns,
    sections: sections
      .filter(section => section.rows.length > 0)
      .map(section => ({
        ...section,
        rows: section.rows.map(row => ({number: ++rowCount, ...row})),
      })),
  };
}

/** Returns "28 м² × 450,00". */
export function formatLineCaption({language, formatNumber}, line) {
  const quantity = joinParts(
    [formatDecimal(line.qty, language), line.unit],
    NO_BREAK_SPACE,
  );
  return `${quantity} × ${formatNumber(line.price_kopecks)}`;
}

function buildLineSection(context, title, lines) {
  const {language, formatNumber} = context;
  return {
    title,
    subtotal: formatNumber(sumBy(lines, getWorkLineKopecks)),
    rows: lines.map(line => ({
      cells: [
        line.name,
        formatDecimal(line.qty, language),
        line.unit,
        formatNumber(line.price_kopecks),
        formatNumber(getWorkLineKopecks(line)),
      ],
      caption: formatLineCaption(context, line),
    })),
  };
}

/** Returns the table of `lines` by section, with the billed `materials` as the last section. */
function buildLinesTable(context, {lines, materials}) {
  const {texts, subjectTexts} = context;
  const sections = groupLinesBySection(lines);
  const singleSectionTitle = materials.length > 0 ? subjectTexts.items : '';
  const defaultTitle =
    sections.length > 1 ? subjectTexts.otherItems : singleSectionTitle;
  return buildTableBlock(
    [
      buildTextColumn(texts.table.name),
      buildNumericColumn(texts.table.quantity),
      buildTextColumn(texts.table.unit),
      buildNumericColumn(texts.table.price),
      buildNumericColumn(texts.table.amount),
    ],
    [
      ...sections.map(({section, lines: sectionLines}) =>
        buildLineSection(context, section || defaultTitle, sectionLines),
      ),
      buildLineSection(context, texts.totals.materials, materials),
    ],
  );
}

export function buildTotalsRow({formatMoney}, label, kopecks) {
  return {label, value: formatMoney(kopecks), isPrimary: false};
}

export function buildPrimaryRow(context, label, kopecks) {
  return {...buildTotalsRow(context, label, kopecks), isPrimary: true};
}

/** Returns the rows that add up to the total of `snapshot`; none when it has only work lines. */
function buildBreakdownRows(context, snapshot) {
  const {texts, subjectTexts, language} = context;
  const {workKopecks, discountKopecks, materialsKopecks} =
    calculateSnapshotTotals(snapshot);
  if (discountKopecks === 0 && materialsKopecks === 0) {
    return [];
  }
  const percent = snapshot.discount_percent;
  const discountLabel = joinParts(
    [texts.totals.discount, percent && `${formatDecimal(percent, language)}%`],
    ' ',
  );
  return [
    [subjectTexts.items, workKopecks],
    [discountLabel, -discountKopecks],
    [texts.totals.materials, materialsKopecks],
  ]
    .filter(([, kopecks]) => kopecks !== 0)
    .map(([label, kopecks]) => buildTotalsRow(context, label, kopecks));
}

/** Returns a `totals` block whose note gives `totalKopecks` in words with its VAT line. */
export function buildTotalsBlock(context, totalKopecks, rows) {
  return {
    type: 'totals',
    rows: rows.filter(Boolean),
    note: context.texts.totals.formatNote(
      context.spellAmount(totalKopecks),
      formatVatLine(context, totalKopecks),
    ),
  };
}

/** Returns the table and the totals of `snapshot`. `balanceRows` follow the total and take its emphasis. */
export function buildEstimateBlocks(context, snapshot, balanceRows = []) {
  const {totalKopecks} = calculateSnapshotTotals(snapshot);
  const buildRow = balanceRows.some(row => row.isPrimary)
    ? buildTotalsRow
    : buildPrimaryRow;
  return [
    buildLinesTable(context, snapshot),
    buildTotalsBlock(context, totalKopecks, [
      ...buildBreakdownRows(context, snapshot),
      buildRow(context, context.texts.totals.total, totalKopecks),
      ...balanceRows,
    ]),
  ];
}
