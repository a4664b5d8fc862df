import {capturePhoneScreen} from '../support/capture.js';
import {test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';

const scrollToTop = locator =>
  locator.evaluate(element => element.scrollIntoView());

test('device settings', async ({page, createAccount, signInOnPhone}) => {
  await signInOnPhone(page, await createAccount({isPro: true}));
  await page.evaluate(() => {
    const {notifications, phoneCalendar, callerLabels} = window.adapters;
    notifications.permissionStatus = 'denied';
    phoneCalendar.promptResult = 'denied';
    callerLabels.missingRequirements = [
      'screening_role',
      'overlay',
      'contacts',
    ];
  });
  await pressButton(page, 'Профиль');
  await page.getByText('Уведомления выключены,').waitFor();
  await capturePhoneScreen(page, 'profile-notifications-denied');

  const calendarSwitch = page.getByRole('switch', {name: 'Календарь телефона'});
  await calendarSwitch.click();
  await page.getByRole('switch', {name: 'Кто звонит'}).click();
  await page.getByText('Выберите Сметку').waitFor();
  await scrollToTop(calendarSwitch);
  await capturePhoneScreen(page, 'profile-missing-permissions');
});
