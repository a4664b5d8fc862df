import {buildPriceItem} from '@smetka/domain/test/builders';
import {screen, within} from '@testing-library/react-native';
import SyncStatusLabel from '~components/Common/SyncStatusLabel';
import {renderOrder} from '../support/orderCard';
import {
  dispatchEvent,
  fillField,
  pressButton,
  pressRole,
  pressText,
} from '../support/userActions';

// Every work line row renders this label, so its calls count the renders of rows.
jest.mock('../../src/components/Common/SyncStatusLabel', () =>
  jest.fn(
    jest.requireActual('../../src/components/Common/SyncStatusLabel').default,
  ),
);

const LINES = [
  {name: 'Priming', qty: 10, price_kopecks: 10_000},
  {name: 'Tiling', qty: 2, price_kopecks: 100_000},
  {name: 'Grouting', qty: 1, price_kopecks: 50_000},
];

const renderEstimate = ({plan = 'free', order, lines = LINES} = {}) =>
  renderOrder({
    account: {plan},
    order,
    workLines: lines.map((line, sort) => ({...line, sort})),
    records: {
      price_items: [
        buildPriceItem({name: 'Painting', unit: 'm²', price_kopecks: 38_000}),
      ],
    },
  });

/** FlashList recycles rows, so their order in the tree is arbitrary. */
const listSortedLineNames = () =>
  screen
    .queryAllByTestId('work-line')
    .map(row => within(row).getAllByText(/./)[0].props.children)
    .sort();

const listPayloads = async readOutbox =>
  (await readOutbox()).map(entry => entry.payload);

