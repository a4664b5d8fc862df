import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {pressButton} from '../support/userActions';

describe('start', () => {
  test('opens the account on retry after storage failed to read', async () => {
    const id = '00000000-0000-4000-8000-000000000001';
    const {storage} = await renderApp({
      account: {id},
      prepareAdapters: adapters =>
        (adapters.openStorage(`account-${id}`).readError = new Error(
          'disk I/O error',
        )),
    });

    storage.readError = null;
    await pressButton('Retry');

    expect(
      await screen.findByRole('button', {name: 'Orders'}),
    ).toBeOnTheScreen();
  });
});
