import {decodePdfQrCode} from '../../server/test/support/pdf.js';
import {
  openDocumentsOnPhone,
  sharePdfOnPhone,
} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {addReceiptOnPhone, openOrderOnPhone} from '../support/orderActions.js';
import {
  getField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/pageActions.js';
import {pickDateTime} from '../support/phoneActions.js';
import {
  FREE_BATHROOM_ORDER,
  createBusinessAccount,
} from '../support/sampleDocuments.js';
import {buildAgreedOrder} from '../support/sampleEstimates.js';

test('acceptance check 8: the contract PDF has the client, address, cost and advance', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder(FREE_BATHROOM_ORDER);
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);

  await pressButton(page, /^Contract/);
  await expect(page.getByTestId('pdf-view')).toContainText('Договор подряда');
  const {text} = await sharePdfOnPhone(page, 'Share');

  expect(text).toContain('Анна Соколова');
  expect(text).toContain('ул. Гагарина, 14');
  expect(text).toContain('100 000,00 ₽');
  expect(text).toMatch(/аванс[^.]*30 000,00 ₽/i);
});

test('the contract prints the missing values that it asked for', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({...FREE_BATHROOM_ORDER, order: {title: 'Ванная'}});
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);

  await pressButton(page, /^Contract\s*Add the site address/);
  await getField(page, 'Your name or business name').fill('Павел Петров');
  await getField(page, 'Site address').fill('пр. Мира, 8');
  await pickDateTime(page, 'Start date', '2027-03-02');
  await pressButton(page, 'Open the document');
  const {text} = await sharePdfOnPhone(page, 'Share');

  expect(text).toContain('Павел Петров');
  expect(text).toContain('пр. Мира, 8');
  expect(text).toContain('2 марта 2027');
});

test('a signed supplementary agreement can be shared again', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const description = buildAgreedOrder();
  description.work_lines[0].qty = 30;
  const {account} = await createBusinessAccount(createAccount, description);
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Санузел на Лесной');
  await pressButton(page, /^Since it was agreed/);
  await pressButton(page, 'Mark the changes as signed');
  await pressButton(page, 'Signed');
  await pressButton(page, 'Close');
  await pressButton(page, 'Documents');

  const {text} = await sharePdfOnPhone(
    page,
    /^Share: Supplementary agreement No.\s1/,
  );

  expect(text).toMatch(/соглашение № 1.*Демонтаж плитки.*\+900,00/);
});

test.describe('on Pro', () => {
  test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
    const {account} = await createBusinessAccount(createAccount);
    await signInOnPhone(page, account);
    await openDocumentsOnPhone(page);
  });

  test('the second tap from the order card shares the estimate under a readable name', async ({
    page,
  }) => {
    const {fileName, text} = await sharePdfOnPhone(page, 'Share: Estimate');

    expect(fileName).toBe('Смета № 1 Ванная.pdf');
    expect(text).toContain('Штукатурка');
    expect(text).not.toContain('Покраска');
  });

  test('an estimate prints all variants', async ({page}) => {
    await pressButton(page, /^Estimate/);
    await openTab(page, 'All variants');

    const {text} = await sharePdfOnPhone(page, 'Share');

    expect(text).toMatch(/Стандарт.*100 000,00.*Эконом.*55 000,00/);
  });

  test('a changed contract date stays on a reprint', async ({page}) => {
    await pressButton(page, /^Contract/);
    await pressButton(page, 'Date');
    await pickDateTime(page, 'Contract date', '2026-12-28');
    await pressButton(page, 'Save');
    await expect(page.getByTestId('pdf-view')).toContainText('28 декабря 2026');
    await pressButton(page, 'Back');

    const {text} = await sharePdfOnPhone(page, 'Share: Contract');

    expect(text).toContain('от 28 декабря 2026');
  });

  test('an invoice requests the typed amount', async ({page}) => {
    await pressButton(page, /^Invoice/);
    await getField(page, 'Invoice amount').fill('12 500,50');
    await pressButton(page, 'Open the document');
    await expect(page.getByTestId('pdf-view')).toContainText('12 500,50');

    const {bytes} = await sharePdfOnPhone(page, 'Share');

    expect(await decodePdfQrCode(bytes)).toContain('|Sum=1250050|');
  });

  test('a stage certificate covers only the chosen section', async ({page}) => {
    await pressButton(page, 'Stage certificate');
    await page.getByRole('checkbox', {name: /^Стены/}).click();
    await pressButton(page, 'Open the document');

    const {text} = await sharePdfOnPhone(page, 'Share');

    expect(text).toMatch(/№ 1\/1.*Штукатурка/);
    expect(text).not.toContain('Стяжка');
  });

  test('offline, a current cached PDF opens and is shared', async ({page}) => {
    await sharePdfOnPhone(page, 'Share: Client report');
    await page.context().setOffline(true);

    const {text} = await sharePdfOnPhone(page, 'Share: Client report');
    await pressButton(page, /^Client report/);

    expect(text).toContain('70 000,00');
    await expect(
      page.getByRole('button', {name: 'Share', exact: true}),
    ).toBeEnabled();
  });

  test('offline, an outdated PDF is replaced by the local document until the edit is sent', async ({
    page,
  }) => {
    await sharePdfOnPhone(page, 'Share: Client report');
    await page.context().setOffline(true);
    await pressButton(page, 'Back');
    await addReceiptOnPhone(page, '25000');
    await pressButton(page, 'Documents');

    await pressButton(page, 'Share: Client report');

    await expect(
      getVisibleText(page, /^The PDF needs a connection/),
    ).toBeVisible();
    await page.getByTestId('document-rows').hover();
    await page.mouse.wheel(0, 500);
    await expect(page.getByTestId('document-rows')).toContainText('45 000,00');
    await expect(page.getByTestId('pdf-view')).toBeHidden();

    await page.context().setOffline(false);
    const {text} = await sharePdfOnPhone(page, 'Share');
    expect(text).toContain('45 000,00');
  });
});

test('sharing a report asks first when a visible photo is not uploaded', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const {account} = await createBusinessAccount(createAccount, {
    photos: [{tag: 'before'}, {tag: 'dispute'}],
  });
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);

  await pressButton(page, 'Share: Client report');

  await expect(
    getVisibleText(page, 'Photos not uploaded yet and left out: 1'),
  ).toBeVisible();
  expect((await sharePdfOnPhone(page, 'Continue')).text).toContain('70 000,00');
});
