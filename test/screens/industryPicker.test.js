import {renderApp} from '../support/renderApp';
import {pressButton, pressRole} from '../support/userActions';

describe('industry picker', () => {
  test('changes the industry without the starter items when they are declined', async () => {
    const {readOutbox} = await renderApp({route: ['Industry']});

    await pressRole('radio', 'IT');
    await pressButton('Save');
    await pressButton('Don’t add');

    expect(await readOutbox()).toMatchObject([
      {table: 'accounts', payload: {industry: 'it'}},
    ]);
  });
});
