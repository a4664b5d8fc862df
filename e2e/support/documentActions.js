// Records and steps for the tests of documents and links.
import {BUSINESS_DETAILS} from '@smetka/domain/test/documentSamples';
import sharp from 'sharp';
import {buildUpdate} from '../../server/test/support/entries.js';
import {extractPdfText} from '../../server/test/support/pdf.js';
import {expect} from './fixtures.js';
import {openOrderOnPhone} from './orderActions.js';
import {pressButton} from './phoneActions.js';

/** Total 100,000 in two sections, an advance of 30,000, and a second variant of 55,000. */
export const BATHROOM_ORDER = {
  client: {name: 'Анна Соколова'},
  order: {
    title: 'Ванная',
    address: 'ул. Гагарина, 14',
    start_date: '2027-02-01',
    deadline: '2027-02-20',
    variant_names: {1: 'Стандарт', 2: 'Эконом'},
  },
  work_lines: [
    {name: 'Штукатурка', section: 'Стены', sort: 1, price_kopecks: 60_000_00},
    {name: 'Стяжка', section: 'Пол', sort: 2, price_kopecks: 40_000_00},
    {name: 'Покраска', variant: 2, price_kopecks: 55_000_00},
  ],
  receipts: [{kind: 'advance', amount_kopecks: 30_000_00}],
};

/** BATHROOM_ORDER without its second variant, which needs Pro. */
export const FREE_BATHROOM_ORDER = {
  ...BATHROOM_ORDER,
  order: {...BATHROOM_ORDER.order, variant_names: {}},
  work_lines: BATHROOM_ORDER.work_lines.slice(0, 2),
};

/** Returns a Pro account with business details and BATHROOM_ORDER, and the order's id. */
export async function createBusinessAccount(createAccount, description) {
  const account = await createAccount({isPro: true});
  await account.syncEntries([
    buildUpdate('accounts', account.id, BUSINESS_DETAILS),
  ]);
  const {orderId} = await account.createOrder({
    ...BATHROOM_ORDER,
    ...description,
  });
  return {account, orderId};
}

/** Approves the second variant on the public page at `url`. */
export async function approveByLink(clientPage, url) {
  await clientPage.goto(url);
  await clientPage.getByRole('radio', {name: /Эконом/}).check();
  await clientPage.getByRole('textbox').fill('Анна Соколова');
  await clientPage.getByRole('textbox').press('Enter');
  await clientPage.getByRole('status').waitFor();
}

/** Returns the URL of a new link that asks for approval of either variant. */
export async function createApprovalLink(account, orderId) {
  const {body} = await account.api
    .post('/links')
    .send({
      order_id: orderId,
      kind: 'estimate',
      variants: [1, 2],
      is_approval_requested: true,
    })
    .expect(200);
  return body.url;
}

export async function openDocumentsOnPhone(page, title = 'Ванная') {
  await openOrderOnPhone(page, title);
  await pressButton(page, /^(Documents|Документы)$/);
}

/** Presses `buttonName`, and returns the name, bytes and text of the PDF that reaches the share sheet. */
export async function sharePdfOnPhone(page, buttonName) {
  await page.evaluate(() => window.adapters.sharing.sharedFiles.splice(0));
  await pressButton(page, buttonName);
  await expect
    .poll(() => page.evaluate(() => window.adapters.sharing.sharedFiles.length))
    .toBe(1);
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
  await page
    .getByTestId(`${kind}-link`)
    .getByRole('button', {name: 'Copy'})
    .click();
  return page.evaluate(() => window.adapters.clipboard.copiedTexts.at(-1));
}

/** Presses the logo button on the phone or the web, and picks the app's mark or `buffer`. */
export async function chooseLogo(page, buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^(Add a logo|Добавить логотип)$/),
  ]);
  const markPath = `${import.meta.dirname}/../../assets/logo-mark.svg`;
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: buffer ?? (await sharp(markPath).png().toBuffer()),
  });
}
