import {createLocalInstant} from '@smetka/domain/dates';
import {
  buildClient,
  buildOrder,
  buildTask,
  buildVisit,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {buildVisitTimes} from '@smetka/domain/visits';
import {screen} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigationRef';
import {renderApp} from '../support/renderApp';
import {fillField, pressLabel, pressText} from '../support/userActions';

const TODAY = '2027-01-18';
const YESTERDAY = '2027-01-17';
const CLIENT = buildClient({name: 'Anna'});
const ORDER = buildOrder({
  client_id: CLIENT.id,
  title: 'Kitchen',
  departure_time: '09:20',
});

const renderToday = (records, options) =>
  renderApp({
    records: {clients: [CLIENT], orders: [ORDER], ...records},
    ...options,
  });

const buildOrderVisit = (date, time, minuteCount) =>
  buildVisit({
    order_id: ORDER.id,
    ...buildVisitTimes(createLocalInstant(date, time), minuteCount),
  });

test('shows the departure time only on the first visit after it', async () => {
  await renderToday({
    visits: ['07:00', '10:00', '15:00'].map(time =>
      buildOrderVisit(TODAY, time),
    ),
  });

  expect(screen.getAllByText(/leave\sat\s9:20/)).toHaveLength(1);
  expect(screen.getAllByTestId('visit-card')[1]).toHaveTextContent(/9:20/);
});

test('does not present yesterday’s start of an overnight visit as today’s', async () => {
  await renderToday({visits: [buildOrderVisit(YESTERDAY, '22:00', 150)]});

  expect(screen.getByTestId('visit-card')).toHaveTextContent(/^…0:30Kitchen/);
});

test('lists the visit of a completed order apart, with its balance', async () => {
  await renderToday({
    orders: [{...ORDER, status: 'completed'}],
    work_lines: [buildWorkLine({order_id: ORDER.id})],
    visits: [buildOrderVisit(TODAY, '10:00')],
  });

  expect(screen.queryByTestId('visit-card')).toBeNull();
  expect(screen.getByTestId('completed-visits')).toHaveTextContent(
    'Kitchen10:00 · AnnaOwed 1 000 ₽',
  );
});

test('offers no directions or call without an address or a phone', async () => {
  await renderToday({visits: [buildOrderVisit(TODAY, '10:00')]});

  expect(screen.getByTestId('visit-card')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Directions|Call)$/)).toBeNull();
});

test('pages overdue tasks without hiding the one due today', async () => {
  const tasks = Array.from({length: 8}, () =>
    buildTask({order_id: ORDER.id, due: YESTERDAY}),
  );
  await renderToday({
    tasks: [
      ...tasks,
      buildTask({order_id: ORDER.id, title: 'Buy grout', due: TODAY}),
    ],
  });
  expect(screen.getByText('Buy grout')).toBeOnTheScreen();

  await pressText('Show more (3)');

  expect(screen.getAllByTestId('task-row')).toHaveLength(9);
});

test('opens Debtors from the owed figure on Pro', async () => {
  await renderToday({}, {account: {plan: 'pro'}});

  await pressText('Due');

  expect(navigationRef.getCurrentRoute().name).toBe('Debtors');
});

test('shows the upsell for a sixth active order on the free plan', async () => {
  await renderToday({
    orders: Array.from({length: 5}, () => buildOrder({client_id: CLIENT.id})),
  });

  await pressLabel('New order');

  expect(screen.getByText('Already 5 active orders')).toBeOnTheScreen();
});

test('hides the first steps on request', async () => {
  await renderToday();

  await pressText('Hide');

  expect(screen.queryByText('First steps')).toBeNull();
});

test('the search lists three clients above the orders until all are requested', async () => {
  const clients = Array.from({length: 4}, () => buildClient({name: 'Annette'}));
  await renderToday({clients: [CLIENT, ...clients]}, {route: ['Search']});
  await fillField('Search', 'ann');
  expect(screen.getAllByTestId('client-row')).toHaveLength(3);

  await pressText('Show all 5');

  expect(screen.getAllByTestId('client-row')).toHaveLength(5);
});
