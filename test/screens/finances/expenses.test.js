import {screen} from '@testing-library/react-native';
import {chooseOrderAction} from '../../support/orderCard';
import {fillField, pressLabel, pressText} from '../../support/userActions';
import {ORDER_ID, getFigure, renderFinances} from './financeSteps';

const ORDER_ROUTE = ['Order', {orderId: ORDER_ID, section: 'expenses'}];

async function saveAmount(amountText) {
  await fillField('Amount', amountText);
  await pressText('Save');
}

test('a new expense lowers the profit while it waits for a connection', async () => {
  await renderFinances({receipts: [{amount_kopecks: 2_000_00}]});

  await pressLabel('Add an expense');
  await pressText('Tools');
  await saveAmount('1 234,50');

  expect(getFigure('profit')).toHaveTextContent('Profit765.50 ₽');
  expect(screen.getByRole('button', {name: /Tools/})).toHaveTextContent(
    'ToolsToday−1 234.50 ₽Sent when connected',
  );
});

test('says when a new expense falls outside the shown month', async () => {
  await renderFinances({route: ['Expenses', {period: {month: '2026-12'}}]});

  await pressLabel('Add an expense');
  await saveAmount('250');

  expect(
    screen.getByText('The expense is saved in another period: 18 January'),
  ).toBeOnTheScreen();
});

test('a negative amount is not saved', async () => {
  const {readOutbox} = await renderFinances({route: ['ExpenseEdit']});

  await saveAmount('-5');

  expect(screen.getByDisplayValue('-5')).toBeOnTheScreen();
  expect(await readOutbox()).toEqual([]);
});

test('an expense added from an order belongs to it and starts as crew pay', async () => {
  const {readOutbox} = await renderFinances({route: ORDER_ROUTE});

  await chooseOrderAction('Add an expense');
  await saveAmount('250');

  expect(await readOutbox()).toMatchObject([
    {
      op: 'insert',
      payload: {
        order_id: ORDER_ID,
        category: 'crew_pay',
        amount_kopecks: 250_00,
      },
    },
  ]);
  expect(screen.getByTestId('transaction')).toHaveTextContent(
    /^Crew payToday−250 ₽/,
  );
});

test('an expense moved to an order is counted once', async () => {
  await renderFinances({expenses: [{}], route: ['Expenses']});

  await pressText('Fuel');
  await pressLabel('Order: No order');
  await pressText('Kitchen');
  await pressText('Save');

  expect(screen.getByTestId('transaction')).toHaveTextContent(
    /^FuelToday · Kitchen−200 ₽/,
  );
  expect(screen.getByTestId('expenses-total')).toHaveTextContent(
    'Total for the period200 ₽',
  );
});

test('an expense is deleted after a confirmation', async () => {
  await renderFinances({expenses: [{}], route: ['Expenses']});

  await pressText('Fuel');
  await pressLabel('Delete');
  await pressText('Delete');

  expect(screen.getByText('No expenses in this period')).toBeOnTheScreen();
});

describe('on the free plan', () => {
  test('Expenses says what Pro adds', async () => {
    await renderFinances({plan: 'free', route: ['Expenses']});

    expect(screen.getByText('Expenses come with Pro')).toBeOnTheScreen();
  });

  test.each([
    ['Finances', undefined, 'Add an expense'],
    ['Expenses', ['Expenses'], 'Add an expense'],
    ['the order card', ORDER_ROUTE, 'Expense'],
  ])(
    'adding from %s shows the upsell instead of the editor',
    async (_, route, buttonLabel) => {
      await renderFinances({
        plan: 'free',
        route,
        expenses: [{order_id: ORDER_ID}],
      });

      await pressLabel(buttonLabel);

      expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
      expect(
        screen.queryByText('New expense', {includeHiddenElements: true}),
      ).toBeNull();
    },
  );

  test('an existing expense stays visible and editable', async () => {
    await renderFinances({plan: 'free', expenses: [{}]});

    await pressText('Fuel');
    await saveAmount('350');

    expect(getFigure('expenses')).toHaveTextContent('Expenses · 100%350 ₽');
  });
});
