import {
  buildClient,
  buildOrder,
  buildVisit,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {pressText} from '../../support/userActions';

const CLIENT = buildClient();
const ORDERS = ['Oven', 'Fridge', 'Boiler', 'Hob'].map(title =>
  buildOrder({client_id: CLIENT.id, title, status: 'completed'}),
);
const OVEN_ID = ORDERS[0].id;

async function acceptOffer(records) {
  await renderApp({
    records: {clients: [CLIENT], orders: ORDERS, ...records},
    route: ['Tabs', {screen: 'Orders'}],
  });
  await pressText('Archive them');
}

test('archives the completed orders except an unpaid one', async () => {
  await acceptOffer({work_lines: [buildWorkLine({order_id: OVEN_ID})]});

  expect(screen.getByTestId('order-card')).toHaveTextContent(/Oven/);
});

test('keeps an order with a visit ahead', async () => {
  await acceptOffer({
    visits: [
      buildVisit({
        order_id: OVEN_ID,
        starts_at: '2027-02-01T07:00:00.000Z',
        ends_at: '2027-02-01T08:00:00.000Z',
      }),
    ],
  });

  expect(screen.getByTestId('order-card')).toHaveTextContent(/Oven/);
});

test('undo returns every archived order', async () => {
  await acceptOffer();

  await pressText('Undo');

  expect(screen.getByText('Completed and paid: 4')).toBeOnTheScreen();
});
