import {buildUpdate} from '../../server/test/support/entries.js';
import {chooseLogo, openDocumentsOnPhone} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {getVisibleText, pressButton} from '../support/pageActions.js';
import {BATHROOM_ORDER} from '../support/sampleDocuments.js';

const getLogo = page => page.getByRole('img', {name: 'Logo', exact: true});

test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount({isPro: true});
  await account.syncEntries([
    buildUpdate('accounts', account.id, {business_name: 'Ровный дом'}),
  ]);
  await account.createOrder(BATHROOM_ORDER);
  await signInOnPhone(page, account);
  await openDocumentsOnPhone(page);
  await pressButton(page, /^Invoice/);
  await pressButton(page, 'Add your bank details');
});

test('an uploaded logo shows offline', async ({page}) => {
  await chooseLogo(page);
  await expect(getLogo(page)).toBeAttached();
  await pressButton(page, 'Back');
  await page.context().setOffline(true);

  await pressButton(page, 'Add your bank details');

  await expect(getLogo(page)).toBeAttached();
});

test('a logo is removed after a confirmation', async ({page}) => {
  await chooseLogo(page);

  await pressButton(page, 'Remove the logo');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', {name: 'Add a logo'})).toBeVisible();
  await expect(getLogo(page)).not.toBeAttached();
});

test('a logo file that is not an image is refused with a reason', async ({
  page,
}) => {
  await chooseLogo(page, Buffer.from('plain text'));

  await expect(getVisibleText(page, /JPEG, PNG/)).toBeVisible();
});
