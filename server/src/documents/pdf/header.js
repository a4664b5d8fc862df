// The first page's title and issuer, and every page's footer.
import {NO_BREAK_SPACE} from '@smetka/domain/decimals';
import {DOCUMENT_TEXTS} from '@smetka/domain/documents/texts/index';
import {buildText} from './text.js';
import {
  COLORS,
  CONTENT_WIDTH,
  PAGE_MARGINS,
  TEXT_STYLES,
  buildRule,
} from './theme.js';

const MARK_HEIGHT = 36;
const MAX_LOGO_WIDTH = 72;
const ISSUER_WIDTH = 132;
const HEADER_GAP = 10;

function buildMark({initials, logoPath}, images) {
  if (images.get(logoPath)) {
    return [
      {
        width: 'auto',
        stack: [
          {
            image: Buffer.from(images.get(logoPath)),
            fit: [MAX_LOGO_WIDTH, MARK_HEIGHT],
          },
        ],
      },
    ];
  }
  if (initials === '') {
    return [];
  }
  const square = {
    type: 'rect',
    x: 0,
    y: 0,
    w: MARK_HEIGHT,
    h: MARK_HEIGHT,
    r: 8,
    color: COLORS.text,
  };
  const label = buildText(initials, {
    ...TEXT_STYLES.heading,
    color: COLORS.surface,
    alignment: 'center',
    relativePosition: {x: 0, y: -25},
  });
  return [{width: MARK_HEIGHT, stack: [{canvas: [square]}, label]}];
}

export function buildHeader({title, subtitle, issuer}, images) {
  return [
    {
      columnGap: HEADER_GAP,
      columns: [
        [
          buildText(
            title.replace(/ (?=\d)/, NO_BREAK_SPACE),
            TEXT_STYLES.title,
          ),
          buildText(subtitle),
        ],
        {
          width: ISSUER_WIDTH,
          alignment: 'right',
          marginTop: 4,
          stack: [
            buildText(issuer.name, TEXT_STYLES.strong),
            buildText(issuer.phone),
          ],
        },
        ...buildMark(issuer, images),
      ],
    },
    {...buildRule(CONTENT_WIDTH, COLORS.accent, 1.5), margin: [0, 10, 0, 4]},
  ];
}

export function buildFooter({title, language}, pageNumber, pageCount) {
  return {
    ...TEXT_STYLES.caption,
    margin: [PAGE_MARGINS[0], 16, PAGE_MARGINS[2], 0],
    columns: [
      buildText(title),
      buildText(
        DOCUMENT_TEXTS[language].formatPageNumber(pageNumber, pageCount),
        {alignment: 'right'},
      ),
    ],
  };
}
