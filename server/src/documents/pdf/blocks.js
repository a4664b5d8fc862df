// The boxes of every block type except the table. A page may break between the boxes of a block.
import {splitIntoBatches} from '@smetka/domain/collections';
import {
  addBackground,
  buildRectangle,
  buildShapeBox,
  buildSpacer,
  joinColumns,
  padBox,
  stackBoxes,
} from './boxes.js';
import {keepWithPrevious} from './pagination.js';
import {buildLines, buildText, measureText} from './text.js';
import {
  CELL_PADDING_X,
  COLORS,
  COLUMN_GAP,
  CONTENT_WIDTH,
  TEXT_STYLES,
  getColumnWidth,
} from './theme.js';

const TOTALS_WIDTH = getColumnWidth(2) - CELL_PADDING_X;
const NOTE_MARGIN = 20;
const MAX_TOTAL_VALUE_WIDTH = 160;
const PANEL_PADDING = 8;
const PANEL_RADIUS = 6;
const MIN_QR_SIZE = 112;
// A code's area grows with its payload, so that its modules stay about 0.5 mm wide.
const QR_AREA_PER_BYTE = 42;
const DETAIL_LABEL_GAP = 10;
const CHECK_MARK_SIZE = 12;
const CHECK_MARK_GAP = 4;
const PHOTOS_PER_ROW = 3;
const SIGNATURE_HEIGHT = 20;

/** By item count. The last of several fields starts at the middle of the page, so that rows of fields align. */
const FIELD_WIDTH_DIVISORS = {1: [1], 2: [2, 2], 3: [4, 4, 2]};

const buildColumns = (columns, marginTop) =>
  padBox(joinColumns(columns, COLUMN_GAP), {top: marginTop});

/** Returns `image`, a value of loadDocumentImages, scaled to fit `maxWidth` and `maxHeight`. */
export function buildImage({bytes, width, height}, maxWidth, maxHeight) {
  const scale = Math.min(maxWidth / width, maxHeight / height);
  return buildShapeBox('image', width * scale, height * scale, {bytes});
}

function buildHeading({text, isPageStart}) {
  const box = buildText(
    // A table repeats its heading on every page, so line breaks must not make it taller than one.
    text.replace(/\s+/g, ' '),
    CONTENT_WIDTH,
    isPageStart ? TEXT_STYLES.title : TEXT_STYLES.heading,
  );
  return [isPageStart ? {...box, isPageStart} : padBox(box, {top: 12})];
}

function buildParagraph({text}) {
  const [firstLine, ...lines] = buildLines(text, CONTENT_WIDTH);
  // Neither the first nor the last line is alone on its page.
  return [
    padBox(firstLine, {top: 5}),
    ...lines.map((line, index) =>
      index === 0 || index === lines.length - 1 ? keepWithPrevious(line) : line,
    ),
  ];
}

function buildFields({items}) {
  const columns = items.map(({label, value, details}, index) => {
    const width = getColumnWidth(FIELD_WIDTH_DIVISORS[items.length][index]);
    return stackBoxes([
      buildText(label, width, TEXT_STYLES.caption),
      buildText(value, width, TEXT_STYLES.strong),
      ...details.map(detail => buildText(detail, width, TEXT_STYLES.detail)),
    ]);
  });
  return [buildColumns(columns, 8)];
}

function buildTotalsRow({label, value, isPrimary}) {
  const style = isPrimary ? TEXT_STYLES.total : TEXT_STYLES.body;
  const valueWidth = Math.min(measureText(value, style), MAX_TOTAL_VALUE_WIDTH);
  return buildColumns(
    [
      buildText(label, TOTALS_WIDTH - COLUMN_GAP - valueWidth, style),
      buildText(value, valueWidth, style, 'right'),
    ],
    1,
  );
}

