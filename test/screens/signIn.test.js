import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {
  dispatchEvent,
  fillField,
  pressButton,
  pressRole,
} from '../support/userActions';

const CODE_SENT = {'POST /auth/code': {status: 204}};

async function requestCode() {
  await fillField('Phone or e-mail', 'ivan@example.com');
  await pressRole('checkbox');
  await pressButton('Get a code');
}

const enterCode = code =>
  dispatchEvent(screen.getByTestId('code-input'), 'changeText', code);

describe('sign-in', () => {
  test('asks for consent before it sends a code', async () => {
    await renderApp({account: null});

    await fillField('Phone or e-mail', 'ivan@example.com');
    await pressButton('Get a code');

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

    await enterCode('000000');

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

    await enterCode('000000');

    await screen.findByText(/^Too many attempts/);
    expect(screen.getByRole('button', {name: 'Sign in'})).toBeDisabled();
  });
});
