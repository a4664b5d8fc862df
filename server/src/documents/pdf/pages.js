// Lays out a document model as pages, and decides where a page may break.
import {DOCUMENT_TEXTS} from '@smetka/domain/documents/texts/index';
import {buildBlock} from './blocks.js';
import {buildSpacer, padBox, stackBoxes, sumHeights} from './boxes.js';
import {buildFooter, buildHeader} from './header.js';
import {keepWithPrevious, paginateBoxes} from './pagination.js';
import {buildTable} from './table.js';
import {CONTENT_HEIGHT, PAGE_MARGINS} from './theme.js';

const CELL_PADDING_Y = 3;
const COMPACT_CELL_PADDING_Y = 1.25;

/** Splits `blocks` before each heading. A part holds at most one table. */
function splitAtHeadings(blocks) {
  const parts = [];
  for (const block of blocks) {
    if (parts.length === 0 || block.type === 'heading') {
      parts.push([]);
    }
    parts.at(-1).push(block);
  }
  return parts;
}

function buildPart(blocks, {images, ...tableOptions}) {
  const tableIndex = blocks.findIndex(block => block.type === 'table');
  const hasClosingBlocks =
    tableIndex >= 0 || blocks.at(-1).type === 'signatures';
  return blocks.flatMap((block, index) => {
    const [heading] =
      index === 1 && blocks[0].type === 'heading' ? buildBlock(blocks[0]) : [];
    const boxes =
      index === tableIndex
        ? buildTable(block, {...tableOptions, heading})
        : buildBlock(block, images);
    // Totals and signatures share a page with the last row or clause.
    const isClosing = hasClosingBlocks && index > tableIndex;
    return boxes.map((box, boxIndex) =>
      isClosing || (heading && boxIndex === 0) ? keepWithPrevious(box) : box,
    );
  });
}

function paginateModel(model, images, paddingY) {
  const {numberSign} = DOCUMENT_TEXTS[model.language];
  const boxes = splitAtHeadings(model.blocks).flatMap(blocks =>
    buildPart(blocks, {images, numberSign, paddingY}),
  );
  return paginateBoxes([buildHeader(model, images), ...boxes], CONTENT_HEIGHT);
}

/**
 * Yields one box for each page, with its margins and footer.
 * @param {Map<string, object | null>} images From loadDocumentImages.
 */
export function* generatePages(model, images) {
  let pages = paginateModel(model, images, CELL_PADDING_Y);
  if (pages.length === 2) {
    const compactPages = paginateModel(model, images, COMPACT_CELL_PADDING_Y);
    pages = compactPages.length === 1 ? compactPages : pages;
  }
  for (const [index, boxes] of pages.entries()) {
    const page = stackBoxes([
      ...boxes,
      buildSpacer(CONTENT_HEIGHT - sumHeights(boxes)),
      buildFooter(model, index + 1, pages.length),
    ]);
    yield padBox(page, {top: PAGE_MARGINS.top, sides: PAGE_MARGINS.left});
  }
}
