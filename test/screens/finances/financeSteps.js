// Steps that the tests of the finance screens share.
import {
  buildClient,
  buildExpense,
  buildMaterial,
  buildOrder,
  buildReceipt,
  buildWorkLine,
} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import UpsellSheet from '~screens/plan/UpsellSheet';
import {renderApp} from '../../support/renderApp';

export const ORDER_ID = '019a0000-0000-7000-8000-000000000024';

/** Sets the clock of every test in the file to the date that the record builders use. */
export function fixCurrentDate() {
  beforeEach(() => {
    const offsetMs = Date.parse('2027-01-18T09:00:00Z') - performance.now();
    jest
      .spyOn(Date, 'now')
      .mockImplementation(() => Math.floor(offsetMs + performance.now()));
  });
  afterEach(() => Date.now.mockRestore());
}

/** Opens `route` in an account with one order of 2 000 ₽. Expenses have no order unless they name it. */
export function renderFinances({
  plan = 'pro',
  route = ['Tabs', {screen: 'Finances'}],
  client: clientFields,
  order,
  receipts = [],
  materials = [],
  expenses = [],
} = {}) {
  const client = buildClient({name: 'Anna', ...clientFields});
  return renderApp({
    account: {plan, language: 'en'},
    records: {
      clients: [client],
      orders: [
        buildOrder({
          id: ORDER_ID,
          client_id: client.id,
          title: 'Kitchen',
          order_number: 24,
          status: 'in_progress',
          ...order,
        }),
      ],
      work_lines: [
        buildWorkLine({order_id: ORDER_ID, price_kopecks: 2_000_00}),
      ],
      receipts: receipts.map(fields =>
        buildReceipt({order_id: ORDER_ID, ...fields}),
      ),
      materials: materials.map(fields =>
        buildMaterial({order_id: ORDER_ID, name: 'Tiles', ...fields}),
      ),
      expenses: expenses.map(fields => buildExpense(fields)),
    },
    route,
  });
}

export const getFigure = key => screen.getByTestId(`finances-${key}`);

export const getUpsellCode = () =>
  screen.UNSAFE_getByType(UpsellSheet).props.code;

export async function readSharedLines({files, sharing}) {
  return (await files.readTextFile(sharing.sharedFiles[0].path))
    .trim()
    .split('\r\n');
}
