import {buildPriceItem} from '@smetka/domain/test/builders';
import {screen} from '@testing-library/react-native';
import {renderOrder} from '../support/orderCard';
import {fillField, pressText} from '../support/userActions';

const SECTION_LINES = [
  {name: 'Tiling', section: 'Kitchen', sort: 1},
  {name: 'Painting', section: 'Hall', sort: 2},
];

test('a collapsed section hides only its own lines', async () => {
  await renderOrder({workLines: SECTION_LINES});

  await pressText('Kitchen');

  expect(screen.queryByText('Tiling')).toBeNull();
  expect(screen.getByText('Painting')).toBeOnTheScreen();
});

test('the estimate menu collapses every section', async () => {
  await renderOrder({workLines: SECTION_LINES});

  await pressText('Estimate actions');
  await pressText('Collapse sections');

  expect(screen.queryByText(/^(Tiling|Painting)$/)).toBeNull();
  expect(screen.getByText('Hall')).toBeOnTheScreen();
});

test('an empty estimate starts with a section', async () => {
  const {readOutbox} = await renderOrder({
    workLines: [],
    records: {price_items: [buildPriceItem({name: 'Tiling'})]},
  });

  await pressText('New section');
  await fillField('Name', 'Kitchen');
  await pressText('Add work');
  await pressText('Tiling');
  await pressText(/^Add ·/);

  expect(await readOutbox()).toMatchObject([{payload: {section: 'Kitchen'}}]);
});

test('the picker marks only the items that its section already has', async () => {
  const priceItems = [
    {name: 'Tiling', price_kopecks: 10_000},
    {name: 'Painting', price_kopecks: 20_000},
  ].map(fields => buildPriceItem(fields));
  await renderOrder({
    workLines: SECTION_LINES.map((line, index) => ({
      ...line,
      price_item_id: priceItems[index].id,
    })),
    records: {price_items: priceItems},
  });

  await pressText('Work');

  expect(screen.getByText(/already added/)).toHaveTextContent(/^200 ₽/);
});
