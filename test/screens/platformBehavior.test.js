// Behavior of iOS and Android that the browser preview cannot show.
import {act, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Modal, Platform} from 'react-native';
import {renderOrder} from '../support/orderCard';
import {renderApp} from '../support/renderApp';
import {
  dispatchEvent,
  dispatchPickerEvent,
  fillField,
  pressLabel,
  pressRole,
  pressText,
} from '../support/userActions';

async function openPayment() {
  const app = await renderOrder({
    receipts: [{kind: 'advance', date: '2026-12-01'}],
    section: 'receipts',
  });
  await pressText('Advance');
  return app;
}

describe('inline date picker', () => {
  test('saves the shown date without a press on Done', async () => {
    const {readOutbox} = await openPayment();
    await pressLabel(/^Date:/);

    await dispatchPickerEvent('change', new Date(2026, 11, 5, 12));
    await pressText('Save');

    expect(await readOutbox()).toMatchObject([{payload: {date: '2026-12-05'}}]);
  });

  test('restores the previous date on Cancel', async () => {
    await openPayment();
    await pressLabel(/^Date:/);

    await dispatchPickerEvent('change', new Date(2026, 11, 5, 12));
    await dispatchPickerEvent('cancel');

    expect(screen.getByLabelText(/^Date:.* 1 December/)).toBeOnTheScreen();
  });
});

test('stops selecting the text of an amount once typing starts', async () => {
  await openPayment();
  expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', true);

  await fillField('Amount', '1');

  expect(screen.getByLabelText('Amount')).toHaveProp(
    'selectTextOnFocus',
    false,
  );
});

test('announces a field error to the screen reader', async () => {
  await renderApp({account: null});
  await fillField('Phone or e-mail', 'ivan@example.com');

  await pressText('Get a code');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Tick the consent box to continue',
  );
});

test('a tab has the button role on iOS', async () => {
  await renderApp();

  expect(screen.getByRole('button', {name: 'Today'})).toBeSelected();
});

describe('Android', () => {
  let replacedPlatform;
  beforeEach(() => {
    replacedPlatform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => replacedPlatform.restore());

  test('Back returns from the code step to the contact step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp({
      account: null,
      responses: {'POST /auth/code': {status: 204}},
    });
    await fillField('Phone or e-mail', 'ivan@example.com');
    await pressRole('checkbox');
    await pressText('Get a code');
    await screen.findByTestId('code-input');

    const [, handleBackPress] = addListener.mock.lastCall;
    await act(async () => expect(handleBackPress()).toBe(true));

    expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue(
      'ivan@example.com',
    );
  });

  test('opens the room calculator outside a Modal, where autoFocus shows the keyboard', async () => {
    await renderOrder({workLines: [{name: 'Tiling'}]});
    await pressText('Tiling');

    await pressText('From room dimensions');

    expect(screen.getByLabelText('Length, m')).toHaveProp('autoFocus', true);
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('shows an error inside the open Modal', async () => {
    const {adapters} = await renderApp({route: ['Debtors']});
    adapters.links.openUrl = () => Promise.reject(new Error('No activity'));
    await pressText('More about Pro');

    const modal = within(screen.UNSAFE_getByType(Modal));
    await dispatchEvent(modal.getAllByRole('button').at(-1), 'press');

    expect(
      modal.getByText(/^Something went wrong/, {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});