function buildTotals({rows, note}) {
  const columns = [
    padBox(
      buildText(note, getColumnWidth(2) - NOTE_MARGIN, TEXT_STYLES.detail),
      {top: 2},
    ),
    stackBoxes(rows.map(buildTotalsRow)),
  ];
  return [padBox(joinColumns(columns, COLUMN_GAP + NOTE_MARGIN), {top: 8})];
}

function buildPaymentDetails(details, width) {
  const {caption, detail} = TEXT_STYLES;
  const labelWidth =
    Math.max(...details.map(({label}) => measureText(label, caption))) +
    DETAIL_LABEL_GAP;
  return details.map(({label, value}) =>
    joinColumns([
      buildText(label, labelWidth, caption),
      buildText(value, width - labelWidth, detail),
    ]),
  );
}

function buildQrCode(qrPayload) {
  const size = Math.max(
    MIN_QR_SIZE,
    Math.sqrt(Buffer.byteLength(qrPayload) * QR_AREA_PER_BYTE),
  );
  return buildShapeBox('qrCode', size, size, {qrPayload});
}

function buildPayment({title, hint, qrPayload, details}) {
  const panelWidth = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const qrCode = qrPayload && buildQrCode(qrPayload);
  const textWidth = panelWidth - (qrCode ? qrCode.width + COLUMN_GAP : 0);
  const textBoxes = [
    buildText(title, textWidth, TEXT_STYLES.heading),
    hint && buildText(hint, textWidth, TEXT_STYLES.caption),
    buildSpacer(4),
    ...buildPaymentDetails(details, textWidth),
  ];
  const columns = [qrCode, stackBoxes(textBoxes.filter(Boolean))];
  const panel = padBox(joinColumns(columns.filter(Boolean), COLUMN_GAP), {
    top: PANEL_PADDING,
    bottom: PANEL_PADDING,
    sides: PANEL_PADDING,
  });
  return [
    padBox(addBackground(panel, COLORS.background, PANEL_RADIUS), {
      top: 8,
      bottom: 3,
    }),
  ];
}

function buildChecklist({items}) {
  const textWidth = CONTENT_WIDTH - CHECK_MARK_SIZE - CHECK_MARK_GAP;
  return items.map(({text, isDone}) => {
    const mark = buildShapeBox('checkMark', CHECK_MARK_SIZE, CHECK_MARK_SIZE, {
      isDone,
    });
    return padBox(
      joinColumns([mark, buildText(text, textWidth)], CHECK_MARK_GAP),
      {top: 4},
    );
  });
}

function buildPhotos({items}, images) {
  const size = getColumnWidth(PHOTOS_PER_ROW);
  const cells = items
    .filter(({storagePath}) => images.get(storagePath))
    .map(({storagePath, caption}) =>
      stackBoxes([
        buildText(caption, size, TEXT_STYLES.caption),
        buildSpacer(2),
        buildImage(images.get(storagePath), size, size),
      ]),
    );
  return splitIntoBatches(cells, PHOTOS_PER_ROW).map(row =>
    buildColumns(row, 8),
  );
}

function buildSignatures({items}) {
  const width = getColumnWidth(2);
  const columns = items.map(({label, name}) =>
    stackBoxes([
      buildText(label, width, TEXT_STYLES.strong),
      buildSpacer(SIGNATURE_HEIGHT),
      buildRectangle(width - 24, 0.5, COLORS.controlBorder),
      buildSpacer(3),
      buildText(name, width, TEXT_STYLES.detail),
    ]),
  );
  return [buildColumns(columns, 16)];
}

const BUILDERS_BY_TYPE = {
  heading: buildHeading,
  paragraph: buildParagraph,
  fields: buildFields,
  totals: buildTotals,
  payment: buildPayment,
  checklist: buildChecklist,
  photos: buildPhotos,
  signatures: buildSignatures,
};

/** @returns {import('./pagination.js').FlowBox[]} */
export function buildBlock(block, images) {
  return BUILDERS_BY_TYPE[block.type](block, images);
}
