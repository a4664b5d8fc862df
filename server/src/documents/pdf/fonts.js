// The fonts of a PDF, loaded once per worker. Onest lacks ⌀, Greek and emoji.
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';

const readPackageFile = file =>
  readFileSync(createRequire(import.meta.url).resolve(file));

// pdfmake parses its fonts again for each document, and the kerning and ligature tables are the slow part.
const loadMainFont = style =>
  subsetFont(
    readPackageFile(`@expo-google-fonts/onest/${style}/Onest_${style}.ttf`),
    null,
    {
      keepAllGlyphs: true,
      noHinting: true,
      dropTables: ['GDEF', 'GPOS', 'GSUB', 'STAT'],
    },
  );

function loadFallbackFamily(file) {
  const bytes = readPackageFile(file);
  return {normal: bytes, bold: bytes};
}

export const MAIN_FONT = 'Onest';

/** In fallback order. */
export const FONTS = {
  [MAIN_FONT]: {
    normal: await loadMainFont('400Regular'),
    bold: await loadMainFont('700Bold'),
  },
  DejaVuSans: loadFallbackFamily('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  NotoEmoji: loadFallbackFamily(
    '@expo-google-fonts/noto-emoji/400Regular/NotoEmoji_400Regular.ttf',
  ),
};
