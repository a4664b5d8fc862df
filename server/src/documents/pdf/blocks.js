// The pdfmake nodes of every block type except the table. A page may break between the nodes of a block.
import {buildFittedText, buildText} from './text.js';
import {
  COLORS,
  COLUMN_GAP,
  CONTENT_WIDTH,
  TEXT_STYLES,
  buildRule,
  getColumnWidth,
} from './theme.js';

const PANEL_PADDING = 10;
const QR_SIZE = 124;
const DETAIL_LABEL_WIDTH = 74;
const CHECK_MARK_WIDTH = 16;
const PHOTOS_PER_ROW = 3;

/** By item count. The last of several fields starts at the middle of the page, so that rows of fields align. */
const FIELD_WIDTH_DIVISORS = {1: [1], 2: [2, 2], 3: [4, 4, 2]};

function buildEqualColumns(stacks, columnCount, marginTop) {
  const width = getColumnWidth(columnCount);
  return {
    columns: stacks.map(stack => ({width, stack})),
    columnGap: COLUMN_GAP,
    marginTop,
  };
}

function buildGrid(stacks, columnCount, marginTop) {
  return Array.from(
    {length: Math.ceil(stacks.length / columnCount)},
    (_, rowIndex) => ({
      ...buildEqualColumns(
        stacks.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
        columnCount,
        marginTop,
      ),
      unbreakable: true,
    }),
  );
}

function buildHeading({text, isPageStart}) {
  const style = isPageStart
    ? TEXT_STYLES.title
    : {...TEXT_STYLES.heading, marginTop: 12};
  // A table repeats its heading on every page, so line breaks must not make it taller than one.
  return [buildText(text.replace(/\s+/g, ' '), style)];
}

function buildParagraph({text}) {
  return [buildText(text, {marginTop: 5})];
}

function buildFields({items}) {
  const columns = items.map(({label, value, details}, index) => {
    const width = getColumnWidth(FIELD_WIDTH_DIVISORS[items.length][index]);
    const stack = [
      buildText(label, TEXT_STYLES.caption),
      buildFittedText(value, width, TEXT_STYLES.strong),
      ...details.map(detail =>
        buildFittedText(detail, width, TEXT_STYLES.detail),
      ),
    ];
    return {width, stack};
  });
  return [{columns, columnGap: COLUMN_GAP, marginTop: 7}];
}

function buildTotals({rows, note}) {
  const rowNodes = rows.map(({label, value, isPrimary}) => ({
    ...(isPrimary && TEXT_STYLES.total),
    margin: [24, 0, 5, 2],
    columns: [
      buildText(label),
      buildText(value, {width: 'auto', noWrap: true}),
    ],
  }));
  return [
    {
      ...buildEqualColumns([[buildText(note)], rowNodes], 2, 10),
      marginBottom: 4,
    },
  ];
}

function buildPayment({title, hint, qrPayload, details}, images) {
  const panelWidth = CONTENT_WIDTH - 2 * PANEL_PADDING;
  const textWidth = qrPayload ? panelWidth - QR_SIZE - COLUMN_GAP : panelWidth;
  const detailNodes = details.map(({label, value}) => ({
    ...TEXT_STYLES.caption,
    columnGap: 0,
    columns: [
      buildText(label, {width: DETAIL_LABEL_WIDTH}),
      buildText(value, {
        width: textWidth - DETAIL_LABEL_WIDTH,
        color: COLORS.text,
      }),
    ],
  }));
  const textNodes = [
    buildFittedText(title, textWidth, TEXT_STYLES.heading),
    hint &&
      buildFittedText(hint, textWidth, {
        ...TEXT_STYLES.caption,
        marginBottom: 4,
      }),
    ...detailNodes,
  ];
  const columns = [
    qrPayload && {image: Buffer.from(images.get(qrPayload)), width: QR_SIZE},
    {width: textWidth, stack: textNodes.filter(Boolean)},
  ];
  const getPadding = () => PANEL_PADDING;
  return [
    {
      margin: [0, 6, 0, 4],
      table: {
        widths: [panelWidth],
        body: [
          [
            {
              columns: columns.filter(Boolean),
              columnGap: COLUMN_GAP,
              fillColor: COLORS.background,
            },
          ],
        ],
      },
      layout: {
        hLineWidth: () => 0,
        vLineWidth: () => 0,
        paddingLeft: getPadding,
        paddingRight: getPadding,
        paddingTop: getPadding,
        paddingBottom: getPadding,
      },
    },
  ];
}

function buildCheckMark(isDone) {
  const stroke = {
    lineWidth: 0.9,
    lineColor: isDone ? COLORS.success : COLORS.controlBorder,
  };
  const circle = {type: 'ellipse', x: 5, y: 6.5, r1: 4.5, r2: 4.5, ...stroke};
  const tick = {
    type: 'polyline',
    points: [
      {x: 3, y: 6.6},
      {x: 4.5, y: 8.1},
      {x: 7.2, y: 5.1},
    ],
    ...stroke,
  };
  return {width: CHECK_MARK_WIDTH, canvas: isDone ? [circle, tick] : [circle]};
}

function buildChecklist({items}) {
  return items.map(({text, isDone}) => ({
    marginTop: 4,
    unbreakable: true,
    columns: [
      buildCheckMark(isDone),
      buildText(text, {width: CONTENT_WIDTH - CHECK_MARK_WIDTH}),
    ],
  }));
}

function buildPhotos({items}, images) {
  const size = getColumnWidth(PHOTOS_PER_ROW);
  const stacks = items
    .filter(({storagePath}) => images.get(storagePath))
    .map(({storagePath, caption}) => [
      buildText(caption, {...TEXT_STYLES.caption, marginBottom: 2}),
      {image: Buffer.from(images.get(storagePath)), fit: [size, size]},
    ]);
  return buildGrid(stacks, PHOTOS_PER_ROW, 8);
}

function buildSignatures({items}) {
  const stacks = items.map(({label, name}) => [
    buildText(label, {...TEXT_STYLES.strong, marginBottom: 22}),
    buildRule(getColumnWidth(2) - 24, COLORS.controlBorder, 0.5),
    buildFittedText(name, getColumnWidth(2), {
      ...TEXT_STYLES.detail,
      marginTop: 3,
    }),
  ]);
  return [buildEqualColumns(stacks, 2, 14)];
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

export function buildBlockNodes(blocks, images) {
  return blocks.flatMap(block => BUILDERS_BY_TYPE[block.type](block, images));
}