describe('work lines', () => {
  test('editing one line renders only its row', async () => {
    await renderEstimate();
    await screen.findByText('Grouting');
    SyncStatusLabel.mockClear();

    await pressButton(/Tiling/);
    await fillField('Quantity', '3');
    await pressButton('Save');
    await screen.findByText('3 × 1 000 ₽');

    const renderedLines = SyncStatusLabel.mock.calls
      .map(([{record}]) => record)
      .filter(record => 'variant' in record);
    expect([...new Set(renderedLines.map(line => line.name))]).toEqual([
      'Tiling',
    ]);
  });

  test('undo restores a deleted line at its position', async () => {
    const {readOutbox} = await renderEstimate();
    await pressButton(/Tiling/);
    await pressButton('Delete');
    expect(listSortedLineNames()).toEqual(['Grouting', 'Priming']);

    await pressButton('Undo');

    expect(listSortedLineNames()).toEqual(['Grouting', 'Priming', 'Tiling']);
    expect((await listPayloads(readOutbox)).at(-1)).toMatchObject({
      name: 'Tiling',
      qty: 2,
      sort: 1,
    });
  });

  test('a screen reader action moves a line', async () => {
    const {readOutbox} = await renderEstimate();

    await dispatchEvent(
      await screen.findByRole('button', {name: /Grouting/}),
      'accessibilityAction',
    );
    await pressButton('Move up');

    expect(await listPayloads(readOutbox)).toMatchObject([{sort: 0.5}]);
  });

  test('a free line is saved to the price list and refers to the new item', async () => {
    const {readOutbox} = await renderEstimate();
    await pressButton('Work');
    await pressButton('Manually');
    await fillField('Name', 'Skirting');
    await pressButton('lin. m');
    await fillField('Price', '150');
    await pressRole('checkbox');

    await pressButton('Save');

    const [item, line] = await listPayloads(readOutbox);
    expect(item).toMatchObject({
      name: 'Skirting',
      unit: 'lin. m',
      price_kopecks: 15_000,
    });
    expect(line).toMatchObject({
      name: 'Skirting',
      qty: 1,
      sort: 3,
      price_item_id: item.id,
    });
  });

  test('an invalid quantity in the picker keeps its text and adds nothing', async () => {
    const {readOutbox} = await renderEstimate();
    await pressButton('Work');
    await pressButton('Add “Painting”');
    await fillField('Quantity: Painting', '2,,5');

    await pressButton(/^Add · /);

    expect(
      await screen.findByText('Check the quantity: Painting'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity: Painting')).toHaveDisplayValue(
      '2,,5',
    );
    expect(await readOutbox()).toEqual([]);
  });
});

test('a discount above the subtotal gets a message and is not saved', async () => {
  const {readOutbox} = await renderEstimate();
  await pressButton('Estimate actions');
  await pressButton('Discount');
  await pressRole('radio', 'In roubles');
  await fillField('Discount', '3501');

  await pressButton('Save');

  expect(
    await screen.findByText('The discount cannot exceed the cost of the work'),
  ).toBeOnTheScreen();
  expect(await readOutbox()).toEqual([]);
});

async function agreeAndAddWork() {
  await pressButton('Estimate actions');
  await pressButton(/^Agreed/);
  await screen.findByText('Has the client agreed to 3 500 ₽?');
  await pressButton('Agreed');

  await pressButton(/Tiling/);
  await fillField('Quantity', '3');
  await pressButton('Save');
}

test.each([
  ['pro', 'Since it was agreed: +1 000 ₽'],
  ['free', 'The estimate changed after it was agreed'],
])(
  'on the %s plan, a change after the agreement shows "%s"',
  async (plan, expectedText) => {
    await renderEstimate({plan});

    await agreeAndAddWork();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('signed changes are stored beside the agreed contract', async () => {
  const {readOutbox} = await renderEstimate({plan: 'pro'});
  await agreeAndAddWork();

  await pressButton(/^Since it was agreed/);
  await pressButton('Mark the changes as signed');
  await pressButton('Signed');

  await screen.findByText('Supplementary agreement No. 1');
  expect((await readOutbox()).at(-1).payload.agreed_estimate).toMatchObject({
    total_kopecks: 3_500_00,
    contract_details: {client: {name: 'Анна Соколова'}},
    amendment: {total_kopecks: 4_500_00},
    change_orders: [
      {id: expect.any(String), number: 1, total_kopecks: 4_500_00},
    ],
  });
});

test('removing the agreed mark warns about signed changes', async () => {
  await renderEstimate({plan: 'pro'});
  await agreeAndAddWork();
  await pressButton(/^Since it was agreed/);
  await pressButton('Mark the changes as signed');
  await pressButton('Signed');

  await pressButton('Remove the mark');

  expect(
    await screen.findByText(/Signed supplementary agreements are removed/),
  ).toBeOnTheScreen();
});

describe('after a downgrade', () => {
  async function openUnselectedVariant() {
    const app = await renderEstimate({
      order: {variant_names: {2: 'Budget'}},
      lines: [...LINES, {name: 'Panels', variant: 2}],
    });
    await pressButton(/^Budget/);
    return app;
  }

  test('another variant can be chosen and then takes new lines', async () => {
    await openUnselectedVariant();

    await pressButton(/Choose this variant/);
    await pressButton('Work');
    await pressButton('Add “Painting”');
    await pressButton(/^Add · /);

    expect(listSortedLineNames()).toEqual(['Painting', 'Panels']);
  });

  test('deleting a line that could not be restored asks first', async () => {
    const {readOutbox} = await openUnselectedVariant();

    await pressButton(/Panels/);
    await pressButton('Delete');

    expect(await screen.findByText('Delete “Panels”?')).toBeOnTheScreen();
    expect(await readOutbox()).toEqual([]);
  });
});

test('outside the building trades only an area unit offers the room calculator', async () => {
  await renderOrder({
    account: {industry: 'photo_video_sound'},
    workLines: [{name: 'Portrait', unit: 'h'}],
  });
  await pressText('Portrait');
  expect(screen.queryByText('From room dimensions')).toBeNull();

  await fillField('Unit', 'm²');

  expect(screen.getByText('From room dimensions')).toBeOnTheScreen();
});
