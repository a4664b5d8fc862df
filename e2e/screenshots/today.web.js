import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {createSampleDay, setPageTime} from '../support/sampleDay.js';
import {signInOnWeb} from '../support/webActions.js';

test('today', async ({page, server, createAccount}) => {
  await setPageTime(page, '09:05');
  await signInOnWeb(page, server, await createSampleDay(await createAccount()));
  await page.getByTestId('visit-card').first().waitFor();
  await captureWebPage(page, 'today');
});

test('today without orders', async ({page, server, createAccount}) => {
  await signInOnWeb(page, server, await createAccount());
  await page.getByText('С чего начать').waitFor();
  await captureWebPage(page, 'today-empty');
});
