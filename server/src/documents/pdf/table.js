// A table block as one box per row, with its header repeated on every page.
import {sumBy} from '@smetka/domain/collections';
import {
  addBackground,
  buildRectangle,
  joinColumns,
  padBox,
  stackBoxes,
} from './boxes.js';
import {buildText, measureText} from './text.js';
import {CELL_PADDING_X, COLORS, CONTENT_WIDTH, TEXT_STYLES} from './theme.js';

const CELL_GAP = 2 * CELL_PADDING_X;
const BORDER_WIDTH = 0.5;
const MARGIN_TOP = 8;
const MIN_NUMERIC_COLUMN_WIDTH = 52;
const MAX_NUMERIC_COLUMN_WIDTH = 104;
const MAX_TEXT_COLUMN_WIDTH = 58;

const measureWidestText = (texts, style) =>
  Math.max(0, ...texts.map(text => measureText(text, style)));

/** Returns the number column and the block's columns with their widths. The name takes what the others leave. */
function measureColumns({columns, sections}, numberSign) {
  const rows = sections.flatMap(section => section.rows);
  const subtotalWidth = measureWidestText(
    sections.map(section => section.subtotal),
    TEXT_STYLES.strong,
  );
  const measureColumn = ({title, isNumeric}, texts, minWidth = 0) => {
    const width = Math.max(measureWidestText([title, ...texts]), minWidth);
    return {
      title,
      alignment: isNumeric ? 'right' : 'left',
      width: isNumeric
        ? Math.min(
            Math.max(width, MIN_NUMERIC_COLUMN_WIDTH),
            MAX_NUMERIC_COLUMN_WIDTH,
          )
        : Math.min(width, MAX_TEXT_COLUMN_WIDTH),
    };
  };
  const [nameColumn, ...otherColumns] = columns;
  const numberColumn = measureColumn(
    {title: numberSign},
    rows.map(row => String(row.number)),
  );
  const valueColumns = otherColumns.map((column, index) =>
    measureColumn(
      column,
      rows.map(row => row.cells[index + 1]),
      column === columns.at(-1) ? subtotalWidth : 0,
    ),
  );
  const usedWidth = sumBy(
    [numberColumn, ...valueColumns],
    ({width}) => width + CELL_GAP,
  );
  const nameWidth = CONTENT_WIDTH - usedWidth - CELL_GAP;
  return [
    numberColumn,
    {title: nameColumn.title, alignment: 'left', width: nameWidth},
    ...valueColumns,
  ];
}

function buildRow(
  columns,
  cells,
  {style, paddingY, borderColor = COLORS.border},
) {
  const cellBoxes = columns.map(({width, alignment}, index) =>
    buildText(cells[index], width, style, alignment),
  );
  return stackBoxes([
    padBox(joinColumns(cellBoxes, CELL_GAP), {
      top: paddingY,
      bottom: paddingY,
      sides: CELL_PADDING_X,
    }),
    buildRectangle(CONTENT_WIDTH, BORDER_WIDTH, borderColor),
  ]);
}

function buildSectionRow(columns, {title, subtotal}, paddingY) {
  const amountColumn = columns.at(-1);
  const titleColumn = {
    width: CONTENT_WIDTH - amountColumn.width - 2 * CELL_GAP,
  };
  return addBackground(
    buildRow([titleColumn, amountColumn], [title, subtotal], {
      style: TEXT_STYLES.strong,
      paddingY,
    }),
    COLORS.neutralBackground,
  );
}

/**
 * @param {object} options
 * @param {import('./boxes.js').Box} [options.heading] Repeated above the column titles on later pages.
 * @returns {import('./pagination.js').FlowBox[]}
 */
export function buildTable(block, {numberSign, heading, paddingY}) {
  const columns = measureColumns(block, numberSign);
  const titleRow = buildRow(
    columns,
    columns.map(column => column.title),
    {style: TEXT_STYLES.caption, paddingY, borderColor: COLORS.controlBorder},
  );
  const pageHeader = heading ? stackBoxes([heading, titleRow]) : titleRow;
  const boxes = [padBox(titleRow, {top: heading ? 0 : MARGIN_TOP})];
  // A row of titles, of the columns or of a section, never ends a page.
  let isAfterTitle = true;
  const appendRow = (row, isTitle) => {
    boxes.push({...row, pageHeader, isKeptWithPrevious: isAfterTitle});
    isAfterTitle = isTitle;
  };
  for (const section of block.sections) {
    if (section.title) {
      appendRow(buildSectionRow(columns, section, paddingY), true);
    }
    for (const {number, cells} of section.rows) {
      appendRow(
        buildRow(columns, [String(number), ...cells], {paddingY}),
        false,
      );
    }
  }
  return boxes;
}
