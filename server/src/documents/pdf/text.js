// Text nodes. pdfmake has no font fallback, so text is split into runs by glyph coverage.
import {create as parseFont} from 'fontkit';
import {FONTS, MAIN_FONT} from './fonts.js';
import {BODY_FONT_SIZE} from './theme.js';

const PARSED_FONTS = Object.entries(FONTS).map(([name, {normal}]) => ({
  name,
  font: parseFont(normal),
}));
const MAIN_FONTS_BY_WEIGHT = {
  normal: PARSED_FONTS[0].font,
  bold: parseFont(FONTS[MAIN_FONT].bold),
};
const MAX_FALLBACK_GLYPH_WIDTH_EM = 2;

const MAIN_FONT_TEXT_PATTERN = /^[\n -~\u00A0А-яЁё«»№₽²×—−·]*$/;
const INVISIBLE_PATTERN =
  /(?!\n)[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
const REPLACEMENT_CHARACTER = '\uFFFD';

function findFontName(character) {
  return MAIN_FONT_TEXT_PATTERN.test(character)
    ? MAIN_FONT
    : PARSED_FONTS.find(({font}) =>
        font.hasGlyphForCodePoint(character.codePointAt(0)),
      )?.name;
}

function splitByFont(text) {
  const runs = [];
  for (const sourceCharacter of text
    .normalize()
    .replace(/\t/g, ' ')
    .replace(INVISIBLE_PATTERN, '')) {
    const character = findFontName(sourceCharacter)
      ? sourceCharacter
      : REPLACEMENT_CHARACTER;
    const font = findFontName(character);
    if (runs.at(-1)?.font === font) {
      runs.at(-1).text += character;
    } else {
      runs.push({text: character, font});
    }
  }
  return runs;
}

/** Returns a pdfmake text node in which every character has a glyph. */
export function buildText(text, style) {
  return {
    text: MAIN_FONT_TEXT_PATTERN.test(text) ? text : splitByFont(text),
    ...style,
  };
}

const widthsByWeight = {normal: new Map(), bold: new Map()};

/** Returns the width of `character` in em. A glyph of a fallback font counts as the widest one. */
function getCharacterWidth(character, weight) {
  const widths = widthsByWeight[weight];
  if (!widths.has(character)) {
    const font = MAIN_FONTS_BY_WEIGHT[weight];
    const glyph = font.glyphForCodePoint(character.codePointAt(0));
    if (glyph.id === 0) {
      return MAX_FALLBACK_GLYPH_WIDTH_EM;
    }
    widths.set(character, glyph.advanceWidth / font.unitsPerEm);
  }
  return widths.get(character);
}

/** Returns the width of `text` on one line, in points. */
export function measureText(
  text,
  {bold = false, fontSize = BODY_FONT_SIZE} = {},
) {
  let widthEm = 0;
  for (const character of text) {
    widthEm += getCharacterWidth(character, bold ? 'bold' : 'normal');
  }
  return widthEm * fontSize;
}

/** Like buildText. pdfmake lays out text word by word, unless it is told that the text fits in `maxWidth`. */
export function buildFittedText(text, maxWidth, style) {
  const node = buildText(text, style);
  node.noWrap = measureText(text, style) <= maxWidth;
  return node;
}
