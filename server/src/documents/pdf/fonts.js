// The fonts of a PDF, parsed once per worker. Onest lacks ⌀, Greek and emoji.
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {create as parseFont} from 'fontkit';
import subsetFont from 'subset-font';

const readPackageFile = file =>
  readFileSync(createRequire(import.meta.url).resolve(file));

// Without kerning and ligatures, a text's width is the sum of its characters' widths, and shaping is fast.
async function loadMainFont(style) {
  const bytes = await subsetFont(
    readPackageFile(`@expo-google-fonts/onest/${style}/Onest_${style}.ttf`),
    null,
    {
      keepAllGlyphs: true,
      noHinting: true,
      dropTables: ['GDEF', 'GPOS', 'GSUB', 'STAT'],
    },
  );
  return parseFont(bytes);
}

const FALLBACK_FONTS = [
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
].map(file => parseFont(readPackageFile(file)));

const FONTS_BY_WEIGHT = {
  normal: [await loadMainFont('400Regular'), ...FALLBACK_FONTS],
  bold: [await loadMainFont('700Bold'), ...FALLBACK_FONTS],
};

const glyphsByWeight = {normal: new Map(), bold: new Map()};

function loadGlyph(character, weight) {
  const codePoint = character.codePointAt(0);
  const font = FONTS_BY_WEIGHT[weight].find(candidate =>
    candidate.hasGlyphForCodePoint(codePoint),
  );
  if (!font) {
    return null;
  }
  const {advanceWidth} = font.glyphForCodePoint(codePoint);
  const glyph = {font, widthEm: advanceWidth / font.unitsPerEm};
  glyphsByWeight[weight].set(character, glyph);
  return glyph;
}

/** Returns `{font, widthEm}` from the first font of `weight` that has `character`, or null. */
export function findGlyph(character, weight) {
  return glyphsByWeight[weight].get(character) ?? loadGlyph(character, weight);
}
