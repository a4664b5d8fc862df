import {buildClient, buildOrder} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';

test('shows the usage of the free limits offline', async () => {
  const clients = Array.from({length: 3}, () => buildClient());

  await renderApp({
    records: {clients, orders: [buildOrder({client_id: clients[0].id})]},
    route: ['Plan'],
  });

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

test('shows the end date of an expired Pro', async () => {
  await renderApp({
    account: {plan: 'pro', pro_until: '2020-03-05'},
    route: ['Plan'],
  });

  expect(screen.getByText(/^Pro ended on 5 March 2020/)).toBeOnTheScreen();
});
