import {buildTaskTemplate} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderOrder} from '../support/orderCard';
import {renderApp} from '../support/renderApp';
import {
  dispatchEvent,
  fillField,
  pressLabel,
  pressText,
} from '../support/userActions';

const renderTasks = ({account, tasks = []} = {}) =>
  renderOrder({
    account,
    order: {title: 'Bathroom', start_date: '2027-03-10'},
    tasks: tasks.map((fields, index) => ({sort: index + 1, ...fields})),
    section: 'tasks',
  });

const renderTemplate = () =>
  renderApp({
    records: {
      task_templates: [
        buildTaskTemplate({name: 'Walls', steps: ['Paint', 'Prime']}),
      ],
    },
    route: ['TaskTemplates'],
  });

test('adds a series of tasks, also with a repeated title', async () => {
  const {readOutbox} = await renderTasks();

  await pressText('Task');
  await fillField('What to do', 'Paint');
  await pressText('Save and add another');
  await fillField('What to do', 'Paint');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {title: 'Paint', sort: 1, is_client_visible: false}},
    {payload: {title: 'Paint', sort: 2, is_client_visible: false}},
  ]);
});

test('shows the upsell for an offset on the free plan', async () => {
  await renderTasks();

  await pressText('Task');
  await pressText('Count from the order’s start · Pro');

  expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText('Number of days', {includeHiddenElements: true}),
  ).toBeNull();
});

test('dates a task from the start of the order on Pro', async () => {
  await renderTasks({account: {plan: 'pro'}, tasks: [{title: 'Grout'}]});

  await pressText('Grout');
  await pressText('Count from the order’s start');
  await fillField('Number of days', '5');
  await pressText('Save');

  expect(screen.getByText('15 March')).toBeOnTheScreen();
});

test('keeps an existing offset editable after a downgrade', async () => {
  const {readOutbox} = await renderTasks({
    tasks: [{title: 'Grout', offset_days: 2}],
  });

  await pressText('Grout');
  await fillField('Number of days', '4');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {op: 'update', payload: {offset_days: 4}},
  ]);
});

test('restores a deleted offset task with a fixed date after a downgrade', async () => {
  const {readOutbox} = await renderTasks({
    tasks: [{title: 'Grout', offset_days: 2}],
  });

  await dispatchEvent(screen.getByText('Grout'), 'longPress');
  await pressText('Delete');
  await pressText('Undo');

  expect((await readOutbox()).at(-1)).toMatchObject({
    op: 'insert',
    payload: {title: 'Grout', due: '2027-03-12', offset_days: null},
  });
});

test('hides a task from the client', async () => {
  const {readOutbox} = await renderTasks({
    tasks: [{title: 'Grout', is_client_visible: true}],
  });

  await pressLabel('Task actions');
  await pressText('What the client sees');
  await pressLabel('Show to the client: Grout');

  expect(await readOutbox()).toMatchObject([
    {payload: {is_client_visible: false}},
  ]);
});

test('saves the reordered tasks of an order as a template', async () => {
  const {readOutbox} = await renderTasks({
    tasks: [{title: 'Grout'}, {title: 'Tile'}],
  });

  await pressLabel('Task actions');
  await pressText('Reorder');
  await pressLabel('Move up: Tile');
  await pressLabel('Task actions');
  await pressText('Save as a template');
  await pressText('Save');

  expect((await readOutbox()).at(-1)).toMatchObject({
    table: 'task_templates',
    payload: {
      name: 'Bathroom',
      steps: ['Tile', 'Grout'],
      is_client_visible: false,
    },
  });
});

test('moves a step of a template', async () => {
  const {readOutbox} = await renderTemplate();

  await pressText('Walls');
  await pressLabel('Actions: Step 2');
  await pressText('Move up');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {steps: ['Prime', 'Paint']}},
  ]);
});

test('adds a step to a template', async () => {
  const {readOutbox} = await renderTemplate();

  await pressText('Walls');
  await pressText('Add a step');
  await fillField('Step 3', 'Clean');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {steps: ['Paint', 'Prime', 'Clean']}},
  ]);
});

test('shows the placeholder after the last template is deleted', async () => {
  await renderTemplate();

  await pressText('Walls');
  await pressLabel('Delete');
  await pressText('Delete');

  expect(await screen.findByText('No templates yet')).toBeOnTheScreen();
});
