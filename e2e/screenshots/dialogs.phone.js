// A menu or dialog keeps the language in which it opened, so the other files capture only Russian ones.
import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openOrderOnPhone} from '../support/orderActions.js';
import {pressButton} from '../support/pageActions.js';
import {DEMO_ORDER_TITLE} from '../support/sampleOrders.js';

test.use({locale: 'en-GB'});

test('dialogs in English', async ({page, createAccount, signInOnPhone}) => {
  const captureDialog = name =>
    capturePhoneScreen(page, `english-${name}`, {language: 'en'});
  await signInOnPhone(page, await createAccount({demoName: 'pro'}));
  await openOrderOnPhone(page, DEMO_ORDER_TITLE);
  await pressButton(page, 'Order actions');
  await captureDialog('menu');

  await pressButton(page, 'Delete');
  await captureDialog('confirmation');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Status:/);
  await pressButton(page, 'Completed');
  await captureDialog('offer');
});
