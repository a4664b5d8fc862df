import {chooseLogo} from '../support/documentActions.js';
import {expect, test} from '../support/fixtures.js';
import {getVisibleText, pressButton} from '../support/pageActions.js';
import {openFromProfile} from '../support/phoneActions.js';

const getLogo = page => page.getByRole('img', {name: 'Logo', exact: true});

test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({isPro: true}));
  await openFromProfile(page, 'Details and logo');
});

test('an uploaded logo shows offline', async ({page}) => {
  await chooseLogo(page);
  await expect(getLogo(page)).toBeAttached();
  await pressButton(page, 'Back');
  await page.context().setOffline(true);

  await pressButton(page, 'Details and logo');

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
