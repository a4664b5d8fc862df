import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';

const CODE_SENT = {'POST /auth/code': {status: 204}};

async function requestCode() {
  await userEvent.paste(
    screen.getByLabelText('Phone or e-mail'),
    'ivan@example.com',
  );
  await userEvent.press(screen.getByRole('checkbox'));
  await userEvent.press(screen.getByRole('button', {name: 'Get a code'}));
}

describe('sign-in', () => {
  test('asks for consent before it sends a code', async () => {
    await renderApp({account: null});

    await userEvent.paste(
      screen.getByLabelText('Phone or e-mail'),
      'ivan@example.com',
    );
    await userEvent.press(screen.getByRole('button', {name: 'Get a code'}));

    expect(
      await screen.findByText('Tick the consent box to continue'),
    ).toBeOnTheScreen();
  });

  test('shows "No connection" and keeps the contact when the server is unreachable', async () => {
    await renderApp({account: null});

    await requestCode();

    expect(await screen.findByText('No connection')).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue(
      'ivan@example.com',
    );
  });

  test('shows "Invalid code" for a wrong code', async () => {
    await renderApp({
      account: null,
      responses: {
        ...CODE_SENT,
        'POST /auth/verify': {status: 401, data: {code: 'invalid_code'}},
      },
    });
    await requestCode();

    await userEvent.paste(await screen.findByTestId('code-input'), '000000');

    expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
  });

  test('disables the button while sign-in is locked', async () => {
    const lockedResponse = {
      status: 429,
      headers: {'retry-after': '60'},
      data: {code: 'too_many_attempts'},
    };
    await renderApp({
      account: null,
      responses: {...CODE_SENT, 'POST /auth/verify': lockedResponse},
    });
    await requestCode();

    await userEvent.paste(await screen.findByTestId('code-input'), '000000');

    await screen.findByText(/^Too many attempts/);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
  });
});

describe('industry picker', () => {
  test('changes the industry without the starter items when they are declined', async () => {
    const {readOutbox} = await renderApp({route: ['Industry']});

    await userEvent.press(screen.getByRole('radio', {name: 'IT'}));
    await userEvent.press(screen.getByRole('button', {name: 'Save'}));
    await userEvent.press(
      await screen.findByRole('button', {name: 'Don’t add'}),
    );

    await waitFor(async () =>
      expect(await readOutbox()).toMatchObject([
        {table: 'accounts', payload: {industry: 'it'}},
      ]),
    );
  });
});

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
    await userEvent.press(screen.getByRole('button', {name: 'Retry'}));

    expect(await screen.findByRole('tab', {name: 'Orders'})).toBeOnTheScreen();
  });
});
