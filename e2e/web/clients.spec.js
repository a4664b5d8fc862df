import {expect, test} from '../support/fixtures.js';
import {getField, pressButton} from '../support/pageActions.js';
import {createRegularClient} from '../support/sampleClients.js';
import {getWebUrl, signInOnWeb} from '../support/webActions.js';

const getClientLinks = page =>
  page.getByRole('table', {name: 'Clients'}).getByRole('link');

async function chooseClientAction(page, name) {
  await pressButton(page, 'Client actions');
  await page.getByRole('menuitem', {name, exact: true}).click();
}

test.beforeEach(async ({page, server, createAccount}) => {
  const account = await createAccount();
  await createRegularClient(account);
  await account.createOrder({
    client: {name: 'Marina Kim'},
    order: {status: 'completed'},
    work_lines: [{price_kopecks: 9_000_00}],
  });
  await signInOnWeb(page, server, account, '/clients');
});

test('a row shows the order count, the total and the balance', async ({
  page,
}) => {
  await expect(
    page.getByRole('row', {name: 'Dmitry Orlov'}).getByRole('cell'),
  ).toHaveText([/Dmitry Orlov/, 'regular', '3', '45 000 ₽', '20 000 ₽ owed']);
});

test('a row shows its tags in a window too narrow for their column', async ({
  page,
}) => {
  await page.setViewportSize({width: 1024, height: 768});

  await expect(page.getByRole('cell', {name: 'Dmitry Orlov'})).toContainText(
    'regular',
  );
});

test('the table sorts by total', async ({page}) => {
  await pressButton(page, 'Total');

  await expect(getClientLinks(page)).toHaveText(['Marina Kim', 'Dmitry Orlov']);
});

test('the tag filter survives a reload', async ({page}) => {
  await page.getByPlaceholder('Tag').click();
  await page.getByRole('option', {name: 'regular'}).click();
  await expect(page).toHaveURL(/tag=regular/);

  await page.reload();

  await expect(getClientLinks(page)).toHaveText(['Dmitry Orlov']);
});

test('a duplicate phone gets a warning and can still be saved', async ({
  page,
}) => {
  await pressButton(page, 'New client');
  await getField(page, 'Name').fill('Olga Orlova');
  await getField(page, 'Phone').fill('9005550121');
  await expect(page.getByRole('dialog')).toContainText(
    'This number belongs to Dmitry Orlov',
  );

  await getField(page, 'Phone').press('Enter');

  await expect(page.getByRole('heading', {level: 1})).toHaveText('Olga Orlova');
});

test('an archived client moves to the Archive tab', async ({page, server}) => {
  await page.getByRole('link', {name: 'Marina Kim'}).click();

  await chooseClientAction(page, 'Archive');

  await expect(page.getByText('This client is archived')).toBeVisible();
  await page.goto(getWebUrl(server, '/clients?tab=archive'));
  await expect(getClientLinks(page)).toHaveText(['Marina Kim']);
});

test('deleting a client returns to the list without them', async ({page}) => {
  await page.getByRole('link', {name: 'Dmitry Orlov'}).click();
  await chooseClientAction(page, 'Delete');
  await expect(page.getByRole('dialog')).toContainText(
    'This also deletes 4 orders',
  );

  await pressButton(page.getByRole('dialog'), 'Delete');

  await expect(getClientLinks(page)).toHaveText(['Marina Kim']);
});
