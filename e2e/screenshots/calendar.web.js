import {captureWebPage} from '../support/captureWeb.js';
import {test} from '../support/fixtures.js';
import {createBusyWeek, fixClock} from '../support/sampleWeek.js';
import {signInOnWeb} from '../support/webActions.js';

test('calendar and visits', async ({page, server, createAccount}) => {
  const account = await createAccount({isPro: true});
  await createBusyWeek(account);
  await fixClock(page);
  await signInOnWeb(page, server, account, '/calendar?view=week');
  await captureWebPage(page, 'calendar-week');

  await page.getByRole('button', {name: 'Месяц', exact: true}).click();
  await captureWebPage(page, 'calendar-month');
  await page.getByRole('button', {name: 'День', exact: true}).click();
  await captureWebPage(page, 'calendar-day');

  await page.getByRole('button', {name: /Ремонт ванной/}).click();
  await captureWebPage(page, 'visit-editor');
  await page.getByRole('link', {name: 'Открыть заказ'}).click();
  await page.getByRole('heading', {name: 'Выезды'}).waitFor();
  await captureWebPage(page, 'order-visits');
});
