import {buildPriceItem} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import PriceItemRow from '~screens/priceList/PriceItemRow';
import {renderApp} from '../support/renderApp';
import {fillField, pressLabel, pressText} from '../support/userActions';

const ITEMS = [
  {name: 'Painting', unit: 'm²', price_kopecks: 38_050, work_type: 'Walls'},
  {name: 'Screed', unit: 'm²', price_kopecks: 65_000, work_type: 'Floors'},
];

const renderPriceList = (items = ITEMS) =>
  renderApp({
    records: {price_items: items.map(fields => buildPriceItem(fields))},
    route: ['PriceList'],
  });

async function chooseAction(label) {
  await pressLabel('Price list actions');
  await pressText(label);
}

async function pickImportFile(bytes) {
  const {adapters} = await renderApp({route: ['PriceImport']});
  adapters.files.uploadFile = () =>
    Promise.reject(new Error('The network is unreachable'));
  adapters.pickers.enqueueFile('prices.csv', bytes);
  await pressText('Choose a file');
}

test('adds an item to an existing work type typed in another case', async () => {
  const {readOutbox} = await renderPriceList();

  await pressLabel('New item');
  await fillField('Name', 'Priming');
  await fillField('Price', '1 200,5');
  await fillField('Work type', 'walls');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {
      op: 'insert',
      payload: {name: 'Priming', price_kopecks: 120_050, work_type: 'Walls'},
    },
  ]);
});

test('renders only the edited row of 3,000', async () => {
  const renderSpy = jest.spyOn(PriceItemRow, 'type');
  await renderPriceList(
    Array.from({length: 3000}, (_, index) => ({name: `Item ${1000 + index}`})),
  );
  expect(screen.getAllByTestId('price-item').length).toBeLessThan(50);
  renderSpy.mockClear();

  await pressText('Item 1002');
  await fillField('Price', '777');
  await pressText('Save');

  expect(renderSpy.mock.calls.map(([{item}]) => item.name)).toEqual([
    'Item 1002',
  ]);
});

test('clears the filter when the last item of its work type is deleted', async () => {
  await renderPriceList();

  await pressLabel('Filter by work type');
  await pressText('Floors');
  expect(screen.queryByText('Painting')).toBeNull();
  await pressText('Screed');
  await pressLabel('Delete');
  await pressText('Delete');

  expect(await screen.findByTestId('price-item')).toHaveTextContent(
    /^Painting/,
  );
});

test('lowers only the prices of the chosen work type', async () => {
  const {readOutbox} = await renderPriceList();

  await chooseAction('Change prices');
  await fillField('Percentage', '10');
  await pressText('Lower');
  await pressLabel('Work type: All work types');
  await pressText('Floors');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {payload: {price_kopecks: 58_500}},
  ]);
});

test('restores the exact prices when a change is undone', async () => {
  await renderPriceList();

  await chooseAction('Change prices');
  await fillField('Percentage', '10');
  await pressText('Save');
  expect(screen.getByText('419 ₽')).toBeOnTheScreen();
  await pressText('Undo');

  expect(screen.getByText('380.50 ₽')).toBeOnTheScreen();
});

test('exports every item, whatever the search text', async () => {
  const {adapters} = await renderPriceList();

  await fillField('Search', 'screed');
  await chooseAction('Export to CSV');

  expect(
    await adapters.files.readTextFile(adapters.sharing.sharedFiles[0].path),
  ).toContain('Screed;m²;650,00;Floors\r\nPainting;m²;380,50;Walls');
});

test('refuses a file over 5 MB without uploading it', async () => {
  await pickImportFile(new Uint8Array(5 * 1024 * 1024 + 1));

  expect(await screen.findByText(/^The file is over 5 MB/)).toBeOnTheScreen();
});

test('offers a retry when the file cannot be uploaded', async () => {
  await pickImportFile(new Uint8Array(1));

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByText('Retry')).toBeOnTheScreen();
});
