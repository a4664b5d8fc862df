import {buildInsert} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {getField, openTab, pressButton} from '../support/pageActions.js';
import {
  buildWorkLines,
  readLineDescriptions,
} from '../support/sampleEstimates.js';

const ORDER = {title: 'Bathroom'};

async function addVariant(page, name) {
  await pressButton(page, 'Estimate actions');
  await pressButton(page, 'New variant');
  await getField(page, 'Name').fill(name);
  await pressButton(page, 'Save');
}

test('ten price items are added in 12 taps', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  const names = Array.from({length: 10}, (_, index) => `Item ${index}`);
  await account.createOrder({order: ORDER});
  await account.syncEntries(
    names.map(name =>
      buildInsert('price_items', {name, price_kopecks: 10_050}),
    ),
  );
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, ORDER.title);

  await pressButton(page, 'Work');
  for (const name of names) {
    await pressButton(page, `Add “${name}”`);
  }
  await pressButton(page, /^Add · /);

  await expect(page.getByTestId('order-total')).toContainText('1 005 ₽');
  await expect
    .poll(() => readLineDescriptions(account))
    .toEqual(names.map(name => `/${name}: 1 × 10050`));
});

test('a variant is copied, edited, chosen and deleted', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount({isPro: true});
  await account.createOrder({
    order: ORDER,
    work_lines: buildWorkLines([['Tiling', 10, 'm²', 2000]]),
  });
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, ORDER.title);

  await addVariant(page, 'Budget');
  await expect(
    page.getByRole('tab', {name: /^Budget/, selected: true}),
  ).toBeVisible();
  await pressButton(page, /^Tiling/);
  await getField(page, 'Price').fill('1500');
  await pressButton(page, 'Save');
  await expect(page.getByRole('tab', {name: /^Budget, 15\s000/})).toBeVisible();
  await expect(page.getByTestId('order-total')).toContainText('20 000 ₽');

  await pressButton(page, /Choose this variant/);
  await expect(page.getByTestId('order-total')).toContainText('15 000 ₽');

  await openTab(page, /^Budget/);
  await pressButton(page, 'Delete');
  await page.getByText('Its 1 line will be deleted too.').waitFor();
  await pressButton(page, 'Delete');
  await expect(page.getByTestId('order-total')).toContainText('20 000 ₽');
  await expect
    .poll(() => readLineDescriptions(account))
    .toEqual(['/Tiling: 10 × 200000']);
});

test('a new section takes a line measured by the room calculator, and is copied and moved', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount();
  await account.createOrder({
    order: ORDER,
    work_lines: buildWorkLines([['Tiling', 10, 'm²', 2000]]),
  });
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, ORDER.title);

  await pressButton(page, 'Estimate actions');
  await pressButton(page, 'New section');
  await getField(page, 'Name').fill('Kitchen');
  await pressButton(page, 'Add work');
  await pressButton(page, 'Manually');
  await getField(page, 'Name').fill('Painting');
  await getField(page, 'Price').fill('100');
  await pressButton(page, 'From room dimensions');
  await getField(page, 'Length, m').fill('4,2');
  await getField(page, 'Width, m').fill('3');
  await getField(page, 'Height, m').fill('2.7');
  await pressButton(page, /^Walls less openings/);
  await pressButton(page, 'Save');
  await page.getByRole('button', {name: /^Kitchen 3\s888/}).waitFor();
  await pressButton(page, 'Actions: Kitchen');
  await pressButton(page, 'Duplicate');
  await getField(page, 'Name').fill('Hall');
  await pressButton(page, 'Save');
  await pressButton(page, 'Estimate actions');
  await pressButton(page, 'Reorder');
  await pressButton(page, 'Move up: Hall');

  await expect
    .poll(() => readLineDescriptions(account))
    .toEqual([
      '/Tiling: 10 × 200000',
      'Hall/Painting: 38.88 × 10000',
      'Kitchen/Painting: 38.88 × 10000',
    ]);
});

test.describe('a long estimate', () => {
  test.beforeEach(async ({page, createAccount, signInOnPhone}) => {
    const account = await createAccount();
    await account.createOrder({
      order: ORDER,
      work_lines: Array.from({length: 150}, (_, sort) => ({
        sort,
        section: ['Kitchen', 'Hall', 'Bedroom'][Math.floor(sort / 50)],
      })),
    });
    await account.syncEntries([
      buildInsert('price_items', {name: 'Skirting', price_kopecks: 25_000}),
    ]);
    await signInOnPhone(page, account);
    await openOrderOnPhone(page, ORDER.title);
  });

  test('scrolls to an added line', async ({page}) => {
    await pressButton(page, 'Work');
    await pressButton(page, /Skirting/);
    await pressButton(page, /^Add ·/);

    await expect(
      page.getByTestId('order-sections').getByText('Skirting'),
    ).toBeInViewport();
  });

  test('names the section in view', async ({page}) => {
    await page
      .getByTestId('order-sections')
      .evaluate(element => (element.scrollTop = element.scrollHeight / 2));

    await expect(page.getByTestId('pinned-caption')).toHaveText('Hall');
  });
});

test('the tile of a new variant scrolls into view', async ({
  page,
  createAccount,
  signInOnPhone,
}) => {
  const account = await createAccount({isPro: true});
  await account.createOrder({
    order: ORDER,
    work_lines: [{variant: 1}, {variant: 2}, {variant: 3}],
  });
  await signInOnPhone(page, account);
  await openOrderOnPhone(page, ORDER.title);

  await addVariant(page, 'Premium');

  await expect(page.getByRole('tab', {name: /^Premium/})).toBeInViewport({
    ratio: 0.9,
  });
});
