// The first page's title and issuer, and every page's footer.
import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {DOCUMENT_TEXTS} from '@smetka/domain/documents/texts/index';
import {buildImage} from './blocks.js';
import {
  addBackground,
  buildRectangle,
  joinColumns,
  padBox,
  stackBoxes,
} from './boxes.js';
import {buildText, measureText} from './text.js';
import {COLORS, CONTENT_WIDTH, TEXT_STYLES} from './theme.js';

const MARK_SIZE = 36;
const MARK_RADIUS = 8;
const MAX_LOGO_WIDTH = 72;
const MIN_ISSUER_WIDTH = 132;
const TITLE_MARGIN = 24;
const HEADER_GAP = 10;

function buildInitials(initials) {
  const style = {...TEXT_STYLES.heading, color: COLORS.surface};
  const label = buildText(initials, MARK_SIZE, style, 'center');
  const padding = (MARK_SIZE - label.height) / 2;
  return addBackground(
    padBox(label, {top: padding, bottom: padding}),
    COLORS.text,
    MARK_RADIUS,
  );
}

/** Returns the logo, else the initials, else null. */
function buildMark({initials, logoPath}, images) {
  const logo = images.get(logoPath);
  if (logo) {
    return buildImage(logo, MAX_LOGO_WIDTH, MARK_SIZE);
  }
  return initials === '' ? null : buildInitials(initials);
}

export function buildHeader({title, subtitle, issuer}, images) {
  const mark = buildMark(issuer, images);
  const textWidth =
    CONTENT_WIDTH - HEADER_GAP - (mark ? mark.width + HEADER_GAP : 0);
  const titleWidth = Math.min(
    Math.max(measureText(title, TEXT_STYLES.title), measureText(subtitle)) +
      TITLE_MARGIN,
    textWidth - MIN_ISSUER_WIDTH,
  );
  const issuerWidth = textWidth - titleWidth;
  const titleBox = stackBoxes([
    buildText(
      title.replace(/ (?=\d)/, NO_BREAK_SPACE),
      titleWidth,
      TEXT_STYLES.title,
    ),
    buildText(subtitle, titleWidth),
  ]);
  const issuerBox = stackBoxes([
    buildText(issuer.name, issuerWidth, TEXT_STYLES.strong, 'right'),
    buildText(issuer.phone, issuerWidth, TEXT_STYLES.body, 'right'),
  ]);
  return stackBoxes([
    joinColumns(
      [titleBox, padBox(issuerBox, {top: 5}), mark].filter(Boolean),
      HEADER_GAP,
    ),
    padBox(buildRectangle(CONTENT_WIDTH, 1.5, COLORS.accent), {
      top: 9,
      bottom: 3,
    }),
  ]);
}

export function buildFooter({title, language}, pageNumber, pageCount) {
  const pageText = DOCUMENT_TEXTS[language].formatPageNumber(
    pageNumber,
    pageCount,
  );
  const row = joinColumns([
    buildText(title, CONTENT_WIDTH / 2, TEXT_STYLES.caption),
    buildText(pageText, CONTENT_WIDTH / 2, TEXT_STYLES.caption, 'right'),
  ]);
  return padBox(row, {top: 16});
}
