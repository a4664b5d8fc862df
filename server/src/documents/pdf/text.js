// Text as boxes: wrapped into lines, and split into runs by the font that has each character.
import {sumBy} from '@smetka/domain/collections';
import {LineBreaker} from 'linebreak';
import {stackBoxes} from './boxes.js';
import {findGlyph} from './fonts.js';
import {LINE_HEIGHT_EM, TEXT_STYLES} from './theme.js';

const PLAIN_TEXT_PATTERN = /^[ -~\u00A0А-яЁё«»№₽²×—−·]*$/;
const LINE_BREAK_PATTERN = /[\n\u2028\u2029]/;
const INVISIBLE_PATTERN =
  /[\p{Cc}\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]/gu;
// «№», a one-letter word or an abbreviation such as «кв.» stays with the next word.
const LEADING_WORD_PATTERN = /(^| )(№|[а-я]|[а-я]{1,2}\.) $/;
const REPLACEMENT_CHARACTER = '\uFFFD';

/** The share of a line's unused width that precedes its text. */
const ALIGNMENT_FACTORS = {left: 0, center: 0.5, right: 1};

/** Splits `text` at its line breaks. Every character of the result has a glyph. */
function listParagraphs(text, {weight}) {
  if (PLAIN_TEXT_PATTERN.test(text)) {
    return [text];
  }
  return text.split(LINE_BREAK_PATTERN).map(paragraph =>
    paragraph
      .normalize()
      .replaceAll('\t', ' ')
      .replace(INVISIBLE_PATTERN, '')
      .replace(/./gu, character =>
        findGlyph(character, weight) ? character : REPLACEMENT_CHARACTER,
      ),
  );
}

function splitByFont(text, {weight, fontSize}) {
  const runs = [];
  let run = {end: 0};
  for (const character of text) {
    const {font, widthEm} = findGlyph(character, weight);
    if (run.font !== font) {
      run = {font, start: run.end, end: run.end, width: 0};
      runs.push(run);
    }
    run.end += character.length;
    run.width += widthEm * fontSize;
  }
  return runs;
}

const sumWidths = runs => sumBy(runs, run => run.width);
const measureLine = (text, style) => sumWidths(splitByFont(text, style));

/** Returns the width that `text` needs in order not to wrap. */
export function measureText(text, style = TEXT_STYLES.body) {
  return Math.ceil(
    Math.max(
      ...listParagraphs(text, style).map(line => measureLine(line, style)),
    ),
  );
}

/** Returns the parts of `text` between which a line may break: words, or the characters of one wider than `width`. */
function listSegments(text, width, style) {
  const isTooWide = word => measureLine(word.trimEnd(), style) > width;
  const breaker = new LineBreaker(text);
  const words = [];
  let start = 0;
  while (start < text.length) {
    const word = text.slice(start, breaker.nextBreak().position);
    const previousWord = words.at(-1) ?? '';
    const isJoined =
      LEADING_WORD_PATTERN.test(previousWord) &&
      !isTooWide(previousWord + word);
    words.push(isJoined ? words.pop() + word : word);
    start += word.length;
  }
  return words.flatMap(word => (isTooWide(word) ? [...word] : word));
}

function wrapParagraph(text, width, style) {
  if (measureLine(text, style) <= width) {
    return [text];
  }
  const lines = [''];
  let lineWidth = 0;
  for (const segment of listSegments(text, width, style)) {
    const visibleWidth = measureLine(segment.trimEnd(), style);
    if (visibleWidth > 0 && lineWidth + visibleWidth > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += segment;
    lineWidth += measureLine(segment, style);
  }
  return lines.map(line => line.trimEnd());
}

function buildLine(text, width, style, alignment) {
  const runs = splitByFont(text, style);
  const height = style.fontSize * LINE_HEIGHT_EM;
  const shapes = [];
  let x = (width - sumWidths(runs)) * ALIGNMENT_FACTORS[alignment];
  for (const run of runs) {
    const properties = {
      text: text.slice(run.start, run.end),
      font: run.font,
      style,
    };
    shapes.push({type: 'text', x, y: 0, width: run.width, height, properties});
    x += run.width;
  }
  return {width, height, shapes};
}

/** Returns one box of `width` for each line of `text`. */
export function buildLines(
  text,
  width,
  style = TEXT_STYLES.body,
  alignment = 'left',
) {
  const lines = [];
  for (const paragraph of listParagraphs(text, style)) {
    for (const line of wrapParagraph(paragraph, width, style)) {
      lines.push(buildLine(line, width, style, alignment));
    }
  }
  return lines;
}

/** Like buildLines, as one box. */
export function buildText(text, width, style, alignment) {
  return stackBoxes(buildLines(text, width, style, alignment));
}
