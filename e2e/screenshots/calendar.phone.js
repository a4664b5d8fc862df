import {
  PHONE_HOUR_HEIGHT,
  getVisitBlock,
  holdVisit,
} from '../support/calendarActions.js';
import {
  capturePhoneScreen,
  saveImageRow,
  takeSettledScreenshot,
} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {openTab, pressButton} from '../support/pageActions.js';
import {createBusyWeek, fixClock} from '../support/sampleWeek.js';

test('calendar and visits', async ({page, createAccount, signInOnPhone}) => {
  const account = await createAccount({isPro: true});
  await createBusyWeek(account);
  await fixClock(page);
  await signInOnPhone(page, account);
  await openTab(page, 'Календарь');
  await capturePhoneScreen(page, 'calendar-week');

  const {x, y} = await holdVisit(page, /Электрика.*Завтра/);
  await page.mouse.move(x, y + 4 * PHONE_HOUR_HEIGHT, {steps: 4});
  const dragImage = await takeSettledScreenshot(page);
  await page.mouse.up();
  await page.getByRole('alert').waitFor();
  await saveImageRow('phone/calendar-drag', [
    dragImage,
    await takeSettledScreenshot(page),
  ]);
  await page.getByRole('alert').waitFor({state: 'hidden'});

  await page.getByRole('radio', {name: 'Месяц'}).click();
  await capturePhoneScreen(page, 'calendar-month');
  await pressButton(page, /27 января/);
  await capturePhoneScreen(page, 'calendar-month-empty-day');

  await pressButton(page, 'Перейти к сегодняшнему дню');
  await page.getByRole('radio', {name: 'День'}).click();
  await capturePhoneScreen(page, 'calendar-day');

  await getVisitBlock(page, 'Ремонт ванной').click();
  await capturePhoneScreen(page, 'visit-editor');
  await pressButton(page, 'Открыть заказ');
  await capturePhoneScreen(page, 'order-visits');

  await pressButton(page, 'Выезд');
  await page.getByRole('checkbox', {name: 'Своё время'}).click();
  await capturePhoneScreen(page, 'visit-editor-new');
});
