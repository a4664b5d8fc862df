// Steps for the tests of documents and links.
import sharp from 'sharp';
import {extractPdfText} from '../../server/test/support/pdf.js';
import {openOrderOnPhone} from './orderActions.js';
import {chooseFiles, pressButton} from './pageActions.js';

/** Approves the second variant on the public page at `url`. */
export async function approveByLink(clientPage, url) {
  await clientPage.goto(url);
  await clientPage.getByRole('radio', {name: /Эконом/}).check();
  await clientPage.getByRole('textbox').fill('Анна Соколова');
  await clientPage.getByRole('textbox').press('Enter');
  await clientPage.getByRole('status').waitFor();
}

export async function openDocumentsOnPhone(page, title = 'Ванная') {
  await openOrderOnPhone(page, title);
  await pressButton(page, /^(Documents|Документы)$/);
}

/** Presses `buttonName`, and returns the name, bytes and text of the PDF that reaches the share sheet. */
export async function sharePdfOnPhone(page, buttonName) {
  await page.evaluate(() => window.adapters.sharing.sharedFiles.splice(0));
  await pressButton(page, buttonName);
  await page.waitForFunction(() => window.adapters.sharing.sharedFiles[0]);
  const {fileName, byteValues} = await page.evaluate(async () => {
    const [file] = window.adapters.sharing.sharedFiles;
    return {
      ...file,
      byteValues: Array.from(await window.adapters.files.readBytes(file.path)),
    };
  });
  const bytes = Buffer.from(byteValues);
  return {fileName, bytes, text: await extractPdfText(bytes)};
}

export async function copyLinkOnPhone(page, kind) {
  await pressButton(page.getByTestId(`${kind}-link`), 'Copy');
  const url = await page.waitForFunction(() =>
    window.adapters.clipboard.copiedTexts.pop(),
  );
  return url.jsonValue();
}

/** Presses the logo button on the phone or the web, and picks the app's mark or `buffer`. */
export async function chooseLogo(page, buffer) {
  const markPath = `${import.meta.dirname}/../../assets/logo-mark.svg`;
  await chooseFiles(page, /^(Add a logo|Добавить логотип)$/, {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: buffer ?? (await sharp(markPath).png().toBuffer()),
  });
}
