import {screen} from '@testing-library/react-native';
import {renderOrder} from '../support/orderCard';
import {renderApp} from '../support/renderApp';
import {pressText} from '../support/userActions';

test('opening a sheet hides an earlier message', async () => {
  await renderOrder({receipts: [{amount_kopecks: 100_000}]});
  await pressText('Mark as completed');
  expect(screen.getByText('Archive')).toBeOnTheScreen();

  await pressText('Record a payment');

  expect(
    screen.queryByText('Archive', {includeHiddenElements: true}),
  ).toBeNull();
});

test('a locked screen opens the Pro offer in one tap', async () => {
  await renderApp({route: ['Debtors']});

  await pressText('More about Pro');

  expect(screen.getByText('What Pro adds')).toBeOnTheScreen();
});
