import {screen} from '@testing-library/react-native';
import {pressLabel, pressText} from '../../support/userActions';
import {readSharedLines, renderFinances} from './financeSteps';

const OVERDUE = {
  route: ['Debtors'],
  client: {phone: '+79005550123'},
  order: {payment_due: '2027-01-08'},
  receipts: [{amount_kopecks: 1_000_00}],
};

test('lists the client with the unpaid part and the days overdue', async () => {
  await renderFinances(OVERDUE);

  expect(screen.getByTestId('debt-card')).toHaveTextContent(
    /^AnnaKitchen1 000 ₽10 days overdue/,
  );
});

test('sums an order in progress as expected', async () => {
  await renderFinances({route: ['Debtors']});

  expect(screen.getByTestId('debts-expected')).toHaveTextContent(
    'Expected2 000 ₽1 order',
  );
});

test('Call dials the client', async () => {
  const {adapters} = await renderFinances(OVERDUE);

  await pressLabel('Call');

  expect(adapters.links.calledPhones).toEqual(['+79005550123']);
});

test('Remind shares a message with the order and the amount', async () => {
  const {adapters} = await renderFinances(OVERDUE);

  await pressText('Remind');

  expect(adapters.sharing.sharedTexts).toEqual([
    expect.stringMatching(/(?=.*Kitchen).*1\s000\s₽/s),
  ]);
});

test('recording the balance removes the debtor', async () => {
  await renderFinances(OVERDUE);

  await pressLabel('Record a payment');
  await pressText('Whole balance');
  await pressText('Save');

  expect(screen.getByText('Nobody owes you')).toBeOnTheScreen();
});

test('exports the list as CSV', async () => {
  const {adapters} = await renderFinances(OVERDUE);

  await pressLabel('Export CSV');

  expect((await readSharedLines(adapters))[1]).toBe(
    "Anna;'+79005550123;24;Kitchen;1000,00;Due;08.01.2027;10",
  );
});

test('a free account sees what Pro adds, with no list and no export', async () => {
  await renderFinances({...OVERDUE, plan: 'free'});

  expect(screen.getByText('Debtors come with Pro')).toBeOnTheScreen();
  expect(screen.queryByTestId('debt-card')).toBeNull();
  expect(screen.queryByLabelText('Export CSV')).toBeNull();
});
