import {
  approveByLink,
  copyLinkOnPhone,
  openDocumentsOnPhone,
  sharePdfOnPhone,
} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {getVisibleText, pressButton} from '../support/pageActions.js';
import {createBusinessAccount} from '../support/sampleDocuments.js';

test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
  const {account} = await createBusinessAccount(createAccount);
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
});

test('acceptance check 11: a revoked link shows "Report unavailable"', async ({
  page,
  otherPhone: clientPage,
}) => {
  const card = page.getByTestId('report-link');
  await pressButton(card, 'Create a link');
  await clientPage.goto(await copyLinkOnPhone(page, 'report'));
  await expect(clientPage.getByRole('main')).toContainText('70 000');

  await pressButton(card, 'Revoke');
  await getVisibleText(page, 'Revoke this link?').waitFor();
  await pressButton(page, 'Revoke');
  await expect(card).toContainText('Create a link');
  await clientPage.reload();

  await expect(clientPage.getByRole('heading')).toHaveText(
    'Report unavailable',
  );
});

test('one tap accepts the variant that the client approved by link', async ({
  page,
  otherPhone: clientPage,
}) => {
  const card = page.getByTestId('estimate-link');
  await card.getByRole('checkbox', {name: 'Show “Эконом”'}).click();
  await card.getByRole('checkbox', {name: 'Ask for approval'}).click();
  await pressButton(card, 'Create a link');
  await approveByLink(clientPage, await copyLinkOnPhone(page, 'estimate'));
  await expect(
    getVisibleText(page, /^Анна Соколова · Эконом · 55\s000/),
  ).toBeVisible();

  await pressButton(page, 'Accept');

  await expect(card).toContainText('Agreed');
  const {text} = await sharePdfOnPhone(page, 'Share: Contract');
  expect(text).toContain('55 000,00 ₽');
  await pressButton(page, 'Back');
  await expect(page.getByTestId('order-total')).toContainText('55 000');
});
