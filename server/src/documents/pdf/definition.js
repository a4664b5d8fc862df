// Turns a document model into a pdfmake definition, and decides where a page may break.
import {DOCUMENT_TEXTS} from '@smetka/domain/documents/texts/index';
import {buildBlockNodes} from './blocks.js';
import {MAIN_FONT} from './fonts.js';
import {buildFooter, buildHeader} from './header.js';
import {buildTable} from './table.js';
import {BODY_FONT_SIZE, COLORS, PAGE_MARGINS} from './theme.js';

const keepTogether = nodes => ({stack: nodes, unbreakable: true});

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

function buildTablePart(blocks, images, language) {
  const tableIndex = blocks.findIndex(block => block.type === 'table');
  const leadingNodes = buildBlockNodes(blocks.slice(0, tableIndex), images);
  const hasOwnHeading = blocks[tableIndex - 1]?.type === 'heading';
  const table = buildTable(blocks[tableIndex], {
    numberSign: DOCUMENT_TEXTS[language].numberSign,
    headingNodes: hasOwnHeading ? leadingNodes : [],
    closingNodes: buildBlockNodes(blocks.slice(tableIndex + 1), images),
  });
  return hasOwnHeading ? [table] : [...leadingNodes, table];
}

function buildContent({blocks, language}, images) {
  const content = [];
  for (const part of splitAtHeadings(blocks)) {
    if (part.some(block => block.type === 'table')) {
      content.push({
        stack: buildTablePart(part, images, language),
        pageBreak: part[0].isPageStart ? 'before' : undefined,
      });
    } else if (part.at(-1).type === 'signatures') {
      // The page with the signatures also holds the last clause.
      content.push(
        keepTogether([...content.splice(-1), ...buildBlockNodes(part, images)]),
      );
    } else {
      const nodes = buildBlockNodes(part, images);
      content.push(keepTogether(nodes.slice(0, 2)), ...nodes.slice(2));
    }
  }
  return content;
}

/** @param {Map<string, Uint8Array | null>} images From loadDocumentImages. */
export function buildDefinition(model, images) {
  return {
    pageSize: 'A4',
    pageMargins: PAGE_MARGINS,
    language: model.language,
    info: {title: model.title, author: model.issuer.name, creator: 'Smetka'},
    defaultStyle: {
      font: MAIN_FONT,
      fontSize: BODY_FONT_SIZE,
      lineHeight: 1.35,
      lineHeightMode: 'css',
      color: COLORS.text,
    },
    content: [...buildHeader(model, images), ...buildContent(model, images)],
    footer: (pageNumber, pageCount) =>
      buildFooter(model, pageNumber, pageCount),
  };
}
