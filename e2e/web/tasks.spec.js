import {buildUpdate} from '../../server/test/support/entries.js';
import {expect, test} from '../support/fixtures.js';
import {getField, pressButton} from '../support/pageActions.js';
import {findAxeViolations, signInOnWeb} from '../support/webActions.js';

const TASKS = ['Prime', 'Paint', 'Clean'].map((title, index) => ({
  title,
  sort: index + 1,
}));

async function openTasks(
  {page, server, createAccount},
  {isPro, ...description} = {},
) {
  const account = await createAccount({isPro});
  const {orderId} = await account.createOrder(description);
  await signInOnWeb(page, server, account, `/orders/${orderId}?section=tasks`);
  return {account, orderId};
}

test('adds tasks in the order of typing', async ({
  page,
  server,
  createAccount,
}) => {
  await openTasks({page, server, createAccount});

  await getField(page, 'New task').pressSequentially('Prime\nPaint\nClean\n');

  await expect(page.getByTestId('task-row')).toHaveText([
    'Prime',
    'Paint',
    'Clean',
  ]);
  expect(await findAxeViolations(page)).toEqual([]);
});

test('moves a task by its handle', async ({page, server, createAccount}) => {
  await openTasks({page, server, createAccount}, {tasks: TASKS});
  const rows = page.getByTestId('task-row');

  await rows
    .last()
    .locator('[draggable]')
    .dragTo(rows.first(), {targetPosition: {x: 200, y: 4}});

  await expect(rows).toHaveText(['Clean', 'Prime', 'Paint']);
});

test('restores a deleted task at its index', async ({
  page,
  server,
  createAccount,
}) => {
  await openTasks({page, server, createAccount}, {tasks: TASKS});

  await pressButton(page, 'Actions: Paint');
  await page.getByRole('menuitem', {name: 'Delete'}).click();
  await expect(page.getByTestId('task-row')).toHaveCount(2);
  await pressButton(page, 'Undo');

  await expect(page.getByTestId('task-row')).toHaveText([
    'Prime',
    'Paint',
    'Clean',
  ]);
});

test('applies a template that was typed step by step', async ({
  page,
  server,
  createAccount,
}) => {
  await openTasks({page, server, createAccount});

  await pressButton(page, 'Add from template');
  await pressButton(page, 'Create a template');
  await getField(page, 'Name').fill('Walls');
  await getField(page, 'Step 1').pressSequentially('Prime\nPaint\n');
  expect(await findAxeViolations(page)).toEqual([]);
  await pressButton(page, 'Save');
  await pressButton(page, 'Add from template');
  await pressButton(page, /^Walls/);

  await expect(page.getByTestId('task-row')).toHaveText(['Prime', 'Paint']);
});

test('moves an offset task with the start date of its order', async ({
  page,
  server,
  createAccount,
}) => {
  const {account, orderId} = await openTasks(
    {page, server, createAccount},
    {isPro: true, order: {start_date: '2090-03-10'}, tasks: [{title: 'Grout'}]},
  );
  await pressButton(page, 'Grout');
  await page.getByText('From the order’s start').click();
  await getField(page, 'Number of days').fill('5');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('task-row')).toContainText('15 March 2090');

  await account.syncEntries([
    buildUpdate('orders', orderId, {start_date: '2090-03-30'}),
  ]);

  await expect(page.getByTestId('task-row')).toContainText('4 April 2090');
});

test('shows the upsell for an offset on the free plan', async ({
  page,
  server,
  createAccount,
}) => {
  await openTasks({page, server, createAccount}, {tasks: TASKS});

  await pressButton(page, 'Paint');
  await page.getByText('From the start · Pro').click();

  await expect(
    page.getByRole('dialog', {name: 'This comes with Pro'}),
  ).toBeVisible();
  await expect(page.getByLabel('Number of days')).toHaveCount(0);
});
