import {screen} from '@testing-library/react-native';
import {renderApp} from '../../support/renderApp';
import {fillField, pressText} from '../../support/userActions';

const renderDetails = account =>
  renderApp({account, route: ['BusinessDetails']});

test('the free plan saves a name, a phone and a warranty', async () => {
  const {readOutbox} = await renderDetails({});

  await fillField('Your name or business name', 'Ровный дом');
  await fillField('Phone for clients', '8 912 345-67-89');
  await fillField('Warranty, months', '24');
  await pressText('Save');

  expect(await readOutbox()).toMatchObject([
    {
      payload: {
        business_name: 'Ровный дом',
        business_phone: '+79123456789',
        warranty_months: 24,
      },
    },
  ]);
});

test('the free plan shows only the Pro fields that have a value', async () => {
  await renderDetails({inn: '123456789047'});

  expect(screen.getByLabelText('INN')).toHaveDisplayValue('123456789047');
  expect(screen.queryByLabelText('BIC')).toBeNull();
});

test('a logo shows the upsell on the free plan', async () => {
  await renderDetails({});

  await pressText('Add a logo');

  expect(screen.getByText('This comes with Pro')).toBeOnTheScreen();
});

test('an account number with a wrong checksum is not saved', async () => {
  const {readOutbox} = await renderDetails({plan: 'pro'});

  await fillField('BIC', '044030827');
  await fillField('Account number', '40702810900000002861');
  await pressText('Save');

  expect(
    screen.getByText('Check the 20-digit account and the BIC'),
  ).toBeOnTheScreen();
  expect(await readOutbox()).toEqual([]);
});

test('only a company has a KPP field', async () => {
  await renderDetails({plan: 'pro'});
  expect(screen.queryByLabelText('KPP')).toBeNull();

  await pressText('Company');

  expect(screen.getByLabelText('KPP')).toBeOnTheScreen();
});
