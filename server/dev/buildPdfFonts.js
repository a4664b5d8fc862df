// Writes the Onest files of the PDF renderer. Usage: npm run build:pdf-fonts
// Without kerning and ligatures, a text's width is the sum of its characters' widths, and shaping is fast.
import {copyFile, readFile, writeFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = new URL(
  '../src/documents/pdf/fonts/',
  import.meta.url,
);

const resolveFontFile = file =>
  createRequire(import.meta.url).resolve(`@expo-google-fonts/onest/${file}`);

for (const style of ['400Regular', '700Bold']) {
  const fileName = `Onest_${style}.ttf`;
  const bytes = await subsetFont(
    await readFile(resolveFontFile(`${style}/${fileName}`)),
    null,
    {
      keepAllGlyphs: true,
      noHinting: true,
      dropTables: ['GDEF', 'GPOS', 'GSUB', 'STAT'],
    },
  );
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), bytes);
}
await copyFile(
  resolveFontFile('LICENSE_FONT'),
  new URL('OFL.txt', OUTPUT_DIRECTORY),
);
