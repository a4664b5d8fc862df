import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {act, screen} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigationRef';
import {renderApp} from '../support/renderApp';
import {fillField, pressText} from '../support/userActions';

const client = buildClient();
const order = buildOrder({client_id: client.id});

const listRouteNames = () =>
  navigationRef.getRootState().routes.map(route => route.name);

/** Opens a sheet route, and returns a function that presses the reminder of `order`. */
async function openSheet() {
  const {adapters} = await renderApp({
    records: {clients: [client], orders: [order]},
    route: ['ReceiptEdit', {orderId: order.id}],
  });
  return () =>
    act(async () =>
      adapters.notifications.pressNotification({orderId: order.id}),
    );
}

describe('a reminder pressed while a sheet is open', () => {
  test('replaces the sheet with the order', async () => {
    const pressReminder = await openSheet();

    await pressReminder();

    expect(listRouteNames()).toEqual(['Tabs', 'Order']);
  });

  test('keeps unsaved input when the user stays', async () => {
    const pressReminder = await openSheet();
    await fillField('Amount', '500');

    await pressReminder();
    await pressText('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
  });

  test('opens the order once the user discards the input', async () => {
    const pressReminder = await openSheet();
    await fillField('Amount', '500');

    await pressReminder();
    await pressText('Don’t save');

    expect(listRouteNames()).toEqual(['Tabs', 'Order']);
  });
});
