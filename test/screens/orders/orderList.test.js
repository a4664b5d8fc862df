import {
  buildClient,
  buildOrder,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {fillField, pressLabel, pressText} from '../../support/userActions';

const CLIENT = buildClient();
const ORDERS = [
  {title: 'Kitchen', status: 'in_progress', tags: ['urgent']},
  {title: 'Fence', status: 'cancelled'},
  {title: 'Roof', status: 'completed', archived: true},
].map(fields => buildOrder({client_id: CLIENT.id, ...fields}));

const renderList = params =>
  renderApp({
    records: {
      clients: [CLIENT],
      orders: ORDERS,
      work_lines: ORDERS.map(({id}) => buildWorkLine({order_id: id})),
    },
    route: ['Tabs', {screen: 'Orders', params}],
  });

test('filters by a tag', async () => {
  await renderList();

  await pressLabel('Filters');
  await pressText('urgent');
  await pressText('Show 1 order');

  expect(screen.getByTestId('order-card')).toHaveTextContent(/Kitchen/);
});

test('applies the filter that another screen requests', async () => {
  await renderList({filter: 'unpaid'});

  expect(screen.getByTestId('order-card')).toHaveTextContent(/Kitchen/);
});

test('removes a filter with its chip', async () => {
  await renderList({filter: 'active'});

  await pressLabel('Remove filter “Unfinished”');

  expect(screen.getAllByTestId('order-card')).toHaveLength(2);
});

test('leads to the archive when only it has a match', async () => {
  await renderList();

  await fillField('Search', 'roof');
  await pressText('Show 1 order');

  expect(screen.getByTestId('order-card')).toHaveTextContent(/Roof/);
});
