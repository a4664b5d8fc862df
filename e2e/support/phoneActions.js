// Steps in the phone preview.
import {pressButton} from './pageActions.js';

/** Sets the date (YYYY-MM-DD) or time (HH:mm) field `label`. */
export async function pickDateTime(page, label, value) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByTestId('date-time-input').fill(value);
  await page.getByTestId('date-time-confirm').click();
}

/** Opens the screen behind the Profile row whose name matches `rowPattern`. */
export async function openFromProfile(page, rowPattern) {
  await pressButton(page, /^(Profile|Профиль)$/);
  await pressButton(page, rowPattern);
}

/** Opens the preview at `previewUrl`, and enters `contact` and the code that `server` sent. */
export async function submitPhoneSignIn(page, {server, previewUrl}, contact) {
  const codeInput = page.getByTestId('code-input');
  await page.goto(previewUrl);
  await page.getByRole('checkbox').click();
  await page.getByRole('textbox').fill(contact);
  await page.getByRole('textbox').press('Enter');
  await codeInput.waitFor();
  await codeInput.fill(server.codeSender.getCode(contact));
  await codeInput.waitFor({state: 'detached'});
}

export const enterForeground = page =>
  page.evaluate(() => window.adapters.lifecycle.enterForeground());
