import {screen} from '@testing-library/react-native';
import {chooseOrderAction, renderOrder} from '../../support/orderCard';
import {renderApp} from '../../support/renderApp';
import {fillField, pressText} from '../../support/userActions';

async function createOrderFromVisit() {
  const app = await renderApp({
    route: [
      'VisitEdit',
      {startsAt: '2027-01-19T09:00:00.000Z', minuteCount: 180},
    ],
  });
  await pressText('7 days before');
  await pressText('Start a new order');
  await fillField('Title', 'Wedding');
  await fillField('Client', 'Maria');
  await pressText('Save');
  return app;
}

test('an order started from a new visit keeps its times and reminders', async () => {
  const {readOutbox} = await createOrderFromVisit();

  expect((await readOutbox())[2].payload).toMatchObject({
    starts_at: '2027-01-19T09:00:00.000Z',
    ends_at: '2027-01-19T12:00:00.000Z',
    reminders: [1440],
  });
});

test('the order card shows the next visit', async () => {
  await createOrderFromVisit();

  expect(await screen.findByText('Tomorrow, 12:00')).toBeOnTheScreen();
});

test('one tap completes a paid order', async () => {
  const {readOutbox} = await renderOrder({
    receipts: [{amount_kopecks: 100_000}],
  });

  await pressText('Mark as completed');

  expect((await readOutbox())[0].payload.status).toBe('completed');
});

test('one tap starts a new order that has an advance', async () => {
  const {readOutbox} = await renderOrder({
    order: {status: 'new'},
    receipts: [{amount_kopecks: 30_000}],
  });

  await pressText('Start the job');

  expect((await readOutbox())[0].payload.status).toBe('in_progress');
});

test('the order menu changes the status', async () => {
  const {readOutbox} = await renderOrder();

  await chooseOrderAction('Change status');
  await pressText('Cancelled');

  expect((await readOutbox())[0].payload.status).toBe('cancelled');
});

test('an advance for work that starts later offers the scheduled status', async () => {
  const {readOutbox} = await renderOrder({
    order: {status: 'new', start_date: '2027-01-30'},
    receipts: [{amount_kopecks: 30_000}],
  });

  await pressText('Mark as scheduled');

  expect(await readOutbox()).toMatchObject([{payload: {status: 'scheduled'}}]);
});
