import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  fillField,
  pickInstant,
  pressLabel,
  pressText,
} from '../../support/userActions';
import {getFigure, readSharedLines, renderFinances} from './financeSteps';

const TWO_MONTHS = {
  receipts: [
    {amount_kopecks: 560_00},
    {amount_kopecks: 500_00, date: '2026-12-31'},
  ],
};
const ONE_OF_EACH = {
  receipts: [{date: '2027-01-05'}],
  materials: [{date: '2027-01-06'}],
  expenses: [{note: 'Van'}],
};

async function openCustomRange() {
  await pressLabel(/^Period:/);
  await pressText(/^Custom range/);
}

describe('summary', () => {
  test('compares the month with the one before', async () => {
    await renderFinances(TWO_MONTHS);

    expect(getFigure('received')).toHaveTextContent(
      'Received560 ₽+12% vs December',
    );
  });

  test('shows a loss, and no remainder segment, when materials exceed receipts', async () => {
    await renderFinances({
      receipts: [{amount_kopecks: 500_00}],
      materials: [{unit_cost_kopecks: 800_00}],
    });

    expect(getFigure('loss')).toHaveTextContent('Loss−300 ₽');
    expect(
      screen.getAllByTestId(/^split-segment/).map(({props}) => props.testID),
    ).toEqual(['split-segment-materials']);
  });

  test('shows no Expenses figure to a free account', async () => {
    await renderFinances({plan: 'free', receipts: [{}]});

    expect(getFigure('remainder')).toHaveTextContent('Left · 100%500 ₽');
    expect(screen.queryByTestId('finances-expenses')).toBeNull();
  });
});

describe('period', () => {
  test('a free account can choose a month of another year', async () => {
    await renderFinances({...TWO_MONTHS, plan: 'free'});

    await pressLabel('Period: January 2027');
    await pressLabel('Previous year');
    await pressText('December');

    expect(getFigure('received')).toHaveTextContent('Received500 ₽');
  });

  test('a screen reader can step through the months of the trend', async () => {
    await renderFinances(TWO_MONTHS);

    await act(async () =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: {actionName: 'decrement'},
      }),
    );

    expect(screen.getByLabelText('Period: December 2026')).toBeOnTheScreen();
  });

  test('a custom range sums across months', async () => {
    await renderFinances(TWO_MONTHS);
    await openCustomRange();

    await pickInstant('From', new Date(2026, 11, 31));
    await pressText('Show');

    expect(getFigure('received')).toHaveTextContent('Received1 060 ₽');
  });

  test('a range that ends before it starts is refused', async () => {
    await renderFinances();
    await openCustomRange();

    await pickInstant('To', new Date(2026, 11, 31));
    await pressText('Show');

    expect(
      screen.getByText('The last day cannot be before the first'),
    ).toBeOnTheScreen();
  });

  test('a custom range needs Pro', async () => {
    await renderFinances({plan: 'free'});

    await openCustomRange();

    expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
    expect(screen.queryByText('This quarter')).toBeNull();
  });
});

describe('transactions', () => {
  test.each([
    ['Advance', '500'],
    ['Tiles', '100'],
    ['Fuel', '200'],
  ])(
    'the row %s opens the editor of its record',
    async (title, expectedAmountText) => {
      await renderFinances(ONE_OF_EACH);

      await pressText(title);

      expect(screen.getByDisplayValue(expectedAmountText)).toBeOnTheScreen();
    },
  );

  test('the full list filters by type', async () => {
    await renderFinances({...ONE_OF_EACH, route: ['Transactions']});

    await pressText('Materials');

    expect(screen.getByTestId('transaction')).toHaveTextContent(
      'Tiles6 January · Kitchen−100 ₽',
    );
  });

  test('the search matches a client and a kind together', async () => {
    await renderFinances({...ONE_OF_EACH, route: ['Transactions']});

    await fillField('Search', 'anna advance');

    expect(screen.getByTestId('transaction')).toHaveTextContent(
      'Advance5 January · Anna+500 ₽',
    );
  });
});

describe('CSV export', () => {
  test('shares the month, oldest first, with a refund as a negative row', async () => {
    const {adapters} = await renderFinances({
      ...ONE_OF_EACH,
      receipts: [
        {date: '2026-12-31'},
        {date: '2027-01-05'},
        {kind: 'refund', amount_kopecks: 50_50, date: '2027-01-07'},
      ],
    });

    await pressLabel('Export CSV');

    expect(adapters.sharing.sharedFiles).toMatchObject([
      {fileName: 'Finances 2027-01.csv', mimeType: 'text/csv'},
    ]);
    expect(await readSharedLines(adapters)).toEqual([
      'Date;Transaction;Description;Amount, RUB;Order No.;Order;Client;Note',
      '05.01.2027;Payment;Advance;500,00;24;Kitchen;Anna;',
      '06.01.2027;Material;Tiles;-100,00;24;Kitchen;Anna;',
      '07.01.2027;Refund;Refund;-50,50;24;Kitchen;Anna;',
      '18.01.2027;Expense;Fuel;-200,00;;;;Van',
    ]);
  });

  test('keeps a client named =1+1 as text', async () => {
    const {adapters} = await renderFinances({
      client: {name: '=1+1'},
      receipts: [{}],
    });

    await pressLabel('Export CSV');

    expect((await readSharedLines(adapters))[1]).toBe(
      "18.01.2027;Payment;Advance;500,00;24;Kitchen;'=1+1;",
    );
  });

  test('shares nothing for a month without transactions', async () => {
    const {adapters} = await renderFinances();

    await pressLabel('Export CSV');

    expect(
      screen.getByText('There is nothing to export in this period'),
    ).toBeOnTheScreen();
    expect(adapters.sharing.sharedFiles).toEqual([]);
  });

  test('needs Pro', async () => {
    const {adapters} = await renderFinances({plan: 'free', receipts: [{}]});

    await pressLabel('Export CSV');

    expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
    expect(adapters.sharing.sharedFiles).toEqual([]);
  });
});
