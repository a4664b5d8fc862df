import {buildInsert} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {
  SAMPLE_PRICE_LINES,
  buildCsvFile,
  chooseImportFile,
  readPricesByName,
} from '../support/importActions.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {openFromProfile} from '../support/phoneActions.js';

test('applies a task template offline and syncs its tasks later', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({
    order: {title: 'Kitchen'},
    tasks: [{title: 'Measure', sort: 1}],
  });
  await account.syncEntries([
    buildInsert('task_templates', {
      name: 'Walls',
      steps: ['Prime', 'Paint'],
      is_client_visible: true,
    }),
  ]);
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Kitchen');
  await page.context().setOffline(true);

  await openTab(page, /^Tasks/);
  await pressButton(page, 'Add from template');
  await pressButton(page, /^Walls/);
  await expect(page.getByTestId('task-row')).toHaveCount(3);
  await page.getByRole('checkbox', {name: 'Prime'}).click();
  await expect(page.getByText('1 of 3 done')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () =>
      (await account.readRecords('tasks')).sort(
        (left, right) => left.sort - right.sort,
      ),
    )
    .toMatchObject([
      {title: 'Measure', done: false, is_client_visible: false},
      {title: 'Prime', done: true, is_client_visible: true},
      {title: 'Paint', done: false, is_client_visible: true},
    ]);
});

test('adds a series of tasks with the return key', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({order: {title: 'Kitchen'}});
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, 'Kitchen');
  await openTab(page, /^Tasks/);

  await pressButton(page, 'Task');
  for (const title of ['Prime', 'Paint']) {
    await expect(getField(page, 'What to do')).toBeFocused();
    await page.keyboard.type(`${title}\n`);
    await page.getByText(`Added: ${title}`).waitFor();
  }
  await pressButton(page, 'Save');

  await expect(getField(page, 'What to do')).toBeHidden();
  await expect(page.getByText('0 of 2 done')).toBeVisible();
});

test('imports a price list with a corrected price column', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await signInOnPhone(page, account);
  await openFromProfile(page, /^Price list/);

  await pressButton(page, 'Import from a file');
  await chooseImportFile(page, buildCsvFile(SAMPLE_PRICE_LINES));
  await openTab(page, /^Errors/);
  await expect(page.getByText('Row 5')).toBeVisible();
  await pressButton(page, /^File columns/);
  await pressButton(page, 'Price: Цена');
  await pressButton(page, /^Со скидкой/);
  await pressButton(page, 'Import 5 items');

  await expect(page.getByTestId('price-item')).toHaveCount(5);
  await expect
    .poll(() => readPricesByName(account))
    .toEqual({
      'Грунтовка стен': 10_000,
      'Снос перегородки': 90_000,
      'Венецианская штукатурка': 110_000,
      'Монтаж молдингов': 30_000,
      'Арка из гипсокартона': 700_000,
    });
});
