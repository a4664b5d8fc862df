import {screen} from '@testing-library/react-native';
import {getMetric, renderOrder} from '../../support/orderCard';
import {fillField, pressLabel, pressText} from '../../support/userActions';

const GLUE = {name: 'Glue', unit: 'bag', unit_cost_kopecks: 45_050};

test('refuses a quantity of zero', async () => {
  await renderOrder({materials: [GLUE], section: 'materials'});

  await pressText('Glue');
  await fillField('Quantity', '0');
  await pressText('Save');

  expect(screen.getByText('Enter a number above zero')).toBeOnTheScreen();
});

test('fills the unit and cost from a suggested material', async () => {
  const {readOutbox} = await renderOrder({
    materials: [GLUE],
    section: 'materials',
  });

  await pressText('Material');
  await fillField('Name', 'gl');
  await pressText('450.50 ₽ / bag');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([{op: 'insert', payload: GLUE}]);
});

test('adds a billed material to the total at the client’s price', async () => {
  await renderOrder({materials: [{...GLUE, qty: 2}], section: 'materials'});

  await pressText('Glue');
  await pressText('Billed to the client or not bought yet');
  await fillField('Client’s unit price', '600');
  await pressText('Save');

  expect(getMetric('total')).toHaveTextContent('Total2 200 ₽');
});

test('counts a material that is not bought yet only in expected profit', async () => {
  await renderOrder({materials: [{...GLUE, is_purchased: false}]});

  expect(getMetric('materials')).toHaveTextContent('Materials0 ₽');
  expect(getMetric('expectedProfit')).toHaveTextContent(
    'Expected profit549.50 ₽',
  );
});

test('counts a material once it is marked as bought', async () => {
  await renderOrder({
    materials: [{...GLUE, is_purchased: false}],
    section: 'materials',
  });

  await pressLabel('Mark as bought: Glue');

  expect(getMetric('materials')).toHaveTextContent('Materials450.50 ₽');
});

test('hides every purchase cost after a press on the eye button', async () => {
  await renderOrder({materials: [GLUE], section: 'materials'});

  await pressLabel('Hide costs and profit');

  expect(screen.getByText('Glue')).toBeOnTheScreen();
  expect(screen.queryAllByText(/450/)).toHaveLength(0);
});
