// A table block, with its header repeated on every page.
import {sumBy} from '@smetka/domain/collections';
import {buildFittedText, buildText, measureText} from './text.js';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES} from './theme.js';

const CELL_PADDING_X = 5;
const CELL_PADDING_Y = 3.5;
const MIN_AMOUNT_COLUMN_WIDTH = 60;
const MAX_TEXT_COLUMN_WIDTH = 58;
const MAX_NUMERIC_COLUMN_WIDTH = 104;

const createSpannedCells = count => Array.from({length: count}, () => ({}));

const measureWidestText = (texts, style) =>
  Math.ceil(Math.max(0, ...texts.map(text => measureText(text, style))));

/** Returns the number column and the block's columns with their widths. The name takes what the others leave. */
function measureColumns({columns, sections}, numberSign) {
  const rows = sections.flatMap(section => section.rows);
  const subtotalWidth = measureWidestText(
    sections.map(section => section.subtotal),
    TEXT_STYLES.strong,
  );
  const measureColumn = ({title, isNumeric}, texts, minWidth) => ({
    title,
    alignment: isNumeric ? 'right' : 'left',
    width: Math.min(
      Math.max(measureWidestText([title, ...texts]), minWidth),
      isNumeric ? MAX_NUMERIC_COLUMN_WIDTH : MAX_TEXT_COLUMN_WIDTH,
    ),
  });
  const [nameColumn, ...otherColumns] = columns;
  const numberColumn = measureColumn(
    {title: numberSign},
    rows.map(row => String(row.number)),
    0,
  );
  const valueColumns = otherColumns.map((column, index) =>
    measureColumn(
      column,
      rows.map(row => row.cells[index + 1]),
      column === columns.at(-1)
        ? Math.max(subtotalWidth, MIN_AMOUNT_COLUMN_WIDTH)
        : 0,
    ),
  );
  const usedWidth = sumBy(
    [numberColumn, ...valueColumns],
    ({width}) => width + 2 * CELL_PADDING_X,
  );
  const nameWidth = CONTENT_WIDTH - usedWidth - 2 * CELL_PADDING_X;
  return [
    numberColumn,
    {title: nameColumn.title, alignment: 'left', width: nameWidth},
    ...valueColumns,
  ];
}

function buildRow(columns, cells, style) {
  return columns.map(({width, alignment}, index) =>
    buildFittedText(cells[index], width, {alignment, ...style}),
  );
}

function buildSectionRow(columns, {title, subtotal}) {
  const style = {...TEXT_STYLES.strong, fillColor: COLORS.neutralBackground};
  return [
    buildText(title, {...style, colSpan: columns.length - 1}),
    ...createSpannedCells(columns.length - 2),
    buildText(subtotal, {...style, alignment: 'right'}),
  ];
}

function buildFullWidthRow(columns, nodes) {
  return [
    {stack: nodes, colSpan: columns.length, margin: [-CELL_PADDING_X, 0]},
    ...createSpannedCells(columns.length - 1),
  ];
}

/** Returns the rows in groups that each stay on one page: a section's title goes with its first row. */
function buildRowGroups(columns, sections) {
  return sections.flatMap(section =>
    section.rows.map(({number, cells}, index) => [
      ...(index === 0 && section.title
        ? [buildSectionRow(columns, section)]
        : []),
      buildRow(columns, [String(number), ...cells]),
    ]),
  );
}

// pdfmake keeps the rows of a rowSpan on one page, so each group gets one in a column of zero width.
const linkRows = rows =>
  rows.map((cells, index) => [
    index === 0 ? {stack: [], rowSpan: rows.length} : {},
    ...cells,
  ]);

/**
 * @param {object} options
 * @param {object[]} options.headingNodes Repeated above the column titles on every page.
 * @param {object[]} options.closingNodes Kept with the last row, so totals and signatures never stand alone on a page.
 */
export function buildTable(block, {numberSign, headingNodes, closingNodes}) {
  const columns = measureColumns(block, numberSign);
  const headerRows = [
    buildFullWidthRow(columns, headingNodes),
    buildRow(
      columns,
      columns.map(column => column.title),
      TEXT_STYLES.caption,
    ),
  ];
  const rowGroups = buildRowGroups(columns, block.sections);
  const lastGroup = [
    ...(rowGroups.pop() ?? []),
    buildFullWidthRow(columns, closingNodes),
  ];
  const body = [headerRows, ...rowGroups, lastGroup].flatMap(linkRows);
  const getPaddingX = columnIndex => (columnIndex === 0 ? 0 : CELL_PADDING_X);
  const isFullWidthRow = rowIndex =>
    rowIndex === 0 || rowIndex === body.length - 1;
  return {
    table: {
      widths: [0, ...columns.map(column => column.width)],
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      body,
    },
    layout: {
      hLineWidth: lineIndex =>
        lineIndex >= headerRows.length && lineIndex < body.length ? 0.5 : 0,
      hLineColor: lineIndex =>
        lineIndex === headerRows.length ? COLORS.controlBorder : COLORS.border,
      vLineWidth: () => 0,
      paddingLeft: getPaddingX,
      paddingRight: getPaddingX,
      paddingTop: rowIndex => (isFullWidthRow(rowIndex) ? 0 : CELL_PADDING_Y),
      paddingBottom: rowIndex =>
        isFullWidthRow(rowIndex) ? 0 : CELL_PADDING_Y,
    },
    marginTop: headingNodes.length > 0 ? 0 : 10,
  };
}
