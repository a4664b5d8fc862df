// Steps that the tests of the finance screens share.
import {buildExpense} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderOrder} from '../../support/orderCard';

export const ORDER_ID = '019a0000-0000-7000-8000-000000000024';

/** Opens `route` in an account with one order of 2 000 ₽. Expenses have no order unless they name it. */
export const renderFinances = ({
  plan = 'pro',
  route = ['Tabs', {screen: 'Finances'}],
  client,
  order,
  receipts,
  materials = [],
  expenses = [],
} = {}) =>
  renderOrder({
    account: {plan, language: 'en'},
    client: {name: 'Anna', ...client},
    order: {id: ORDER_ID, title: 'Kitchen', order_number: 24, ...order},
    workLines: [{price_kopecks: 2_000_00}],
    receipts,
    materials: materials.map(fields => ({name: 'Tiles', ...fields})),
    records: {expenses: expenses.map(fields => buildExpense(fields))},
    route,
  });

export const getFigure = key => screen.getByTestId(`finances-${key}`);

export async function readSharedLines({files, sharing}) {
  return (await files.readTextFile(sharing.sharedFiles[0].path))
    .trim()
    .split('\r\n');
}
