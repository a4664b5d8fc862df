import {buildUpdate} from '../../server/test/support/entries.js';
import {expect} from '../support/fixtures.js';
import {test} from '../support/orderFixtures.js';
import {getField, pressButton} from '../support/pageActions.js';

const TASKS = ['Prime', 'Paint', 'Clean'].map((title, index) => ({
  title,
  sort: index + 1,
}));

test('adds tasks in the order of typing', async ({page, openOrder}) => {
  await openOrder({}, {section: 'tasks'});

  await getField(page, 'New task').pressSequentially('Prime\nPaint\nClean\n');

  await expect(page.getByTestId('task-row')).toHaveText([
    'Prime',
    'Paint',
    'Clean',
  ]);
});

test('moves a task by its handle', async ({page, openOrder}) => {
  await openOrder({tasks: TASKS}, {section: 'tasks'});
  const rows = page.getByTestId('task-row');

  await rows
    .last()
    .locator('[draggable]')
    .dragTo(rows.first(), {targetPosition: {x: 200, y: 4}});

  await expect(rows).toHaveText(['Clean', 'Prime', 'Paint']);
});

test('restores a deleted task at its index', async ({page, openOrder}) => {
  await openOrder({tasks: TASKS}, {section: 'tasks'});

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
  openOrder,
}) => {
  await openOrder({}, {section: 'tasks'});

  await pressButton(page, 'Add from template');
  await pressButton(page, 'Create a template');
  await getField(page, 'Name').fill('Walls');
  await getField(page, 'Step 1').pressSequentially('Prime\nPaint\n');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add from template');
  await pressButton(page, /^Walls/);

  await expect(page.getByTestId('task-row')).toHaveText(['Prime', 'Paint']);
});

test('moves an offset task with the start date of its order', async ({
  page,
  openOrder,
}) => {
  const {account, orderId} = await openOrder(
    {order: {start_date: '2090-03-10'}, tasks: [{title: 'Grout'}]},
    {section: 'tasks', isPro: true},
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
  openOrder,
}) => {
  await openOrder({tasks: TASKS}, {section: 'tasks'});

  await pressButton(page, 'Paint');
  await page.getByText('From the start · Pro').click();

  await expect(
    page.getByRole('dialog', {name: 'This comes with Pro'}),
  ).toBeVisible();
  await expect(page.getByLabel('Number of days')).toHaveCount(0);
});
