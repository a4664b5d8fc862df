import {
  buildClient,
  buildOrder,
  buildVisit,
} from '@smetka/domain/test/builders';
import {act, waitFor} from '@testing-library/react-native';
import {navigationRef} from '~routes/navigationRef';
import {renderApp} from '../support/renderApp';

const client = buildClient();
const order = buildOrder({client_id: client.id});
const visit = buildVisit({order_id: order.id});
const records = {clients: [client], orders: [order]};

const waitForRoute = route =>
  waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));

describe('a notification press', () => {
  test('opens the order of a reminder', async () => {
    const {adapters} = await renderApp({records});

    act(() => adapters.notifications.pressNotification({orderId: order.id}));

    await waitForRoute({name: 'Order', params: {orderId: order.id}});
  });

  test('opens the order from a cold start', async () => {
    await renderApp({
      records,
      prepareAdapters: ({notifications}) =>
        notifications.pressNotification({orderId: order.id}),
    });

    await waitForRoute({name: 'Order', params: {orderId: order.id}});
  });

  test('opens Today for a morning summary', async () => {
    const {adapters} = await renderApp({route: ['Industry']});

    act(() => adapters.notifications.pressNotification({orderId: null}));

    await waitForRoute({name: 'Today'});
  });
});

describe('the notification permission', () => {
  test('is not requested for a downloaded visit', async () => {
    const {adapters} = await renderApp({
      records: {...records, visits: [visit]},
    });

    expect(adapters.notifications.promptCount).toBe(0);
  });

  test('is requested for a visit saved on this device', async () => {
    const entry = {
      id: crypto.randomUUID(),
      sequence: 1,
      table: 'visits',
      op: 'insert',
      group_id: order.id,
      payload: visit,
    };

    const {adapters} = await renderApp({records, outbox: [entry]});

    expect(adapters.notifications.promptCount).toBe(1);
  });
});
