import {randomUUID} from 'node:crypto';
import {buildUpdate} from '../../server/test/support/entries.js';
import {capturePhoneScreen} from '../support/capture.js';
import {
  approveByLink,
  chooseLogo,
  openDocumentsOnPhone,
} from '../support/documentActions.js';
import {test} from '../support/fixtures.js';
import {
  getField,
  openTab,
  pressButton,
  runOffline,
} from '../support/pageActions.js';
import {openFromProfile} from '../support/phoneActions.js';
import {
  FREE_BATHROOM_ORDER,
  buildInvoicedOrder,
  createApprovalLink,
  createBusinessAccount,
} from '../support/sampleDocuments.js';

test('documents on Pro', async ({
  page,
  otherPhone: clientPage,
  createAccount,
  signInOnPhone,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount, {
    tasks: [{is_client_visible: true}, {}],
    photos: [{tag: 'before'}, {tag: 'dispute'}],
  });
  await approveByLink(clientPage, await createApprovalLink(account, orderId));
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await capturePhoneScreen(page, 'documents');

  await page.getByTestId('report-link').scrollIntoViewIfNeeded();
  await capturePhoneScreen(page, 'documents-links');

  await pressButton(page, 'Акт за этап');
  await page.getByRole('checkbox', {name: /^Стены/}).click();
  await capturePhoneScreen(page, 'document-stage');

  await pressButton(page, 'Открыть документ');
  await page.getByTestId('pdf-page').first().waitFor();
  await capturePhoneScreen(page, 'document-preview');

  await pressButton(page, 'Назад');
  await page.context().setOffline(true);
  await pressButton(page, /^Смета\s*Стандарт/);
  await page.getByText(/^Для PDF нужен интернет/).waitFor();
  await capturePhoneScreen(page, 'document-offline');
});

test('numbered documents', async ({page, createAccount, signInOnPhone}) => {
  const {account} = await createBusinessAccount(
    createAccount,
    buildInvoicedOrder(),
  );
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await capturePhoneScreen(page, 'documents-numbered');
});

test('documents on the free plan', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({...FREE_BATHROOM_ORDER, order: {title: 'Ванная'}});
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await capturePhoneScreen(page, 'documents-free');

  await pressButton(page, /^Договор/);
  await capturePhoneScreen(page, 'document-values');
});

test('business details', async ({page, createAccount, signInOnPhone}) => {
  const {account} = await createBusinessAccount(createAccount);
  await account.syncEntries([
    buildUpdate('accounts', account.id, {bank_name: ''}),
  ]);
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await pressButton(page, /^Счёт на оплату/);
  await capturePhoneScreen(page, 'document-invoice');

  await pressButton(page, 'Открыть документ');
  await pressButton(page, 'Укажите банковские реквизиты');
  await chooseLogo(page);
  await page.getByRole('button', {name: 'Удалить логотип'}).waitFor();
  await capturePhoneScreen(page, 'business-details');

  await getField(page, 'Расчётный счёт').fill('40702810900000002861');
  await pressButton(page, 'Сохранить');
  await getField(page, 'Корреспондентский счёт').focus();
  await capturePhoneScreen(page, 'business-details-error');
});

test('a certificate that conflicts with another device', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const {account, orderId} = await createBusinessAccount(createAccount);
  const stage = {
    id: randomUUID(),
    number: 1,
    date: '2027-01-05',
    sections: ['Стены'],
  };
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await runOffline(page, async () => {
    await pressButton(page, 'Акт за этап');
    await page.getByRole('checkbox', {name: /^Стены/}).click();
    await pressButton(page, 'Открыть документ');
    await page.getByTestId('document-rows').waitFor();
    await account.syncEntries([
      buildUpdate('orders', orderId, {stage_certificates: [stage]}),
    ]);
  });

  await page.reload();
  await openTab(page, 'Сегодня');
  await openFromProfile(page, /^Синхронизация/);
  await page.getByText(/: Стены/).waitFor();
  await capturePhoneScreen(page, 'document-conflict');
});
