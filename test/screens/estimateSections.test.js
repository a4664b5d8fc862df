import {screen} from '@testing-library/react-native';
import {renderOrder} from '../support/orderCard';
import {pressText} from '../support/userActions';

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
