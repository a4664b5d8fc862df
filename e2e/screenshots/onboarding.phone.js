import {capturePhoneScreen} from '../support/capture.js';
import {expect, test} from '../support/fixtures.js';
import {pressButton} from '../support/pageActions.js';

const PHONE = '+79005550142';

test('onboarding', async ({page, server, previewUrl}) => {
  await page.goto(previewUrl);
  await expect(page.getByText('Вход или регистрация')).toBeVisible();
  await capturePhoneScreen(page, 'sign-in');

  await page.getByRole('textbox').fill(PHONE);
  await page.getByRole('checkbox').click();
  await page.context().setOffline(true);
  await pressButton(page, 'Получить код');
  await expect(page.getByText('Нет связи')).toBeVisible();
  await capturePhoneScreen(page, 'sign-in-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Получить код');
  await page.getByTestId('code-input').fill('481902');
  await expect(page.getByText('Неверный код')).toBeVisible();
  await capturePhoneScreen(page, 'sign-in-invalid-code');

  await page.getByTestId('code-input').fill(server.codeSender.getCode(PHONE));
  await page.getByRole('radio', {name: 'Ремонт и отделка'}).click();
  await capturePhoneScreen(page, 'industry');

  await pressButton(page, 'Продолжить');
  await expect(page.getByRole('tab', {name: 'Заказы'})).toBeVisible();
  await capturePhoneScreen(page, 'first-day');
});

test('too many wrong codes', async ({page, previewUrl}) => {
  await page.goto(previewUrl);
  await page.getByRole('textbox').fill('+79005550143');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Получить код');
  for (let attempt = 1; attempt <= 6; attempt++) {
    await Promise.all([
      page.waitForResponse('**/auth/verify'),
      page.getByTestId('code-input').fill(`48190${attempt}`),
    ]);
    await page.getByRole('alert').waitFor();
  }
  await page.getByText(/^Слишком много попыток/).waitFor();
  await capturePhoneScreen(page, 'sign-in-locked');
});
