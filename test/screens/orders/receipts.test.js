import {act, fireEvent, screen} from '@testing-library/react-native';
import {getMetric, renderOrder} from '../../support/orderCard';
import {fillField, pressLabel, pressText} from '../../support/userActions';

async function saveAmount(buttonText, amountText) {
  await pressText(buttonText);
  await fillField('Amount', amountText);
  await pressText('Save');
}

describe('payment', () => {
  test('settles the balance in three taps from another section', async () => {
    const {readOutbox} = await renderOrder({
      receipts: [{amount_kopecks: 30_000}],
      section: 'materials',
    });

    await pressText('Record a payment');
    await pressText('Whole balance');
    await pressText('Save');

    expect(await readOutbox()).toMatchObject([
      {payload: {kind: 'final', amount_kopecks: 70_000}},
    ]);
  });

  test('keeps a chosen kind when the amount changes', async () => {
    const {readOutbox} = await renderOrder();

    await pressText('Record a payment');
    await pressText('Tranche');
    await pressText('Whole balance');
    await pressText('Save');

    expect(await readOutbox()).toMatchObject([{payload: {kind: 'tranche'}}]);
  });

  test('keeps 123,00 when it is reopened and saved again', async () => {
    const {readOutbox} = await renderOrder();
    await saveAmount('Record a payment', '123,00');

    await pressText('Advance');
    await pressText('Save');

    expect(await readOutbox()).toMatchObject([
      {payload: {amount_kopecks: 12_300}},
    ]);
  });

  test('is saved once by a double tap', async () => {
    const {readOutbox} = await renderOrder();
    await pressText('Record a payment');
    await fillField('Amount', '500');

    await act(async () => {
      fireEvent.press(screen.getByText('Save'));
      fireEvent.press(screen.getByText('Save'));
    });

    expect(await readOutbox()).toHaveLength(1);
  });

  test('keeps a negative amount and explains it', async () => {
    await renderOrder();

    await saveAmount('Record a payment', '-500');

    expect(screen.getByText('The number cannot be negative')).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('-500');
  });

  test('prices an order without lines when the offer is accepted', async () => {
    const {readOutbox} = await renderOrder({
      order: {title: 'Tap repair'},
      workLines: [],
    });

    await saveAmount('Record a payment', '3 500');
    await pressText('Add a line for 3 500 ₽');

    expect(await readOutbox()).toMatchObject([
      {
        table: 'work_lines',
        payload: {name: 'Tap repair', price_kopecks: 350_000},
      },
      {table: 'receipts', payload: {kind: 'final'}},
    ]);
  });

  test('shows as "Overpaid" when the offer of a line is declined', async () => {
    await renderOrder({workLines: []});

    await saveAmount('Record a payment', '3 500');
    await pressText('Record only the payment');

    expect(getMetric('balance')).toHaveTextContent('Overpaid3 500 ₽');
  });

  test('is deleted from an editor with unsaved input after one question', async () => {
    await renderOrder({receipts: [{}], section: 'receipts'});
    await pressText('Advance');
    await fillField('Amount', '1');

    await pressLabel('Delete');
    await pressText('Delete');

    expect(screen.getByText('No payments yet')).toBeOnTheScreen();
    expect(screen.queryByText('Leave without saving?')).toBeNull();
  });
});

describe('refund', () => {
  test('is refused above the amount received', async () => {
    const {readOutbox} = await renderOrder({
      receipts: [{amount_kopecks: 50_000}],
      section: 'receipts',
    });

    await saveAmount('Record a refund', '500,01');

    expect(
      screen.getByText('A refund cannot exceed the amount received'),
    ).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });

  test('lowers the price of a paid order when the offer is accepted', async () => {
    await renderOrder({
      receipts: [{amount_kopecks: 100_000}],
      section: 'receipts',
    });

    await saveAmount('Record a refund', '200');
    await pressText('Lower it by 200 ₽');

    expect(getMetric('total')).toHaveTextContent('Total800 ₽');
    expect(getMetric('balance')).toHaveTextContent('Owed0 ₽');
  });
});

test('a cancelled order does not present its unpaid part as owed', async () => {
  await renderOrder({order: {status: 'cancelled'}});

  expect(getMetric('balance')).toHaveTextContent('Not paid1 000 ₽');
});

describe('amount', () => {
  test('is grouped as it is typed', async () => {
    await renderOrder();
    await pressText('Record a payment');

    await fillField('Amount', '180000');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('180 000');
  });

  test('has a shortcut for the rest of the agreed advance', async () => {
    await renderOrder({
      order: {agreed_advance_kopecks: 40_000},
      receipts: [{amount_kopecks: 15_000}],
    });
    await pressText('Record a payment');

    await pressText('Agreed advance');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('250');
  });
});
