import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import OrderCard from '~components/Orders/OrderCard';
import {chooseOrderAction} from '../../support/orderCard';
import {renderApp} from '../../support/renderApp';
import {fillField, pressLabel, pressText} from '../../support/userActions';

const client = buildClient();
const orders = Array.from({length: 5000}, (_, index) =>
  buildOrder({
    client_id: client.id,
    title: `Job ${index + 1}`,
    order_number: index + 1,
    created_at: new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString(),
  }),
);

const renderList = () =>
  renderApp({
    account: {plan: 'pro'},
    records: {clients: [client], orders},
    route: ['Tabs', {screen: 'Orders'}],
  });

describe('a list of 5,000 orders', () => {
  test('mounts only the rows near the viewport', async () => {
    await renderList();

    expect(screen.getByText('5000 open orders')).toBeOnTheScreen();
    expect(screen.getAllByTestId('order-card').length).toBeLessThan(50);
  });

  test('renders only the edited row', async () => {
    const renderSpy = jest.spyOn(OrderCard, 'type');
    await renderList();
    renderSpy.mockClear();

    await pressText('Job 4998');
    await chooseOrderAction('Edit');
    await fillField('Title', 'Kitchen');
    await pressText('Save');
    await pressLabel('Back');

    expect(
      renderSpy.mock.calls.map(([{row}]) => row.group.order.title),
    ).toEqual(['Kitchen']);
  });
});
