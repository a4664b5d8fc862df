import {expect, test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';
import {createSampleDay, setPageTime} from '../support/sampleDay.js';
import {signInOnWeb} from '../support/webActions.js';

test.beforeEach(({page}) => setPageTime(page, '09:05'));

test('visits are listed in time order, apart from the later ones', async ({
  page,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createSampleDay(await createAccount()));

  await expect(page.getByTestId('visit-card').getByRole('link')).toHaveText([
    'Ремонт ванной',
    'Замер кухни',
  ]);
  await expect(
    page.getByRole('link', {name: 'Tomorrow, 9:00–14:00'}),
  ).toBeVisible();
});

test('a checked task leaves the list, and Undo returns it', async ({
  page,
  server,
  createAccount,
}) => {
  await signInOnWeb(page, server, await createSampleDay(await createAccount()));

  await page.getByRole('checkbox', {name: 'Заказать затирку'}).click();
  await expect(page.getByTestId('task-row')).toHaveCount(1);
  await pressButton(page, 'Undo');

  await expect(page.getByTestId('task-row')).toHaveCount(2);
});

for (const [planName, isPro, expectedUrl] of [
  ['the free plan', false, /\/orders\?filter=unpaid$/],
  ['Pro', true, /\/finances\/debtors$/],
]) {
  test(`the owed figure opens a list that ${planName} includes`, async ({
    page,
    server,
    createAccount,
  }) => {
    await signInOnWeb(
      page,
      server,
      await createSampleDay(await createAccount({isPro})),
    );

    await page.getByRole('link', {name: /^Due: 22\s000/}).click();

    await expect(page).toHaveURL(expectedUrl);
  });
}
