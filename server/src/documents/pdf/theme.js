// Sizes, in points, and the light design tokens that a PDF uses.

export const PAGE_SIZE = {width: 595.28, height: 841.89};

/** The left margin leaves room for binding, and the bottom one holds the footer. */
export const PAGE_MARGINS = {left: 50, top: 40, right: 40, bottom: 52};
export const CONTENT_WIDTH =
  PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
export const CONTENT_HEIGHT =
  PAGE_SIZE.height - PAGE_MARGINS.top - PAGE_MARGINS.bottom;
export const COLUMN_GAP = 16;
export const CELL_PADDING_X = 5;

export const COLORS = {
  text: '#10375C',
  secondaryText: '#5B6B82',
  surface: '#FFFFFF',
  accent: '#F2A154',
  border: '#E2E8F0',
  controlBorder: '#8494AB',
  background: '#F7F9FC',
  neutralBackground: '#EEF2F7',
  success: '#15803D',
};

export const LINE_HEIGHT_EM = 1.35;

const body = {fontSize: 9.5, weight: 'normal', color: COLORS.text};
const strong = {...body, weight: 'bold'};
const detail = {...body, fontSize: 8.5};

export const TEXT_STYLES = {
  title: {...strong, fontSize: 16},
  total: {...strong, fontSize: 12},
  heading: {...strong, fontSize: 11},
  strong,
  body,
  detail,
  caption: {...detail, color: COLORS.secondaryText},
};

export function getColumnWidth(columnCount) {
  return (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
}
