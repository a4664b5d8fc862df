// The fonts of a PDF, parsed once per worker. Onest lacks ⌀, Greek and emoji.
import {createRequire} from 'node:module';
import {openSync} from 'fontkit';

const openFont = file => openSync(createRequire(import.meta.url).resolve(file));

const FALLBACK_FONTS = [
  'dejavu-fonts-ttf/ttf/DejaVuSans.ttf',
  '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
].map(openFont);

// These Onest files have no kerning or ligatures; `npm run build:pdf-fonts` writes them.
const FONTS_BY_WEIGHT = {
  normal: [openFont('./fonts/Onest_400Regular.ttf'), ...FALLBACK_FONTS],
  bold: [openFont('./fonts/Onest_700Bold.ttf'), ...FALLBACK_FONTS],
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
