// Steps that the tests of the web version share. They work in both languages.
import {AxeBuilder} from '@axe-core/playwright';
import {expect} from '@playwright/test';

export const getWebUrl = (server, path = '/') => `${server.url}/app${path}`;

export const getDialogField = (page, label) =>
  page.getByRole('dialog').getByLabel(label, {exact: true});

export const readClipboard = page =>
  page.evaluate(() => navigator.clipboard.readText());

export async function requestCode(page, contact) {
  await page.getByRole('checkbox').check();
  await page.getByRole('textbox').fill(contact);
  await page.getByRole('textbox').press('Enter');
  await expect(page.getByRole('textbox')).toHaveCount(6);
  await expect(page.getByRole('textbox').first()).toBeFocused();
}

export async function submitSignIn(page, server, contact) {
  await requestCode(page, contact);
  await page.keyboard.type(server.codeSender.getCode(contact));
}

/** Waits until the first download has ended and nothing is pending. */
export async function waitForWebSync(page) {
  await expect(page.locator('nav a[href$="/sync"]').first()).toHaveText(
    /^(Всё отправлено|Everything is sent)$/,
  );
}

/** Signs in to an account that is past onboarding, and waits for its data on the page at `path`. */
export async function signInOnWeb(page, server, {contact}, path) {
  await page.goto(getWebUrl(server, path));
  await submitSignIn(page, server, contact);
  await waitForWebSync(page);
}

/** Waits until the app is precached, after which pages load offline. */
export async function waitForServiceWorker(page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

/** Returns axe's serious and critical violations, one line for each element. */
export async function findAxeViolations(page) {
  // Axe would measure contrast in the middle of a transition.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter(animation => animation instanceof CSSTransition)
        .map(transition => transition.finished),
    ),
  );
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
}
