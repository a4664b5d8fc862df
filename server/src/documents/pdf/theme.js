// Sizes, in points, and the light design tokens that a PDF uses.

const A4_WIDTH = 595;

/** Left, top, right, bottom. The left margin leaves room for binding. */
export const PAGE_MARGINS = [50, 40, 40, 52];
export const CONTENT_WIDTH = A4_WIDTH - PAGE_MARGINS[0] - PAGE_MARGINS[2];
export const COLUMN_GAP = 16;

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

export const BODY_FONT_SIZE = 9.5;

export const TEXT_STYLES = {
  title: {fontSize: 16, bold: true},
  total: {fontSize: 12, bold: true},
  heading: {fontSize: 11, bold: true},
  strong: {bold: true},
  detail: {fontSize: 8.5},
  caption: {fontSize: 8.5, color: COLORS.secondaryText},
};

/** Columns have fixed widths, because pdfmake widens a flexible one past the page to fit a long word. */
export function getColumnWidth(columnCount) {
  return (CONTENT_WIDTH - COLUMN_GAP * (columnCount - 1)) / columnCount;
}

export function buildRule(width, lineColor, lineWidth) {
  return {
    canvas: [
      {type: 'line', x1: 0, y1: 0, x2: width, y2: 0, lineColor, lineWidth},
    ],
  };
}
